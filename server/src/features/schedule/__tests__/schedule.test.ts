import {
  applicationRoutes,
  bookingRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { scheduleRoutes, type PostingView } from '@mendshift/contract/schedule';
import { expect } from 'vitest';
import { test, type Person } from '#test';
import {
  apply,
  book,
  cancelShift,
  dayOf,
  editShift,
  offer,
} from '#test/scenarios/bookings';
import { anAvailableClinician, openShift } from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';

const threeDays = { ...contract, date: '2027-02-02', endDate: '2027-02-04' };

async function coverageByDay(facility: Person, shiftId: string) {
  const { items } = await facility.call(scheduleRoutes.listWorkingDays, {
    query: { from: '2027-02-01', to: '2027-02-28' },
  });
  return items
    .filter(({ shift }) => shift.id === shiftId)
    .map(({ coverage }) => coverage);
}

test("the summary counts open places, applicants and this week's places, for this facility alone", async ({
  world,
}) => {
  const [facility, dana, maya] = [
    await aFacility(world),
    await aClinician(world),
    await aClinician(world),
  ];
  await book(
    facility,
    dana,
    await postShift(facility, { ...threeDays, headcount: 2 }),
  );
  const nextWeek = await postShift(facility, { headcount: 3 });
  await apply(dana, nextWeek);
  await offer(facility, maya, nextWeek);
  await cancelShift(
    facility,
    await postShift(facility, { date: '2027-02-06' }),
  );
  await apply(
    maya,
    await postShift(await aFacility(world), { date: '2027-02-05' }),
  );

  expect(await facility.call(scheduleRoutes.summarizeSchedule)).toEqual({
    today: '2027-02-01',
    timeZone: 'America/New_York',
    openPlaces: 4,
    applicants: { applied: 1, shortlisted: 0, offered: 1 },
    timesheetsWaiting: 0,
    week: { filled: 3, places: 6 },
    workingDates: ['2027-02-02', '2027-02-03', '2027-02-04', '2027-02-10'],
  });

  await world.moveTo('2027-02-08T04:59:00Z');
  expect(await facility.call(scheduleRoutes.summarizeSchedule)).toMatchObject({
    today: '2027-02-07',
    openPlaces: 3,
    week: { places: 6 },
  });
});

test('each day of a contract shows how it is staffed, and a dropped day is counted once after reposting', async ({
  world,
}) => {
  const [facility, dana] = [await aFacility(world), await aClinician(world)];
  const shift = await postShift(facility, threeDays);
  expect(await coverageByDay(facility, shift.id)).toEqual([
    'open',
    'open',
    'open',
  ]);

  const thursday = await dayOf(
    dana,
    await book(facility, dana, shift),
    '2027-02-04',
  );
  await dana.call(bookingRoutes.callOutDay, { params: thursday });
  expect(await coverageByDay(facility, shift.id)).toEqual([
    'filled',
    'filled',
    'short',
  ]);

  const posting = () =>
    facility.call(scheduleRoutes.getPosting, { params: shift });
  expect(await posting()).toMatchObject({ coverage: 'filled', daysToCover: 1 });

  await facility.call(postingChangeRoutes.repostDay, { params: thursday });
  expect(await posting()).toMatchObject({ daysToCover: 0 });
  await world.moveTo('2027-02-03T15:00:00Z');
  expect(await coverageByDay(facility, shift.id)).toEqual([
    'completed',
    'under_way',
    'reposted',
  ]);
  expect((await facility.call(scheduleRoutes.summarizeSchedule)).week).toEqual({
    filled: 2,
    places: 3,
  });
});

test('a worked day keeps its own hours and crew after the rest is moved and cancelled', async ({
  world,
}) => {
  const [facility, dana] = [await aFacility(world), await aClinician(world)];
  const shift = await postShift(facility, threeDays);
  await book(facility, dana, shift);
  await world.moveTo('2027-02-02T23:00:00Z');
  await editShift(facility, shift, { startTime: '10:00' });
  await cancelShift(facility, shift);

  const { items } = await facility.call(scheduleRoutes.listWorkingDays, {
    query: { from: '2027-02-02', to: '2027-02-03' },
  });
  expect(items).toMatchObject([
    {
      coverage: 'completed',
      day: { date: '2027-02-02', startTime: '08:00' },
      crew: [{ name: 'Dana Whitfield' }],
    },
    {
      coverage: 'cancelled',
      day: { date: '2027-02-03', startTime: '10:00' },
      crew: [],
    },
  ]);
});

test('postings and days page without repeats or gaps, even when they start together', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dates = [
    '2027-02-02',
    '2027-02-03',
    '2027-02-03',
    '2027-02-10',
    '2027-02-10',
    '2027-02-10',
  ];
  for (const date of dates) await postShift(facility, { date });
  await book(
    facility,
    await aClinician(world),
    await postShift(facility, { date: '2027-02-09' }),
  );
  await world.moveTo('2027-02-05T12:00:00Z');

  async function walk(view?: PostingView) {
    const seen = new Map<string, string>();
    let cursor: string | undefined;
    do {
      const page = view
        ? await facility.call(scheduleRoutes.listPostings, {
            query: { view, cursor, limit: 1 },
          })
        : await facility.call(scheduleRoutes.listWorkingDays, {
            query: { from: '2027-02-03', to: '2027-02-10', cursor, limit: 1 },
          });
      for (const { shift } of page.items) {
        expect(seen.has(shift.id)).toBe(false);
        seen.set(shift.id, shift.date.slice(8));
      }
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return [...seen.values()].join(' ');
  }

  expect(await walk('upcoming')).toBe('09 10 10 10');
  expect(await walk('open')).toBe('10 10 10');
  expect(await walk('past')).toBe('03 03 02');
  expect(await walk()).toBe('03 03 09 10 10 10');
});

test('the funnel counts each person once, and blurs counts from 1 to 4', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await anAvailableClinician(world);
  const others = await Promise.all(
    [1, 2, 3, 4].map(() => anAvailableClinician(world)),
  );
  const shift = await postShift(facility);
  const funnel = async () =>
    (await facility.call(scheduleRoutes.getPosting, { params: shift })).funnel;
  expect(await funnel()).toEqual({ alerted: 5, opened: 0, applied: 0 });

  await editShift(facility, shift, { urgent: true });
  for (const clinician of [...others, ...others])
    await openShift(clinician, shift);
  expect(await funnel()).toEqual({ alerted: 5, opened: 'few', applied: 0 });

  await openShift(dana, shift);
  await apply(dana, shift);
  expect(await funnel()).toEqual({ alerted: 5, opened: 5, applied: 1 });
});

