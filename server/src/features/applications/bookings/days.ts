import type { ClosedReason } from '@mendshift/contract/applications';
import { toDollars } from '@mendshift/contract/core';
import type { StaleReason } from '@mendshift/contract/notifications';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { DayTerms } from '#features/notifications/catalogue/applications/facts';
import { retract } from '#features/notifications/retract';
import type { Bookings } from '#platform/db/schema';
import type { Tx } from '#platform/db/transact';
import { dayHoursOf } from '../day-hours';
import { dropOvertaken } from '../overtaken';

export type DayRow = Selectable<Bookings>;

export function termsOf(day: DayRow, timeZone: string): DayTerms {
  return {
    ...dayHoursOf(day, timeZone),
    hourlyRate: day.rateCents && toDollars(day.rateCents),
  };
}

/** Books each working day ahead that these applications have no row for. A cut in pay since she accepted doesn't reach them. */
export async function bookMissingDays(
  tx: Tx,
  applicationIds: string[],
): Promise<DayRow[]> {
  const { rows } = await sql<DayRow>`
    insert into bookings (
      application_id, shift_id, facility_id, clinician_id, date, starts_at, ends_at, break_minutes, rate_cents, scheduled_at
    )
    select a.id, s.id, s.facility_id, a.clinician_id, d.date, d.starts_at, d.ends_at, s.break_minutes,
      greatest(s.rate_cents, (select max(rate_cents) from bookings where application_id = a.id)), ${tx.now}
    from applications a join shifts s on s.id = a.shift_id join shift_days d on d.shift_id = s.id
    where a.id = any(${applicationIds}) and d.starts_at > ${tx.now}
      and not exists (select from bookings where application_id = a.id and date = d.date)
    returning *`.execute(tx);
  return rows;
}

/** Cancels those `bookings as b` that meet a condition and have not started, with their reminders. Returns them in order. */
export async function cancelDays(
  tx: Tx,
  condition: RawBuilder<boolean>,
  closedReason: ClosedReason,
  because: StaleReason = 'cancelled',
): Promise<DayRow[]> {
  const days = await tx
    .updateTable('bookings as b')
    .set({ status: 'cancelled', closedReason, answer: null, lateMinutes: null })
    .where('status', '=', 'booked')
    .where('startsAt', '>', tx.now)
    .where(condition)
    .returningAll()
    .execute();
  await retract(tx, {
    refIds: days.map(({ id }) => id),
    events: ['reminder'],
    because,
  });
  await dropOvertaken(
    tx,
    [...new Set(days.map(({ applicationId }) => applicationId))],
    'new_plans',
  );
  return days.sort((one, other) => one.date.localeCompare(other.date));
}

/** The days that an application still holds or has worked, in order. */
export function keptDays(tx: Tx, applicationId: string): Promise<DayRow[]> {
  return tx
    .selectFrom('bookings')
    .selectAll()
    .where('applicationId', '=', applicationId)
    .where('status', '<>', 'cancelled')
    .orderBy('date')
    .execute();
}
