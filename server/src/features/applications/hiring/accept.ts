import type { applicationRoutes } from '@mendshift/contract/applications';
import type { RouteRequest } from '@mendshift/contract/core';
import { sql } from 'kysely';
import { licenseCovers } from '#features/clinicians/license-covers';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import { retract } from '#features/notifications/retract';
import { dropUnworkableAlerts } from '#features/shifts/alerts';
import type { Tx } from '#platform/db/transact';
import { conflict, forbidden } from '#platform/http/refusal';
import { calendarEntry } from '../bookings/calendar-entry';
import { bookMissingDays } from '../bookings/days';
import {
  isOpenApplication,
  loadFullShift,
  lockApplications,
  type Held,
} from '../locks';
import { tellClinician, tellFacility } from '../notices';
import { settlePlaces } from '../places';
import { whyNotAccept } from '../rules';
import { moveApplications, stepHandler } from '../steps';
import { refuseOverlap } from './refuse-overlap';
import { withdrawApplication } from './step-back';

type AcceptBody = RouteRequest<typeof applicationRoutes.accept>['body'];

async function recheck(
  tx: Tx,
  { shift, application }: Held,
  seenRevision?: number,
): Promise<void> {
  const { licensed } = await tx
    .selectNoFrom(
      licenseCovers(
        application.clinicianId,
        shift.facility.state,
        shift.endDate,
      ).as('licensed'),
    )
    .executeTakeFirstOrThrow();
  const blocked = whyNotAccept({ ...application, licensed }, shift, tx.now);
  if (blocked)
    throw blocked === 'offer_expired' ? conflict(blocked) : forbidden(blocked);
  if ((seenRevision ?? application.offeredRevision) !== shift.revision)
    throw conflict('terms_changed');
  await refuseOverlap(tx, application.clinicianId, shift.id);
}

async function withdrawOverlapping(
  tx: Tx,
  { shift, application: { clinicianId } }: Held,
): Promise<void> {
  // Her rivals' applications may close next. Locking both sets at once keeps two crossing accepts from deadlocking.
  const affected = await lockApplications(
    tx,
    sql`${isOpenApplication} and (
      a.shift_id = ${shift.id}
      or a.clinician_id = ${clinicianId} and exists (
        select from shifts other, shifts taken
        where other.id = a.shift_id and taken.id = ${shift.id} and other.work_spans && taken.work_spans
      ))`,
  );
  for (const application of affected.filter(
    ({ shiftId }) => shiftId !== shift.id,
  ))
    await withdrawApplication(
      tx,
      { application, shift: await loadFullShift(tx, application.shiftId) },
      'booked_elsewhere',
    );
}

/** An open offer always has a place: filling the last one closes the others, under the same lock. */
export const accept = stepHandler(
  'accept',
  'accepted',
  async (tx, held, body: AcceptBody) => {
    const { shift, application } = held;
    await recheck(tx, held, body?.revision);
    await moveApplications(tx, [application.id], { status: 'accepted' });
    await bookMissingDays(tx, [application.id]);
    await withdrawOverlapping(tx, held);
    await settlePlaces(tx, shift);
    await dropUnworkableAlerts(tx, application.clinicianId);

    await retract(tx, {
      refIds: [application.id],
      events: ['reminder', applicationEvents.offerMade],
      because: 'settled',
    });
    await tellClinician(
      tx,
      applicationEvents.bookingConfirmed,
      held,
      { calendar: await calendarEntry(tx, held) },
      shift.end,
    );
    await tellFacility(
      tx,
      applicationEvents.offerAccepted,
      held,
      { filled: shift.filled + 1, headcount: shift.headcount },
      shift.end,
    );
  },
);
