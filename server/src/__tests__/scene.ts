import { profileRoutes } from '@mendshift/contract/clinicians';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import type { World } from '#test';
import { apply, book, dayOf, offer } from '#test/scenarios/bookings';
import { aThread, say } from '#test/scenarios/chat';
import { aClinician, aFacility } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';

/** No reply to another clinician or another facility may hold any of these. */
export const secrets = {
  email: 'private.dana@example.test',
  phone: '+12125550177',
  street: '77 Private Lane',
  note: 'A private note',
  arrivalNotes: 'A private door code',
  message: 'A private message',
};

/** Dana and her facility, with one record of every kind between them, and a newcomer who awaits verification. */
export async function setScene(world: World) {
  const address = {
    street: secrets.street,
    city: 'New York',
    state: 'NY',
    zip: '10001',
  };
  const [facility, clinician, newcomer, admin] = await Promise.all([
    aFacility(world),
    aClinician(world, { email: secrets.email, phone: secrets.phone, address }),
    aClinician(world, { verified: false }),
    world.signIn('admin'),
  ]);
  const post = (date: string) =>
    postShift(facility, {
      date,
      headcount: 2,
      arrivalNotes: secrets.arrivalNotes,
    });

  const worked = await dayOf(
    clinician,
    await book(facility, clinician, await post('2027-02-02')),
  );
  await world.moveTo('2027-02-03T15:00Z');
  const hours = {
    clockIn: '09:00',
    clockOut: '17:00',
    breakMin: 30,
    notes: secrets.note,
  };
  const timesheet = await clinician.call(timesheetsRoutes.submitTimesheet, {
    body: { bookingId: worked.id, ...hours },
  });
  const shift = await post('2027-02-11');
  const booking = await dayOf(
    clinician,
    await book(facility, clinician, shift),
  );
  const applied = await apply(
    clinician,
    await post('2027-02-12'),
    secrets.note,
  );
  const offered = await offer(facility, clinician, await post('2027-02-15'));
  const thread = await aThread(facility, clinician);
  await say(clinician, thread, secrets.message, secrets.message);

  const [license] = (await clinician.call(profileRoutes.getProfile)).licenses;
  const [notification] = (await clinician.call(notificationRoutes.list)).items;
  return {
    people: { clinician, facility, admin },
    newcomer,
    shift,
    applied,
    offered,
    booking,
    worked,
    hours,
    timesheet,
    thread,
    license,
    notification,
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
