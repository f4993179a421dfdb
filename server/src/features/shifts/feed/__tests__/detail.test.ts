import {
  applicationRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { feedRoutes } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test } from '#test';
import { apply, book } from '#test/scenarios/bookings';
import {
  anAvailableClinician,
  idsOf,
  openShift,
  readFeed,
} from '#test/scenarios/matching';
import { aClinician, aFacility, decideOn } from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';
import { findAlternatives } from '../alternatives';

test('the detail says which actions are open as she is verified, applies, withdraws and the shift starts', async ({
  world,
}) => {
  const dana = await aClinician(world, { verified: false });
  const shift = await postShift(await aFacility(world), {
    arrivalNotes: 'Door code 4417',
  });
  expect((await openShift(dana, shift)).blocked).toEqual({
    apply: 'verification_required',
    message: 'apply_to_message',
  });

  await decideOn(dana, 'approve');
  expect((await openShift(dana, shift)).blocked).toEqual({
    apply: null,
    message: 'apply_to_message',
  });

  const { id } = await apply(dana, shift);
  const applied = await openShift(dana, shift);
  expect(applied).toMatchObject({
    application: { id, status: 'applied' },
    blocked: { apply: 'already_applied', message: null },
  });
  expect(JSON.stringify(applied)).not.toContain('Door code');

  await dana.call(applicationRoutes.withdraw, { params: { id }, body: {} });
  expect((await openShift(dana, shift)).blocked.apply).toBeNull();

  world.now = new Date(shift.start);
  expect((await openShift(dana, shift)).blocked.apply).toBe('shift_closed');
});

test('Apply is closed on a posting for another discipline', async ({
  world,
}) => {
  const shift = await postShift(await aFacility(world), {
    disciplines: ['OT'],
  });

  const { blocked } = await openShift(await aClinician(world), shift);

  expect(blocked.apply).toBe('other_discipline');
});

test("the detail lists a contract's days, and says whether her license lasts through them", async ({
  world,
}) => {
  const shift = await postShift(await aFacility(world), contract);
  const seenBy = async (profile) =>
    openShift(await aClinician(world, profile), shift);

  const { license, dates } = await seenBy({
    licenses: [{ expiry: '2027-04-16' }],
  });
  expect([license, dates.length, dates[5]]).toEqual([
    'covers',
    30,
    '2027-03-15',
  ]);
  expect((await seenBy({ licenses: [{ expiry: '2027-04-15' }] })).license).toBe(
    'expires',
  );
  expect((await seenBy({ licenses: [{ state: 'NJ' }] })).license).toBe('none');
  expect((await seenBy({ verified: false })).license).toBe('pending');
});

test('opening a posting reads its alert and counts her once, and only its own facility may open it', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const cedar = await aFacility(world);
  const shift = await postShift(cedar);

  await Promise.all([
    openShift(dana, shift),
    openShift(dana, shift),
    openShift(cedar, shift),
  ]);
  expect(await world.db.selectFrom('shiftViews').selectAll().execute()).toEqual(
    [{ shiftId: shift.id, clinicianId: dana.id }],
  );
  expect((await dana.call(notificationRoutes.list)).items).toMatchObject([
    { kind: 'new_shift', read: true },
  ]);
  expect(
    await (
      await aFacility(world)
    ).refusal(feedRoutes.getShift, { params: { id: shift.id } }),
  ).toMatchObject({ status: 404 });
});

test('a booking takes the fit from the postings that it overlaps, but not from its own or the next', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const cedar = await aFacility(world);
  const morning = await postShift(cedar, { endTime: '13:00', headcount: 2 });
  const noon = await postShift(cedar, { startTime: '12:00' });
  const afternoon = await postShift(cedar, { startTime: '13:00' });
  await book(cedar, dana, morning);

  const clash = {
    shiftId: morning.id,
    facilityName: 'Cedar Bend Rehab',
    date: '2027-02-10',
    startTime: '09:00',
    endTime: '13:00',
  };
  expect(await readFeed(dana)).toMatchObject([
    { id: morning.id, match: { fit: 1 }, application: { status: 'accepted' } },
    { id: afternoon.id, match: { fit: 1 } },
    {
      id: noon.id,
      match: { fit: 0, matches: false, reasons: [{ code: 'booked', clash }] },
    },
  ]);
});

test('alternatives are postings that she is free for and has not applied to', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const cedar = await aFacility(world);
  const weekdays = [];
  for (const day of ['03', '04', '05', '08', '09', '10'])
    weekdays.push(await postShift(cedar, { date: `2027-02-${day}` }));
  await apply(dana, weekdays[0]);
  await book(
    cedar,
    dana,
    await postShift(cedar, { date: '2027-02-13', endTime: '12:00' }),
  );
  await postShift(cedar, { date: '2027-02-13' });
  const evening = await postShift(cedar, {
    date: '2027-02-13',
    startTime: '15:00',
    endTime: '21:00',
  });
  const need = { clinicianId: dana.id, now: world.now };

  expect(
    idsOf(
      await findAlternatives(world.db, {
        ...need,
        exceptShiftId: weekdays[1].id,
      }),
    ),
  ).toEqual(idsOf(weekdays.slice(2, 5)));
  expect(
    idsOf(await findAlternatives(world.db, { ...need, date: '2027-02-13' })),
  ).toEqual([evening.id]);
});

test('saved postings are listed latest first, stay when they close, and are hers alone', async ({
  world,
}) => {
  const dana = await aClinician(world);
  const cedar = await aFacility(world);
  const [first, second, third] = [
    await postShift(cedar),
    await postShift(cedar),
    await postShift(cedar),
  ];
  for (const { id } of [first, second, third, first]) {
    await dana.call(feedRoutes.saveShift, { params: { id } });
    await world.advance({ minutes: 1 });
  }
  await dana.call(feedRoutes.unsaveShift, { params: { id: second.id } });
  await cedar.call(postingChangeRoutes.cancelShift, {
    params: { id: third.id },
    body: {},
  });

  const { items, nextCursor } = await dana.call(feedRoutes.listSaved, {
    query: { limit: 1 },
  });
  expect(items).toMatchObject([
    { id: third.id, saved: true, status: 'cancelled' },
  ]);
  expect(
    await dana.call(feedRoutes.listSaved, { query: { cursor: nextCursor } }),
  ).toMatchObject({ items: [{ id: first.id }], nextCursor: null });
  expect(
    (await readFeed(await aClinician(world))).map(({ saved }) => saved),
  ).toEqual([false, false]);
  expect(
    await dana.refusal(feedRoutes.saveShift, { params: { id: dana.id } }),
  ).toMatchObject({ status: 404 });
});
