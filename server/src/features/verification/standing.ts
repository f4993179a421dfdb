import type { VerificationStatus } from '@mendshift/contract/core';
import { sql } from 'kysely';
import type { Tx } from '#platform/db/transact';

export interface Standing {
  verification: VerificationStatus;
  rejectReason: string | null;
}

const nextRevision = sql<number>`revision + 1`;

/** Ends every change to a clinician or her licenses. One who is already in the queue keeps her place. */
export async function setClinicianStanding(
  tx: Tx,
  id: string,
  standing: Standing,
): Promise<void> {
  const hasPendingLicense = sql<boolean>`exists (select from licenses where clinician_id = ${id} and status = 'pending')`;
  await tx
    .updateTable('clinicians')
    .set({
      ...standing,
      revision: nextRevision,
      hasPendingLicense,
      submittedAt: sql`case
        when not is_waiting and (${standing.verification === 'pending'} or ${hasPendingLicense}) then ${tx.now}
        else submitted_at
      end`,
    })
    .where('id', '=', id)
    .execute();
}

/** Ends every change to a facility. One that is already in the queue keeps its place. */
export async function setFacilityStanding(
  tx: Tx,
  ownerId: string,
  standing: Standing,
): Promise<void> {
  await tx
    .updateTable('facilities')
    .set({
      ...standing,
      revision: nextRevision,
      submittedAt: sql`case
        when verification <> 'pending' and ${standing.verification === 'pending'} then ${tx.now}
        else submitted_at
      end`,
    })
    .where('ownerId', '=', ownerId)
    .execute();
}
