import {
  applicationRoutes,
  bookingRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { describe, expect } from 'vitest';
import { test } from '#test';
import {
  apply,
  book,
  cancelShift,
  dayOf,
  daysOf,
  on,
} from '#test/scenarios/bookings';
import { anAvailableClinician, openShift } from '#test/scenarios/matching';
import { aClinician } from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';
import {
  cast,
  detailOf,
  eventsOf,
  inboxOf,
  standingOf,
  takeInvitations,
} from './support';

/** Mon 8 to Fri 12 February, 08:00–16:30. */
const week = { ...contract, date: '2027-02-08', endDate: '2027-02-12' };
const tuesdayMorning = new Date('2027-02-09T15:00:00Z');

describe('a facility that cancels', () => {
  test('closes every application, and each clinician is told by push and email in her language', async ({
    world,
  }) => {
    const { cedar, dana, maya } = await cast(world);
    const lucia = await aClinician(world, { language: 'es' });
    await Promise.all([dana.registerForPush(), lucia.registerForPush()]);
    const shift = await postShift(cedar, { headcount: 3 });
    const booked = await book(cedar, dana, shift);
    await book(cedar, lucia, shift);
    const applied = await apply(maya, shift);
    await world.watchMessages();

    expect(await cancelShift(cedar, shift)).toMatchObject({
      status: 'cancelled',
      filled: 0,
    });
    await cancelShift(cedar, shift);
    await world.tick();

    expect(await standingOf(dana, booked)).toBe('cancelled: shift_cancelled');
    expect(await standingOf(maya, applied)).toBe('cancelled: shift_cancelled');
    expect(dana.takeEmails()).toMatchObject([
      {
        subject:
          'Shift cancelled: Cedar Bend Rehab · Wed, Feb 10 · 9:00 AM–5:00 PM EST',
      },
    ]);
    expect(dana.takePushes()).toMatchObject([
      { title: 'Shift cancelled', data: { kind: 'cancel' } },
    ]);
    expect(lucia.takeEmails()).toMatchObject([
      {
        subject:
          'Turno cancelado: Cedar Bend Rehab · mié 10 feb · 9:00 a.m.–5:00 p.m. EST',
      },
    ]);
    expect(lucia.takePushes()).toMatchObject([{ title: 'Turno cancelado' }]);
    expect(maya.takeEmails()).toMatchObject([
      { subject: expect.stringContaining('Posting cancelled') },
    ]);
  });

  test('shows her its reason and up to three postings for that day, and no longer its arrival notes', async ({
    world,
  }) => {
    const { cedar, dana } = await cast(world);
    const shift = await postShift(cedar, { arrivalNotes: 'Door code 4471.' });
    const application = await book(cedar, dana, shift);
    const params = { id: (await dayOf(dana, application)).id };
    expect(await dana.call(bookingRoutes.getBooking, { params })).toMatchObject(
      { arrivalNotes: 'Door code 4471.' },
    );
    await postShift(cedar, { date: '2027-02-11' });
    for (const startTime of ['07:00', '08:00', '09:00', '10:00'])
      await postShift(cedar, { startTime });

    await cancelShift(cedar, shift, 'Low census.');

    expect((await inboxOf(dana))[0]).toMatchObject({
      body: expect.stringContaining('Low census.'),
      action: { label: 'See 3 shifts for that day' },
    });
    expect(await detailOf(dana, application)).toMatchObject({
      closingNote: 'Low census.',
      replacements: Array(3).fill({ date: '2027-02-10' }),
    });
    expect(await dana.call(bookingRoutes.getBooking, { params })).toMatchObject(
      { phase: 'cancelled', arrivalNotes: '', reminders: [] },
    );
  });

  test('keeps the days that have started', async ({ world }) => {
    const { cedar, dana, maya } = await cast(world);
    const shift = await postShift(cedar, week);
    const application = await book(cedar, dana, shift);
    const underWay = await postShift(cedar, { date: '2027-02-09' });
    const working = await book(cedar, maya, underWay);
    world.now = tuesdayMorning;

    await cancelShift(cedar, shift);

    expect((await daysOf(dana, application)).map(({ phase }) => phase)).toEqual(
      ['worked', 'under_way', 'cancelled', 'cancelled', 'cancelled'],
    );
    expect(
      await cedar.refusal(postingChangeRoutes.editShift, on(shift)),
    ).toMatchObject({ code: 'posting_cancelled' });
    for (const route of [
      postingChangeRoutes.cancelShift,
      postingChangeRoutes.editShift,
    ])
      expect(await cedar.refusal(route, on(underWay))).toMatchObject({
        code: 'posting_over',
      });
    expect(
      await cedar.refusal(applicationRoutes.release, on(working)),
    ).toMatchObject({ code: 'no_days_ahead' });
    expect(
      await maya.refusal(applicationRoutes.callOut, on(working)),
    ).toMatchObject({ code: 'no_days_ahead' });
  });

  test('one person releases her and reopens her place', async ({ world }) => {
    const { cedar, dana, maya } = await cast(world);
    const shift = await postShift(cedar, { headcount: 2 });
    const released = await book(cedar, dana, shift);
    const kept = await book(cedar, maya, shift);

    await cedar.call(applicationRoutes.release, on(released));

    expect((await inboxOf(dana))[0]).toMatchObject({
      kind: 'cancel',
      title: 'Your booking was cancelled',
    });
    expect(await standingOf(maya, kept)).toBe('accepted');
    expect(await openShift(cedar, shift)).toMatchObject({
      status: 'open',
      filled: 1,
    });
  });
});

describe('"I can\'t make it"', () => {
  test('reopens the place, tells the facility, invites the runners-up who are free and alerts matches again', async ({
    world,
  }) => {
    const { cedar, dana, maya } = await cast(world);
    const [busy, match] = [
      await aClinician(world),
      await anAvailableClinician(world),
    ];
    const shift = await postShift(cedar);
    const runnerUp = await apply(maya, shift);
    await apply(busy, shift);
    const application = await book(cedar, dana, shift);
    await book(cedar, busy, await postShift(cedar, { endTime: '19:00' }));
    const day = await dayOf(dana, application);
    await world.watchMessages();

    // Still unsent when she calls out, so it must never be.
    await dana.call(bookingRoutes.answer, {
      ...on(day),
      body: { answer: 'confirmed' },
    });
    await dana.call(bookingRoutes.callOutDay, {
      ...on(day),
      body: { reason: 'Sick child.' },
    });
    await dana.call(bookingRoutes.callOutDay, on(day));
    await world.tick();

    expect(await standingOf(dana, application)).toBe('cancelled: called_out');
    expect(await openShift(cedar, shift)).toMatchObject({
      status: 'open',
      filled: 0,
    });
    expect(cedar.takeEmails()).toMatchObject([
      {
        subject: expect.stringContaining("Dana Whitfield can't make it"),
        text: expect.stringContaining('Sick child.'),
      },
    ]);
    expect(maya.takeEmails()).toMatchObject([
      { subject: expect.stringContaining('A place has opened again') },
    ]);
    expect(match.takeEmails()).toHaveLength(1);
    expect(await eventsOf(match)).toEqual(['new_shift', 'new_shift']);
    expect(takeInvitations(dana)).toMatchObject([
      { sequence: 1, method: 'CANCEL' },
    ]);
    expect((await detailOf(maya, runnerUp)).can.reapply).toBe(true);
  });

  test('for one day of a contract drops only that day, which can be posted once as urgent', async ({
    world,
  }) => {
    const { cedar, dana } = await cast(world);
    const shift = await postShift(cedar, week);
    const application = await book(cedar, dana, shift);
    const wednesday = await dayOf(dana, application, '2027-02-10');
    expect(
      await cedar.refusal(postingChangeRoutes.repostDay, on(wednesday)),
    ).toMatchObject({ code: 'nothing_to_repost' });

    await dana.call(bookingRoutes.callOutDay, on(wednesday));
    await world.tick();

    expect(await openShift(cedar, shift)).toMatchObject({
      status: 'filled',
      filled: 1,
    });
    expect(
      takeInvitations(dana).find(({ sequence }) => sequence === 1),
    ).toMatchObject({
      method: 'REQUEST',
      starts: ['08', '09', '11', '12'].map(
        (day) => `2027-02-${day}T13:00:00.000Z`,
      ),
    });
    const repost = await cedar.call(
      postingChangeRoutes.repostDay,
      on(wednesday),
    );
    expect(repost).toMatchObject({
      type: 'per_diem',
      urgent: true,
      headcount: 1,
      start: wednesday.start,
      end: wednesday.end,
      estimatedTotal: 480,
    });
    expect(
      await cedar.refusal(postingChangeRoutes.repostDay, on(wednesday)),
    ).toMatchObject({ code: 'nothing_to_repost' });
  });

  test('never reopens a started contract, whose remaining days can be posted once', async ({
    world,
  }) => {
    const { cedar, dana, maya } = await cast(world);
    const shift = await postShift(cedar, week);
    await apply(maya, shift);
    const application = await book(cedar, dana, shift);
    world.now = tuesdayMorning;

    await dana.call(applicationRoutes.callOut, on(application));

    expect(await eventsOf(maya)).toEqual(['application_closed']);
    expect(
      await maya.refusal(applicationRoutes.apply, on(shift)),
    ).toMatchObject({ code: 'shift_closed' });
    expect(
      await cedar.call(postingChangeRoutes.repostRest, on(shift)),
    ).toMatchObject({
      type: 'short_term',
      date: '2027-02-10',
      dayCount: 3,
      headcount: 1,
    });
    expect(
      await cedar.refusal(postingChangeRoutes.repostRest, on(shift)),
    ).toMatchObject({ code: 'nothing_to_repost' });
  });
});
