import {
  applicationRoutes as routes,
  overlapDetails,
} from '@mendshift/contract/applications';
import { describe, expect } from 'vitest';
import { test } from '#test';
import { apply, book, offer, on } from '#test/scenarios/bookings';
import { openShift, setPreferences } from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';
import { cast, detailOf, eventsOf, inboxOf, standingOf } from './support';

describe('applying', () => {
  test('runs through shortlist and offer to a booking, telling each side and keeping a history', async ({
    world,
  }) => {
    const { cedar, dana, maya } = await cast(world);
    const shift = await postShift(cedar);
    const application = await apply(
      dana,
      shift,
      '  I covered this unit in November. ',
    );
    const rival = await apply(maya, shift);
    expect(application).toMatchObject({
      status: 'applied',
      note: 'I covered this unit in November.',
    });

    await cedar.call(routes.shortlist, on(application));
    await cedar.call(routes.offer, on(application));
    await world.advance({ hours: 1 });
    await dana.call(routes.accept, on(application));

    expect(await openShift(cedar, shift)).toMatchObject({
      status: 'filled',
      filled: 1,
    });
    expect(await standingOf(maya, rival)).toBe('rejected: position_filled');
    expect(await eventsOf(dana)).toEqual([
      'application_shortlisted',
      'offer_made',
      'booking_confirmed',
    ]);
    expect(await eventsOf(cedar)).toEqual([
      'application_received',
      'application_received',
      'offer_accepted',
    ]);
    expect(await inboxOf(maya)).toMatchObject([{ title: 'Position filled' }]);
    expect((await detailOf(dana, application)).history).toMatchObject([
      { status: 'applied', at: '2027-02-01T15:00:00.000Z' },
      { status: 'shortlisted' },
      { status: 'offered' },
      { status: 'accepted', at: '2027-02-01T16:00:00.000Z' },
    ]);
  });

  test('is refused to the unverified, another discipline, a second try and a late one', async ({
    world,
  }) => {
    const { cedar, dana, maya } = await cast(world);
    const shift = await postShift(cedar);
    for (const unverified of [
      await aClinician(world, { verified: false }),
      await world.signIn('clinician'),
    ])
      expect(await unverified.refusal(routes.apply, on(shift))).toMatchObject({
        status: 403,
        message: 'Verification required',
      });
    const speech = await aClinician(world, { discipline: 'SLP' });
    expect(await speech.refusal(routes.apply, on(shift))).toMatchObject({
      status: 403,
      code: 'other_discipline',
    });

    const taps = await Promise.all([
      dana.attempt(routes.apply, on(shift)),
      dana.attempt(routes.apply, on(shift)),
    ]);
    expect(taps.map(({ status }) => status).sort()).toEqual([200, 409]);

    world.now = new Date(shift.start);
    expect(await maya.refusal(routes.apply, on(shift))).toMatchObject({
      status: 409,
      code: 'shift_closed',
    });
  });

  test('over a booked shift names that shift, offers others and stores nothing', async ({
    world,
  }) => {
    const { cedar, dana } = await cast(world);
    await setPreferences(dana);
    await book(cedar, dana, await postShift(cedar, { endTime: '13:00' }));
    const clashing = await postShift(cedar, {
      startTime: '12:00',
      endTime: '16:00',
    });
    const free = await postShift(cedar, { date: '2027-02-11' });

    const refusal = await dana.refusal(routes.apply, on(clashing));

    expect(refusal).toMatchObject({
      status: 409,
      message:
        'This overlaps your shift at Cedar Bend Rehab (Wed, Feb 10 · 9:00 AM–1:00 PM EST).',
    });
    expect(overlapDetails.parse(refusal.details).alternatives).toMatchObject([
      { id: free.id },
    ]);
    expect((await openShift(dana, clashing)).application).toBeNull();
  });

  test('around a night shift goes by its real hours, and a contract blocks no weekend', async ({
    world,
  }) => {
    const { cedar, dana } = await cast(world);
    const statusOf = async (date: string, startTime: string, endTime: string) =>
      (
        await dana.attempt(
          routes.apply,
          on(await postShift(cedar, { date, startTime, endTime })),
        )
      ).status;
    await book(
      cedar,
      dana,
      await postShift(cedar, {
        date: '2027-02-05',
        startTime: '22:00',
        endTime: '06:00',
      }),
    );
    await book(cedar, dana, await postShift(cedar, contract));

    expect(await statusOf('2027-02-06', '05:00', '09:00')).toBe(409);
    expect(await statusOf('2027-02-06', '06:00', '10:00')).toBe(200);
    expect(await statusOf('2027-02-05', '02:00', '08:00')).toBe(200);
    expect(await statusOf('2027-03-20', '08:00', '16:00')).toBe(200);
    expect(await statusOf('2027-03-22', '16:00', '20:00')).toBe(409);
  });

  test('again after withdrawing takes up the same row, but not after being turned down', async ({
    world,
  }) => {
    const { cedar, dana } = await cast(world);
    const shift = await postShift(cedar);
    const application = await apply(dana, shift, 'First try');
    expect(await dana.call(routes.withdraw, on(application))).toMatchObject({
      status: 'withdrawn',
    });

    expect(await apply(dana, shift)).toMatchObject({
      id: application.id,
      status: 'applied',
      closedReason: null,
      note: null,
    });

    await cedar.call(routes.reject, on(application));
    expect(await dana.refusal(routes.apply, on(shift))).toMatchObject({
      code: 'already_applied',
    });
  });
});

