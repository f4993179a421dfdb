import {
  applicationRoutes,
  myShiftsRoutes,
} from '@mendshift/contract/applications';
import { notificationRoutes } from '@mendshift/contract/notifications';
import ICAL from 'ical.js';
import type { Person, World } from '#test';
import { aClinician, aFacility } from '#test/scenarios/people';

/** A facility and two clinicians, all verified and in New York. */
export async function cast(world: World) {
  return {
    cedar: await aFacility(world, { name: 'Cedar Bend Rehab' }),
    dana: await aClinician(world, { name: 'Dana Whitfield' }),
    maya: await aClinician(world, { name: 'Maya Reyes' }),
  };
}

export async function standingOf(person: Person, { id }: { id: string }) {
  const { status, closedReason } = await person.call(
    applicationRoutes.getApplication,
    { params: { id } },
  );
  return closedReason ? `${status}: ${closedReason}` : status;
}

export function detailOf(clinician: Person, { id }: { id: string }) {
  return clinician.call(myShiftsRoutes.getMyApplication, { params: { id } });
}

/** Newest first. */
export async function inboxOf(person: Person) {
  const { items } = await person.call(notificationRoutes.list, {
    query: { limit: 100 },
  });
  return items;
}

/** Oldest first. */
export async function eventsOf(person: Person) {
  return (await inboxOf(person)).map(({ event }) => event).reverse();
}

/** The calendar invitations mailed to her so far, as a calendar app reads them. */
export function takeInvitations(clinician: Person) {
  return clinician
    .takeEmails()
    .flatMap(({ attachments }) => attachments.slice(0, 1))
    .map(({ content }) => {
      const calendar = ICAL.Component.fromString(content.toString());
      const event = new ICAL.Event(calendar.getAllSubcomponents('vevent')[0]);
      const starts: string[] = [];
      const series = event.iterator();
      for (let next = series.next(); next; next = series.next())
        starts.push(
          event.getOccurrenceDetails(next).startDate.toJSDate().toISOString(),
        );
      return {
        uid: event.uid,
        sequence: event.sequence,
        method: calendar.getFirstPropertyValue('method'),
        starts,
      };
    });
}
