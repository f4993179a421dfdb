import { sql, type RawBuilder } from 'kysely';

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

/** How many empty places of the started contract `shifts as s` have not been posted again. */
export function placesToRepost(now: Date): RawBuilder<number> {
  return sql`(
    case when s.status in ('open', 'filled') and s.starts_at <= ${now}
      and exists (select from shift_days ahead where ahead.shift_id = s.id and ahead.starts_at > ${now})
    then greatest(0, s.headcount - s.filled - (
      select coalesce(sum(again.headcount), 0) from ${standingReposts} where r.contract_id = s.id and r.booking_id is null
    ))
    else 0 end
  )`;
}