describe('a step', () => {
  test('is taken only from the statuses that allow it, and repeating it changes nothing', async ({
    world,
  }) => {
    const { cedar, dana } = await cast(world);
    const application = await apply(dana, await postShift(cedar));
    for (const route of [routes.accept, routes.decline, routes.callOut])
      expect((await dana.refusal(route, on(application))).status).toBe(409);

    const offered = await cedar.call(routes.offer, on(application));
    await world.advance({ hours: 1 });
    expect(await cedar.call(routes.offer, on(application))).toEqual(offered);
    expect(await dana.refusal(routes.withdraw, on(application))).toMatchObject({
      code: 'application_moved_on',
    });

    await dana.call(routes.decline, { params: application });
    await dana.call(routes.decline, on(application));
    expect(await dana.refusal(routes.accept, on(application))).toMatchObject({
      code: 'application_closed',
    });
    expect(await eventsOf(cedar)).toEqual([
      'application_received',
      'offer_declined',
    ]);
    expect(await eventsOf(dana)).toEqual(['offer_made']);
  });

  test("on someone else's application answers 404", async ({ world }) => {
    const { cedar, dana, maya } = await cast(world);
    const other = await aFacility(world);
    const application = await offer(cedar, dana, await postShift(cedar));

    expect((await maya.refusal(routes.accept, on(application))).status).toBe(
      404,
    );
    expect((await other.refusal(routes.reject, on(application))).status).toBe(
      404,
    );
    expect(
      (await other.refusal(routes.getApplication, { params: application }))
        .status,
    ).toBe(404);
    expect(await standingOf(dana, application)).toBe('offered');
  });
});

describe('as time passes', () => {
  test('an offer expires after 24 elapsed hours, across a change of the clocks', async ({
    world,
  }) => {
    world.now = new Date('2027-03-13T15:00:00Z');
    const { cedar, dana } = await cast(world);
    const shift = await postShift(cedar, { date: '2027-03-20' });
    const application = await offer(cedar, dana, shift);
    expect((await detailOf(dana, application)).offer?.expires).toMatchObject({
      date: '2027-03-14',
      time: '11:00',
      zoneLabel: 'EDT',
    });

    await world.moveTo('2027-03-14T14:59:00Z');
    expect(await standingOf(dana, application)).toBe('offered');
    world.now = new Date('2027-03-14T15:00:00Z');
    expect(await dana.refusal(routes.accept, on(application))).toMatchObject({
      status: 409,
      code: 'offer_expired',
    });

    await Promise.all([world.tick(), (await world.startServer()).tick()]);
    expect(await standingOf(dana, application)).toBe('declined: offer_expired');
    expect(await eventsOf(cedar)).toEqual([
      'application_received',
      'offer_lapsed',
    ]);
    expect(await apply(dana, shift)).toMatchObject({
      id: application.id,
      status: 'applied',
    });
  });

  test('the start closes what is open, and the end completes the posting', async ({
    world,
  }) => {
    const { cedar, dana, maya } = await cast(world);
    const shift = await postShift(cedar);
    await world.moveTo('2027-02-10T11:00:00Z');
    const offered = await offer(cedar, dana, shift);
    const applied = await apply(maya, shift);
    expect(offered.offerExpiresAt).toBe(shift.start);

    await world.moveTo(shift.start);
    expect(await standingOf(dana, offered)).toBe('declined: offer_expired');
    expect(await standingOf(maya, applied)).toBe('rejected: shift_started');
    expect((await openShift(cedar, shift)).status).toBe('open');

    await world.moveTo(shift.end);
    expect((await openShift(cedar, shift)).status).toBe('completed');
  });

  test('a posting that began and ended while the servers were down still closes its applications', async ({
    world,
  }) => {
    const { cedar, dana } = await cast(world);
    const application = await apply(dana, await postShift(cedar));
    await world.moveTo('2027-02-12T00:00:00Z');
    expect(await standingOf(dana, application)).toBe('rejected: shift_started');
  });
});
