import { id, type Page } from '@mendshift/contract/core';
import type {
  FeedQuery,
  FeedShift,
  FeedSort,
} from '@mendshift/contract/shifts';
import { z } from 'zod';
import type { Position } from '#features/matching/rank';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import type { Services } from '#platform/services';
import { findCards } from './cards';
import { readSearch } from './read-search';

/** It names its sort, since a position in one order means nothing in another. */
function cursorKey(sort: FeedSort): z.ZodType<Position> {
  return z
    .tuple([z.literal(sort), z.literal([0, 1]), z.number(), instantKey, id])
    .transform(([, tier, rank, startsAt, shiftId]) => ({
      tier,
      rank,
      startsAt: new Date(startsAt),
      id: shiftId,
    }));
}

const cursorKeys = {
  match: cursorKey('match'),
  distance: cursorKey('distance'),
  pay: cursorKey('pay'),
  date: cursorKey('date'),
};

export async function listFeed(
  services: Services,
  clinicianId: string,
  query: FeedQuery,
): Promise<Page<FeedShift>> {
  const { sort, limit, cursor } = query;
  const after = readCursor(cursor, cursorKeys[sort]);
  const search = await readSearch(services, clinicianId, query);
  const found = await findCards(services.db, search, {
    sort,
    count: limit + 1,
    after,
  });
  const { items, nextCursor } = toPage(found, limit, ({ position }) => [
    sort,
    position.tier,
    position.rank,
    position.startsAt,
    position.id,
  ]);
  return { items: items.map(({ card }) => card), nextCursor };
}
