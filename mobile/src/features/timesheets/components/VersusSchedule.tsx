import type { Timesheet } from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { useFormat } from '@/hooks/useFormat';

/** What an approver looks for first: whether the hours differ from those booked. */
export function VersusSchedule({ sheet }: { sheet: Timesheet }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const extraMinutes = (sheet.hours - sheet.day.hours) * 60;
  const time = format.duration(Math.abs(extraMinutes));
  if (extraMinutes > 0)
    return (
      <Tag
        tone="warning"
        icon="trending-up"
        label={t('timesheets.versusSchedule.over', { time })}
      />
    );
  if (extraMinutes < 0)
    return (
      <Tag
        icon="trending-down"
        label={t('timesheets.versusSchedule.under', { time })}
      />
    );
  return <Tag icon="check" label={t('timesheets.versusSchedule.same')} />;
}
