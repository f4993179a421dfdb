/** The rules run the other way: from one posting to the clinicians whom it alerts. */
import { preferenceLimits } from '@mendshift/contract/preferences';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { licenseCovers } from '#features/clinicians/license-covers';
import { shiftEvents } from '#features/notifications/catalogue/shifts';
import { prepared, type Db } from '#platform/db/connect';
import type { Shifts } from '#platform/db/schema';
import { inBox, milesPerLatitude, milesPerLongitude } from './bounding-box';
import {
  busyTime,
  insideWindows,
  isFree,
  miles,
  withinLimit,
  type Sql,
} from './rules';

const furthest = sql.lit(preferenceLimits.maxMiles);

const facilityRow = sql`lateral (
  select lat, lng, state, ${milesPerLongitude(sql`lat`, furthest)} as miles_per_lng
  from facilities where id = s.facility_id offset 0
) as f`;

/**
 * Verified, licensed clinicians of posting `s`'s disciplines who take its type and travel as far as facility `f`.
 * The index answers all but the license, cheapest test first: a square around her home comes before the circle.
 * Her time off, and her bookings from `since` on, are read only if the index says that they could matter.
 */
function nearby(condition: Sql, since: Sql): Sql {
  return sql`
    select id, week_minutes,
      case
        when time_off_span && daterange(s.first_date, s.last_date + 2) then (select time_off from preferences where clinician_id = me.id)
        else '{}'
      end as time_off,
      case when booked_until > ${since} then ${busyTime(sql`me.id`, since)} else '{}' end as busy
    from (
      select me.clinician_id as id, me.week_minutes, me.time_off_span, me.booked_until
      from preferences me
      where me.verified and me.discipline = any(s.disciplines::discipline[]) and ${inBox('me', 'f', furthest)}
        and case
          when greatest(abs(me.lat - f.lat) * ${milesPerLatitude}, abs(me.lng - f.lng) * f.miles_per_lng) <= me.max_miles
          then ${condition} and s.type = any(me.shift_types) and ${withinLimit(miles)}
        end
      offset 0
    ) as me
    where ${licenseCovers(sql`me.id`, sql`f.state`, sql`s.last_date`)} offset 0`;
}

/** Urgency waives her weekly windows and nothing else. */
const suitsHerWeek = sql`(s.urgent or ${insideWindows})`;

/**
 * She knows of a posting if she has applied to it or it covers days that she left. She also knows of it once
 * alerted, until it turns urgent or its alerts are retracted.
 */
function isNews(shiftId: string | null): Sql {
  const alertedBy = ({ name }: { name: string }): Sql => sql`(
    select n.user_id from events e join notifications n on n.event_id = e.id
    where e.ref_id = (select ${shiftId}::uuid) and e.name = ${sql.lit(name)} and e.retracted_because is null
  )`;
  return sql`
    me.id not in (select clinician_id from applications where shift_id = (select ${shiftId}::uuid))
    and me.id not in (
      select b.clinician_id from reposts r join bookings b on b.shift_id = r.contract_id
      where r.shift_id = (select ${shiftId}::uuid) and b.status = 'cancelled' and b.id = coalesce(r.booking_id, b.id)
    )
    and me.id not in ${alertedBy(shiftEvents.urgent)}
    and (s.urgent or me.id not in ${alertedBy(shiftEvents.newShift)})`;
}

/** Selects the ids of the clinicians whom a stored posting matches. */
export function selectMatches(
  shiftId: string,
  condition: Sql = sql`true`,
): RawBuilder<{ id: string }> {
  return sql`
    select me.id
    from (
      select id, facility_id, type, disciplines, urgent, first_date, last_date, starts_at, ends_at,
        week_minutes, work_dates, work_spans
      from shifts where id = ${shiftId} offset 0
    ) as s,
    ${facilityRow},
    lateral (
      select me.id from (${nearby(suitsHerWeek, sql`s.starts_at`)}) as me
      where ${condition} and ${isFree} offset 0
    ) as me`;
}

/** Selects those of them to whom it would be news. */
export function selectRecipients(shiftId: string): RawBuilder<{ id: string }> {
  return selectMatches(shiftId, isNews(shiftId));
}

type ShiftColumns<Name extends keyof Shifts> = Pick<Selectable<Shifts>, Name>;

/** One way to schedule a draft. */
export type Timing = ShiftColumns<
  'urgent' | 'startsAt' | 'endsAt' | 'weekMinutes' | 'workDates' | 'workSpans'
>;

interface Draft extends ShiftColumns<
  'facilityId' | 'type' | 'disciplines' | 'firstDate' | 'lastDate'
> {
  /** Null unless it is an edit. */
  id: string | null;
}

/** For each timing of a draft, how many it would alert. `inRange` leaves their hours and plans aside. */
export async function countRecipients(
  db: Db,
  draft: Draft,
  timings: Timing[],
  now: Date,
): Promise<{ alerted: number; inRange: number }[]> {
  const { rows } = await prepared(sql<{ alerted: number; inRange: number }>`
    with draft as materialized (
      select ${draft.id}::uuid as id, ${draft.facilityId}::uuid as facility_id, ${draft.type}::shift_type as type,
        ${draft.disciplines}::text[] as disciplines, ${draft.firstDate}::date as first_date, ${draft.lastDate}::date as last_date
    ),
    in_range as materialized (
      select me.*
      from draft s,
        ${facilityRow},
        lateral (${nearby(sql`true`, sql`${now}::timestamptz`)}) as me
    )
    select (select count(*) from in_range) as in_range,
      (select count(*) from in_range me where ${suitsHerWeek} and ${isFree} and ${isNews(draft.id)}) as alerted
    from (
      select * from draft, rows from (
        jsonb_to_recordset(${JSON.stringify(timings)}) as (
          urgent boolean, "startsAt" timestamptz, "endsAt" timestamptz,
          "weekMinutes" int4multirange, "workDates" datemultirange, "workSpans" tstzmultirange
        )
      ) with ordinality as timing (urgent, starts_at, ends_at, week_minutes, work_dates, work_spans)
    ) as s
    order by s.ordinality`).execute(db);
  return rows;
}
