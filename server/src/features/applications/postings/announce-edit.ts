import { toDollars } from '@mendshift/contract/core';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import type {
  BookingRevision,
  Revision,
} from '#features/notifications/catalogue/applications/changes';
import { retract } from '#features/notifications/retract';
import type { Tx } from '#platform/db/transact';
import { localMoment } from '#platform/zones';
import { nextCalendarEntry } from '../bookings/calendar-entry';
import { keptDays } from '../bookings/days';
import type { FullShift, Held, LockedApplication } from '../locks';
import { tellClinician, tellClinicians } from '../notices';
import { dropOvertaken } from '../overtaken';
import { offerExpiry } from '../rules';
import type { MovedDay } from './rebook';

/** An offer that is still running ends 24 hours after it was made, or at the new start. */
async function retimeOffer(
  tx: Tx,
  { shift, application }: Held,
): Promise<Date | null> {
  const { id, offeredAt, offerExpiresAt } = application;
  if (!offeredAt || !offerExpiresAt || offerExpiresAt <= tx.now) return null;
  const expiry = offerExpiry(offeredAt, shift.start);
  await tx
    .updateTable('applications')
    .set({ offerExpiresAt: expiry })
    .where('id', '=', id)
    .execute();
  await retract(tx, {
    refIds: [id],
    events: ['reminder', applicationEvents.offerMade],
    because: 'changed',
  });
  return expiry;
}

export async function tellApplicants(
  tx: Tx,
  shift: FullShift,
  applicants: LockedApplication[],
  revision: Revision,
): Promise<void> {
  if (revision.hasNewTime)
    await dropOvertaken(
      tx,
      applicants.map(({ id }) => id),
      'new_time',
    );
  const notices = [];
  for (const application of applicants) {
    const expiry = await retimeOffer(tx, { shift, application });
    const offerExpires = expiry && localMoment(expiry, shift.timeZone);
    notices.push({
      application,
      facts: { ...revision, offerExpires },
      expiresAt: shift.start,
    });
  }
  await tellClinicians(tx, applicationEvents.termsChanged, shift, notices);
}

export async function tellBooked(
  tx: Tx,
  held: Held,
  revision: Revision,
  moved: MovedDay[],
): Promise<void> {
  const { shift, application } = held;
  const starts = moved
    .filter((day) => day.applicationId === application.id)
    .map((day) => day.startsAt.toISOString());
  const [affectsFrom] = starts.sort();
  const lastDay = (await keptDays(tx, application.id))
    .filter(({ startsAt }) => startsAt > tx.now)
    .at(-1);
  if (!lastDay && !affectsFrom) return;
  if (affectsFrom) await dropOvertaken(tx, [application.id], 'new_time');

  const ownRate = toDollars(lastDay?.rateCents ?? 0);
  const facts: BookingRevision = {
    ...revision,
    keptRate: ownRate > (shift.hourlyRate ?? 0) ? ownRate : null,
    ...(affectsFrom && {
      affectsFrom,
      calendar: await nextCalendarEntry(tx, held),
    }),
  };
  await tellClinician(tx, applicationEvents.bookingChanged, held, facts);
}
