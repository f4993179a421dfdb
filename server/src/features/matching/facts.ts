import { sql } from 'kysely';
import {
  bookingClashes,
  fit,
  insideWindows,
  isTagged,
  mayBeBooked,
  miles,
  score,
} from './rules';

/** What the rules say of one posting and one clinician. */
export interface Facts {
  miles: number | null;
  fit: number;
  score: number;
  matches: boolean;
  insideWindows: boolean;
  /** The first of her days off that it falls on. */
  dayOff: string | null;
  /** The first of her booked days that it overlaps. */
  clash: {
    shiftId: string;
    facilityName: string;
    timeZone: string;
    startsAt: string;
    endsAt: string;
  } | null;
}

const firstClash = sql`
  select json_build_object(
    'shiftId', b.shift_id, 'facilityName', host.name, 'timeZone', host.time_zone, 'startsAt', b.starts_at, 'endsAt', b.ends_at
  )
  from bookings b join facilities host on host.id = b.facility_id
  where ${bookingClashes} order by b.starts_at limit 1`;

/** Joins `Facts`, as `facts`, to a query that has `me`, `shifts s` and `facilities f`. */
export const matchFacts = sql`lateral (
  select f.miles, f.fit, ${score(sql`f.fit`)} as score, ${isTagged(sql`f.fit`)} as matches,
    ${insideWindows} as inside_windows, lower(me.time_off * s.work_dates) as day_off,
    case when ${mayBeBooked} then (${firstClash}) end as clash
  from (select f.rating_avg, ${miles} as miles, ${fit} as fit offset 0) as f
) as facts`;
