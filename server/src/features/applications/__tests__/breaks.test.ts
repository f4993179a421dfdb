import { expect } from 'vitest';
import { test } from '#test';
import { dayOf, editShift } from '#test/scenarios/bookings';
import { bookDay, submitHours, thatEvening } from '#test/scenarios/timesheets';
import { cast, inboxOf } from './support';

test('a longer break reaches a booked day with a notice, and she is paid by the break that she took', async ({
  world,
}) => {
  const { cedar, dana } = await cast(world);
  const day = await bookDay(cedar, dana);

  await editShift(cedar, day.shift, { breakMinutes: 60 });

  expect(await dayOf(dana, { id: day.applicationId })).toMatchObject({
    hourlyRate: 60,
    breakMinutes: 60,
    pay: 450,
  });
  expect((await inboxOf(dana))[0]).toMatchObject({
    changes: [
      {
        before: expect.stringContaining('30'),
        after: expect.stringContaining('60'),
      },
    ],
  });
  await world.moveTo(thatEvening);
  expect((await submitHours(day, { breakMin: 30 })).pay).toBe(480);
});
