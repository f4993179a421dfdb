import type { Timesheet } from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { stateLooks } from '../helpers/looks';

/** Once the sheet is corrected the reason stays, quietly, so that the facility can check it was met. */
export function RejectionNote({
  sheet,
}: {
  sheet: Timesheet | null;
}): ReactNode {
  const { t } = useTranslation();
  if (!sheet?.reason) return null;
  const { icon, tone } = stateLooks.rejected;
  return sheet.status === 'submitted' ? (
    <Banner
      icon={icon}
      tone="neutral"
      title={t('timesheets.sentBackBefore')}
      message={sheet.reason}
    />
  ) : (
    <Banner
      icon={icon}
      tone={tone}
      title={t('timesheets.sentBackBy', { facility: sheet.day.facilityName })}
      message={sheet.reason}
    />
  );
}
