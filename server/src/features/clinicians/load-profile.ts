import type { Profile } from '@mendshift/contract/clinicians';
import type { Address } from '@mendshift/contract/places';
import { sql, type NotNull } from 'kysely';
import { toFileRef } from '#features/files/file-refs';
import type { Db } from '#platform/db/connect';
import { notFound } from '#platform/http/refusal';
import { attachedFiles } from './attached-files';
import { loadLicenses } from './licenses';

export async function loadProfile(
  db: Db,
  id: string,
  now: Date,
): Promise<Profile> {
  const { certifications, ...profile } = await db
    .selectFrom('clinicians as c')
    .select([
      'c.id as userId',
      'c.name',
      'c.phone',
      'c.discipline',
      'c.specialties',
      'c.yearsExp',
      'c.lat as homeLat',
      'c.lng as homeLng',
      'c.timeZone',
      'c.verification',
      'c.rejectReason',
    ])
    .select([
      sql<Address | null>`case when zip is not null then
        json_build_object('street', street, 'city', city, 'state', state, 'zip', zip)
      end`.as('address'),
      attachedFiles(
        sql`(select file_id from certifications where clinician_id = c.id)`,
      ).as('certifications'),
      sql<boolean>`exists (
        select from bookings where clinician_id = c.id and status = 'booked' and ends_at > ${now}
      )`.as('isDisciplineLocked'),
    ])
    .where('c.id', '=', id)
    .where('c.deletedAt', 'is', null)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow(notFound);
  return {
    ...profile,
    certifications: certifications.map(toFileRef),
    licenses: await loadLicenses(db, id, now),
  };
}
