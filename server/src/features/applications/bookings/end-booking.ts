import type { ClosedReason } from '@mendshift/contract/applications';
import { briefOf } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import type { Loss } from '#features/notifications/catalogue/applications/facts';
import { findAlternatives } from '#features/shifts/feed/alternatives';
import type { Tx } from '#platform/db/transact';
import type { Held } from '../locks';
import { tellClinician } from '../notices';
import { closeApplications } from '../steps';
import { nextCalendarEntry } from './calendar-entry';
import { cancelDays, termsOf, type DayRow } from './days';

/** What notices say of some days that were just cancelled. Undefined when there are none. */
export async function describeLoss(
  tx: Tx,
  held: Held,
  days: DayRow[],
  note: string | null,
): Promise<Loss | undefined> {
  const [first] = days;
  if (!first) return undefined;
  return {
    lost: {
      ...termsOf(first, held.shift.timeZone),
      endDate: days.at(-1)?.date,
      start: first.startsAt.toISOString(),
      dayCount: days.length,
    },
    note,
    calendar: await nextCalendarEntry(tx, held, days),
  };
}

/** Cancels an accepted application and its days ahead. With no day ahead it does nothing. The caller settles the places. */
export async function endBooking(
  tx: Tx,
  held: Held,
  reason: ClosedReason,
  note: string | null = null,
): Promise<Loss | undefined> {
  const days = await cancelDays(
    tx,
    sql`b.application_id = ${held.application.id}`,
    reason,
  );
  if (days.length > 0)
    await closeApplications(tx, [held.application], reason, note);
  return describeLoss(tx, held, days, note);
}

/** The facility ends her booking, and she is told, with other postings for that day. Returns whether she had a day to lose. */
export async function standDown(
  tx: Tx,
  held: Held,
  reason: 'shift_cancelled' | 'released',
  note: string | null,
): Promise<boolean> {
  const loss = await endBooking(tx, held, reason, note);
  if (!loss) return false;
  const others = await findAlternatives(tx, {
    clinicianId: held.application.clinicianId,
    now: tx.now,
    date: loss.lost.date,
  });
  await tellClinician(tx, applicationEvents.bookingCancelled, held, {
    ...loss,
    reason,
    replacements: others.map(briefOf),
    affectsFrom: loss.lost.start,
  });
  return true;
}
