import { reviewsRoutes } from '@mendshift/contract/reviews';
import { expect } from 'vitest';
import { test } from '#test';
import { aClinician, aFacility } from '#test/scenarios/people';
import {
  bookDay,
  submitAndApprove,
  submitHours,
  thatEvening,
} from '#test/scenarios/timesheets';
import { byline } from '../byline';

const { addReview, getOwnReview, getFacilityPage, listReviews } = reviewsRoutes;

test('a review opens with an approved timesheet, is given once, and the facility hears of it', async ({
  world,
}) => {
  const day = await bookDay(
    await aFacility(world),
    await aClinician(world, { name: 'Dana Whitfield' }),
  );
  const { clinician, facility, applicationId } = day;
  const body = { applicationId, stars: 4, comment: ' <b>Kind</b> staff. ' };
  await world.moveTo(thatEvening);
  await submitHours(day);
  expect(await clinician.refusal(addReview, { body })).toMatchObject({
    status: 409,
    code: 'review_not_open',
  });

  await submitAndApprove(day);
  expect(
    (await (await aClinician(world)).refusal(addReview, { body })).status,
  ).toBe(404);
  await world.watchMessages();
  const answers = await Promise.all([
    clinician.attempt(addReview, { body }),
    clinician.attempt(addReview, { body }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);

  const { facility: rated, review } = await clinician.call(getOwnReview, {
    params: { id: applicationId },
  });
  expect(rated).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(
    (await facility.call(listReviews, { params: { id: rated.id } })).items,
  ).toEqual([
    {
      id: review?.id,
      stars: 4,
      comment: '<b>Kind</b> staff.',
      author: { name: 'Dana W.', discipline: 'PT' },
      month: '2027-02-01',
    },
  ]);
  await world.tick();
  expect(facility.takeEmails()).toMatchObject([
    {
      subject: expect.stringContaining('New 4-star review'),
      html: expect.stringContaining('&lt;b&gt;Kind'),
    },
  ]);
});

test('the average stays exact when reviews arrive together, and they page without gaps', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const given = [5, 4, 4, 1, 5, 3, 5];
  const days = await Promise.all(
    given.map(async (stars) => ({
      ...(await bookDay(facility, await aClinician(world))),
      stars,
    })),
  );
  await world.moveTo(thatEvening);
  await Promise.all(days.map((day) => submitAndApprove(day)));
  const reviews = await Promise.all(
    days.map(({ clinician, applicationId, stars }) =>
      clinician.call(addReview, { body: { applicationId, stars } }),
    ),
  );

  const params = { id: facility.user.facilityId ?? '' };
  expect(await facility.call(getFacilityPage, { params })).toMatchObject({
    ratingAvg: 27 / 7,
    ratingCount: 7,
    starCounts: [1, 0, 1, 2, 3],
  });
  const first = await facility.call(listReviews, {
    params,
    query: { limit: 4 },
  });
  const second = await facility.call(listReviews, {
    params,
    query: { cursor: first.nextCursor ?? '' },
  });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    reviews.map(({ id }) => id).sort(),
  );
});

test('stars are 1 to 5, and a comment is up to 500 characters', async ({
  world,
}) => {
  const clinician = await aClinician(world);
  for (const stars of [0, 4.5, 6]) {
    const { fields } = await clinician.refusal(addReview, {
      body: { applicationId: clinician.id, stars, comment: 'x'.repeat(501) },
    });
    expect(fields).toEqual({
      stars: 'Choose from 1 to 5 stars.',
      comment: 'Use 500 characters or fewer.',
    });
  }
});

test("a facility's page is hidden until it is verified, and never gives its phone", async ({
  world,
}) => {
  const clinician = await aClinician(world);
  const pageOf = async (verified: boolean) => {
    const { user } = await aFacility(world, { verified });
    return clinician.attempt(getFacilityPage, {
      params: { id: user.facilityId ?? '' },
    });
  };
  expect((await pageOf(false)).status).toBe(404);
  const { body } = await pageOf(true);
  expect(body).toMatchObject({
    verified: true,
    ratingAvg: null,
    starCounts: [0, 0, 0, 0, 0],
  });
  expect(body).not.toHaveProperty('phone');
});

test.for([
  ['Dana Whitfield', 'Dana W.'],
  ['Dr. Dana Whitfield, PT, DPT', 'Dana W.'],
  ['Dana M. Whitfield OTR/L', 'Dana W.'],
  ['Whitfield, Dana', 'Dana W.'],
  ['Luis Álvarez Jr.', 'Luis Á.'],
  ['Sukarno', 'Sukarno'],
] as const)('%s signs as %s', ([name, signed]) => {
  expect(byline(name)).toBe(signed);
});
