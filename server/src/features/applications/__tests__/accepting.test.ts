import { applicationRoutes as routes } from '@mendshift/contract/applications';
import { profileRoutes } from '@mendshift/contract/clinicians';
import { expect } from 'vitest';
import { test } from '#test';
import { apply, daysOf, editShift, offer, on } from '#test/scenarios/bookings';
import { openShift } from '#test/scenarios/matching';
import {
  aClinician,
  aFacility,
  aLicense,
  decideOn,
} from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';
import { cast, detailOf, eventsOf, standingOf } from './support';

test('of two who take the last place at once, on two servers, one gets it', async ({
  world,
}) => {
  const { cedar, dana, maya } = await cast(world);
  const elsewhere = maya.on(await world.startServer());
  for (const date of ['2027-02-10', '2027-02-11', '2027-02-12']) {
    const shift = await postShift(cedar, { date });
    const hers = await offer(cedar, dana, shift);
    const rivals = await offer(cedar, maya, shift);
    expect((await detailOf(dana, hers)).offer?.isFirstToAccept).toBe(true);

    const replies = await Promise.all([
      dana.attempt(routes.accept, on(hers)),
      elsewhere.attempt(routes.accept, on(rivals)),
    ]);

    expect(
      replies
        .map(({ status, body }) => `${status} ${body.code ?? body.status}`)
        .sort(),
    ).toEqual(['200 accepted', '409 position_filled']);
    expect(await openShift(cedar, shift)).toMatchObject({
      status: 'filled',
      filled: 1,
    });
  }
});

test('a double tap fills one place and confirms once', async ({ world }) => {
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar, { headcount: 2 });
  const application = await offer(cedar, dana, shift);

  await Promise.all([
    dana.call(routes.accept, on(application)),
    dana.call(routes.accept, on(application)),
  ]);

  expect(await openShift(cedar, shift)).toMatchObject({
    status: 'open',
    filled: 1,
  });
  expect(await eventsOf(dana)).toEqual(['offer_made', 'booking_confirmed']);
  expect(await daysOf(dana, application)).toHaveLength(1);
});

test('two overlapping offers accepted at once make one booking', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  for (const date of ['2027-02-10', '2027-02-11', '2027-02-12']) {
    const offers = [
      await offer(
        cedar,
        dana,
        await postShift(cedar, { date, endTime: '13:00' }),
      ),
      await offer(
        cedar,
        dana,
        await postShift(cedar, { date, startTime: '12:00', endTime: '16:00' }),
      ),
    ];
    const replies = await Promise.all(
      offers.map((each) => dana.attempt(routes.accept, on(each))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
  expect(
    await world.db.selectFrom('bookings').select('id').execute(),
  ).toHaveLength(3);
});

test('accepting withdraws the applications it warned of, and their facility is not told why', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const juniper = await aFacility(world, { name: 'Juniper House' });
  const overlapping = await apply(
    dana,
    await postShift(juniper, { startTime: '16:00', endTime: '20:00' }),
  );
  const backToBack = await apply(
    dana,
    await postShift(juniper, { startTime: '17:00', endTime: '21:00' }),
  );
  const application = await offer(cedar, dana, await postShift(cedar));
  expect((await detailOf(dana, application)).offer).toMatchObject({
    isFirstToAccept: false,
    overlaps: [{ id: overlapping.shiftId }],
  });

  await dana.call(routes.accept, on(application));

  expect(await standingOf(dana, overlapping)).toBe(
    'withdrawn: booked_elsewhere',
  );
  expect(await standingOf(juniper, overlapping)).toBe('withdrawn: withdrew');
  expect(await standingOf(dana, backToBack)).toBe('applied');
});

test('accepting waits for a verified license that lasts through the last day', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  const dana = await aClinician(world, {
    licenses: [{ expiry: '2027-04-15' }],
  });
  const application = await offer(
    cedar,
    dana,
    await postShift(cedar, contract),
  );
  expect(await detailOf(dana, application)).toMatchObject({
    licensed: false,
    offer: { blocked: 'license_not_covering' },
  });

  await dana.call(profileRoutes.addLicense, {
    body: await aLicense(dana, { expiry: '2027-04-16' }),
  });
  expect(await dana.refusal(routes.accept, on(application))).toMatchObject({
    status: 403,
    code: 'license_not_covering',
  });

  await decideOn(dana, 'approve');
  await dana.call(routes.accept, on(application));
  expect(await daysOf(dana, application)).toHaveLength(30);
});

test('an offer whose terms changed is accepted only at the revision that now holds', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const shift = await postShift(cedar);
  const application = await offer(cedar, dana, shift);
  const { revision } = await editShift(cedar, shift, { hourlyRate: '$55.00' });
  expect((await detailOf(dana, application)).offer?.hasNewTerms).toBe(true);

  for (const body of [{}, { revision: shift.revision }])
    expect(
      await dana.refusal(routes.accept, { params: application, body }),
    ).toMatchObject({ status: 409, code: 'terms_changed' });

  await dana.call(routes.accept, { params: application, body: { revision } });
  expect(await daysOf(dana, application)).toMatchObject([
    { hourlyRate: 55, pay: 440 },
  ]);
});
