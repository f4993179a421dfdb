import type { chatRoutes } from '@mendshift/contract/chat';
import { sql } from 'kysely';
import { markOpened } from '#features/notifications/mark-opened';
import { transact } from '#platform/db/transact';
import type { Handler } from '#platform/http/serve';
import { announceThread } from './announce';
import { lockThread, partyOf } from './sides';

export const markThreadRead: Handler<typeof chatRoutes.markThreadRead> = (
  { params: { id }, body, caller },
  services,
) =>
  transact(services, async (tx) => {
    const party = partyOf(caller);
    const { lastNumber, read } = await lockThread(tx, party, id);
    const through = Math.min(body.through, lastNumber);
    if (through <= read) return;

    const left = sql<number>`(select count(*) from messages where thread_id = ${id} and number > ${through} and sender_id <> ${caller.id})`;
    const { unread } = await tx
      .updateTable('threads')
      .set(`${party.side}Read`, through)
      .set(`${party.side}Unread`, left)
      .where('id', '=', id)
      .returning(`${party.side}Unread as unread`)
      .executeTakeFirstOrThrow();

    if (unread === 0) await markOpened(tx, caller.id, [id], tx.now);
    await announceThread(tx, id);
  });
