import type { TimesheetState } from '@mendshift/contract/timesheets';
import { sql, type RawBuilder } from 'kysely';

/** Which rows to show. They are chosen before anything is joined, so a long history costs a page no more. */
export interface Choice {
  where: RawBuilder<unknown>;
  order?: RawBuilder<unknown>;
  limit?: number;
}

/** `bookings as b`, each with its `timesheets as t` if it has one. */
export const daysWithSheets = sql`bookings b left join timesheets t on t.booking_id = b.id`;

export const paidMinutes = sql<number>`(
  case when t.status in ('submitted', 'approved') then t.paid_minutes
  else extract(epoch from b.ends_at - b.starts_at)::integer / 60 - b.break_minutes end
)`;

export function timesheetState(now: Date): RawBuilder<TimesheetState | null> {
  return sql`(
    case when b.status <> 'booked' or b.rate_cents is null then null
    else coalesce(t.status::text, case when b.ends_at <= ${now} then 'due' else 'not_due' end) end
  )`;
}

/** Of `applications as a`. */
export const canReview = sql<boolean>`(
  exists (select from timesheets where application_id = a.id and status = 'approved')
  and not exists (select from reviews where application_id = a.id)
)`;

/** From `clinicians as c` to `facilities as f`. */
export const distanceMiles = sql<
  number | null
>`case when c.lat is not null then miles_between(c.lat, c.lng, f.lat, f.lng) end`;
