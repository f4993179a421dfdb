import { problemsOf } from '@mendshift/contract/core';
import { address, placesRoutes } from '@mendshift/contract/places';
import { describe, expect } from 'vitest';
import type { Refusal } from '#platform/http/refusal';
import { test } from '#test';
import { findPlace } from '../find-place';
import { geocode } from '../geocode';

const huron = {
  street: '251 E Huron St',
  city: 'Chicago',
  state: 'IL',
  zip: '60611',
};

describe('an address', () => {
  test.for([
    { state: 'il' },
    { state: ' Illinois ' },
    { state: 'I.L.' },
    { zip: '60611-1234' },
    { zip: ' 606111234' },
    { zip: '60611 1234' },
  ])('is read from %o', (typed) => {
    expect(address.parse({ ...huron, ...typed })).toEqual(huron);
  });

  test('takes a state in Spanish', () => {
    expect(address.parse({ ...huron, state: 'nuevo mexico' }).state).toBe('NM');
  });

  test('names what is wrong with each field', () => {
    const { error } = address.safeParse({
      street: ' ',
      city: 'Chicago',
      state: 'Ontario',
      zip: '6061',
    });
    expect(error && problemsOf(error)).toEqual({
      street: { code: 'required' },
      state: { code: 'state' },
      zip: { code: 'zip' },
    });
  });
});

describe('geocoding', () => {
  test.for([
    ['02114', 'MA', 'America/New_York'],
    ['46202', 'IN', 'America/New_York'],
    ['46402', 'IN', 'America/Chicago'],
    ['32501', 'FL', 'America/Chicago'],
    ['79905', 'TX', 'America/Denver'],
    ['85006', 'AZ', 'America/Phoenix'],
    ['86503', 'AZ', 'America/Denver'],
    ['90048', 'CA', 'America/Los_Angeles'],
    ['99508', 'AK', 'America/Anchorage'],
    ['99546', 'AK', 'America/Adak'],
    ['96813', 'HI', 'Pacific/Honolulu'],
    ['00936', 'PR', 'America/Puerto_Rico'],
    ['96913', 'GU', 'Pacific/Guam'],
  ] as const)(
    'puts %s, %s on the clock of %s',
    async ([zip, state, timeZone]) => {
      expect(await geocode({ zip, state })).toMatchObject({ timeZone });
    },
  );

  test('brings a ZIP code listed in Lake Erie ashore', async () => {
    const { lat, lng } = await geocode({ zip: '44195', state: 'OH' });
    expect(lat).toBeCloseTo(41.5, 1);
    expect(lng).toBeCloseTo(-81.65, 1);
  });

  test.for([
    [
      '60611',
      'IN',
      'ZIP code 60611 is in Chicago, IL. Check the ZIP code and the state.',
    ],
    [
      '00000',
      'IL',
      "We can't place this ZIP code. Check it, or use one next to it.",
    ],
    // Listed with a point in Asia.
    [
      '10200',
      'NY',
      "We can't place this ZIP code. Check it, or use one next to it.",
    ],
  ] as const)('refuses %s, %s', async ([zip, state, message]) => {
    const refusal = await geocode({ zip, state }).catch((error: Refusal) =>
      error.toBody('en'),
    );
    expect(refusal).toMatchObject({ fields: { 'address.zip': message } });
  });

  test('fills in a form from its ZIP code', async ({ world }) => {
    const dana = await world.signIn('clinician');
    const lookUp = (zip: string) =>
      dana.call(placesRoutes.lookUpZip, { params: { zip } });
    expect((await lookUp('60611-1234')).area).toMatchObject({
      zip: '60611',
      city: 'Chicago',
      state: 'IL',
      timeZone: 'America/Chicago',
    });
    expect(await lookUp('09001')).toEqual({ area: null });
    expect(world.logLines.join()).not.toContain('zips/60611');
  });
});

describe('searching for a place', () => {
  test.for([
    ['60611', 'Chicago', 'IL'],
    ['Chicago, IL 60611-1234, USA', 'Chicago', 'IL'],
    [' saint louis ', 'St. Louis', 'MO'],
    ['Ft. Worth', 'Fort Worth', 'TX'],
    ['portland', 'Portland', 'OR'],
    ['Portland Maine', 'Portland', 'ME'],
    ['Charleston, West Virginia', 'Charleston', 'WV'],
    ['Washington, D.C.', 'Washington', 'DC'],
    ['NYC', 'New York', 'NY'],
    ['canon city', 'Cañon City', 'CO'],
    ['San Juan PR', 'San Juan', 'PR'],
  ] as const)('finds "%s"', async ([typed, city, state]) => {
    expect(await findPlace(typed)).toMatchObject({ city, state });
  });

  test.for(['', '…', 'Cedar Bend Rehab', 'Chicago, TX', '00000', '執照'])(
    'finds nothing for "%s"',
    async (typed) => {
      expect(await findPlace(typed)).toBeUndefined();
    },
  );
});

describe('the map', () => {
  test('is cut to its box, with the largest town first', async ({ world }) => {
    const dana = await world.signIn('clinician');
    const query = { west: -89, south: 41, east: -87, north: 43 };
    const map = await dana.call(placesRoutes.getMap, { query });

    expect(map.towns[0]?.name).toBe('Chicago');
    for (const layer of [map.land, map.stateLines, map.countyLines]) {
      expect(layer).not.toEqual([]);
      expect(
        layer
          .flat()
          .filter(
            ([lng, lat]) => lng < -89 || lng > -87 || lat < 41 || lat > 43,
          ),
      ).toEqual([]);
    }
    expect(
      (await dana.attempt(placesRoutes.getMap, { query })).headers.get(
        'cache-control',
      ),
    ).toContain('max-age');
  });

  test('refuses a box turned inside out', async ({ world }) => {
    const dana = await world.signIn('clinician');
    const refusal = await dana.refusal(placesRoutes.getMap, {
      query: { west: -87, south: 41, east: -89, north: 43 },
    });
    expect(refusal.fields).toEqual({ east: 'This map area is empty.' });
  });
});
