import {
  applicationRoutes,
  bookingRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { expect } from 'vitest';
import { test, type World } from '#test';
import { book, dayOf, daysOf, editShift, on } from '#test/scenarios/bookings';
import { contract, postShift } from '#test/scenarios/postings';
import { cast } from './support';

const { repostDay, repostRest } = postingChangeRoutes;
const nothingLeft = { code: 'nothing_to_repost' };

/** Monday of a one-week contract, from which Dana has dropped Thursday. */
async function dropThursday(world: World, headcount = 1) {
  const people = await cast(world);
  const { cedar, dana } = people;
  const shift = await postShift(cedar, {
    ...contract,
    date: '2027-02-08',
    endDate: '2027-02-12',
    headcount,
  });
  const application = await book(cedar, dana, shift);
  const thursday = await dayOf(dana, application, '2027-02-11');
  await dana.call(bookingRoutes.callOutDay, on(thursday));
  world.now = new Date('2027-02-08T15:00:00Z');
  const leave = () => dana.call(applicationRoutes.callOut, on(application));
  return { ...people, shift, thursday, leave };
}

test('the remaining days leave out one already posted, even after an edit', async ({
  world,
}) => {
  const { cedar, maya, shift, thursday, leave } = await dropThursday(world);
  await cedar.call(repostDay, on(thursday));
  await leave();

  const rest = await cedar.call(repostRest, on(shift));
  expect(rest).toMatchObject({ dayCount: 3, estimatedTotal: 1440 });
  expect(await cedar.refusal(repostRest, on(shift))).toMatchObject(nothingLeft);

  await editShift(cedar, rest, { startTime: '09:00' });
  const days = await daysOf(maya, await book(cedar, maya, rest));
  expect(days.map(({ date }) => date)).toEqual([
    '2027-02-09',
    '2027-02-10',
    '2027-02-12',
  ]);
});

test('a dropped day that went out with the remaining days is not posted alone', async ({
  world,
}) => {
  const { cedar, shift, thursday, leave } = await dropThursday(world);
  await leave();

  expect((await cedar.call(repostRest, on(shift))).dayCount).toBe(4);
  expect(await cedar.refusal(repostDay, on(thursday))).toMatchObject(
    nothingLeft,
  );
});

test('a day posted for one place is still posted for another', async ({
  world,
}) => {
  const { cedar, shift, thursday, leave } = await dropThursday(world, 2);
  await cedar.call(repostDay, on(thursday));
  await leave();

  for (const dayCount of [4, 3])
    expect(await cedar.call(repostRest, on(shift))).toMatchObject({
      dayCount,
      headcount: 1,
    });
  expect(await cedar.refusal(repostRest, on(shift))).toMatchObject(nothingLeft);
});
