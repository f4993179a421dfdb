import type {
  ApplicationStatus,
  ClosedReason,
} from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { standingLook } from '../helpers/looks';

interface StatusTagProps {
  status: ApplicationStatus;
  closedReason?: ClosedReason | null;
}

export function StatusTag({
  status,
  closedReason = null,
}: StatusTagProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag
      {...standingLook({ status, closedReason })}
      label={t(`myShifts.standing.${closedReason ?? status}`)}
    />
  );
}
