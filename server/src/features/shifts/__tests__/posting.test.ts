import { postingRoutes, type PostingInput } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test } from '#test';
import { aFacility } from '#test/scenarios/people';
import {
  contract,
  fullTime,
  perDiem,
  postShift,
} from '#test/scenarios/postings';

test('a per-diem shift is published as people type it', async ({ world }) => {
  const shift = await postShift(await aFacility(world), {
    disciplines: ['PTA', 'PT', 'PTA'],
    startTime: '9:00',
    hourlyRate: ' $1,068.50',
    headcount: '2',
    breakMinutes: '30',
    description: ' Bring <b>shoes</b>.\r\nAsk for Sam. ',
    requirements: [' Current  BLS card '],
    arrivalNotes: 'Door code 4417',
  });

  expect(shift).toMatchObject({
    disciplines: ['PT', 'PTA'],
    start: '2027-02-10T14:00:00.000Z',
    end: '2027-02-10T22:00:00.000Z',
    startTime: '09:00',
    zoneLabel: 'EST',
    weekdays: [3],
    hourlyRate: 1068.5,
    estimatedTotal: 8013.75,
    headcount: 2,
    filled: 0,
    status: 'open',
    description: 'Bring <b>shoes</b>.\nAsk for Sam.',
    requirements: ['Current BLS card'],
  });
  expect(JSON.stringify(shift)).not.toContain('4417');
});

test('only a verified facility can post', async ({ world }) => {
  for (const recruiter of [
    await aFacility(world, { verified: false }),
    await world.signIn('facility'),
  ]) {
    expect(
      await recruiter.refusal(postingRoutes.postShift, { body: perDiem }),
    ).toMatchObject({ status: 403 });
  }
  expect(await world.db.selectFrom('shifts').select('id').execute()).toEqual(
    [],
  );
});

test('a contract keeps its local hours across a change of the clocks', async ({
  world,
}) => {
  const shift = await postShift(await aFacility(world), contract);
  const days = await world.db
    .selectFrom('shiftDays')
    .select('startsAt')
    .orderBy('date')
    .execute();

  expect(shift).toMatchObject({
    dayCount: 30,
    estimatedTotal: 14_400,
    end: '2027-04-16T20:30:00.000Z',
  });
  expect(days.slice(4, 6)).toEqual([
    { startsAt: new Date('2027-03-12T13:00Z') },
    { startsAt: new Date('2027-03-15T12:00Z') },
  ]);
});

test("a contract's dates and weekdays are those that it really works", async ({
  world,
}) => {
  const shift = await postShift(await aFacility(world), {
    ...contract,
    date: '2027-03-07',
    endDate: '2027-03-11',
    weekdays: [1, 3, 6],
  });
  expect(shift).toMatchObject({
    date: '2027-03-08',
    endDate: '2027-03-10',
    weekdays: [1, 3],
    dayCount: 2,
  });
});

test('a full-time role has a salary range, a usual week and one working day', async ({
  world,
}) => {
  expect(
    await postShift(await aFacility(world), {
      ...fullTime,
      salaryMin: '$85,000',
    }),
  ).toMatchObject({
    salaryMin: 85_000,
    salaryMax: 102_200,
    hourlyRate: null,
    estimatedTotal: null,
    weekdays: [1, 2, 3, 4, 5],
    endDate: '2027-03-01',
    dayCount: 1,
  });
});

test('a night is paid by the hours that pass, and the preview says when the clocks change them', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const night = {
    ...perDiem,
    date: '2027-03-13',
    startTime: '19:00',
    endTime: '07:00',
    hourlyRate: 62.5,
  };

  expect(await postShift(facility, night)).toMatchObject({
    paidMinutes: 660,
    estimatedTotal: 687.5,
  });
  expect(
    await facility.call(postingRoutes.previewDays, {
      body: {
        ...night,
        type: 'short_term',
        date: '2027-10-30',
        endDate: '2027-11-08',
        weekdays: [6],
      },
    }),
  ).toEqual({
    dates: ['2027-10-30', '2027-11-06'],
    paidMinutes: 25 * 60,
    clockChanges: [{ date: '2027-11-06', addedMinutes: 60 }],
  });
});

