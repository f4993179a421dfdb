import type { Tx } from '#platform/db/transact';
import { emit, type Signal } from '#platform/realtime/signals';
import { loadThreads } from './load-threads';
import { toMessage } from './messages';
import type { Party } from './sides';

interface Change {
  threadId: string;
  /** Of the new message, if that is what changed. */
  number?: number;
  parties: (Party & { userId: string })[];
}

export const threadChanged: Signal<Change> = {
  name: 'thread_changed',
  receive: async ({ threadId, number, parties }, { db, hub }) => {
    const present = parties.filter(
      ({ userId }) => hub.connections([userId]).length > 0,
    );
    if (number && present.length > 0) {
      const row = await db
        .selectFrom('messages')
        .selectAll()
        .where('threadId', '=', threadId)
        .where('number', '=', number)
        .executeTakeFirstOrThrow();
      for (const { userId } of present)
        hub.send(userId, 'message.new', toMessage(row));
    }
    for (const party of present) {
      const [thread] = await loadThreads(db, party, [threadId]);
      if (thread) hub.send(party.userId, 'thread.update', thread);
    }
  },
};

/** Tells every device of both sides, on commit. */
export async function announceThread(
  tx: Tx,
  threadId: string,
  number?: number,
): Promise<void> {
  const { clinicianId, facilityId, ownerId } = await tx
    .selectFrom('threads as t')
    .innerJoin('facilities as f', 'f.id', 't.facilityId')
    .select(['clinicianId', 'facilityId', 'ownerId'])
    .where('t.id', '=', threadId)
    .executeTakeFirstOrThrow();
  const parties: Change['parties'] = [
    { side: 'clinician', id: clinicianId, userId: clinicianId },
  ];
  if (ownerId)
    parties.push({ side: 'facility', id: facilityId, userId: ownerId });
  await emit(tx, threadChanged, { threadId, number, parties });
}
