import type { License, LicenseBody } from '@mendshift/contract/clinicians';
import { sql } from 'kysely';
import { deleteLooseFiles } from '#features/files/delete-files';
import { verificationEvents } from '#features/notifications/catalogue/verification';
import { retract } from '#features/notifications/retract';
import type { Tx } from '#platform/db/transact';
import { conflict, invalid } from '#platform/http/refusal';
import { isInUse } from './licenses';

/** Keeps her files from being pruned until they are attached. Someone else's count as gone. */
export async function holdFiles(
  tx: Tx,
  ownerId: string,
  fileIds: string[],
  field: string,
): Promise<void> {
  const held = await tx
    .selectFrom('files')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`id = any(${fileIds})`)
    .forKeyShare()
    .execute();
  if (held.length < fileIds.length)
    throw invalid({ [field]: { code: 'file_gone' } });
}

export async function insertLicense(
  tx: Tx,
  clinicianId: string,
  { number, state, expiry, fileIds }: LicenseBody,
): Promise<void> {
  const { id } = await tx
    .insertInto('licenses')
    .values({
      clinicianId,
      number,
      state,
      expiry,
      status: 'pending',
      createdAt: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('licenseFiles')
    .values(fileIds.map((fileId) => ({ licenseId: id, fileId })))
    .execute();
}

/** Stops the reminders to renew these licenses. */
export function settleReminders(
  tx: Tx,
  licenses: Pick<License, 'id'>[],
): Promise<void> {
  return retract(tx, {
    refIds: licenses.map(({ id }) => id),
    events: ['reminder', verificationEvents.licenseExpired],
    because: 'settled',
  });
}

/** One at a time, since of two that cover a booking either may go, but not both. */
export async function deleteLicenses(
  tx: Tx,
  licenses: License[],
): Promise<void> {
  if (licenses.length === 0) return;
  for (const { id } of licenses)
    await tx
      .deleteFrom('licenses as l')
      .where('id', '=', id)
      .where((eb) => eb.not(isInUse(tx.now)))
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict('license_in_use'));
  await deleteLooseFiles(
    tx,
    licenses.flatMap(({ files }) => files.map(({ id }) => id)),
  );
  await settleReminders(tx, licenses);
}

export async function setCertifications(
  tx: Tx,
  clinicianId: string,
  fileIds: string[],
  field: string,
): Promise<void> {
  await holdFiles(tx, clinicianId, fileIds, field);
  const former = await tx
    .deleteFrom('certifications')
    .where('clinicianId', '=', clinicianId)
    .returning('fileId')
    .execute();
  if (fileIds.length > 0)
    await tx
      .insertInto('certifications')
      .values(fileIds.map((fileId) => ({ clinicianId, fileId })))
      .execute();
  await deleteLooseFiles(
    tx,
    former.map(({ fileId }) => fileId),
  );
}