test('a time that happens twice means the first', async ({ world }) => {
  const shift = await postShift(await aFacility(world), {
    date: '2027-11-07',
    startTime: '01:30',
  });
  expect(shift).toMatchObject({
    start: '2027-11-07T05:30:00.000Z',
    zoneLabel: 'EDT',
  });
});

test("hours are the facility's, wherever the recruiter is", async ({
  world,
}) => {
  const facility = await aFacility(world, {
    address: {
      street: '355 E Erie St',
      city: 'Chicago',
      state: 'IL',
      zip: '60611',
    },
  });
  await facility.request('PATCH', '/me', { timeZone: 'America/Los_Angeles' });

  expect(
    await postShift(facility, { date: '2027-06-15', startTime: '08:00' }),
  ).toMatchObject({
    start: '2027-06-15T13:00:00.000Z',
    startTime: '08:00',
    zoneLabel: 'CDT',
  });
});

const mistakes: [Partial<PostingInput>, string, RegExp][] = [
  [
    { date: '2027-03-14', startTime: '02:30' },
    'startTime',
    /clocks go forward/,
  ],
  [
    { date: '2027-03-13', startTime: '22:00', endTime: '02:00' },
    'endTime',
    /clocks go forward/,
  ],
  [{ date: '2027-01-31' }, 'date', /has passed/],
  [{ date: '2027-02-01', startTime: '10:00' }, 'startTime', /already passed/],
  [{ date: '2072-02-10' }, 'date', /two years/],
  [{ date: '2027-02-30' }, 'date', /real date/],
  [{ hourlyRate: '68,50' }, 'hourlyRate', /like 68 or 1,068.50/],
  [{ headcount: 51 }, 'headcount', /50 or less/],
  [{ disciplines: [] }, 'disciplines', /at least one/],
  [
    { endTime: '09:30', breakMinutes: 30 },
    'breakMinutes',
    /shorter than the shift/,
  ],
  [
    {
      date: '2027-03-14',
      startTime: '01:30',
      endTime: '03:00',
      breakMinutes: 30,
    },
    'breakMinutes',
    /shorter than the shift/,
  ],
  [{ ...contract, endDate: '2027-03-07' }, 'endDate', /before the first/],
  [{ ...contract, endDate: '2027-09-06' }, 'endDate', /26 weeks/],
  [{ ...contract, endDate: 'soon' }, 'endDate', /real date/],
  [
    { ...contract, endDate: '2027-03-12', weekdays: [0, 6] },
    'weekdays',
    /None of these days/,
  ],
  [{ ...fullTime, date: '2027-03-06' }, 'date', /usual days/],
  [{ ...fullTime, salaryMax: 80_000 }, 'salaryMax', /below the bottom/],
];

test('each mistake is named beside its field', async ({ world }) => {
  const facility = await aFacility(world);
  for (const [typed, field, cause] of mistakes) {
    const { status, body } = await facility.request('POST', '/shifts', {
      ...perDiem,
      ...typed,
    });
    expect([status, body.fields], JSON.stringify(typed)).toEqual([
      400,
      { [field]: expect.stringMatching(cause) },
    ]);
  }
  expect(
    await postShift(facility, { ...contract, endDate: '2027-09-05' }),
  ).toMatchObject({ dayCount: 130 });
});

test('mistakes in several fields are all named at once', async ({ world }) => {
  const facility = await aFacility(world);
  const { fields } = await facility.refusal(postingRoutes.postShift, {
    body: { ...contract, endDate: '2027-03-01', hourlyRate: '' },
  });
  expect(fields).toEqual({
    endDate: "The last day can't be before the first.",
    hourlyRate: 'Fill this in.',
  });
});

test('weekdays that are left out are Monday to Friday', async ({ world }) => {
  const facility = await aFacility(world);
  for (const posting of [contract, fullTime])
    expect(
      await postShift(facility, { ...posting, weekdays: undefined }),
    ).toMatchObject({ weekdays: [1, 2, 3, 4, 5] });
});
