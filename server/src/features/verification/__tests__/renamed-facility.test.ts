import {
  applicationRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { facilityRoutes } from '@mendshift/contract/facilities';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { scheduleRoutes } from '@mendshift/contract/schedule';
import { expect } from 'vitest';
import { test, type Person } from '#test';
import { apply, book, cancelShift, on } from '#test/scenarios/bookings';
import { anAvailableClinician } from '#test/scenarios/matching';
import {
  aClinician,
  aFacility,
  decideOn,
  facilityDetails,
} from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';

const rename = (facility: Person, name: string) =>
  facility.call(facilityRoutes.saveFacility, {
    body: { ...facilityDetails, name },
  });

async function eventsOf(person: Person) {
  const { items } = await person.call(notificationRoutes.list, { query: {} });
  return items.map(({ event }) => event).reverse();
}

test('a renamed facility can only cancel a posting until it is approved', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  const shift = await postShift(cedar);
  await rename(cedar, 'Harbor General');

  const refused = { code: 'facility_not_verified' };
  expect(
    await cedar.refusal(postingChangeRoutes.editShift, {
      ...on(shift),
      body: { urgent: true },
    }),
  ).toMatchObject(refused);
  expect(
    await cedar.refusal(postingChangeRoutes.repostRest, on(shift)),
  ).toMatchObject(refused);
  const { can } = await cedar.call(scheduleRoutes.getPosting, {
    params: shift,
  });
  expect(can).toEqual({
    edit: false,
    cancel: true,
    makeUrgent: false,
    repostRest: false,
  });
  expect((await cancelShift(cedar, shift)).status).toBe('cancelled');
});

test('a place that reopens under an unverified name is announced on approval, once', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  const [dana, maya] = [await aClinician(world), await aClinician(world)];
  const noor = await anAvailableClinician(world);
  const shift = await postShift(cedar);
  await apply(maya, shift);
  const application = await book(cedar, dana, shift);
  const told = () => Promise.all([maya, noor].map(eventsOf));

  await rename(cedar, 'Harbor General');
  await dana.call(applicationRoutes.callOut, on(application));
  expect(await told()).toEqual([['application_closed'], ['new_shift']]);

  await decideOn(cedar, 'approve');
  const announced = [
    ['application_closed', 'place_reopened'],
    ['new_shift', 'new_shift'],
  ];
  expect(await told()).toEqual(announced);

  await rename(cedar, 'Harbor Rehab');
  await decideOn(cedar, 'approve');
  expect(await told()).toEqual(announced);
});
