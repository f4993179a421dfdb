import { toCrowd } from '@mendshift/contract/matching';
import { feedRoutes, reachRoutes } from '@mendshift/contract/shifts';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test, type Person, type World } from '#test';
import { book } from '#test/scenarios/bookings';
import {
  idsOf,
  openShift,
  readFeed,
  setPreferences,
} from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { fullTime, postShift } from '#test/scenarios/postings';
import { market, marketSize } from './markets';
import { judge, type ModelClinician, type ModelPosting } from './reference';

type Clinician = ModelClinician & { person: Person };
type Posting = ModelPosting & { start: string };

/** Closes what the last market left open, and lets every clinician be booked anywhere. */
async function clear({ db }: World) {
  await db.updateTable('shifts').set({ status: 'cancelled' }).execute();
  await db.updateTable('bookings').set({ status: 'cancelled' }).execute();
  await db
    .updateTable('clinicians')
    .set({ verification: 'verified', discipline: 'PT' })
    .execute();
}

async function placeSite(person: Person, { point, ...site }) {
  const timeZone =
    site.hoursBehindUtc === 5 ? 'America/New_York' : 'America/Chicago';
  await person.world.db
    .updateTable('facilities')
    .set({
      ...point,
      timeZone,
      state: site.state,
      ratingSum: 2 * site.stars,
      ratingCount: site.stars ? 2 : 0,
    })
    .where('ownerId', '=', person.id)
    .execute();
  return { ...site, ...point, person };
}

function license({ world, id }: Person, held: ModelClinician['license']) {
  return world.db
    .updateTable('licenses')
    .set(held)
    .where('clinicianId', '=', id)
    .execute();
}

async function settle({
  person,
  home,
  verified,
  discipline,
  windows,
  timeOff,
  maxMiles,
  shiftTypes,
  ...clinician
}: Clinician) {
  await person.world.db
    .updateTable('clinicians')
    .set({
      lat: null,
      lng: null,
      ...home,
      discipline,
      verification: verified ? 'verified' : 'pending',
    })
    .where('id', '=', person.id)
    .execute();
  await license(person, clinician.license);
  await setPreferences(person, { windows, timeOff, maxMiles, shiftTypes });
}

async function publish({ site, ...draft }): Promise<Posting> {
  const { id, start } = await postShift(site.person, { ...fullTime, ...draft });
  return { ...draft, site, id, start };
}

async function publishAndCheckAlerts(
  { db }: World,
  draft,
  clinicians: Clinician[],
) {
  const { site, disciplines, urgent, ...hours } = draft;
  const reach = await site.person.call(reachRoutes.previewReach, {
    body: { hours, disciplines, urgent },
  });
  const posting = await publish(draft);
  const alerted = await db
    .selectFrom('notifications')
    .innerJoin('events', 'events.id', 'eventId')
    .select('userId as id')
    .where('refId', '=', posting.id)
    .execute();

  const expected = clinicians
    .filter((clinician) => judge(clinician, posting).alerted)
    .map(({ person }) => person.id);
  expect(idsOf(alerted).sort()).toEqual(expected.sort());
  expect(reach.alerted).toBe(toCrowd(expected.length));
  return posting;
}

async function checkFeed(clinician: Clinician, postings: Posting[]) {
  const { person, windows, timeOff, maxMiles, shiftTypes } = clinician;
  const expected = postings
    .map((posting) => ({ ...posting, ...judge(clinician, posting) }))
    .filter(({ listed }) => listed)
    .sort(
      (a, b) =>
        b.matches - a.matches ||
        Math.round(1e9 * (b.score - a.score)) ||
        (a.start + a.id < b.start + b.id ? -1 : 1),
    );

  const feed = await readFeed(person, { limit: 2 });
  expect(feed).toMatchObject(
    expected.map(({ id, miles, fit, score, matches }) => ({
      id,
      distanceMiles: miles && expect.closeTo(miles, 6),
      match: { fit, score: expect.closeTo(score, 8), matches },
    })),
  );
  for (const { points, score, reasons, matches } of feed.map(
    ({ match }) => match,
  )) {
    expect(points.availability + points.distance + points.rating).toBe(
      points.total,
    );
    expect(Math.abs(points.total - 100 * score)).toBeLessThan(0.5001);
    expect(reasons.length === 0).toBe(matches);
  }
  expect(
    await Promise.all(feed.slice(0, 4).map((card) => openShift(person, card))),
  ).toMatchObject(feed.slice(0, 4));

  const fits = expected.filter(
    ({ matches, type }) => matches && shiftTypes.includes(type),
  ).length;
  expect(
    await person.call(feedRoutes.previewFits, {
      body: { windows, timeOff, maxMiles, shiftTypes },
    }),
  ).toMatchObject({ fits });
  expect(
    await person.call(feedRoutes.summarizeFeed, {
      query: { type: shiftTypes },
    }),
  ).toMatchObject({ fits });
  return feed;
}

test('the feed, the detail, both previews and the alerts agree with a minute-by-minute reference', async ({
  world,
}) => {
  const facilities = await Promise.all(
    Array.from({ length: marketSize.sites }, () => aFacility(world)),
  );
  const people = await Promise.all(
    Array.from({ length: marketSize.clinicians }, () => aClinician(world)),
  );
  const outcomes = new Set();

  const agrees = fc.asyncProperty(market, async (drawn) => {
    await clear(world);
    const sites = await Promise.all(
      drawn.sites.map((site, index) => placeSite(facilities[index], site)),
    );
    const clinicians = drawn.clinicians.map((clinician, index) => ({
      ...clinician,
      person: people[index],
      booked: [],
    }));
    for (const [index, held] of drawn.held.entries()) {
      const posting = await publish({
        ...held,
        site: sites[held.site],
        disciplines: ['PT'],
      });
      await license(people[index], {
        state: posting.site.state,
        expiry: '2029-06-30',
      });
      await book(posting.site.person, people[index], posting);
      clinicians[index].booked.push(posting);
    }
    await Promise.all(clinicians.map(settle));

    const postings = [];
    for (const draft of drawn.postings)
      postings.push(
        await publishAndCheckAlerts(
          world,
          { ...draft, site: sites[draft.site] },
          clinicians,
        ),
      );
    const cards = await Promise.all(
      clinicians.map((clinician) => checkFeed(clinician, postings)),
    );
    for (const { match } of cards.flat())
      for (const { code } of match.matches
        ? [{ code: 'tagged' }]
        : match.reasons)
        outcomes.add(code);
  });

  // A market takes about a second to build, which is too long to shrink.
  await fc.assert(agrees, {
    seed: Number(process.env.MATCHING_SEED ?? 1),
    numRuns: Number(process.env.MATCHING_RUNS ?? 4),
    endOnFailure: true,
  });
  expect([...outcomes].sort()).toEqual([
    'booked',
    'ends_late',
    'no_home',
    'no_windows',
    'other_days',
    'outside_hours',
    'starts_early',
    'tagged',
    'time_off',
    'too_far',
  ]);
}, 600_000);
