import type { CalendarEntry } from '#features/notifications/catalogue/applications/facts';
import type { Tx } from '#platform/db/transact';
import type { Held } from '../locks';
import { keptDays, type DayRow } from './days';

/** What her calendar should hold. With no day left, it is the removal of those she `lost`. */
export async function calendarEntry(
  tx: Tx,
  { shift, application }: Held,
  lost: DayRow[] = [],
): Promise<CalendarEntry> {
  const kept = await keptDays(tx, application.id);
  const days = kept.length > 0 ? kept : lost;
  return {
    sequence: application.calendarSequence,
    method: kept.length > 0 ? 'REQUEST' : 'CANCEL',
    days: days.map((day) => ({
      start: day.startsAt.toISOString(),
      end: day.endsAt.toISOString(),
    })),
    address: shift.address,
    phone: shift.phone,
    arrivalNotes: kept.length > 0 ? shift.arrivalNotes : '',
  };
}

/** The same, numbered so that it replaces the entry that she was sent before. */
export async function nextCalendarEntry(
  tx: Tx,
  held: Held,
  lost?: DayRow[],
): Promise<CalendarEntry> {
  const { calendarSequence } = await tx
    .updateTable('applications')
    .set((row) => ({ calendarSequence: row('calendarSequence', '+', 1) }))
    .where('id', '=', held.application.id)
    .returning('calendarSequence')
    .executeTakeFirstOrThrow();
  return {
    ...(await calendarEntry(tx, held, lost)),
    sequence: calendarSequence,
  };
}
