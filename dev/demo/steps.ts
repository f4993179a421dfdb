import type { Application, BookedDay } from '@mendshift/contract/applications';
import {
  feedRoutes,
  type PostingInput,
  type Shift,
} from '@mendshift/contract/shifts';
import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import type { Person } from '../../server/test/person';
import { apply, book, daysOf } from '../../server/test/scenarios/bookings';
import { postShift } from '../../server/test/scenarios/postings';
import { inTurn } from './cast';

/** She opens the posting first, as she must in the app, so that its funnel narrows. */
export async function openAndApply(
  clinician: Person,
  shift: Shift,
  note?: string,
): Promise<Application> {
  await clinician.call(feedRoutes.getShift, { params: shift, query: {} });
  return apply(clinician, shift, note);
}

/** Posts a shift and books someone on it. Returns her first day, or the one at `index`. */
export async function fill(
  facility: Person,
  clinician: Person,
  posting: Partial<PostingInput>,
  index = 0,
): Promise<BookedDay & { shiftId: string }> {
  const shift = await postShift(facility, posting);
  await clinician.call(feedRoutes.getShift, { params: shift, query: {} });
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
