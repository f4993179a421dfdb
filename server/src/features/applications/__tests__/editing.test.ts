import {
  bookingRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { expect } from 'vitest';
import { test } from '#test';
import {
  apply,
  book,
  cancelShift,
  dayOf,
  daysOf,
  editShift,
  offer,
  on,
} from '#test/scenarios/bookings';
import { openShift } from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';
import {
  cast,
  detailOf,
  eventsOf,
  inboxOf,
  standingOf,
  takeInvitations,
} from './support';

/** Mon 8 to Fri 12 March, 08:00–16:30. */
const week = { ...contract, endDate: '2027-03-12' };

test('accept, move, move, cancel is one calendar event with sequences 0 to 3', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar);
  const steps = [
    () => book(cedar, dana, shift),
    () => editShift(cedar, shift, { date: '2027-02-12' }),
    () => editShift(cedar, shift, { hourlyRate: 66 }),
    () => editShift(cedar, shift, { startTime: '10:00' }),
    () => cancelShift(cedar, shift),
  ];
  for (const step of steps) {
    await step();
    await world.tick();
  }

  const invitations = takeInvitations(dana);
  expect(invitations).toMatchObject([
    { sequence: 0, method: 'REQUEST', starts: ['2027-02-10T14:00:00.000Z'] },
    { sequence: 1, method: 'REQUEST', starts: ['2027-02-12T14:00:00.000Z'] },
    { sequence: 2, method: 'REQUEST', starts: ['2027-02-12T15:00:00.000Z'] },
    { sequence: 3, method: 'CANCEL' },
  ]);
  expect(new Set(invitations.map(({ uid }) => uid)).size).toBe(1);
});

test('a new time is told before and after, clears her confirmation and moves her reminders', async ({
  world,
}) => {
  const { cedar, dana, maya } = await cast(world);
  const shift = await postShift(cedar, { headcount: 2 });
  const day = await dayOf(dana, await book(cedar, dana, shift));
  await dana.call(bookingRoutes.answer, {
    params: { id: day.id },
    body: { answer: 'confirmed' },
  });
  await apply(maya, shift);

  await editShift(cedar, shift, { date: '2027-02-12' });

  const notice = {
    title: 'Schedule changed',
    changes: [{ label: 'Date', before: 'Wed, Feb 10', after: 'Fri, Feb 12' }],
  };
  expect((await inboxOf(dana))[0]).toMatchObject(notice);
  expect((await inboxOf(maya))[0]).toMatchObject(notice);
  expect(
    await dana.call(bookingRoutes.getBooking, { params: { id: day.id } }),
  ).toMatchObject({
    phase: 'upcoming',
    date: '2027-02-12',
    answer: null,
    reminders: [
      { at: '2027-02-11T14:00:00.000Z' },
      { at: '2027-02-12T12:00:00.000Z' },
    ],
  });
});

test('a new description tells nobody, and leaves a start in the repeated hour where it was', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar, {
    date: '2027-11-07',
    startTime: '01:30',
  });
  await book(cedar, dana, shift);
  await world.watchMessages();

  expect(
    await editShift(cedar, shift, { description: 'Night cover.' }),
  ).toMatchObject({
    description: 'Night cover.',
    start: '2027-11-07T05:30:00.000Z',
    revision: shift.revision,
    status: 'filled',
  });
});

test('a raise reaches the days not yet started, and a cut reaches none', async ({
  world,
}) => {
  world.now = new Date('2027-03-01T15:00:00Z');
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar, week);
  const application = await book(cedar, dana, shift);
  const rates = async () =>
    (await daysOf(dana, application)).map(({ hourlyRate }) => hourlyRate);
  world.now = new Date('2027-03-09T15:00:00Z');

  await editShift(cedar, shift, { hourlyRate: 66 });
  expect((await inboxOf(dana))[0]).toMatchObject({
    title: 'Pay went up',
    changes: [{ before: '$60/hr', after: '$66/hr' }],
  });
  expect(await rates()).toEqual([60, 60, 66, 66, 66]);

  await editShift(cedar, shift, { hourlyRate: 50, endDate: '2027-03-15' });
  expect((await inboxOf(dana))[0]?.body).toContain(
    'Your booked days keep $66/hr.',
  );
  expect(await rates()).toEqual([60, 60, 66, 66, 66, 66]);
});

