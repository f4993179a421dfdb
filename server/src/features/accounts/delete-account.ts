import type { accountRoutes } from '@mendshift/contract/accounts';
import {
  cancelFacilityPostings,
  withdrawOpenApplications,
} from '#features/applications/close-work';
import { lockClinician } from '#features/clinicians/lock-clinician';
import { findVerifiers } from '#features/verification/tell-verifiers';
import { transact, type Tx } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { announceChange } from '#platform/realtime/changes';
import type { Caller } from '#platform/services';
import { findDeletionBlocker } from './deletion-blocker';
import { eraseClinician, eraseFacility, eraseUser } from './erase';

/** Takes the rows that a new booking or timesheet also takes, so that neither can land after the check. */
async function lockAccount(tx: Tx, { id, facilityId }: Caller): Promise<void> {
  await tx
    .selectFrom('facilities')
    .select('id')
    .where('id', '=', facilityId)
    .forUpdate()
    .execute();
  await tx
    .selectFrom('shifts')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('status', 'in', ['open', 'filled'])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await lockClinician(tx, id);
}

export const deleteAccount: Handler<typeof accountRoutes.deleteAccount> = (
  { caller },
  services,
) =>
  transact(services, async (tx) => {
    await lockAccount(tx, caller);
    const blocker = await findDeletionBlocker(tx, caller, tx.now);
    if (blocker) throw conflict(blocker);

    if (caller.role === 'clinician') {
      await withdrawOpenApplications(tx, caller.id, 'account_deleted');
      await eraseClinician(tx, caller.id);
    }
    if (caller.facilityId) {
      await cancelFacilityPostings(tx, caller.facilityId);
      await eraseFacility(tx, caller.facilityId);
    }
    await eraseUser(tx, caller);
    await announceChange(tx, await findVerifiers(tx), [
      'verifications',
      'notifications',
    ]);
  });
