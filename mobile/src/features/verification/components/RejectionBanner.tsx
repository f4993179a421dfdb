import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/Link';

interface RejectionBannerProps {
  reason: string | null;
  action?: Action;
}

export function RejectionBanner({
  reason,
  action,
}: RejectionBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={t('verification.banner.rejected')}
      message={reason ?? undefined}
      action={action}
    />
  );
}
