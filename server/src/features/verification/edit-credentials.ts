import type { Profile } from '@mendshift/contract/clinicians';
import type { VerificationStatus } from '@mendshift/contract/core';
import { isLive } from '#features/clinicians/licenses';
import { loadProfile } from '#features/clinicians/load-profile';
import { lockClinician } from '#features/clinicians/lock-clinician';
import type { Tx } from '#platform/db/transact';
import { notFound } from '#platform/http/refusal';
import { setClinicianStanding } from './standing';
import { tellVerifiers } from './tell-verifiers';

interface Edit {
  /** Whether it asks for a profile that isn't verified to be reviewed. */
  submits: boolean;
  apply: (before: Profile) => Promise<void>;
}

function statusAfter(
  before: Profile,
  after: Profile,
  submits: boolean,
): VerificationStatus {
  if (before.verification !== 'verified')
    return submits && after.licenses.some(isLive)
      ? 'pending'
      : before.verification;
  const stillHolds =
    after.name === before.name &&
    after.discipline === before.discipline &&
    after.licenses.some(({ status }) => status === 'verified');
  return stillHolds ? 'verified' : 'pending';
}

/** Makes one of a clinician's own edits, then works out where it leaves her verification. */
export async function editCredentials(
  tx: Tx,
  id: string,
  { submits, apply }: Edit,
): Promise<Profile> {
  const clinician = await lockClinician(tx, id);
  if (!clinician) throw notFound();
  const before = await loadProfile(tx, id, tx.now);
  await apply(before);
  const after = await loadProfile(tx, id, tx.now);

  const verification = statusAfter(before, after, submits);
  const standing = {
    verification,
    rejectReason: verification === 'rejected' ? before.rejectReason : null,
  };
  await setClinicianStanding(tx, id, standing);
  await tellVerifiers(tx, id, { wasWaiting: clinician.isWaiting });
  return { ...after, ...standing };
}