test('a posting offers only what can still be done to it', async ({
  world,
}) => {
  const [facility, dana] = [await aFacility(world), await aClinician(world)];
  const shift = await postShift(facility, threeDays);
  const open = async () => {
    const { can } = await facility.call(scheduleRoutes.getPosting, {
      params: shift,
    });
    return Object.entries(can).flatMap(([action, isOpen]) =>
      isOpen ? action : [],
    );
  };
  expect(await open()).toEqual(['edit', 'cancel', 'makeUrgent']);

  const application = await book(facility, dana, shift);
  await world.moveTo('2027-02-02T23:00:00Z');
  expect(await open()).toEqual(['edit', 'cancel']);

  await dana.call(applicationRoutes.callOut, { params: application });
  expect(await open()).toEqual(['edit', 'cancel', 'repostRest']);

  await facility.call(postingChangeRoutes.repostRest, { params: shift });
  expect(await open()).toEqual(['edit', 'cancel']);

  await world.moveTo('2027-02-04T13:00:00Z');
  expect(await open()).toEqual([]);
});

test('arrival notes go to the facility that wrote them, and to no other', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const shift = await postShift(facility, { arrivalNotes: 'Door code 4417' });

  expect(
    await facility.call(scheduleRoutes.getPosting, { params: shift }),
  ).toMatchObject({ arrivalNotes: 'Door code 4417' });
  for (const other of [
    await aFacility(world),
    await world.signIn('facility'),
  ]) {
    expect(
      await other.refusal(scheduleRoutes.getPosting, { params: shift }),
    ).toMatchObject({ status: 404 });
    expect((await other.call(scheduleRoutes.listPostings)).items).toEqual([]);
  }
});
