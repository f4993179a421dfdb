import type { FeedSort } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { fit, fitsFully, isTagged, score, type Sql } from './rules';
import {
  postingsThere,
  radiusOf,
  ratedEnough,
  reachableFacilities,
  searchRows,
  wantedFacilities,
  wantedPostings,
  type Search,
} from './search';

/** A posting's place in the feed. Every sort is ascending by these, in this order. */
export interface Position {
  /** 1 for an untagged posting when sorting by match, otherwise 0. */
  tier: number;
  /** The sort's own measure, negated where more is better. */
  rank: number;
  startsAt: Date;
  id: string;
}

const top: Position = {
  tier: 0,
  rank: -Infinity,
  startsAt: new Date(0),
  id: '00000000-0000-0000-0000-000000000000',
};

/** The first of `rows` that follow the position `seen`. */
function next(tier: 0 | 1, rows: Sql, count: Sql = sql`seen.count`): Sql {
  return sql`
    select ${sql.lit(tier)} as tier, * from (${rows}) as listed
    where ${tier ? sql`seen.tier = 0 or` : sql`seen.tier = 0 and`} (rank, starts_at, id) > (seen.rank, seen.starts_at, seen.id)
    order by rank, starts_at, id limit ${count}`;
}

const keyColumns = sql`s.starts_at, s.id`;

/**
 * Tagged postings all have a fit of 1, so their score is their facility's. Facilities are walked best first, and
 * PostgreSQL's incremental sort stops the walk once the page is full.
 */
function tagged(search: Search): Sql {
  return sql`
    select f.rank, s.*
    from (
      select * from (select f.*, -${score(sql`1`)} as rank from (${reachableFacilities(search)}) as f offset 0) as f
      where f.rank >= seen.rank order by f.rank
    ) as f, ${postingsThere(keyColumns, fitsFully)}`;
}

function untaggedAt(facilities: Sql, condition?: Sql): Sql {
  return sql`
    select -${score(sql`s.fit`)} as rank, ${keyColumns}
    from (${facilities}) as f, ${postingsThere(sql`${keyColumns}, ${fit} as fit`, condition)}
    where not ${isTagged(sql`s.fit`)}`;
}

/**
 * Any pageful of untagged postings gives a rank that the true page can't be worse than. One is drawn from the most
 * promising facilities, and then only those whose best possible score reaches it are read.
 */
function untagged(search: Search, count: Sql): Sql {
  const bestFit = sql`(not isempty(me.week_minutes))::int`;
  const sample = sql`${untaggedAt(sql`table promising`)} limit 5 * seen.count`;
  const bar = sql`select rank from (${next(1, sample)}) as page order by rank offset seen.count - 1`;
  return sql`
    with promising as materialized (
      select f.*, -${score(bestFit)} as best from (${wantedFacilities(search)}) as f order by best
    )
    ${next(1, untaggedAt(sql`select * from promising where best <= coalesce((${bar}), 0)`), count)}`;
}

function byMatch(search: Search): Sql {
  return sql`
    with tagged as (${next(0, tagged(search))})
    table tagged union all (${untagged(search, sql`seen.count - (select count(*) from tagged)`)})`;
}

function byDistance(search: Search): Sql {
  return next(
    0,
    sql`
    select f.miles as rank, s.*
    from (select * from (${wantedFacilities(search)}) as f where f.miles >= seen.rank order by f.miles) as f,
      ${postingsThere(keyColumns)}`,
  );
}

/** With few facilities it reads all their postings; with no bound on them it follows an index that is in order. */
function byPosting(search: Search, rank: Sql, seek: Sql = sql`true`): Sql {
  const columns = sql`${rank} as rank, ${keyColumns}`;
  if (radiusOf(search) || search.filters.facilityIds) {
    return next(
      0,
      sql`select s.* from (${wantedFacilities(search)}) as f, ${postingsThere(columns)}`,
    );
  }
  return next(
    0,
    sql`
    select ${columns} from (${wantedPostings}) as s
    where ${seek} and (select ${ratedEnough} from facilities f where f.id = s.facility_id)`,
  );
}

const byDate = (search: Search): Sql =>
  byPosting(search, sql`0::float8`, sql`s.starts_at >= seen.starts_at`);

const sorts: Record<FeedSort, (search: Search) => Sql> = {
  match: byMatch,
  distance: (search) =>
    search.seeker.origin ? byDistance(search) : byDate(search),
  pay: (search) => byPosting(search, sql`-s.hourly_cents`),
  date: byDate,
};

export interface PageWanted {
  sort: FeedSort;
  count: number;
  after?: Position;
}

/** A `from` list that gives `me`, and as `ranked` the positions of one page. */
export function rankedPostings(
  search: Search,
  { sort, count, after = top }: PageWanted,
): Sql {
  return sql`${searchRows(search)}, (
    select ${after.tier}::int as tier, ${after.rank}::float8 as rank, ${after.startsAt}::timestamptz as starts_at,
      ${after.id}::uuid as id, ${count}::int as count
    offset 0
  ) as seen, lateral (${sorts[sort](search)}) as ranked`;
}
