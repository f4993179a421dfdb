import type { chatRoutes, Message } from '@mendshift/contract/chat';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { DB } from '#platform/db/schema';
import { readCursor, toPage } from '#platform/http/cursor';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { partyOf } from './sides';

export function toMessage(row: Selectable<DB['messages']>): Message {
  return { ...row, sentAt: row.sentAt.toISOString() };
}

export const listMessages: Handler<typeof chatRoutes.listMessages> = async (
  { params, query, caller },
  { db },
) => {
  const { side, id } = partyOf(caller);
  const { lastNumber } = await db
    .selectFrom('threads')
    .select('lastNumber')
    .where('id', '=', params.id)
    .where(`${side}Id`, '=', id)
    .executeTakeFirstOrThrow(notFound);
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', params.id)
    .where('number', '<', readCursor(query.cursor, z.int32()) ?? lastNumber + 1)
    .orderBy('number', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows.map(toMessage), query.limit, ({ number }) => number);
};