test("a contract's new hours spare started days and dropped ones, and removed days can return", async ({
  world,
}) => {
  world.now = new Date('2027-03-01T15:00:00Z');
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar, week);
  const application = await book(cedar, dana, shift);
  await dana.call(
    bookingRoutes.callOutDay,
    on(await dayOf(dana, application, '2027-03-11')),
  );
  const days = async () =>
    (await daysOf(dana, application)).map(
      (day) => `${day.date} ${day.startTime} ${day.closedReason ?? day.phase}`,
    );
  world.now = new Date('2027-03-08T15:00:00Z');

  // Each new night overlaps the next day's old hours.
  await editShift(cedar, shift, {
    startTime: '21:00',
    endTime: '09:00',
    endDate: '2027-03-11',
  });
  expect(await days()).toEqual([
    '2027-03-08 08:00 under_way',
    '2027-03-09 21:00 upcoming',
    '2027-03-10 21:00 upcoming',
    '2027-03-11 21:00 called_out',
    '2027-03-12 08:00 shift_cancelled',
  ]);

  await editShift(cedar, shift, {
    endDate: '2027-03-12',
    weekdays: week.weekdays,
  });
  expect((await days()).slice(3)).toEqual([
    '2027-03-11 21:00 called_out',
    '2027-03-12 21:00 upcoming',
  ]);
});

test('an edit that leaves her only a day she dropped releases her', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar, week);
  const application = await book(cedar, dana, shift);
  await dana.call(bookingRoutes.callOutDay, on(await dayOf(dana, application)));

  expect(await editShift(cedar, shift, { endDate: week.date })).toMatchObject({
    status: 'open',
    filled: 0,
  });
  expect(await standingOf(dana, application)).toBe('cancelled: released');
});

test('an edit that someone booked could not work is refused whole', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const lena = await aClinician(world, {
    name: 'Lena Brooks',
    licenses: [{ expiry: '2027-02-20' }],
  });
  const shift = await postShift(cedar, { headcount: 2 });
  await book(cedar, dana, shift);
  await book(cedar, lena, shift);
  await book(cedar, dana, await postShift(cedar, { date: '2027-02-11' }));
  await world.watchMessages();
  const before = await openShift(cedar, shift);
  const refusal = (body: object, by = cedar) =>
    by.refusal(postingChangeRoutes.editShift, { ...on(shift), body });

  expect(await refusal({ date: '2027-02-11' })).toMatchObject({
    code: 'edit_double_books',
    message: expect.stringContaining('Dana Whitfield'),
  });
  expect(await refusal({ date: '2027-02-21' })).toMatchObject({
    code: 'edit_outruns_license',
    message: expect.stringContaining('Lena Brooks'),
  });
  expect(await refusal({ headcount: 1 })).toMatchObject({
    status: 409,
    code: 'headcount_below_filled',
  });
  expect(await refusal({ disciplines: ['OT'] })).toMatchObject({
    code: 'edit_drops_discipline',
  });
  expect(await refusal({ date: '2027-01-30' })).toMatchObject({
    status: 400,
    fields: { date: 'That day has passed.' },
  });
  expect(await refusal({ urgent: true }, await aFacility(world))).toMatchObject(
    { status: 404 },
  );
  expect(await openShift(cedar, shift)).toEqual(before);
});

test('a lower headcount fills the posting, and a higher one invites back those who lost out', async ({
  world,
}) => {
  const { cedar, dana, maya } = await cast(world);
  const shift = await postShift(cedar, { headcount: 2 });
  await book(cedar, dana, shift);
  await apply(maya, shift);

  expect(
    (await editShift(cedar, shift, { headcount: 1, hourlyRate: 70 })).status,
  ).toBe('filled');
  expect((await editShift(cedar, shift, { headcount: 2 })).status).toBe('open');
  expect(await eventsOf(maya)).toEqual([
    'application_closed',
    'place_reopened',
  ]);
});

test('dropping a discipline closes its applications, and a nearer start shortens an offer', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const assistant = await aClinician(world, { discipline: 'PTA' });
  const shift = await postShift(cedar, { disciplines: ['PT', 'PTA'] });
  const dropped = await apply(assistant, shift);
  const offered = await offer(cedar, dana, shift);

  const moved = await editShift(cedar, shift, {
    disciplines: ['PT'],
    date: '2027-02-02',
  });

  expect(await standingOf(assistant, dropped)).toBe('rejected: not_selected');
  expect((await detailOf(dana, offered)).offerExpiresAt).toBe(moved.start);
});
