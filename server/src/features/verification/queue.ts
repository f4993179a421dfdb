import { id } from '@mendshift/contract/core';
import type {
  Account,
  verificationRoutes,
} from '@mendshift/contract/verification';
import { sql } from 'kysely';
import { z } from 'zod';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import type { Handler } from '#platform/http/serve';
import { loadAccounts } from './accounts';

interface Waiting {
  userId: string;
  role: Account['role'];
  submittedAt: Date;
}

const waiting = sql<Waiting>`(
  (select id as user_id, 'clinician' as role, submitted_at from clinicians
    where is_waiting order by submitted_at, id)
  union all
  (select owner_id, 'facility', submitted_at from facilities
    where verification = 'pending' and owner_id is not null order by submitted_at, owner_id)
)`.as('waiting');

const position = z.tuple([instantKey, id]);

export const listQueue: Handler<typeof verificationRoutes.listQueue> = async (
  { query: { role, cursor, limit } },
  { db },
) => {
  let queue = db
    .selectFrom(waiting)
    .select(['userId', 'submittedAt'])
    .orderBy('submittedAt')
    .orderBy('userId')
    .limit(limit + 1);
  const start = readCursor(cursor, position);
  if (start)
    queue = queue.where(
      sql<boolean>`(submitted_at, user_id) > (${sql.join(start)})`,
    );
  if (role) queue = queue.where('role', '=', role);

  const { items, nextCursor } = toPage(await queue.execute(), limit, (row) => [
    row.submittedAt,
    row.userId,
  ]);
  return {
    items: await loadAccounts(
      db,
      items.map(({ userId }) => userId),
    ),
    nextCursor,
  };
};

export const countQueue: Handler<typeof verificationRoutes.countQueue> = (
  _,
  { db },
) =>
  db
    .selectFrom(waiting)
    .select(({ fn }) => [
      fn
        .countAll<number>()
        .filterWhere('role', '=', 'clinician')
        .as('clinician'),
      fn.countAll<number>().filterWhere('role', '=', 'facility').as('facility'),
    ])
    .executeTakeFirstOrThrow();
