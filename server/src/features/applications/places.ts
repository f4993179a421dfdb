import { briefOf } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { isVerified } from '#features/facilities/is-verified';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import type { TurnDown } from '#features/notifications/catalogue/applications/facts';
import { notify } from '#features/notifications/notify';
import { retract } from '#features/notifications/retract';
import { alertMatches, retractAlerts } from '#features/shifts/alerts';
import type { Tx } from '#platform/db/transact';
import {
  lockApplicants,
  lockShift,
  type LockedApplication,
  type FullShift,
} from './locks';
import { tellClinicians } from './notices';
import { closeApplications } from './steps';

/** Closes open applications that will get no place, and tells their clinicians why. */
export async function turnDown(
  tx: Tx,
  shift: FullShift,
  applications: LockedApplication[],
  reason: TurnDown,
): Promise<void> {
  await closeApplications(tx, applications, reason);
  await tellClinicians(
    tx,
    applicationEvents.applicationClosed,
    shift,
    applications.map((application) => ({
      application,
      facts: { reason, hadOffer: application.status === 'offered' },
    })),
  );
}

/** Retracts all that invites people to a posting, or urges its facility to fill it. */
export async function stopRecruiting(
  tx: Tx,
  shiftId: string,
  because: 'filled' | 'cancelled',
): Promise<void> {
  await retractAlerts(tx, shiftId, because);
  await retract(tx, {
    refIds: [shiftId],
    events: ['reminder', applicationEvents.placeReopened],
    because,
  });
}

/** Invites back those who lost out when it filled, and alerts its matches. Nobody who has been told is told again. */
async function recruit(tx: Tx, shift: FullShift): Promise<void> {
  await notify(tx, applicationEvents.placeReopened, {
    to: sql`
      select a.clinician_id
      from applications a join clinicians c on c.id = a.clinician_id join shifts s on s.id = a.shift_id
      where s.id = ${shift.id} and a.closed_reason = 'position_filled'
        and c.verification = 'verified' and c.discipline::text = any(s.disciplines)
        and not exists (
          select from bookings b
          where b.clinician_id = c.id and b.status = 'booked' and tstzrange(b.starts_at, b.ends_at) && s.work_spans
        )
        and not exists (
          select from events e join notifications n on n.event_id = e.id
          where e.ref_id = s.id and e.name = ${applicationEvents.placeReopened.name}
            and e.retracted_because is null and n.user_id = c.id
        )`,
    refId: shift.id,
    data: { shift: briefOf(shift) },
    expiresAt: shift.start,
  });
  await alertMatches(tx, shift.id);
}

/** Call it when a facility is approved, to announce the places that reopened while it waited. */
export async function resumeRecruiting(
  tx: Tx,
  facilityId: string,
): Promise<void> {
  const ahead = await tx
    .selectFrom('shifts')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('status', 'in', ['open', 'filled'])
    .where('startsAt', '>', tx.now)
    .orderBy('id')
    .execute();
  for (const { id } of ahead) {
    // Filled ones are locked too, since one may be reopening at this moment.
    const shift = await lockShift(tx, id);
    if (shift.status === 'open') await recruit(tx, shift);
  }
}

/** Counts a posting's places again, and fills or reopens it to match. One that has started keeps its status. */
export async function settlePlaces(tx: Tx, shift: FullShift): Promise<void> {
  const { filled } = await tx
    .selectFrom('applications')
    .select(({ fn }) => fn.countAll<number>().as('filled'))
    .where('shiftId', '=', shift.id)
    .where('status', '=', 'accepted')
    .executeTakeFirstOrThrow();
  const isSettled =
    shift.status === 'cancelled' || new Date(shift.start) <= tx.now;
  const byCount = filled < shift.headcount ? 'open' : 'filled';
  const status = isSettled ? shift.status : byCount;
  await tx
    .updateTable('shifts')
    .set({ filled, status, updatedAt: tx.now })
    .where('id', '=', shift.id)
    .execute();

  if (status === shift.status) return;
  if (status === 'open') {
    if (await isVerified(tx, shift.facilityId)) await recruit(tx, shift);
    return;
  }
  await stopRecruiting(tx, shift.id, 'filled');
  await turnDown(
    tx,
    shift,
    await lockApplicants(tx, shift.id),
    'position_filled',
  );
}
