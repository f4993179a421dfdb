import {
  applicationRoutes,
  bookingRoutes,
  myShiftsRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { profileRoutes } from '@mendshift/contract/clinicians';
import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { describe, expect } from 'vitest';
import { test, type Person, type World } from '#test';
import { book, daysOf, offer } from '#test/scenarios/bookings';
import { aClinician, aFacility, aLicense } from '#test/scenarios/people';
import { fullTime, postShift } from '#test/scenarios/postings';
import { expectSentAt, inboxOf } from './helpers';

const twoHoursBefore = '2027-02-10T12:00Z';
const start = '2027-02-10T14:00Z';

const bothSides = (world: World) =>
  Promise.all([aFacility(world), aClinician(world)]);

async function aBookedDay(world: World, posting = {}) {
  const [facility, dana] = await bothSides(world);
  const shift = await postShift(facility, posting);
  const application = await book(facility, dana, shift);
  const [day] = await daysOf(dana, application);
  return { facility, dana, shift, application, day };
}

const submitHours = (dana: Person, bookingId: string) =>
  dana.call(timesheetsRoutes.submitTimesheet, {
    body: { bookingId, clockIn: '09:00', clockOut: '17:00', breakMin: 0 },
  });

describe('an offer', () => {
  test('is recalled two hours before it expires, in elapsed time', async ({
    world,
  }) => {
    world.now = new Date('2027-03-13T15:00Z');
    const [facility, dana] = await bothSides(world);
    await offer(
      facility,
      dana,
      await postShift(facility, { date: '2027-03-17' }),
    );
    const [sent] = await expectSentAt(
      dana,
      'offer_expiring',
      ['2027-03-14T13:00Z'],
      '2027-03-14T16:00Z',
    );
    expect(sent.title).toBe('Your offer expires Sun, Mar 14, 11:00 AM');
  });

  test('is not recalled once answered', async ({ world }) => {
    const [facility, dana] = await bothSides(world);
    const { id } = await offer(facility, dana, await postShift(facility));
    await dana.call(applicationRoutes.decline, { params: { id } });
    await expectSentAt(dana, 'offer_expiring', [], '2027-02-02T14:00Z');
  });
});

describe('a license', () => {
  const licenses = [{ expiry: '2027-06-30' }];

  test('is recalled 60, 30, 7 and 1 days before it expires, in her morning', async ({
    world,
  }) => {
    const dana = await aClinician(world, { licenses });
    const mornings = ['05-01', '05-31', '06-23', '06-29'].map(
      (date) => `2027-${date}T13:00Z`,
    );
    await expectSentAt(dana, 'license_expiring', mornings, '2027-07-02T00:00Z');
  });

  test('is settled by a renewal, even one still being reviewed', async ({
    world,
  }) => {
    world.now = new Date('2027-04-30T12:00Z');
    const dana = await aClinician(world, { licenses });
    await world.moveTo('2027-05-01T13:00Z');
    await dana.call(profileRoutes.addLicense, { body: await aLicense(dana) });
    await world.moveTo('2027-06-29T13:00Z');
    expect(await inboxOf(dana, 'license_expiring')).toMatchObject([
      { stale: 'settled' },
    ]);
  });
});

describe('a timesheet', () => {
  test('is asked for 1 and 48 hours after the day ends', async ({ world }) => {
    const { dana } = await aBookedDay(world);
    await expectSentAt(
      dana,
      'timesheet_due',
      ['2027-02-10T23:00Z', '2027-02-12T22:00Z'],
      '2027-02-20T00:00Z',
    );
  });

  test('once submitted, is recalled to the facility after 48 hours and no more to her', async ({
    world,
  }) => {
    const { facility, dana, day } = await aBookedDay(world);
    await world.moveTo('2027-02-10T23:30Z');
    await submitHours(dana, day.id);
    await expectSentAt(
      facility,
      'timesheet_waiting',
      ['2027-02-12T23:30Z'],
      '2027-02-20T00:00Z',
    );
    expect(await inboxOf(dana, 'timesheet_due')).toMatchObject([
      { stale: 'settled' },
    ]);
  });

  test('is never asked for on a full-time role', async ({ world }) => {
    const { dana } = await aBookedDay(world, fullTime);
    await expectSentAt(dana, 'timesheet_due', [], '2027-03-05T00:00Z');
  });
});

describe('a facility', () => {
  test('gets her phone number when she has not confirmed, and she stays booked', async ({
    world,
  }) => {
    const { facility, dana, day } = await aBookedDay(world);
    const [sent] = await expectSentAt(
      facility,
      'booking_unconfirmed',
      [twoHoursBefore],
      start,
    );
    expect(sent.body).toContain('(212) 555-0142');
    expect(
      (await dana.call(bookingRoutes.getBooking, { params: { id: day.id } }))
        .phase,
    ).toBe('under_way');
  });

  test('is not told so once she has confirmed', async ({ world }) => {
    const { facility, dana, day } = await aBookedDay(world);
    await world.moveTo('2027-02-09T14:00Z');
    await dana.call(bookingRoutes.answer, {
      params: { id: day.id },
      body: { answer: 'confirmed' },
    });
    await expectSentAt(facility, 'booking_unconfirmed', [], twoHoursBefore);
  });

  test('hears of open places 24 and 2 hours before, with "Make urgent"', async ({
    world,
  }) => {
    const { facility } = await aBookedDay(world, { headcount: 3 });
    const [sent] = await expectSentAt(
      facility,
      'posting_unfilled',
      ['2027-02-09T14:00Z', twoHoursBefore],
      '2027-02-10T13:59Z',
    );
    expect(sent).toMatchObject({
      title: '2 places are still open',
      action: { label: 'Make urgent' },
    });
  });

  test('hears nothing of a filled posting', async ({ world }) => {
    const { facility } = await aBookedDay(world);
    await expectSentAt(facility, 'posting_unfilled', [], twoHoursBefore);
  });
});

describe('a notice that she has not opened', () => {
  test.for([
    { body: { date: '2027-02-12' }, again: twoHoursBefore },
    { body: { date: '2027-02-08' }, again: '2027-02-08T12:00Z' },
  ])(
    'of a move to $body.date goes again two hours before the earlier start',
    async ({ body, again }, { world }) => {
      const { facility, dana, shift } = await aBookedDay(world);
      await facility.call(postingChangeRoutes.editShift, {
        params: { id: shift.id },
        body,
      });
      await expectSentAt(dana, 'change_unseen', [again], '2027-02-12T13:00Z');
    },
  );

  test('of a cancellation goes again by email, in its own words', async ({
    world,
  }) => {
    const { facility, dana, shift } = await aBookedDay(world);
    await facility.call(postingChangeRoutes.cancelShift, {
      params: { id: shift.id },
    });
    await world.watchMessages();
    await expectSentAt(dana, 'change_unseen', [twoHoursBefore], start);
    expect(dana.takeEmails().map(({ subject }) => subject)).toEqual([
      expect.stringMatching(/^In case you missed it: .*cancelled/i),
    ]);
  });

  test('does not go again once she opens it', async ({ world }) => {
    const { facility, dana, shift, application } = await aBookedDay(world);
    await facility.call(postingChangeRoutes.cancelShift, {
      params: { id: shift.id },
    });
    await dana.call(myShiftsRoutes.getMyApplication, {
      params: { id: application.id },
    });
    await expectSentAt(dana, 'change_unseen', [], twoHoursBefore);
  });
});
