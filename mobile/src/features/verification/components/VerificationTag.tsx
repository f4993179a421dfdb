import type { VerificationStatus } from '@mendshift/contract/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/theme';

const looks: Record<VerificationStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'edit-2' },
  pending: { tone: 'warning', icon: 'clock' },
  verified: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'x-circle' },
  expired: { tone: 'danger', icon: 'alert-triangle' },
};

export function VerificationTag({
  status,
}: {
  status: VerificationStatus;
}): ReactNode {
  const { t } = useTranslation();
  return <Tag {...looks[status]} label={t(`verification.status.${status}`)} />;
}
