import type { PostingInput, Shift } from '@mendshift/contract/shifts';
import {
  timesheetsRoutes,
  type Timesheet,
  type TimesheetEntry,
} from '@mendshift/contract/timesheets';
import type { Person } from '../person';
import { book, dayOf } from './bookings';
import { postShift } from './postings';

interface BookedDay {
  facility: Person;
  clinician: Person;
  shift: Shift;
  applicationId: string;
  /** Of the first working day. */
  bookingId: string;
}

/** Well after `bookDay`'s usual shift has ended. */
export const thatEvening = '2027-02-11T01:00:00Z';

/** Books her for Wed 10 Feb 2027, 08:00–16:30, with a 30-minute break. */
export async function bookDay(
  facility: Person,
  clinician: Person,
  posting: Partial<PostingInput> = {},
): Promise<BookedDay> {
  const shift = await postShift(facility, {
    startTime: '08:00',
    endTime: '16:30',
    breakMinutes: 30,
    ...posting,
  });
  const { id: applicationId } = await book(facility, clinician, shift);
  const { id: bookingId } = await dayOf(clinician, { id: applicationId });
  return { facility, clinician, shift, applicationId, bookingId };
}

/** As scheduled, unless told otherwise. */
export function submitHours(
  { clinician, shift, bookingId }: BookedDay,
  entry: Partial<TimesheetEntry> = {},
): Promise<Timesheet> {
  return clinician.call(timesheetsRoutes.submitTimesheet, {
    body: {
      bookingId,
      clockIn: shift.startTime,
      clockOut: shift.endTime,
      breakMin: shift.breakMinutes,
      ...entry,
    },
  });
}

export async function submitAndApprove(
  day: BookedDay,
  entry?: Partial<TimesheetEntry>,
): Promise<Timesheet> {
  const { id } = await submitHours(day, entry);
  return day.facility.call(timesheetsRoutes.approveTimesheet, {
    params: { id },
  });
}
