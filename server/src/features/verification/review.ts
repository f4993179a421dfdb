import type { License } from '@mendshift/contract/clinicians';
import { foldName } from '@mendshift/contract/places';
import type { Submission } from '@mendshift/contract/verification';
import { resumeRecruiting } from '#features/applications/places';
import { deleteLicenses } from '#features/clinicians/documents';
import { loadLicenses } from '#features/clinicians/licenses';
import {
  verificationEvents,
  type Decided,
} from '#features/notifications/catalogue/verification';
import { notify } from '#features/notifications/notify';
import type { Tx } from '#platform/db/transact';
import { decide } from './decide';

const isPending = ({ status }: License): boolean => status === 'pending';

async function decideLicenses(
  tx: Tx,
  { userId, role, verification }: Submission,
  outcome: Pick<License, 'status' | 'rejectReason'>,
): Promise<Decided> {
  const decided = await tx
    .updateTable('licenses')
    .set(outcome)
    .where('clinicianId', '=', userId)
    .where('status', '=', 'pending')
    .returning('state')
    .execute();
  return {
    about: verification === 'verified' ? 'license' : role,
    states: [...new Set(decided.map(({ state }) => state))].sort(),
  };
}

/** Those that newly approved licenses outlast or correct. One that a booking depends on stays. */
function superseded(licenses: License[], approved: License[]): License[] {
  return licenses.filter(
    (held) =>
      !held.removalBlocked &&
      approved.every(({ id }) => id !== held.id) &&
      approved.some(
        ({ state, number, expiry }) =>
          state === held.state &&
          (expiry >= held.expiry || foldName(number) === foldName(held.number)),
      ),
  );
}

export const approve = decide('approved', async (tx, submission) => {
  const { userId, profile, facility } = submission;
  const data = await decideLicenses(tx, submission, {
    status: 'verified',
    rejectReason: null,
  });
  const approved = profile?.licenses.filter(isPending) ?? [];
  await deleteLicenses(
    tx,
    superseded(await loadLicenses(tx, userId, tx.now), approved),
  );
  await notify(tx, verificationEvents.submissionApproved, {
    to: [userId],
    refId: userId,
    data,
  });
  if (facility) await resumeRecruiting(tx, facility.id);
  return { verification: 'verified', rejectReason: null };
});

/** Rejecting a verified clinician's new license leaves her verified. */
export const reject = decide('rejected', async (tx, submission, reason) => {
  const { userId, verification } = submission;
  const decided = await decideLicenses(tx, submission, {
    status: 'rejected',
    rejectReason: reason,
  });
  await notify(tx, verificationEvents.submissionRejected, {
    to: [userId],
    refId: userId,
    data: { ...decided, reason },
  });
  return verification === 'verified'
    ? { verification, rejectReason: null }
    : { verification: 'rejected', rejectReason: reason };
});
