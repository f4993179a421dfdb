import { notificationRoutes } from '@mendshift/contract/notifications';
import { expect } from 'vitest';
import { test } from '#test';
import {
  aFacilityAt,
  anAvailableClinician,
  openShift,
  setPreferences,
} from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { contract, fullTime, postShift } from '#test/scenarios/postings';

const weekdays = [1, 2, 3, 4, 5];
const on = (days: number[], hours: string) => ({
  days,
  hourFrom: hours.slice(0, 5),
  hourTo: hours.slice(6),
});
const at = (day: string, hours: string) => ({
  date: `2027-${day}`,
  startTime: hours.slice(0, 5),
  endTime: hours.slice(6),
});

test('the tag and the alert agree across midnight, the end of the week and changes of the clocks', async ({
  world,
}) => {
  const dana = await aClinician(world);
  const cedar = await aFacility(world);
  const cases = [
    [[on([5], '19:00–07:00')], at('02-05', '22:00–06:00'), 1],
    [[on([5], '19:00–07:00')], at('02-06', '01:00–05:00'), 1],
    [[on([5], '19:00–07:00')], at('02-05', '01:00–05:00'), 0],
    [[on(weekdays, '08:00–17:00')], at('02-05', '22:00–06:00'), 0],
    [
      [on([6], '20:00–00:00'), on([0], '00:00–06:00')],
      at('02-06', '22:00–04:00'),
      1,
    ],
    [[on([6], '16:00–00:00')], at('02-06', '16:00–00:01'), 480 / 481],
    [[on(weekdays, '08:00–17:00')], at('03-12', '08:00–17:00'), 1],
    [[on(weekdays, '08:00–17:00')], at('03-15', '08:00–17:00'), 1],
    [[on([6], '19:00–07:00')], at('03-13', '19:00–07:00'), 1],
    [[on([2], '00:00–00:00')], at('02-09', '00:00–00:00'), 1],
  ] as const;

  for (const [windows, hours, fit] of cases) {
    await setPreferences(dana, { windows: [...windows] });
    const shift = await postShift(cedar, hours);
    const { match } = await openShift(dana, shift);
    const { items } = await dana.call(notificationRoutes.list);
    expect({
      hours,
      fit: match.fit,
      tagged: match.matches,
      alerted: items.some(({ refId }) => refId === shift.id),
    }).toEqual({
      hours,
      fit,
      tagged: fit === 1,
      alerted: fit === 1,
    });
  }
});

test("windows are compared with the facility's wall clock", async ({
  world,
}) => {
  const address = {
    street: '1 Example Road',
    city: 'Los Angeles',
    state: 'CA',
    zip: '90012',
  };
  const dana = await anAvailableClinician(world, {
    address,
    preferences: { windows: [on(weekdays, '15:00–23:00')] },
  });
  const shift = await postShift(
    await aFacility(world, { address }),
    at('02-05', '17:00–22:00'),
  );

  expect(await openShift(dana, shift)).toMatchObject({
    start: '2027-02-06T01:00:00.000Z',
    match: { fit: 1, matches: true },
  });
  expect((await dana.call(notificationRoutes.list)).items).toMatchObject([
    { kind: 'new_shift', refId: shift.id },
  ]);
});

test('the score weighs fit, distance and rating, and its parts add up to the number shown', async ({
  world,
}) => {
  const dana = await aClinician(world);
  const scored = async (
    maxMiles: number,
    site: { miles: number; stars?: number },
  ) => {
    await setPreferences(dana, { maxMiles });
    return (
      await openShift(dana, await postShift(await aFacilityAt(world, site)))
    ).match;
  };

  expect(await scored(10, { miles: 40, stars: 4 })).toEqual({
    score: 0.66,
    fit: 1,
    matches: false,
    points: { total: 66, availability: 50, distance: 0, rating: 16 },
    reasons: [{ code: 'too_far', miles: 30 }],
  });
  expect(await scored(30, { miles: 10 })).toMatchObject({
    score: 0.82,
    matches: true,
    reasons: [],
  });
  // Rounded one by one, 50 + 27.48 + 19.2 would come to 96.
  expect((await scored(50, { miles: 4.2, stars: 4.8 })).points).toEqual({
    total: 97,
    availability: 50,
    distance: 28,
    rating: 19,
  });
});

test('an untagged posting says how it misses her week', async ({ world }) => {
  const windows = [
    on([1, 2, 4, 5], '08:00–17:00'),
    on([3], '08:00–12:00'),
    on([3], '13:00–17:00'),
  ];
  const dana = await anAvailableClinician(world, {
    preferences: {
      windows,
      timeOff: [{ from: '2027-04-02', to: '2027-04-06' }],
    },
  });
  const cedar = await aFacility(world);
  const cases = [
    [at('02-11', '09:30–17:30'), { code: 'ends_late', minutes: 30 }],
    [at('02-11', '06:45–15:00'), { code: 'starts_early', minutes: 75 }],
    [at('02-11', '07:00–19:00'), { code: 'outside_hours', weekdays: [4] }],
    [at('02-11', '19:00–23:00'), { code: 'outside_hours', weekdays: [4] }],
    [at('02-13', '09:00–15:00'), { code: 'other_days', weekdays: [6] }],
    [fullTime, { code: 'outside_hours', weekdays: [3] }],
    [
      { ...contract, endDate: '2027-03-28', weekdays: [0, 1, 6] },
      { code: 'other_days', weekdays: [0, 6] },
    ],
    [
      { ...contract, weekdays: [1, 4] },
      { code: 'time_off', date: '2027-04-05' },
    ],
  ];

  for (const [posting, reason] of cases) {
    expect(
      (await openShift(dana, await postShift(cedar, posting))).match.reasons,
    ).toEqual([reason]);
  }
});

test('a night that runs into a day off clashes with it, and one that ends at midnight does not', async ({
  world,
}) => {
  const preferences = {
    windows: [on([3], '16:00–07:00')],
    timeOff: [{ from: '2027-02-11', to: '2027-02-11' }],
  };
  const dana = await anAvailableClinician(world, { preferences });
  const cedar = await aFacility(world);

  const night = await openShift(
    dana,
    await postShift(cedar, at('02-10', '22:00–06:00')),
  );
  expect(night.match).toMatchObject({
    fit: 0,
    reasons: [{ code: 'time_off', date: '2027-02-11' }],
  });
  expect(
    (await openShift(dana, await postShift(cedar, at('02-10', '16:00–00:00'))))
      .match.matches,
  ).toBe(true);
});

test('with no hours there is no fit, and with no home no distance, and neither gets the tag', async ({
  world,
}) => {
  const shift = await postShift(await aFacilityAt(world, { stars: 5 }));

  expect((await openShift(await aClinician(world), shift)).match).toMatchObject(
    {
      fit: 0,
      score: 0.5,
      matches: false,
      reasons: [{ code: 'no_windows' }],
    },
  );
  expect(
    await openShift(
      await anAvailableClinician(world, { address: null }),
      shift,
    ),
  ).toMatchObject({
    distanceMiles: null,
    match: {
      fit: 1,
      score: 0.7,
      matches: false,
      reasons: [{ code: 'no_home' }],
    },
  });
});
