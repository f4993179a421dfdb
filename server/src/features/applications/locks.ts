import { openStatuses } from '@mendshift/contract/applications';
import { addressLine } from '@mendshift/contract/places';
import type { Shift } from '@mendshift/contract/shifts';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { lockClinician } from '#features/clinicians/lock-clinician';
import { loadShift } from '#features/shifts/load-shifts';
import type { Db } from '#platform/db/connect';
import type { Applications, Bookings, Clinicians } from '#platform/db/schema';
import type { Tx } from '#platform/db/transact';
import { notFound } from '#platform/http/refusal';
import type { Caller } from '#platform/services';
import { isPartyTo } from './visibility';

// Locks are taken in one order: posting, clinicians, applications, bookings.

/** A posting with the private facts that its notices need. */
export interface FullShift extends Shift {
  ownerId: string | null;
  address: string;
  phone: string | null;
  arrivalNotes: string;
}

type Applicant = Pick<
  Selectable<Clinicians>,
  'name' | 'discipline' | 'verification'
>;
export type LockedApplication = Selectable<Applications> & Applicant;

export interface Held {
  shift: FullShift;
  application: LockedApplication;
}

/** Of `applications as a`. */
export const isOpenApplication = sql<boolean>`a.status in (${sql.join(openStatuses.map((status) => sql.lit(status)))})`;

export async function loadFullShift(db: Db, id: string): Promise<FullShift> {
  const { ownerId, phone, arrivalNotes, ...address } = await db
    .selectFrom('shifts as s')
    .innerJoin('facilities as f', 'f.id', 's.facilityId')
    .select([
      's.arrivalNotes',
      'f.ownerId',
      'f.phone',
      'f.street',
      'f.city',
      'f.state',
      'f.zip',
    ])
    .where('s.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...(await loadShift(db, id)),
    ownerId,
    phone,
    arrivalNotes,
    address: addressLine(address),
  };
}

export async function lockShift(tx: Tx, id: string): Promise<FullShift> {
  await tx
    .selectFrom('shifts')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
  return loadFullShift(tx, id);
}

export async function lockOwnShift(
  tx: Tx,
  id: string,
  caller: Caller,
): Promise<FullShift> {
  const shift = await lockShift(tx, id);
  if (shift.ownerId !== caller.id) throw notFound();
  return shift;
}

/** The `applications as a` that meet a condition. */
export function lockApplications(
  tx: Tx,
  condition: RawBuilder<boolean>,
): Promise<LockedApplication[]> {
  return tx
    .selectFrom('applications as a')
    .innerJoin('clinicians as c', 'c.id', 'a.clinicianId')
    .selectAll('a')
    .select(['c.name', 'c.discipline', 'c.verification'])
    .where(condition)
    .orderBy('a.id')
    .forNoKeyUpdate('a')
    .execute();
}

export function lockApplicants(
  tx: Tx,
  shiftId: string,
): Promise<LockedApplication[]> {
  return lockApplications(
    tx,
    sql`a.shift_id = ${shiftId} and ${isOpenApplication}`,
  );
}

/** A posting's accepted applications. Their clinicians are held too, so none can book other work meanwhile. */
export async function lockCrew(
  tx: Tx,
  shiftId: string,
): Promise<LockedApplication[]> {
  const isCrew = sql<boolean>`a.shift_id = ${shiftId} and a.status = 'accepted'`;
  await sql`
    select from clinicians where id in (select a.clinician_id from applications a where ${isCrew})
    order by id for no key update`.execute(tx);
  return lockApplications(tx, isCrew);
}

/** One of the caller's applications, with its posting and its clinician. */
export async function holdApplication(
  tx: Tx,
  id: string,
  caller: Caller,
): Promise<Held> {
  const { shiftId, clinicianId } = await tx
    .selectFrom('applications')
    .select(['shiftId', 'clinicianId'])
    .where('id', '=', id)
    .where(isPartyTo('applications', caller))
    .executeTakeFirstOrThrow(notFound);
  const shift = await lockShift(tx, shiftId);
  await lockClinician(tx, clinicianId);
  const [application] = await lockApplications(tx, sql`a.id = ${id}`);
  if (!application) throw notFound();
  return { shift, application };
}

/** One of the caller's booked days, with all that it belongs to. */
export async function holdDay(
  tx: Tx,
  id: string,
  caller: Caller,
): Promise<Held & { day: Selectable<Bookings> }> {
  const query = tx.selectFrom('bookings').selectAll().where('id', '=', id);
  const { applicationId } = await query.executeTakeFirstOrThrow(notFound);
  const held = await holdApplication(tx, applicationId, caller);
  return {
    ...held,
    day: await query.forNoKeyUpdate().executeTakeFirstOrThrow(notFound),
  };
}
