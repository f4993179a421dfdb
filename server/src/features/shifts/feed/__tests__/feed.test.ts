import { feedRoutes, feedSorts } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test, type World } from '#test';
import {
  aFacilityAt,
  anAvailableClinician,
  idsOf,
  readFeed,
} from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { contract, fullTime, postShift } from '#test/scenarios/postings';

/** One posting at each of four facilities. The salary is worth $45 an hour. */
async function aMarket(world: World) {
  const dana = await anAvailableClinician(world);
  const near = await postShift(await aFacilityAt(world, { miles: 5 }), {
    date: '2027-02-12',
    hourlyRate: 50,
  });
  const far = await postShift(
    await aFacilityAt(world, { miles: 40, stars: 1 }),
    fullTime,
  );
  const late = await postShift(
    await aFacilityAt(world, { miles: 1, stars: 5 }),
    { endTime: '17:30', specialty: 'geriatrics', hourlyRate: 44 },
  );
  const beyond = await postShift(
    await aFacilityAt(world, { miles: 300, stars: 4.5 }),
    contract,
  );
  return { dana, near, far, late, beyond };
}

test('the feed lists open postings for her discipline, verified or not, until they start', async ({
  world,
}) => {
  const cedar = await aFacility(world);
  const shared = await postShift(cedar, { disciplines: ['PT', 'PTA'] });
  const speech = await postShift(cedar, {
    disciplines: ['SLP'],
    date: '2027-02-11',
  });
  const assistant = await aClinician(world, {
    discipline: 'PTA',
    verified: false,
  });

  expect(idsOf(await readFeed(assistant))).toEqual([shared.id]);
  expect(idsOf(await readFeed(await world.signIn('clinician')))).toEqual([
    shared.id,
    speech.id,
  ]);

  world.now = new Date(shared.start);
  expect(await readFeed(assistant)).toEqual([]);
});

test('each sort has its order, and a tagged posting comes before a higher score without the tag', async ({
  world,
}) => {
  const { dana, near, far, late, beyond } = await aMarket(world);
  const orders = {
    match: [near, far, late, beyond],
    distance: [late, near, far, beyond],
    pay: [beyond, near, far, late],
    date: [late, near, far, beyond],
  };

  for (const sort of feedSorts) {
    expect(idsOf(await readFeed(dana, { sort })), sort).toEqual(
      idsOf(orders[sort]),
    );
    expect(idsOf(await readFeed(dana, { sort, maxMiles: 500 })), sort).toEqual(
      idsOf(orders[sort]),
    );
  }
  expect((await readFeed(dana)).map(({ match }) => match.points.total)).toEqual(
    [89, 60, 96, 68],
  );
});

test('each filter narrows the list, its count and the map alike', async ({
  world,
}) => {
  const { dana, near, far, late, beyond } = await aMarket(world);
  const cases = [
    [{ maxMiles: 10 }, [late, near]],
    [{ minRating: 4.5 }, [late, beyond]],
    [{ minRating: 1 }, [late, far, beyond]],
    [{ specialty: 'geriatrics' }, [late]],
    [{ type: ['short_term', 'full_time'] }, [far, beyond]],
    [{ type: 'short_term,full_time', maxMiles: 50 }, [far]],
    [{ from: '2027-02-12', to: '2027-03-01' }, [near, far]],
    [{ facilityId: beyond.facilityId }, [beyond]],
    [{ specialty: 'voice' }, []],
  ];

  for (const [query, expected] of cases) {
    expect(idsOf(await readFeed(dana, { ...query, sort: 'date' }))).toEqual(
      idsOf(expected),
    );
    expect(idsOf(await readFeed(dana, query)).sort()).toEqual(
      idsOf(expected).sort(),
    );
    expect(await dana.call(feedRoutes.countFeed, { query })).toEqual({
      total: expected.length,
    });
    expect(
      (await dana.call(feedRoutes.listPins, { query })).items,
    ).toHaveLength(expected.length);
  }
});

