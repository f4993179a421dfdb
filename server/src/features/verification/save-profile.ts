import type {
  Profile,
  ProfileBody,
  profileRoutes,
} from '@mendshift/contract/clinicians';
import { withdrawOpenApplications } from '#features/applications/close-work';
import { setCertifications } from '#features/clinicians/documents';
import { geocode } from '#features/places/geocode';
import { transact, type Tx } from '#platform/db/transact';
import { conflict, invalid } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { localMoment } from '#platform/zones';
import { replaceLicenses } from './change-licenses';
import { editCredentials } from './edit-credentials';

const noHome = {
  street: null,
  city: null,
  state: null,
  zip: null,
  lat: null,
  lng: null,
  timeZone: 'America/New_York',
};

async function leaveDiscipline(tx: Tx, profile: Profile): Promise<void> {
  if (profile.isDisciplineLocked) throw conflict('discipline_locked');
  // Otherwise she could accept an offer made to her in the former discipline.
  await withdrawOpenApplications(tx, profile.userId, 'withdrew');
}

async function saveLicenses(
  tx: Tx,
  profile: Profile,
  sent: ProfileBody['licenses'],
): Promise<void> {
  if (sent) return replaceLicenses(tx, profile, sent);
  if (profile.verification !== 'rejected') return;
  // They were rejected with the profile, so they are resubmitted with it.
  await tx
    .updateTable('licenses')
    .set({ status: 'pending', rejectReason: null })
    .where('clinicianId', '=', profile.userId)
    .where('status', '=', 'rejected')
    .where('expiry', '>=', localMoment(tx.now, profile.timeZone).date)
    .execute();
}

export const saveProfile: Handler<typeof profileRoutes.saveProfile> = async (
  { body, caller: { id } },
  services,
) => {
  const { address, licenses, certificationIds, ...details } = body;
  const home = address ? { ...address, ...(await geocode(address)) } : noHome;

  return transact(services, async (tx) => {
    await tx
      .insertInto('clinicians')
      .values({
        id,
        ...details,
        ...home,
        verification: 'draft',
        revision: 0,
        submittedAt: tx.now,
      })
      .onConflict((row) => row.doNothing())
      .execute();
    const profile = await editCredentials(tx, id, {
      submits: true,
      apply: async (before) => {
        if (details.discipline !== before.discipline)
          await leaveDiscipline(tx, before);
        await tx
          .updateTable('clinicians')
          .set({ ...details, ...home })
          .where('id', '=', id)
          .execute();
        await saveLicenses(
          tx,
          { ...before, timeZone: home.timeZone },
          licenses,
        );
        if (certificationIds)
          await setCertifications(tx, id, certificationIds, 'certificationIds');
      },
    });
    if (profile.verification === 'draft' || profile.verification === 'rejected')
      throw invalid({ licenses: { code: 'license_needed' } });
    return profile;
  });
};
