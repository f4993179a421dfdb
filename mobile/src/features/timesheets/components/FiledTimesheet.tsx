import type { ReactNode } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { useGetTimesheetQuery } from '../api';
import { TimesheetRecord } from './TimesheetRecord';

/** What she submitted for a day, and what came of it. */
export function FiledTimesheet({
  bookingId,
}: {
  bookingId: string;
}): ReactNode {
  const query = useGetTimesheetQuery({ params: { id: bookingId } });
  return (
    <QueryState query={query}>
      {({ timesheet }) => timesheet && <TimesheetRecord sheet={timesheet} />}
    </QueryState>
  );
}