test('pages neither repeat nor skip among ties, or when a better posting arrives between them', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const neighbors = [
    await aFacility(world),
    await aFacility(world),
    await aFacility(world),
  ];
  for (const date of ['2027-02-10', '2027-02-11', '2027-02-13'])
    await Promise.all(
      neighbors.map((facility) => postShift(facility, { date })),
    );

  for (const sort of feedSorts) {
    const whole = idsOf(await readFeed(dana, { sort }));
    expect(new Set(whole).size).toBe(9);
    expect(idsOf(await readFeed(dana, { sort, limit: 2 })), sort).toEqual(
      whole,
    );
  }

  const whole = idsOf(await readFeed(dana));
  const { items, nextCursor } = await dana.call(feedRoutes.listFeed, {
    query: { limit: 4 },
  });
  await postShift(neighbors[0], { date: '2027-02-03' });
  expect(
    idsOf([...items, ...(await readFeed(dana, { cursor: nextCursor }))]),
  ).toEqual(whole);
});

test('the summary counts fits, and marks their days whatever day is chosen', async ({
  world,
}) => {
  const { dana } = await aMarket(world);
  const fitDates = ['2027-02-12', '2027-03-01'];

  expect(await dana.call(feedRoutes.summarizeFeed)).toMatchObject({
    total: 4,
    fits: 2,
    today: '2027-02-01',
    fitDates,
    origin: { kind: 'home' },
    hasHome: true,
    hasWindows: true,
  });
  const query = { from: '2027-02-10', to: '2027-02-12' };
  expect(await dana.call(feedRoutes.summarizeFeed, { query })).toMatchObject({
    total: 2,
    fits: 1,
    fitDates,
  });
});

test("a pin counts a facility's postings and shows the best pay, nearest first", async ({
  world,
}) => {
  const dana = await aClinician(world);
  const juniper = await aFacilityAt(world, { miles: 9, name: 'Juniper House' });
  await postShift(juniper, { hourlyRate: 62.5 });
  await postShift(juniper, fullTime);
  await postShift(await aFacilityAt(world, { miles: 2 }), fullTime);

  expect((await dana.call(feedRoutes.listPins)).items).toMatchObject([
    {
      name: 'Cedar Bend Rehab',
      count: 1,
      hourlyRate: null,
      salaryMin: 85_000,
      salaryMax: 102_200,
    },
    {
      name: 'Juniper House',
      facilityId: juniper.user.facilityId,
      count: 2,
      hourlyRate: 62.5,
      salaryMin: null,
    },
  ]);
});

test('without a home the distance filter is off, and every sort still lists everything', async ({
  world,
}) => {
  await aMarket(world);
  const maya = await anAvailableClinician(world, { address: null });

  for (const sort of feedSorts)
    expect(
      await readFeed(maya, { sort, maxMiles: 1, limit: 3 }),
      sort,
    ).toHaveLength(4);
  expect(await maya.call(feedRoutes.summarizeFeed)).toMatchObject({
    total: 4,
    fits: 0,
    origin: null,
    hasHome: false,
  });
});

test('a filter or cursor that makes no sense is refused by name', async ({
  world,
}) => {
  const { dana } = await aMarket(world);
  const { nextCursor } = await dana.call(feedRoutes.listFeed, {
    query: { limit: 1 },
  });
  const cases = [
    [{ sort: 'pay', cursor: nextCursor }, 'cursor'],
    [{ cursor: 'page-two' }, 'cursor'],
    [{ type: 'weekend' }, 'type.0'],
    [{ minRating: 'high' }, 'minRating'],
    [{ maxMiles: 0 }, 'maxMiles'],
    [{ from: '2027-02-30' }, 'from'],
    [{ from: '2027-02-12', to: '2027-02-10' }, 'to'],
    [{ lat: 41.9 }, 'lng'],
    [{ lat: 91, lng: 0 }, 'lat'],
  ];

  for (const [query, field] of cases) {
    const { status, fields } = await dana.refusal(feedRoutes.listFeed, {
      query,
    });
    expect([status, Object.keys(fields)]).toEqual([400, [field]]);
  }
});
