import { randomUUID } from 'node:crypto';
import type { Thread } from '@mendshift/contract/chat';
import { sql } from 'kysely';
import { loadUser } from '#features/auth/users';
import { chatEvents } from '#features/notifications/catalogue/chat';
import { notify } from '#features/notifications/notify';
import { transact, type Tx } from '#platform/db/transact';
import { forbidden } from '#platform/http/refusal';
import { onFrame } from '#platform/realtime/frames';
import { announceThread } from './announce';
import { loadThread } from './load-threads';
import { toMessage } from './messages';
import { lockThread, otherSide, partyOf } from './sides';

async function notifyRecipient(
  tx: Tx,
  { id: threadId, unread }: Thread,
  senderId: string,
): Promise<void> {
  const { name } = await loadUser(tx, senderId);
  await notify(tx, chatEvents.messageReceived, {
    to: Object.keys(unread).filter((userId) => userId !== senderId),
    refId: threadId,
    data: { threadId, senderName: name ?? '' },
  });
}

export const sendMessage = onFrame(
  'message.send',
  ({ data, caller, connection }, services) =>
    transact(services, async (tx) => {
      const { threadId, body, clientId = randomUUID() } = data;
      const party = partyOf(caller);
      const number = (await lockThread(tx, party, threadId)).lastNumber + 1;

      const stored = await tx
        .selectFrom('messages')
        .selectAll()
        .where('senderId', '=', caller.id)
        .where('clientId', '=', clientId)
        .executeTakeFirst();
      if (stored) return connection.send('message.new', toMessage(stored));

      const thread = await loadThread(tx, party, threadId);
      if (thread.blocked) throw forbidden(thread.blocked);

      const theirUnread = `${otherSide(party.side)}Unread` as const;
      await tx
        .insertInto('messages')
        .values({
          threadId,
          number,
          senderId: caller.id,
          clientId,
          body,
          sentAt: tx.now,
        })
        .execute();
      await tx
        .updateTable('threads')
        .set({
          lastNumber: number,
          lastMessageAt: tx.now,
          activity: sql`default`,
        })
        .set(theirUnread, (row) => row(theirUnread, '+', 1))
        .where('id', '=', threadId)
        .execute();
      await announceThread(tx, threadId, number);
      await notifyRecipient(tx, thread, caller.id);
    }),
);
