import { sql } from 'kysely';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import type { Tx } from '#platform/db/transact';
import { endBooking } from './bookings/end-booking';
import { coverFor } from './bookings/step-out';
import { withdrawApplication, type Withdrawal } from './hiring/step-back';
import {
  isOpenApplication,
  loadFullShift,
  lockApplications,
  lockShift,
  type FullShift,
} from './locks';
import { tellClinician, tellFacility } from './notices';
import { settlePlaces } from './places';
import { cancelPostings } from './postings/cancel-shift';

// For when an account can no longer work or hire. The caller holds the lock on its clinician or facility.

/** All of them, or those at facilities in one state. */
export async function withdrawOpenApplications(
  tx: Tx,
  clinicianId: string,
  reason: Withdrawal,
  state?: string,
): Promise<void> {
  for (const application of await lockApplications(
    tx,
    sql`a.clinician_id = ${clinicianId} and ${isOpenApplication}`,
  )) {
    const shift = await loadFullShift(tx, application.shiftId);
    if (!state || shift.facility.state === state)
      await withdrawApplication(tx, { shift, application }, reason);
  }
}

export async function cancelFutureBookings(
  tx: Tx,
  clinicianId: string,
  reason: 'account_revoked',
): Promise<void> {
  const ahead = await tx
    .selectFrom('bookings')
    .select(['shiftId', 'applicationId'])
    .distinct()
    .where('clinicianId', '=', clinicianId)
    .where('status', '=', 'booked')
    .where('startsAt', '>', tx.now)
    .orderBy('shiftId')
    .execute();
  for (const { shiftId, applicationId } of ahead) {
    const shift = await lockShift(tx, shiftId);
    const [application] = await lockApplications(
      tx,
      sql`a.id = ${applicationId}`,
    );
    const loss =
      application && (await endBooking(tx, { shift, application }, reason));
    if (!loss) continue;
    const held = { shift, application };
    await tellClinician(tx, applicationEvents.bookingCancelled, held, {
      ...loss,
      reason,
      replacements: [],
      affectsFrom: loss.lost.start,
    });
    await tellFacility(tx, applicationEvents.clinicianUnavailable, held, {
      lost: loss.lost,
      note: null,
      cover: coverFor(held, tx.now),
    });
    await settlePlaces(tx, shift);
  }
}

/** Its clinicians hear that each posting was cancelled, and not why. */
export async function cancelFacilityPostings(
  tx: Tx,
  facilityId: string,
): Promise<void> {
  const ahead = await tx
    .selectFrom('shifts as s')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('status', 'in', ['open', 'filled'])
    .where(
      sql<boolean>`exists (select from shift_days where shift_id = s.id and starts_at > ${tx.now})`,
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const shifts: FullShift[] = [];
  for (const { id } of ahead) shifts.push(await loadFullShift(tx, id));
  await cancelPostings(tx, shifts, null);
}
