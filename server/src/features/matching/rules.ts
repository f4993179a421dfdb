/**
 * The rules of matching. The feed, the detail, alerts and previews are all built from these fragments, so they can't
 * disagree. Each reads up to three rows: `me` (a clinician), `s` (a posting) and `f` (its facility, with `miles`).
 */
import { fullPoints, unratedStars } from '@mendshift/contract/matching';
import { sql, type RawBuilder } from 'kysely';

export type Sql = RawBuilder<unknown>;

/** Null when she has no home. */
export const miles = sql`miles_between(me.lat, me.lng, f.lat, f.lng)`;

export function withinLimit(distance: Sql = sql`f.miles`): Sql {
  return sql`${distance} <= me.max_miles`;
}

export const insideWindows = sql`s.week_minutes <@ me.week_minutes`;

const onTimeOff = sql`me.time_off && s.work_dates`;

/** The value of `me.busy`: the time that her bookings take up, from `since` on. */
export function busyTime(clinicianId: Sql, since: Sql): Sql {
  return sql`(
    select coalesce(range_agg(tstzrange(b.starts_at, b.ends_at)), '{}') from bookings b
    where b.clinician_id = ${clinicianId} and b.status = 'booked' and b.ends_at > ${since}
  )`;
}

/** A quick test by the posting's outer bounds, which clears most without reading any booking. */
export const mayBeBooked = sql`me.busy && tstzrange(s.starts_at, s.ends_at)`;

/** Whether booking `b` is in the posting's way. */
export const bookingClashes = sql`
  b.clinician_id = me.id and b.status = 'booked' and b.shift_id is distinct from s.id
  and b.ends_at > s.starts_at and b.starts_at < s.ends_at
  and tstzrange(b.starts_at, b.ends_at) && s.work_spans`;

export const isFree = sql`
  not (${onTimeOff} or (${mayBeBooked} and exists (select from bookings b where ${bookingClashes})))`;

export const fitsFully = sql`(${insideWindows} and ${isFree})`;

function minutesIn(spans: Sql): Sql {
  return sql`(select sum(upper(span) - lower(span))::float8 from (select unnest(${spans}) as span) as spans)`;
}

export const fit = sql`
  case
    when not (s.week_minutes && me.week_minutes and ${isFree}) then 0
    when ${insideWindows} then 1
    else ${minutesIn(sql`s.week_minutes * me.week_minutes`)} / ${minutesIn(sql`s.week_minutes`)}
  end`;

export function isTagged(fitValue: Sql): Sql {
  return sql`(${fitValue} = 1 and ${withinLimit()}) is true`;
}

const weight = (part: keyof typeof fullPoints): Sql =>
  sql.raw(`${fullPoints[part] / 100}::float8`);

/** Rounded, so that equal scores tie however their parts add up. `greatest` passes over the null of a missing home. */
export function score(fitValue: Sql): Sql {
  return sql`round(1e9 * (
    ${weight('availability')} * ${fitValue}
    + ${weight('distance')} * greatest(0, 1 - f.miles / me.max_miles)
    + ${weight('rating')} * coalesce(f.rating_avg, ${sql.lit(unratedStars)}) / 5
  )) / 1e9`;
}
