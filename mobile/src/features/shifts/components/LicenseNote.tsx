import type { ShiftDetail } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '@/components/ui/InfoRow';
import { useFormat } from '@/hooks/useFormat';

export function LicenseNote({ shift }: { shift: ShiftDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const state = format.state(shift.facility.state);
  const isCovered = shift.license === 'covers';
  const key =
    isCovered && shift.type === 'full_time'
      ? 'covers_full_time'
      : shift.license;
  return (
    <InfoRow
      icon={isCovered ? 'check-circle' : 'alert-triangle'}
      color={isCovered ? 'text' : 'warning'}
      iconColor={isCovered ? 'success' : 'warning'}
    >
      {t(`shiftDetail.license.${key}`, {
        state,
        count: shift.dayCount,
      })}
    </InfoRow>
  );
}
