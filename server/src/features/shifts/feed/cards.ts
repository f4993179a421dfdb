import type { FeedShift } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { explainMatch } from '#features/matching/explain';
import { matchFacts, type Facts } from '#features/matching/facts';
import {
  rankedPostings,
  stretchesAhead,
  type PageWanted,
  type Position,
} from '#features/matching/rank';
import { seekerRow, type Search } from '#features/matching/search';
import type { Seeker } from '#features/preferences/seeker';
import { prepared, type Db } from '#platform/db/connect';
import { shiftColumns, toShift, type ShiftRow } from '../present-shift';

type CardRow = ShiftRow & Facts & Pick<FeedShift, 'saved' | 'application'>;

/** Joins to each `ranked.id` its card. */
const rankedCard = sql`
  lateral (
    select ${shiftColumns}, facts.*,
      exists (select from saved_shifts where clinician_id = me.id and shift_id = s.id offset 0) as saved,
      (select json_build_object('id', id, 'status', status) from applications where clinician_id = me.id and shift_id = s.id) as application
    from shifts s join facilities f on f.id = s.facility_id, ${matchFacts}
    where s.id = ranked.id offset 0
  ) as card`;

function toCard(row: CardRow, seeker: Seeker): FeedShift {
  const shift = toShift(row);
  return Object.assign(shift, {
    distanceMiles: row.miles,
    match: explainMatch(row, shift, seeker),
    saved: row.saved,
    application: row.application,
  });
}

/** Postings of any status as a clinician sees them, in the order of `shiftIds`. */
export async function loadCards(
  db: Db,
  seeker: Seeker,
  shiftIds: readonly string[],
  now: Date,
): Promise<FeedShift[]> {
  const { rows } = await prepared(sql<CardRow>`
    select card.*
    from ${seekerRow(seeker, now)}, unnest((select ${shiftIds}::uuid[])) with ordinality as ranked (id), ${rankedCard}
    order by ranked.ordinality`).execute(db);
  return rows.map((row) => toCard(row, seeker));
}

/** One page of a search. */
export async function findCards(
  db: Db,
  search: Search,
  page: PageWanted,
): Promise<{ card: FeedShift; position: Position }[]> {
  const found: (CardRow & Position)[] = [];
  for (const stretch of stretchesAhead(search, page)) {
    const count = page.count - found.length;
    if (count === 0) break;
    const { rows } = await prepared(sql<CardRow & Position>`
      select ranked.tier, ranked.rank, card.*
      from ${rankedPostings(search, stretch, { ...page, count })}, ${rankedCard}
      order by ranked.rank, ranked.starts_at, ranked.id`).execute(db);
    found.push(...rows);
  }
  return found.map((row) => ({
    card: toCard(row, search.seeker),
    position: row,
  }));
}
