import { feedRoutes } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test } from '#test';
import {
  aFacilityAt,
  anAvailableClinician,
  setPreferences,
} from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';

const repeat = (times: number, act: () => Promise<unknown>) =>
  Promise.all(Array.from({ length: times }, act));

test('the changes that add most are suggested, and each adds what it says once saved', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world, {
    preferences: {
      maxMiles: 20,
      timeOff: [{ from: '2027-02-20', to: '2027-02-20' }],
    },
  });
  const cedar = await aFacility(world);
  const juniper = await aFacilityAt(world, { miles: 26 });
  await postShift(cedar);
  await postShift(cedar, { date: '2027-02-20' });
  await postShift(cedar, { startTime: '07:00' });
  await repeat(4, () => postShift(cedar, { date: '2027-02-13' }));
  await repeat(3, () => postShift(juniper));
  await repeat(2, () => postShift(cedar, { endTime: '18:00' }));
  await postShift(juniper, { date: '2027-02-13' });

  const { items } = await dana.call(feedRoutes.listSuggestions);
  expect(items).toMatchObject([
    { kind: 'add_day', weekday: 6, more: 4 },
    { kind: 'more_miles', miles: 10, more: 3 },
    { kind: 'end_later', minutes: 60, more: 2 },
  ]);
  for (const { preferences, more } of items) {
    await setPreferences(dana, preferences);
    expect((await dana.call(feedRoutes.summarizeFeed)).fits).toBe(1 + more);
  }
});

test('nothing is suggested to someone with plenty of fits, or with no hours to start from', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const cedar = await aFacility(world);
  await postShift(cedar, { startTime: '07:30' });
  await repeat(9, () => postShift(cedar));
  expect((await dana.call(feedRoutes.listSuggestions)).items).toMatchObject([
    { kind: 'start_earlier', minutes: 30, more: 1 },
  ]);

  await postShift(cedar);
  expect((await dana.call(feedRoutes.listSuggestions)).items).toEqual([]);
  expect(
    (await (await aClinician(world)).call(feedRoutes.listSuggestions)).items,
  ).toEqual([]);
});
