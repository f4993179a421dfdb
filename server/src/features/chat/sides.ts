import type { Tx } from '#platform/db/transact';
import { notFound } from '#platform/http/refusal';
import type { Caller } from '#platform/services';

export type Side = 'clinician' | 'facility';

/** One side of a thread: `id` is the clinician's or the facility's. */
export interface Party {
  side: Side;
  id: string | null;
}

export function partyOf({ role, id, facilityId }: Caller): Party {
  return role === 'clinician'
    ? { side: 'clinician', id }
    : { side: 'facility', id: facilityId };
}

export function otherSide(side: Side): Side {
  return side === 'clinician' ? 'facility' : 'clinician';
}

/** Messages are numbered and counted under this lock, so none is skipped by committing late. */
export function lockThread(
  tx: Tx,
  { side, id }: Party,
  threadId: string,
): Promise<{ lastNumber: number; read: number }> {
  return tx
    .selectFrom('threads')
    .select(['lastNumber', `${side}Read as read`])
    .where('id', '=', threadId)
    .where(`${side}Id`, '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
