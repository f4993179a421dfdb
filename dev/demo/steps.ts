import type { BookedDay } from '@mendshift/contract/applications';
import type { PostingInput } from '@mendshift/contract/shifts';
import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import type { Person } from '../../server/test/person';
import { book, daysOf } from '../../server/test/scenarios/bookings';
import { postShift } from '../../server/test/scenarios/postings';
import { inTurn } from './cast';

/** Posts a shift and books someone on it. Returns her first day, or the one at `index`. */
export async function fill(
  facility: Person,
  clinician: Person,
  posting: Partial<PostingInput>,
  index = 0,
): Promise<BookedDay & { shiftId: string }> {
  const shift = await postShift(facility, posting);
  const days = await daysOf(clinician, await book(facility, clinician, shift));
  return { ...inTurn(days, index), shiftId: shift.id };
}

export function submitHours(
  clinician: Person,
  day: BookedDay,
  clockOut = day.endTime,
): Promise<{ id: string }> {
  return clinician.call(timesheetsRoutes.submitTimesheet, {
    body: {
      bookingId: day.id,
      clockIn: day.startTime,
      clockOut,
      breakMin: day.breakMinutes,
      notes: 'Two evaluations, seven treatments.',
    },
  });
}
