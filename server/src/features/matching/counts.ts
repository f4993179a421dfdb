import type { Preferences } from '@mendshift/contract/preferences';
import { feedCountLimit } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { toWeekMinutes } from '#features/preferences/ranges';
import type { Seeker } from '#features/preferences/seeker';
import { prepared, type Db } from '#platform/db/connect';
import { fitsFully, insideWindows, isFree, withinLimit } from './rules';
import {
  postingsThere,
  reachableFacilities,
  searchRows,
  wantedFacilities,
  type Search,
} from './search';

/** How many postings pass the filters, up to the limit on counting. */
export async function countPostings(db: Db, search: Search): Promise<number> {
  const { rows } = await prepared(sql<{ count: number }>`
    select count(*) from ${searchRows(search)}, lateral (
      select from (${wantedFacilities(search)}) as f, ${postingsThere(search, sql``)} limit ${sql.lit(feedCountLimit)}
    ) as found`).execute(db);
  return rows[0]?.count ?? 0;
}

interface DayOfFits {
  date: string;
  count: number;
}

/** How many tagged postings start on each day. */
export async function countFitsByDate(
  db: Db,
  search: Search,
): Promise<DayOfFits[]> {
  const { rows } = await prepared(sql<DayOfFits>`
    select s.first_date as date, count(*)
    from ${searchRows(search)}, lateral (${reachableFacilities(search)}) as f, ${postingsThere(search, sql`s.first_date`, fitsFully)}
    group by date order by date`).execute(db);
  return rows;
}

export function totalOf(days: DayOfFits[]): number {
  return days.reduce((sum, { count }) => sum + count, 0);
}

/** How many postings of her shift types have the tag. */
export async function countFits(
  db: Db,
  seeker: Seeker,
  now: Date,
): Promise<number> {
  return totalOf(
    await countFitsByDate(db, {
      seeker,
      filters: { types: seeker.shiftTypes },
      now,
    }),
  );
}

/** The same count under each of several other weeks and distances, from one reading of the postings. */
export async function countFitsUnder(
  db: Db,
  seeker: Seeker,
  now: Date,
  choices: Preferences[],
): Promise<number[]> {
  const limits = choices.map(({ maxMiles }) => maxMiles);
  const weeks = choices.map(({ windows }) => toWeekMinutes(windows));
  const widest = {
    seeker: { ...seeker, maxMiles: Math.max(...limits) },
    filters: { types: seeker.shiftTypes },
    now,
  };
  const { rows } = await prepared(sql<{ count: number }>`
    with free as materialized (
      select s.week_minutes, array_agg(f.miles) as distances
      from ${searchRows(widest)}, lateral (${reachableFacilities(widest)}) as f, ${postingsThere(widest, sql`s.week_minutes`, isFree)}
      group by s.week_minutes
    )
    select (select count(*) from free as s, unnest(s.distances) as f (miles) where ${insideWindows} and ${withinLimit()})
    from unnest((select ${weeks}::int4multirange[]), (select ${limits}::float8[])) with ordinality as me (week_minutes, max_miles)
    order by me.ordinality`).execute(db);
  return rows.map(({ count }) => count);
}
