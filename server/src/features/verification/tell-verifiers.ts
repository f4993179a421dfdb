import { verificationEvents } from '#features/notifications/catalogue/verification';
import { notify } from '#features/notifications/notify';
import { retract } from '#features/notifications/retract';
import type { Tx } from '#platform/db/transact';
import { announceChange } from '#platform/realtime/changes';
import { loadAccount } from './accounts';

const { submissionReceived } = verificationEvents;

export async function findVerifiers(tx: Tx): Promise<string[]> {
  const verifiers = await tx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .execute();
  return verifiers.map(({ id }) => id);
}

/** After any change to an account. Verifiers are notified once, when it joins the queue; otherwise their screens just refresh. */
export async function tellVerifiers(
  tx: Tx,
  userId: string,
  { wasWaiting }: { wasWaiting: boolean },
): Promise<void> {
  const to = await findVerifiers(tx);
  const { request, name, discipline, facilityType } = await loadAccount(
    tx,
    userId,
  );

  if (request && name && !wasWaiting) {
    await notify(tx, submissionReceived, {
      to,
      refId: userId,
      data: { userId, name, request, discipline, facilityType },
    });
    return;
  }
  if (!request)
    await retract(tx, {
      refIds: [userId],
      events: [submissionReceived],
      because: 'settled',
    });
  await announceChange(tx, to, ['verifications']);
}
