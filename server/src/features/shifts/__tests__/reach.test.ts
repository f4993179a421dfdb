import { reachRoutes } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test, type Person, type World } from '#test';
import { anAvailableClinician } from '#test/scenarios/matching';
import { aFacility } from '#test/scenarios/people';
import { perDiem, postShift } from '#test/scenarios/postings';

function someWhoWork(
  world: World,
  count: number,
  days: number[],
  hourFrom: string,
  hourTo: string,
) {
  const preferences = { windows: [{ days, hourFrom, hourTo }] };
  return Promise.all(
    Array.from({ length: count }, () =>
      anAvailableClinician(world, { preferences }),
    ),
  );
}

function preview(facility: Person, hours: object, rest: object = {}) {
  return facility.call(reachRoutes.previewReach, {
    body: { hours: { ...perDiem, ...hours }, disciplines: ['PT'], ...rest },
  });
}

async function recipientsOf(facility: Person, posting: object) {
  const { id } = await postShift(facility, posting);
  const rows = await facility.world.db
    .selectFrom('notifications')
    .innerJoin('events', 'events.id', 'eventId')
    .select('userId')
    .where('refId', '=', id)
    .execute();
  return rows.length;
}

test('each number in the preview is the number alerted when that choice is published', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  await someWhoWork(world, 5, [3], '06:00', '18:00');
  await someWhoWork(world, 2, [3], '08:00', '17:00');
  await someWhoWork(world, 1, [6], '08:00', '17:00');
  const early = { startTime: '06:45', endTime: '15:15' };

  const reach = await preview(cedar, early);
  expect(reach).toEqual({
    alerted: 5,
    inRange: 8,
    ifUrgent: 8,
    betterStart: { startTime: '08:00', endTime: '16:30', alerted: 7 },
  });
  expect(await recipientsOf(cedar, early)).toBe(5);
  expect(await recipientsOf(cedar, reach.betterStart)).toBe(7);
  expect(await recipientsOf(cedar, { ...early, urgent: true })).toBe(8);
  expect(await preview(cedar, early, { urgent: true })).toEqual({
    alerted: 8,
    inRange: 8,
    ifUrgent: null,
    betterStart: null,
  });
});

test('fewer than five are never counted out, nor is a gain among them hinted at', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  await someWhoWork(world, 1, [3], '06:00', '18:00');
  await someWhoWork(world, 2, [3], '10:00', '18:00');

  expect(await preview(cedar, {})).toEqual({
    alerted: 'few',
    inRange: 'few',
    ifUrgent: null,
    betterStart: null,
  });
  expect(await preview(cedar, { date: '2027-02-13' })).toEqual({
    alerted: 0,
    inRange: 'few',
    ifUrgent: 'few',
    betterStart: null,
  });
});

test('no start is suggested that has passed or that the clocks skip', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  await someWhoWork(world, 1, [1], '09:00', '17:00');
  await someWhoWork(world, 1, [0], '02:00', '10:30');

  expect(
    (
      await preview(cedar, {
        date: '2027-02-01',
        startTime: '11:00',
        endTime: '19:00',
      })
    ).betterStart,
  ).toBeNull();
  expect(
    (
      await preview(cedar, {
        date: '2027-03-14',
        startTime: '04:00',
        endTime: '12:00',
      })
    ).betterStart,
  ).toBeNull();
  expect(
    (
      await preview(cedar, {
        date: '2027-03-21',
        startTime: '04:00',
        endTime: '12:00',
      })
    ).betterStart,
  ).toMatchObject({ startTime: '02:30' });
});

test("an edit's preview leaves out those already told, and only the posting's own verified facility may ask", async ({
  world,
}) => {
  const cedar = await aFacility(world);
  await someWhoWork(world, 1, [3], '08:00', '17:00');
  const { id: shiftId } = await postShift(cedar);

  expect(await preview(cedar, {}, { shiftId })).toMatchObject({
    alerted: 0,
    ifUrgent: 'few',
  });
  await expect(
    preview(await aFacility(world), {}, { shiftId }),
  ).rejects.toThrow('404');
  await expect(
    preview(await aFacility(world, { verified: false }), {}),
  ).rejects.toThrow('403');
});
