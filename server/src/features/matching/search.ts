/**
 * The rows that a clinician's search runs over.
 *
 * `offset 0` keeps a subquery whole. That fixes the order of the joins, and hides a request's values from the
 * planner, so each statement is planned once and its plan holds for every clinician and filter.
 */
import type { ShiftType, Specialty } from '@mendshift/contract/core';
import { sql } from 'kysely';
import { toDateRanges, toWeekMinutes } from '#features/preferences/ranges';
import type { Seeker } from '#features/preferences/seeker';
import { inBox } from './bounding-box';
import { busyTime, miles, type Sql } from './rules';

export interface Filters {
  facilityIds?: string[];
  specialties?: Specialty[];
  types?: ShiftType[];
  maxMiles?: number;
  minRating?: number;
  from?: string;
  to?: string;
}

export interface Search {
  seeker: Seeker;
  filters: Filters;
  now: Date;
}

/** The row `me` of the rules. */
export function seekerRow(seeker: Seeker, now: Date): Sql {
  return sql`(
    select ${seeker.id}::uuid as id, ${seeker.discipline}::discipline as discipline, ${seeker.maxMiles}::float8 as max_miles,
      ${seeker.origin?.lat ?? null}::float8 as lat, ${seeker.origin?.lng ?? null}::float8 as lng,
      ${toWeekMinutes(seeker.windows)}::int4multirange as week_minutes,
      ${toDateRanges(seeker.timeOff)}::datemultirange as time_off,
      ${busyTime(sql`(select ${seeker.id}::uuid)`, sql`(select ${now}::timestamptz)`)} as busy
    offset 0
  ) as me`;
}

/** A distance filter needs somewhere to measure from. */
export function radiusOf({ seeker, filters }: Search): number | null {
  return (seeker.origin && filters.maxMiles) ?? null;
}

const listOrNull = <Item>(list: Item[] | undefined): Item[] | null =>
  list?.length ? list : null;

/** The rows `me` and `wanted`, which everything below reads. */
export function searchRows(search: Search): Sql {
  const { seeker, filters, now } = search;
  return sql`${seekerRow(seeker, now)}, (
    select ${now}::timestamptz as now, ${radiusOf(search)}::float8 as radius, ${filters.minRating || null}::float8 as min_rating,
      ${filters.facilityIds ?? null}::uuid[] as facility_ids, ${listOrNull(filters.specialties)}::text[] as specialties,
      ${listOrNull(filters.types)}::shift_type[] as types,
      ${filters.from ?? '-infinity'}::date as from_date, ${filters.to ?? 'infinity'}::date as to_date
    offset 0
  ) as wanted`;
}

export const ratedEnough = sql`(wanted.min_rating is null or f.rating_avg >= wanted.min_rating)`;

function facilitiesWithin({ filters }: Search, radius: Sql | undefined): Sql {
  return sql`
    select * from (
      select f.id, f.rating_avg, ${miles} as miles
      from facilities f
      where ${ratedEnough}
        ${filters.facilityIds ? sql`and f.id = any(wanted.facility_ids)` : sql``}
        ${radius ? sql`and ${inBox('f', 'me', radius)}` : sql``}
      offset 0
    ) as f
    ${radius ? sql`where f.miles <= ${radius}` : sql``}`;
}

/** The facilities that pass the filters, with `miles`. */
export function wantedFacilities(search: Search): Sql {
  return facilitiesWithin(
    search,
    radiusOf(search) ? sql`wanted.radius` : undefined,
  );
}

/** Those of them that are also within her limit, where a posting can have the tag. */
export function reachableFacilities(search: Search): Sql {
  return facilitiesWithin(search, sql`least(wanted.radius, me.max_miles)`);
}

/**
 * The postings that pass the filters. Their working days are fetched only for the few that may clash with a booking.
 * Without the `coalesce`, the planner takes every filter to be in use, expects almost no rows and sorts the table.
 */
export function wantedPostings({ seeker }: Search): Sql {
  return sql`
    select shift_id as id, *, (select work_spans from shifts where id = shift_id)
    from listings
    where ${sql.raw(seeker.discipline ? 'discipline = me.discipline' : 'is_first')} and starts_at > wanted.now
      and coalesce(
        first_date between wanted.from_date and wanted.to_date
          and (wanted.types is null or type = any(wanted.types))
          and (wanted.specialties is null or specialty = any(wanted.specialties)),
        false
      )`;
}

/** Joins to each facility `f` its wanted postings, as `s`. */
export function postingsThere(
  search: Search,
  columns: Sql,
  condition: Sql = sql`true`,
): Sql {
  return sql`lateral (
    select ${columns} from (${wantedPostings(search)}) as s where s.facility_id = f.id and ${condition} offset 0
  ) as s`;
}
