import type { RouteRequest } from '@mendshift/contract/core';
import {
  isInstant,
  type timesheetsRoutes,
} from '@mendshift/contract/timesheets';
import { transact, type Tx } from '#platform/db/transact';
import { invalid, notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { announceStatus } from './announce';
import { countHours } from './count-hours';
import { toTimesheet } from './present';
import { lockDay, type DayWithSheet } from './worked-days';
import { writeSheet } from './write-sheet';

type Submit = typeof timesheetsRoutes.submitTimesheet;
type Submission = RouteRequest<Submit>['body'];

async function findBookingId(
  tx: Tx,
  { bookingId, applicationId, clockIn }: Submission,
  clinicianId: string,
): Promise<string> {
  if (bookingId) return bookingId;
  const whichDay = invalid({ bookingId: { code: 'required' } });
  if (!applicationId) throw whichDay;
  const days = await tx
    .selectFrom('bookings')
    .select(['id', 'startsAt'])
    .where('applicationId', '=', applicationId)
    .where('clinicianId', '=', clinicianId)
    .where('status', '!=', 'cancelled')
    .execute();
  if (days.length > 1 && !isInstant(clockIn)) throw whichDay;
  const gap = (day: { startsAt: Date }): number =>
    Math.abs(day.startsAt.getTime() - Date.parse(clockIn));
  const [nearest] = days.toSorted((a, b) => gap(a) - gap(b));
  if (!nearest) throw notFound();
  return nearest.id;
}

/** A second tap, or a retry after a lost reply. */
function repeats(
  sheet: DayWithSheet,
  submission: Submission,
  now: Date,
): boolean {
  const { worked } = countHours(submission, sheet, now);
  return (
    worked?.clockIn.getTime() === sheet.clockIn.getTime() &&
    worked.clockOut.getTime() === sheet.clockOut.getTime() &&
    worked.breakMinutes === sheet.breakMinutes &&
    submission.notes === sheet.notes
  );
}

export const submitTimesheet: Handler<Submit> = ({ body, caller }, services) =>
  transact(services, async (tx) => {
    const day = await lockDay(
      tx,
      await findBookingId(tx, body, caller.id),
      caller,
    );
    if (day.status === 'submitted' && repeats(day, body, tx.now))
      return toTimesheet(day);
    const sheet = await writeSheet(tx, day, body, 'submitted');
    await announceStatus(tx, sheet, caller.id);
    return toTimesheet(sheet);
  });
