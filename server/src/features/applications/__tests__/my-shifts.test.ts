import {
  applicationRoutes,
  bookingRoutes,
  myShiftsRoutes as routes,
} from '@mendshift/contract/applications';
import type { Page } from '@mendshift/contract/core';
import { feedRoutes } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test } from '#test';
import {
  apply,
  book,
  cancelShift,
  dayOf,
  offer,
  on,
} from '#test/scenarios/bookings';
import { idsOf } from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { contract, fullTime, postShift } from '#test/scenarios/postings';
import {
  bookDay,
  submitAndApprove,
  submitHours,
} from '#test/scenarios/timesheets';
import { cast } from './support';

async function allPages<Item>(
  load: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await load(cursor);
  return nextCursor ? [...items, ...(await allPages(load, nextCursor))] : items;
}

test('each segment counts what is live, and lists closed applications last', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const post = (date: string) => postShift(cedar, { date });
  await dana.call(feedRoutes.saveShift, {
    params: { id: (await post('2027-02-08')).id },
  });
  await book(cedar, dana, await post('2027-02-09'));
  const role = await apply(dana, await postShift(cedar, fullTime));
  const applied = await apply(dana, await post('2027-02-10'));
  await world.advance({ minutes: 1 });
  const offered = await offer(cedar, dana, await post('2027-02-11'));
  await world.advance({ minutes: 1 });
  const withdrawn = await dana.call(
    applicationRoutes.withdraw,
    on(await apply(dana, await post('2027-02-12'))),
  );

  expect(await dana.call(routes.summarizeMyShifts)).toMatchObject({
    counts: { saved: 1, applied: 2, upcoming: 1, completed: 0, fullTime: 1 },
    offers: [{ id: offered.id, offer: { blocked: null } }],
  });
  const listed = await allPages((cursor) =>
    dana.call(routes.listMyApplications, { query: { limit: 1, cursor } }),
  );
  expect(idsOf(listed)).toEqual(idsOf([offered, applied, withdrawn]));
  expect(listed.map(({ timesheet }) => timesheet)).toEqual([
    'not_due',
    'not_due',
    null,
  ]);
  expect(
    (
      await dana.call(routes.listMyApplications, {
        query: { group: 'full_time' },
      })
    ).items,
  ).toMatchObject([{ id: role.id, timesheet: null }]);
});

test("a contract's days page in order, and once cancelled are listed once", async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar, contract);
  const application = await book(cedar, dana, shift);
  for (const date of ['2027-03-10', '2027-03-11'])
    await dana.call(
      bookingRoutes.callOutDay,
      on(await dayOf(dana, application, date)),
    );
  const upcoming = () =>
    allPages((cursor) =>
      dana.call(routes.listMyBookings, { query: { limit: 7, cursor } }),
    );

  const dates = (await upcoming()).map(({ date }) => date);
  expect(dates).toHaveLength(30);
  expect(dates).toEqual([...new Set(dates)].sort());

  await cancelShift(cedar, shift);
  expect(await upcoming()).toMatchObject([
    { date: '2027-03-08', closedReason: 'shift_cancelled', daysCancelled: 28 },
    { date: '2027-03-10', closedReason: 'called_out', daysCancelled: 1 },
    { date: '2027-03-11', closedReason: 'called_out', daysCancelled: 1 },
  ]);
});

test('completed days show their timesheets, and earnings follow them', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  await bookDay(cedar, dana, { date: '2027-02-05' });
  const approved = await bookDay(cedar, dana, {
    date: '2027-02-08',
    hourlyRate: 40.1,
  });
  const submitted = await bookDay(cedar, dana, { date: '2027-02-09' });
  await bookDay(cedar, dana, { date: '2027-02-10' });
  world.now = new Date('2027-02-10T15:00:00Z');
  await submitAndApprove(approved, { clockOut: '16:45' });
  await submitHours(submitted, { clockOut: '15:30' });

  expect(
    (await dana.call(routes.listMyBookings, { query: { group: 'completed' } }))
      .items,
  ).toMatchObject([
    { date: '2027-02-09', timesheet: 'submitted', pay: 420, canReview: false },
    { date: '2027-02-08', timesheet: 'approved', pay: 330.83, canReview: true },
    { date: '2027-02-05', timesheet: 'due', pay: 480 },
  ]);
  expect((await dana.call(routes.listMyBookings)).items).toMatchObject([
    { phase: 'under_way', timesheet: 'not_due' },
  ]);
  expect(await dana.call(routes.summarizeMyShifts)).toMatchObject({
    week: { hours: 15.25, pay: 750.83, approvedPay: 330.83 },
    month: { hours: 23.25, pay: 1230.83, approvedPay: 330.83 },
  });
});

test('a full-time role books its first day, with no pay or timesheet; no home means no distance', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  const dana = await aClinician(world, { address: null });
  await book(cedar, dana, await postShift(cedar, fullTime));

  expect((await dana.call(routes.listMyBookings)).items).toMatchObject([
    { date: '2027-03-01', pay: null, timesheet: null, distanceMiles: null },
  ]);
});
