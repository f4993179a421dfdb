import type { Facility } from '@mendshift/contract/facilities';
import { sql, type NotNull } from 'kysely';
import type { Db } from '#platform/db/connect';
import { notFound } from '#platform/http/refusal';

export async function loadFacility(
  db: Db,
  ownerId: string,
  now: Date,
): Promise<Facility> {
  const { street, zip, ...facility } = await db
    .selectFrom('facilities as f')
    .select([
      'id',
      'name',
      'type',
      'phone',
      'street',
      'city',
      'state',
      'zip',
      'lat',
      'lng',
      'timeZone',
      'ratingAvg',
      'ratingCount',
      'verification',
      'rejectReason',
    ])
    .select(
      sql<boolean>`exists (
        select from shifts s
        where s.facility_id = f.id and s.ends_at > ${now} and (
          s.status = 'open' and s.starts_at > ${now}
          or exists (select from bookings b where b.shift_id = s.id and b.status = 'booked' and b.ends_at > ${now})
        )
      )`.as('isLocationLocked'),
    )
    .where('ownerId', '=', ownerId)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow(notFound);
  return {
    ...facility,
    ownerId,
    address: { street, city: facility.city, state: facility.state, zip },
  };
}
