import { feedRoutes } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test } from '#test';
import {
  anAvailableClinician,
  idsOf,
  readFeed,
} from '#test/scenarios/matching';
import { aFacility } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';

const chicago = {
  street: '1 Example Road',
  city: 'Chicago',
  state: 'IL',
  zip: '60611',
};

test('a facility is found by any words of its name, however they are typed', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const marias = await postShift(
    await aFacility(world, { name: "St. María's Health & Rehab" }),
  );
  const cedar = await postShift(
    await aFacility(world, { name: 'Cedar House' }),
  );

  for (const q of [
    'st marias',
    ' MARÍA’S ',
    'rehab health',
    'health and rehab',
    'Saint Maria',
  ]) {
    expect(idsOf(await readFeed(dana, { q })), q).toEqual([marias.id]);
  }
  // Several hamlets are called Cedar.
  expect(idsOf(await readFeed(dana, { q: 'cedar' }))).toEqual([cedar.id]);
  for (const q of ['%', '_', '\\', "' or ''='", 'qzx'])
    expect(await readFeed(dana, { q }), q).toEqual([]);
  expect(await readFeed(dana, { q: '  ' })).toHaveLength(2);
});

test('any point on Earth can be the origin', async ({ world }) => {
  const dana = await anAvailableClinician(world);
  const { facility } = await postShift(await aFacility(world));
  const antipode = { lat: -facility.lat, lng: facility.lng + 180 };

  for (const origin of [
    antipode,
    { lat: 90, lng: -180 },
    { lat: Number.MIN_VALUE, lng: 0 },
  ]) {
    expect(await readFeed(dana, origin)).toMatchObject([
      { match: { reasons: [{ code: 'too_far' }] } },
    ]);
  }
});

test('a city, a ZIP code or "near me" moves the origin for that request only, and is never logged', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const atHome = await postShift(
    await aFacility(world, { name: 'Chicago Avenue Clinic' }),
  );
  const away = await postShift(await aFacility(world, { address: chicago }));
  const nearMe = { lat: 41.87654, lng: -87.65432 };

  for (const origin of [
    { q: 'chicago' },
    { q: 'Chicago, Illinois' },
    { q: '60611-1234' },
    { q: 'Evanston IL' },
    nearMe,
  ]) {
    expect(await readFeed(dana, { ...origin, maxMiles: 50 })).toMatchObject([
      { id: away.id, match: { matches: true } },
    ]);
  }
  expect(
    (await dana.call(feedRoutes.summarizeFeed, { query: { q: '60611' } }))
      .origin,
  ).toMatchObject({ kind: 'place', name: 'Chicago, IL' });

  const [card] = await readFeed(dana, nearMe);
  expect(
    await dana.call(feedRoutes.getShift, {
      params: { id: away.id },
      query: nearMe,
    }),
  ).toMatchObject(card);
  expect(idsOf(await readFeed(dana, { maxMiles: 50 }))).toEqual([atHome.id]);
  expect(world.logLines.join()).toContain('/api/shifts');
  expect(world.logLines.join()).not.toMatch(/41\.87654|evanston/i);
});
