import type { Shift } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import type { Tx } from '#platform/db/transact';
import { bookMissingDays, cancelDays, type DayRow } from '../bookings/days';

export type MovedDay = Pick<DayRow, 'applicationId' | 'startsAt'>;

/**
 * Brings the days ahead of some accepted applications into line with their edited posting. A day keeps its row, and
 * so its address, when its hours move. Returns every start that was given up or taken on.
 */
export async function rebook(
  tx: Tx,
  shift: Shift,
  applicationIds: string[],
): Promise<MovedDay[]> {
  const isTheirs = sql<boolean>`b.application_id = any(${applicationIds})`;
  // All are lifted before any is set down, or a day's new hours could overlap the next day's old ones.
  const lifted = await cancelDays(
    tx,
    sql`${isTheirs} and not exists (
      select from shift_days d where d.shift_id = b.shift_id and (d.starts_at, d.ends_at) = (b.starts_at, b.ends_at)
    )`,
    'shift_cancelled',
    'changed',
  );
  const { rows: setDown } = await sql<MovedDay & Pick<DayRow, 'status'>>`
    update bookings b
    set date = d.date, starts_at = d.starts_at, ends_at = d.ends_at, scheduled_at = ${tx.now},
      status = case b.closed_reason when 'shift_cancelled' then 'booked' else b.status end,
      closed_reason = nullif(b.closed_reason, 'shift_cancelled')
    from shift_days d
    where ${isTheirs} and b.status = 'cancelled' and d.shift_id = b.shift_id and d.starts_at > ${tx.now}
      and (d.date = b.date or ${shift.type !== 'short_term'})
    returning b.application_id, b.starts_at, b.status`.execute(tx);
  await sql`
    update bookings b set break_minutes = s.break_minutes, rate_cents = greatest(b.rate_cents, s.rate_cents)
    from shifts s
    where ${isTheirs} and s.id = b.shift_id and b.status = 'booked' and b.starts_at > ${tx.now}`.execute(
    tx,
  );
  const added = await bookMissingDays(tx, applicationIds);
  return [
    ...lifted,
    ...setDown.filter(({ status }) => status === 'booked'),
    ...added,
  ];
}
