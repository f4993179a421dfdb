import type { License } from '@mendshift/contract/clinicians';
import type { RefusalCode } from '@mendshift/contract/core';
import { sql, type RawBuilder } from 'kysely';
import { toFileRef } from '#features/files/file-refs';
import type { Db } from '#platform/db/connect';
import { attachedFiles } from './attached-files';
import { licenseCovers } from './license-covers';

/** It covers shifts, or may once it has been reviewed. */
export function isLive({ status }: Pick<License, 'status'>): boolean {
  return status === 'verified' || status === 'pending';
}

/** Whether license `l` is the only one that covers some booking ahead. */
export function isInUse(now: Date): RawBuilder<boolean> {
  return sql`(l.status = 'verified' and exists (
    select from bookings b join facilities f on f.id = b.facility_id
    where b.clinician_id = l.clinician_id and b.status = 'booked' and b.ends_at > ${now}
      and f.state = l.state and b.date <= l.expiry
      and not ${licenseCovers(sql`l.clinician_id`, sql`l.state`, sql`b.date`, sql`l.id`)}
  ))`;
}

type Row = Pick<License, 'status'> & { inUse: boolean };

function whyNotRemove(license: Row, all: Row[]): RefusalCode | null {
  if (license.inUse) return 'license_in_use';
  const peers = isLive(license) ? all.filter(isLive) : all;
  return peers.length === 1 ? 'last_license' : null;
}

export async function loadLicenses(
  db: Db,
  clinicianId: string,
  now: Date,
): Promise<License[]> {
  const rows = await db
    .selectFrom('licenses as l')
    .select([
      'l.id',
      'l.number',
      'l.state',
      'l.expiry',
      'l.status',
      'l.rejectReason',
    ])
    .select([
      attachedFiles(
        sql`(select file_id from license_files where license_id = l.id)`,
      ).as('files'),
      isInUse(now).as('inUse'),
    ])
    .where('l.clinicianId', '=', clinicianId)
    .orderBy('l.state')
    .orderBy('l.expiry', 'desc')
    .orderBy('l.status')
    .execute();
  return rows.map(({ inUse, files, ...license }) => ({
    ...license,
    files: files.map(toFileRef),
    removalBlocked: whyNotRemove({ ...license, inUse }, rows),
  }));
}
