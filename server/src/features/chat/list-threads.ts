import type { chatRoutes } from '@mendshift/contract/chat';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '#platform/http/cursor';
import type { Handler } from '#platform/http/serve';
import { loadThreads } from './load-threads';
import { partyOf } from './sides';

const unreadRank = 2;
const sortKey = z.tuple([z.int32(), z.int()]);

export const listThreads: Handler<typeof chatRoutes.listThreads> = async (
  { query, caller },
  { db },
) => {
  const party = partyOf(caller);
  const rank = `${party.side}Rank` as const;
  const [afterRank, afterActivity] = readCursor(query.cursor, sortKey) ?? [
    unreadRank + 1,
    0,
  ];
  const rows = await db
    .selectFrom('threads')
    .select(['id', 'activity', `${rank} as rank`])
    .where(`${party.side}Id`, '=', party.id)
    .where(
      sql<boolean>`(${sql.ref(rank)}, activity) < (${afterRank}, ${afterActivity})`,
    )
    .orderBy(rank, 'desc')
    .orderBy('activity', 'desc')
    .limit(query.limit + 1)
    .execute();

  const { items, nextCursor } = toPage(rows, query.limit, (row) => [
    row.rank,
    row.activity,
  ]);
  return {
    items: await loadThreads(
      db,
      party,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
};

export const countUnreadThreads: Handler<
  typeof chatRoutes.countUnreadThreads
> = ({ caller }, { db }) => {
  const { side, id } = partyOf(caller);
  return db
    .selectFrom('threads')
    .select(db.fn.countAll<number>().as('count'))
    .where(`${side}Id`, '=', id)
    .where(`${side}Rank`, '=', unreadRank)
    .executeTakeFirstOrThrow();
};
