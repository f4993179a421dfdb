import type { FeedSort } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import {
  fit,
  fitsFully,
  isTagged,
  score,
  withinLimit,
  type Sql,
} from './rules';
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

/** Those of `rows` that follow the position `seen`. */
function unseen(tier: 0 | 1, rows: Sql): Sql {
  return sql`
    select ${sql.lit(tier)} as tier, * from (${rows}) as listed
    where seen.tier = 0 ${sql.raw(tier ? 'or' : 'and')} (rank, starts_at, id) > (seen.rank, seen.starts_at, seen.id)`;
}

function firstOf(rows: Sql): Sql {
  return sql`select * from (${rows}) as page order by rank, starts_at, id limit seen.count`;
}

const keyColumns = sql`s.starts_at, s.id`;

/**
 * For an order in which a posting's rank is its facility's. Facilities are walked best first, and the walk stops
 * when the page is full and the next one no longer ties.
 */
function byFacility(
  search: Search,
  facilities: Sql,
  rank: Sql,
  condition?: Sql,
): Sql {
  const walk = sql`
    select f.rank, s.*
    from (
      select * from (select f.*, ${rank} as rank from (${facilities}) as f offset 0) as f
      where f.rank >= seen.rank order by f.rank
    ) as f, ${postingsThere(search, keyColumns, condition)}`;
  return firstOf(
    sql`${unseen(0, walk)} order by rank fetch first (seen.count) rows with ties`,
  );
}

function untaggedAt(search: Search, facilities: Sql, condition?: Sql): Sql {
  return unseen(
    1,
    sql`
    select -${score(sql`s.fit`)} as rank, ${keyColumns}
    from (${facilities}) as f, ${postingsThere(search, sql`${keyColumns}, ${fit} as fit`, condition)}
    where not ${isTagged(sql`s.fit`)} offset 0`,
  );
}

/** Any pageful sets a bar that the true page must reach. This keeps the facilities whose best possible score does. */
function reachingBar(facilities: Sql, sample: Sql): Sql {
  return sql`
    select * from ${facilities}
    where best <= coalesce((select rank from (${sample}) as sample order by rank offset seen.count - 1 limit 1), 0)`;
}

/**
 * The first bar comes from the most promising facilities. If little there suits her it is low, so a second comes
 * from full fits beyond her limit.
 */
function untagged(search: Search): Sql {
  const bestFit = sql`(not isempty(me.week_minutes))::int`;
  const likeliest = untaggedAt(search, sql`table promising`);
  const farFits = untaggedAt(
    search,
    sql`select * from hopeful as f where (${withinLimit()}) is not true`,
    fitsFully,
  );
  return sql`
    with promising as materialized (
      select f.*, -${score(bestFit)} as best from (${wantedFacilities(search)}) as f order by best
    ),
    hopeful as materialized (${reachingBar(sql`promising`, sql`${likeliest} limit 4 * seen.count`)})
    ${firstOf(untaggedAt(search, reachingBar(sql`hopeful`, sql`${farFits} limit seen.count`)))}`;
}

/** Tagged postings all have a fit of 1, so their score is their facility's. */
function tagged(search: Search): Sql {
  return byFacility(
    search,
    reachableFacilities(search),
    sql`-${score(sql`1`)}`,
    fitsFully,
  );
}

function byDistance(search: Search): Sql {
  return byFacility(search, wantedFacilities(search), sql`f.miles`);
}

/** With few facilities it reads all their postings; with no bound on them it follows an index that is in order. */
function byPosting(search: Search, rank: Sql, seek: Sql = sql`true`): Sql {
  const columns = sql`${rank} as rank, ${keyColumns}`;
  const rows =
    radiusOf(search) || search.filters.facilityIds
      ? sql`select s.* from (${wantedFacilities(search)}) as f, ${postingsThere(search, columns)}`
      : sql`
        select ${columns} from (${wantedPostings(search)}) as s
        where ${seek} and (select ${ratedEnough} from facilities f where f.id = s.facility_id)`;
  return firstOf(unseen(0, rows));
}

const byDate = (search: Search): Sql =>
  byPosting(search, sql`0::float8`, sql`s.starts_at >= seen.starts_at`);

const byPay = (search: Search): Sql => byPosting(search, sql`s.pay_rank`);

type Stretch = (search: Search) => Sql;

/** The stretches of the feed that lie ahead, in order. A later one is read only if the page still has room. */
export function stretchesAhead(
  { seeker }: Search,
  { sort, after }: PageWanted,
): Stretch[] {
  if (sort === 'pay') return [byPay];
  if (sort !== 'match')
    return [sort === 'distance' && seeker.origin ? byDistance : byDate];
  const mayFindTags =
    seeker.origin && seeker.windows.length > 0 && after?.tier !== 1;
  return mayFindTags ? [tagged, untagged] : [untagged];
}

export interface PageWanted {
  sort: FeedSort;
  count: number;
  after?: Position;
}

/** A `from` list that gives `me`, and as `ranked` the next positions of a stretch. */
export function rankedPostings(
  search: Search,
  stretch: Stretch,
  { count, after = top }: PageWanted,
): Sql {
  return sql`${searchRows(search)}, (
    select ${after.tier}::int as tier, ${after.rank}::float8 as rank, ${after.startsAt}::timestamptz as starts_at,
      ${after.id}::uuid as id, ${count}::int as count
    offset 0
  ) as seen, lateral (${stretch(search)}) as ranked`;
}
