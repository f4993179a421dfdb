import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/db/connect';

const standingReposts = sql`reposts r join shifts again on again.id = r.shift_id and again.status <> 'cancelled'`;

/** Whether `bookings as b` is a day dropped from a contract that still needs cover. */
export function canRepostDay(now: Date): RawBuilder<boolean> {
  return sql`(
    b.closed_reason is not distinct from 'called_out' and b.starts_at > ${now}
    and exists (select from applications held where held.id = b.application_id and held.status = 'accepted')
    and exists (select from shift_days kept where kept.shift_id = b.shift_id and kept.date = b.date)
    and not exists (select from ${standingReposts} where r.booking_id = b.id)
  )`;
}

/** The days ahead of the started contract `shifts as s` that have empty `places` which no other posting offers. */
function uncoveredDays(now: Date): RawBuilder<unknown> {
  return sql`(
    select ahead.date, s.headcount - s.filled - covered.places as places
    from shift_days ahead, lateral (
      select coalesce(sum(again.headcount), 0) as places
      from ${standingReposts} join shift_days same on same.shift_id = again.id and same.date = ahead.date
      where r.contract_id = s.id and not exists (
        select from bookings dropped join applications held on held.id = dropped.application_id
        where dropped.id = r.booking_id and held.status = 'accepted'
      )
    ) covered
    where ahead.shift_id = s.id and ahead.starts_at > ${now} and s.headcount - s.filled > covered.places
      and s.status in ('open', 'filled') and s.starts_at <= ${now}
  ) uncovered`;
}

/** How many places every one of those days lacks. */
export function placesToRepost(now: Date): RawBuilder<number> {
  return sql`(select coalesce(min(places), 0) from ${uncoveredDays(now)})`;
}

export async function loadUncoveredDays(
  db: Db,
  contractId: string,
  now: Date,
): Promise<{ date: string; places: number }[]> {
  const { rows } = await sql<{ date: string; places: number }>`
    select uncovered.* from shifts s, lateral ${uncoveredDays(now)}
    where s.id = ${contractId} order by date`.execute(db);
  return rows;
}

/** The dates that a contract's reposted remainder leaves to its other reposts. */
export async function datesLeftOut(db: Db, shiftId: string): Promise<string[]> {
  const { rows } = await sql<{ date: string }>`
    select d.date from ${standingReposts} join shift_days d on d.shift_id = again.id
    where r.contract_id = (select contract_id from reposts where shift_id = ${shiftId})
    except select date from shift_days where shift_id = ${shiftId}`.execute(db);
  return rows.map(({ date }) => date);
}
