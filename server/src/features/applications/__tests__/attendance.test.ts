import {
  bookingRoutes as routes,
  type BookingAnswer,
} from '@mendshift/contract/applications';
import { expect } from 'vitest';
import { test, type World } from '#test';
import { book } from '#test/scenarios/bookings';
import { postShift } from '#test/scenarios/postings';
import { bookDay, submitHours, thatEvening } from '#test/scenarios/timesheets';
import { cast, eventsOf, inboxOf } from './support';

/** Wed 10 February, 13:00Z to 21:30Z. */
async function aBookedDay(world: World) {
  const people = await cast(world);
  const day = await bookDay(people.cedar, people.dana);
  const params = { id: day.bookingId };
  return {
    ...people,
    day,
    params,
    open: () => people.dana.call(routes.getBooking, { params }),
    answer: async (body: BookingAnswer) =>
      (await people.dana.attempt(routes.answer, { params, body })).body,
  };
}

test('she is asked to confirm from a day before, and the facility hears her answer live, once', async ({
  world,
}) => {
  const { cedar, open, answer } = await aBookedDay(world);
  expect(await open()).toMatchObject({
    awaitsAnswer: false,
    can: { confirm: true, reportLate: false, callOut: true },
  });
  world.now = new Date('2027-02-09T13:00:00Z');
  expect(await open()).toMatchObject({
    awaitsAnswer: true,
    reminders: [{ date: '2027-02-10', time: '06:00' }],
  });
  const socket = await cedar.openSocket();

  await answer({ answer: 'confirmed' });
  expect(await answer({ answer: 'confirmed' })).toMatchObject({
    answer: 'confirmed',
    awaitsAnswer: false,
    can: { confirm: false },
  });

  expect(JSON.stringify(await socket.next('notification.new'))).toContain(
    'Dana Whitfield will be there',
  );
  expect(await eventsOf(cedar)).toEqual([
    'application_received',
    'offer_accepted',
    'attendance_confirmed',
  ]);
});

test('she can say that she is late from a day before until the end', async ({
  world,
}) => {
  const { cedar, dana, params, answer } = await aBookedDay(world);
  const late = { answer: 'late', lateMinutes: 20 } as const;
  expect(await answer(late)).toMatchObject({ code: 'late_too_early' });

  world.now = new Date('2027-02-10T13:05:00Z');
  expect(await answer({ ...late, lateMinutes: 0 })).toMatchObject({
    fields: { lateMinutes: 'Use 1 or more.' },
  });
  expect(await answer(late)).toMatchObject({ ...late, phase: 'under_way' });
  expect((await inboxOf(cedar))[0]).toMatchObject({
    title: 'Dana Whitfield is running 20 min late',
    body: expect.stringContaining('8:20 AM'),
  });
  expect(await dana.refusal(routes.callOutDay, { params })).toMatchObject({
    code: 'day_started',
  });

  world.now = new Date(thatEvening);
  expect(await answer(late)).toMatchObject({ code: 'day_over' });
});

test('a no-show is marked from 15 minutes in, can be undone, and never overrides a timesheet', async ({
  world,
}) => {
  const { cedar, dana, day, params, open } = await aBookedDay(world);
  world.now = new Date('2027-02-10T13:14:00Z');
  expect(await cedar.refusal(routes.markNoShow, { params })).toMatchObject({
    code: 'no_show_too_early',
  });

  world.now = new Date('2027-02-10T13:15:00Z');
  await cedar.call(routes.markNoShow, { params });
  await cedar.call(routes.markNoShow, { params });
  expect(await open()).toMatchObject({ phase: 'no_show', timesheet: null });

  world.now = new Date(thatEvening);
  await cedar.call(routes.undoNoShow, { params });
  expect(await open()).toMatchObject({ phase: 'worked', timesheet: 'due' });
  expect((await eventsOf(dana)).slice(2)).toEqual([
    'no_show_marked',
    'no_show_undone',
  ]);

  await submitHours(day);
  expect(await cedar.refusal(routes.markNoShow, { params })).toMatchObject({
    code: 'no_show_has_timesheet',
  });
});

test('a no-show stands once she has booked other work in its hours', async ({
  world,
}) => {
  const { cedar, dana, params } = await aBookedDay(world);
  world.now = new Date('2027-02-10T14:00:00Z');
  await cedar.call(routes.markNoShow, { params });
  await book(cedar, dana, await postShift(cedar, { startTime: '12:00' }));

  expect(await cedar.refusal(routes.undoNoShow, { params })).toMatchObject({
    status: 409,
    code: 'no_show_stands',
  });
});

test("another clinician's day answers 404", async ({ world }) => {
  const { maya, params } = await aBookedDay(world);
  for (const route of [routes.getBooking, routes.callOutDay])
    expect((await maya.refusal(route, { params })).status).toBe(404);
});
