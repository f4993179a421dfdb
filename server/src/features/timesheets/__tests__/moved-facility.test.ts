import { facilityRoutes } from '@mendshift/contract/facilities';
import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { expect } from 'vitest';
import { test } from '#test';
import { dayOf } from '#test/scenarios/bookings';
import { aClinician, aFacility, facilityDetails } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';
import { bookDay, submitHours, thatEvening } from '#test/scenarios/timesheets';

test('a worked day keeps its hours when the facility changes zone', async ({
  world,
}) => {
  const [cedar, dana] = [await aFacility(world), await aClinician(world)];
  const day = await bookDay(cedar, dana);
  await world.moveTo(thatEvening);
  await submitHours(day);

  await cedar.call(facilityRoutes.saveFacility, {
    body: { ...facilityDetails, timeZone: 'America/Chicago' },
  });

  const asWorked = { startTime: '08:00', endTime: '16:30' };
  expect(await dayOf(dana, { id: day.applicationId })).toMatchObject(asWorked);
  expect(
    await cedar.call(timesheetsRoutes.getTimesheet, {
      params: { id: day.bookingId },
    }),
  ).toMatchObject({
    day: { ...asWorked, timeZone: 'America/New_York' },
    timesheet: { localClockIn: { time: '08:00' } },
  });
  expect(await postShift(cedar, { date: '2027-02-17' })).toMatchObject({
    start: '2027-02-17T15:00:00.000Z',
    timeZone: 'America/Chicago',
  });
});
