import { preferencesRoutes, timeAfter } from '@mendshift/contract/preferences';
import { addDays, feedRoutes } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test } from '#test';
import {
  aFacilityAt,
  anAvailableClinician,
  openShift,
  setPreferences,
  weekdayHours,
} from '#test/scenarios/matching';
import { aClinician } from '#test/scenarios/people';
import { fullTime, postShift } from '#test/scenarios/postings';

const { getPreferences, savePreferences } = preferencesRoutes;

test('preferences start at 50 miles and every shift type, before and after her profile is set up', async ({
  world,
}) => {
  const initial = {
    windows: [],
    timeOff: [],
    maxMiles: 50,
    shiftTypes: ['per_diem', 'short_term', 'full_time'],
  };
  expect(await (await world.signIn('clinician')).call(getPreferences)).toEqual(
    initial,
  );
  expect(await (await aClinician(world)).call(getPreferences)).toEqual(initial);
});

test('time off is sorted and joined, kept when left out, and dropped once past', async ({
  world,
}) => {
  const dana = await world.signIn('clinician');
  await setPreferences(dana, {
    timeOff: [
      { from: '2027-03-18', to: '2027-03-19' },
      { from: '2027-02-01', to: '2027-02-01' },
      { from: '2027-03-15', to: '2027-03-17' },
    ],
  });
  const march = { from: '2027-03-15', to: '2027-03-19' };
  expect((await setPreferences(dana)).timeOff).toEqual([
    { from: '2027-02-01', to: '2027-02-01' },
    march,
  ]);

  await world.advance({ days: 1 });
  expect((await dana.call(getPreferences)).timeOff).toEqual([march]);
  expect((await setPreferences(dana, { timeOff: [] })).timeOff).toEqual([]);
});

test('hours and miles are taken as typed, and each mistake is named beside its field', async ({
  world,
}) => {
  const dana = await world.signIn('clinician');
  const saved = await dana.call(savePreferences, {
    body: {
      windows: [{ days: [6, 1, 1], hourFrom: '8:00', hourTo: '24:00' }],
      maxMiles: ' 25 ',
      shiftTypes: ['per_diem'],
    },
  });
  expect(saved).toMatchObject({
    windows: [{ days: [1, 6], hourFrom: '08:00', hourTo: '00:00' }],
    maxMiles: 25,
  });

  const { fields } = await dana.refusal(savePreferences, {
    body: {
      windows: [{ days: [], hourFrom: '25:00', hourTo: '17:00' }],
      maxMiles: 151,
      shiftTypes: [],
      timeOff: [{ from: '2027-03-19', to: '2027-03-15' }],
    },
  });
  expect(fields).toEqual({
    'windows.0.days': 'Choose at least one.',
    'windows.0.hourFrom': 'Choose a time.',
    maxMiles: 'Use 150 or less.',
    shiftTypes: 'Choose at least one.',
    'timeOff.0.to': "The last day can't be before the first.",
  });
});

test('the most scattered week allowed can be saved, and one more window is refused', async ({
  world,
}) => {
  const dana = await aClinician(world);
  const windows = Array.from({ length: 28 }, (_, index) => ({
    days: [0, 1, 2, 3, 4, 5, 6],
    hourFrom: timeAfter('00:31', index * 51 + ((index * index) % 7)),
    hourTo: timeAfter('00:31', index * 51 + 35 + ((index * 5) % 13)),
  }));
  const timeOff = Array.from({ length: 40 }, (_, index) =>
    addDays('2027-03-01', index * 97),
  ).map((from) => ({ from, to: addDays(from, 9) }));
  const saved = await setPreferences(dana, { windows, timeOff });
  expect(saved).toMatchObject({ windows, timeOff });

  const { fields } = await dana.refusal(savePreferences, {
    body: { ...saved, windows: [...windows, weekdayHours] },
  });
  expect(fields).toEqual({ windows: 'No more than 28 are allowed.' });
});

test('a preview counts what would fit without saving it, and saving changes the scores at once', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const cedar = await aFacilityAt(world, { miles: 20 });
  const saturday = await postShift(cedar, { date: '2027-02-13' });
  await postShift(cedar);
  await postShift(cedar, fullTime);
  const saved = await dana.call(getPreferences);
  const fits = async (change: Partial<typeof saved>) =>
    (await dana.call(feedRoutes.previewFits, { body: { ...saved, ...change } }))
      .fits;
  const windows = [{ ...weekdayHours, days: [1, 2, 3, 4, 5, 6] }];

  expect(await fits({})).toBe(2);
  expect(await fits({ windows })).toBe(3);
  expect(await fits({ maxMiles: 19 })).toBe(0);
  expect(await fits({ shiftTypes: ['full_time'] })).toBe(1);
  expect(
    await fits({ timeOff: [{ from: '2027-02-10', to: '2027-02-10' }] }),
  ).toBe(1);
  expect((await openShift(dana, saturday)).match).toMatchObject({
    matches: false,
    score: 0.3,
  });

  await setPreferences(dana, { windows });
  expect((await openShift(dana, saturday)).match).toMatchObject({
    matches: true,
    score: 0.8,
  });
});
