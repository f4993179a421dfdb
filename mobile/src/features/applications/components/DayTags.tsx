import type { BookedDay } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { TimesheetStatus } from '@/features/timesheets/components/TimesheetStatus';
import { dayLooks, dayState } from '../helpers/looks';

interface DayTagsProps {
  day: BookedDay;
  /** Leaves out a timesheet that is not yet due. */
  brief?: boolean;
}

export function DayTags({ day, brief }: DayTagsProps): ReactNode {
  const { t } = useTranslation();
  const state = dayState(day);
  const timesheet = brief && day.timesheet === 'not_due' ? null : day.timesheet;
  const label = day.closedReason
    ? t(`myShifts.standing.${day.closedReason}`)
    : t(`myShifts.day.${state}`, { minutes: day.lateMinutes });
  return (
    <>
      {!(state === 'worked' && timesheet) && (
        <Tag {...dayLooks[state]} label={label} />
      )}
      {timesheet && <TimesheetStatus state={timesheet} />}
    </>
  );
}
