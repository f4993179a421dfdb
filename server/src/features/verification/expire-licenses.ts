import type { Profile } from '@mendshift/contract/clinicians';
import type { VerificationStatus } from '@mendshift/contract/core';
import { sql, type RawBuilder } from 'kysely';
import { withdrawOpenApplications } from '#features/applications/close-work';
import { settleReminders } from '#features/clinicians/documents';
import { isLive } from '#features/clinicians/licenses';
import { loadProfile } from '#features/clinicians/load-profile';
import { lockClinician } from '#features/clinicians/lock-clinician';
import { verificationEvents } from '#features/notifications/catalogue/verification';
import { notify } from '#features/notifications/notify';
import { transact, type Tx } from '#platform/db/transact';
import type { Job } from '#platform/jobs/job';
import { setClinicianStanding } from './standing';
import { tellVerifiers } from './tell-verifiers';

/** The first bound lets the index narrow the search before any zone is known. */
function lapsedLicenses(now: Date): RawBuilder<unknown> {
  return sql`
    licenses l join clinicians c on c.id = l.clinician_id
    where l.status in ('pending', 'verified') and l.expiry <= ${now.toISOString().slice(0, 10)}
      and l.expiry < (${now}::timestamptz at time zone c.time_zone)::date`;
}

function statusAfterLapse({
  verification,
  licenses,
}: Profile): VerificationStatus {
  if (verification === 'verified')
    return licenses.some(({ status }) => status === 'verified')
      ? verification
      : 'expired';
  return verification === 'pending' && !licenses.some(isLive)
    ? 'expired'
    : verification;
}

async function lapse(tx: Tx, clinicianId: string): Promise<void> {
  const clinician = await lockClinician(tx, clinicianId);
  if (!clinician) return;
  const lapsed = await tx
    .updateTable('licenses')
    .set({ status: 'expired' })
    .where(
      'id',
      'in',
      sql<string>`(select l.id from ${lapsedLicenses(tx.now)} and c.id = ${clinicianId})`,
    )
    .returning(['id', 'state', 'expiry'])
    .execute();
  if (lapsed.length === 0) return;

  const profile = await loadProfile(tx, clinicianId, tx.now);
  const statesWith = (wanted: VerificationStatus): string[] =>
    profile.licenses
      .filter(({ status }) => status === wanted)
      .map(({ state }) => state);
  const covered = statesWith('verified');
  const wasLast = covered.length === 0;
  await setClinicianStanding(tx, clinicianId, {
    verification: statusAfterLapse(profile),
    rejectReason: profile.rejectReason,
  });
  await settleReminders(tx, lapsed);
  await tellVerifiers(tx, clinicianId, { wasWaiting: clinician.isWaiting });

  for (const { id, state, expiry } of lapsed) {
    if (covered.includes(state)) continue;
    await withdrawOpenApplications(
      tx,
      clinicianId,
      'license_expired',
      wasLast ? undefined : state,
    );
    await notify(tx, verificationEvents.licenseExpired, {
      to: [clinicianId],
      refId: id,
      data: {
        state,
        expiry,
        wasLast,
        isRenewing: statesWith('pending').includes(state),
      },
    });
  }
}

const batchSize = 100;

/** A state's licenses often all end on one day, so each clinician gets a short transaction of her own. */
export const expireLicenses: Job = {
  name: 'expire_licenses',
  run: async (services) => {
    const { rows } = await sql<{
      id: string;
    }>`select c.id from ${lapsedLicenses(services.clock.now())} limit ${batchSize}`.execute(
      services.db,
    );
    for (const { id } of rows) await transact(services, (tx) => lapse(tx, id));
    return rows.length === batchSize;
  },
};
