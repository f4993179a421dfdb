import {
  maxLicenses,
  type License,
  type LicenseBody,
  type Profile,
} from '@mendshift/contract/clinicians';
import { foldName } from '@mendshift/contract/places';
import {
  deleteLicenses,
  holdFiles,
  insertLicense,
  settleReminders,
} from '#features/clinicians/documents';
import { isLive } from '#features/clinicians/licenses';
import type { Tx } from '#platform/db/transact';
import { conflict, invalid, notFound } from '#platform/http/refusal';
import { localMoment } from '#platform/zones';

type Holder = Pick<Profile, 'userId' | 'timeZone' | 'licenses'>;
type Typed = Pick<License, 'number' | 'state' | 'expiry'>;

function readsTheSame(a: Typed, b: Typed): boolean {
  return (
    a.state === b.state &&
    a.expiry === b.expiry &&
    foldName(a.number) === foldName(b.number)
  );
}

/** Sending a rejected license again resubmits it, so that counts as a change. */
function isUnchanged(held: License, sent: LicenseBody): boolean {
  return (
    held.status !== 'rejected' &&
    readsTheSame(held, sent) &&
    held.files.length === sent.fileIds.length &&
    held.files.every(({ id }) => sent.fileIds.includes(id))
  );
}

function find({ licenses }: Holder, licenseId: string): License {
  const license = licenses.find(({ id }) => id === licenseId);
  if (!license) throw notFound();
  return license;
}

/** `path` is where its fields are in the request. */
async function submit(
  tx: Tx,
  holder: Holder,
  sent: LicenseBody,
  path = '',
): Promise<void> {
  if (sent.expiry < localMoment(tx.now, holder.timeZone).date)
    throw invalid({ [`${path}expiry`]: { code: 'license_expired' } });
  await holdFiles(tx, holder.userId, sent.fileIds, `${path}fileIds`);
  await insertLicense(tx, holder.userId, sent);
  await settleReminders(
    tx,
    holder.licenses.filter(
      ({ state, expiry }) => state === sent.state && expiry < sent.expiry,
    ),
  );
}

/** Makes her licenses those sent. A verified one that she has changed stays, and covers her, until the change is approved. */
export async function replaceLicenses(
  tx: Tx,
  holder: Holder,
  all: LicenseBody[],
): Promise<void> {
  const kept = new Set<License>();
  for (const [index, sent] of all.entries()) {
    const path = `licenses.${index}.`;
    if (all.slice(0, index).some((earlier) => readsTheSame(earlier, sent)))
      throw invalid({ [`${path}number`]: { code: 'license_repeated' } });
    const same = holder.licenses.find((held) => isUnchanged(held, sent));
    if (same) kept.add(same);
    else await submit(tx, holder, sent, path);

    if (same?.status === 'verified') continue;
    for (const held of holder.licenses)
      if (held.status === 'verified' && held.state === sent.state)
        kept.add(held);
  }
  await deleteLicenses(
    tx,
    holder.licenses.filter((held) => !kept.has(held)),
  );
}

/** It takes the place of any unverified license for its state. */
export async function addLicense(
  tx: Tx,
  holder: Holder,
  { replaces, ...sent }: LicenseBody & { replaces?: string },
): Promise<void> {
  const corrected = replaces && find(holder, replaces);
  if (
    holder.licenses.some(
      (held) => held !== corrected && isLive(held) && readsTheSame(held, sent),
    )
  )
    throw invalid({ number: { code: 'license_repeated' } });
  const replaced = holder.licenses.filter(
    (held) =>
      held.status !== 'verified' &&
      (held === corrected || held.state === sent.state),
  );
  if (holder.licenses.length - replaced.length >= maxLicenses)
    throw conflict('too_many_licenses', { max: maxLicenses });
  await submit(tx, holder, sent);
  await deleteLicenses(tx, replaced);
}

export async function removeLicense(
  tx: Tx,
  holder: Holder,
  licenseId: string,
): Promise<void> {
  const license = find(holder, licenseId);
  if (license.removalBlocked) throw conflict(license.removalBlocked);
  await deleteLicenses(tx, [license]);
}
