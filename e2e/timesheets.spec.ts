import { readFile } from 'node:fs/promises';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import {
  bookDay,
  submitAndApprove,
  thatEvening,
} from '../server/test/scenarios/timesheets';
import { expect, test } from './support/test';

test('acceptance 9: a submitted timesheet shows 8.00 hours, and the facility approves it', async ({
  world,
  open,
}) => {
  const { clinician, facility, bookingId } = await bookDay(
    await aFacility(world),
    await aClinician(world),
    { startTime: '08:15', endTime: '16:00', breakMinutes: 0 },
  );
  await world.moveTo(thatEvening);
  const list = await open(clinician, '/my-shifts?segment=completed');
  await expect(list.getByText('Timesheet due')).toBeVisible();

  const page = await open(
    await world.signIn('clinician', { email: clinician.email }),
    `/timesheets/${bookingId}`,
  );
  await expect(page.getByText('7.75', { exact: true })).toBeVisible();
  await page.getByLabel('Clock in').fill('08:00');
  await page.getByLabel('Clock out').fill('16:30');
  await page.getByRole('radio', { name: '30' }).click();
  await expect(page.getByText('8.00', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Submit timesheet' }).click();
  await expect(
    page.getByRole('img', { name: 'Timesheet submitted' }),
  ).toBeVisible();
  await expect(list.getByText('Timesheet submitted')).toBeVisible();

  const queue = await open(facility, '/applicants?segment=timesheets');
  await queue.getByRole('button', { name: 'Approve', exact: true }).click();
  await queue
    .getByRole('dialog')
    .getByRole('button', { name: 'Approve' })
    .click();
  await expect(queue.getByText('No timesheets waiting')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Timesheet approved' }),
  ).toBeVisible();

  await queue.getByRole('button', { name: 'Export approved hours' }).click();
  const download = queue.waitForEvent('download');
  await queue.getByRole('button', { name: 'Download CSV' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    ',30,8.00,60.00,480.00,',
  );
});

test('acceptance 10: four stars update the average rating and the count', async ({
  world,
  open,
}) => {
  const day = await bookDay(
    await aFacility(world),
    await aClinician(world, { name: 'Dana Whitfield' }),
  );
  await world.moveTo(thatEvening);
  await submitAndApprove(day);
  const facilityPage = await open(
    day.facility,
    `/facilities/${day.shift.facilityId}`,
  );
  await expect(facilityPage.getByText('No reviews yet')).toBeVisible();

  const page = await open(day.clinician, `/timesheets/${day.bookingId}`);
  await page.getByRole('button', { name: 'Rate this facility' }).click();
  await page.getByRole('radio', { name: /^4/ }).click();
  await page.getByLabel('Comment').fill('Organized and kind.');
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(page.getByText('Thanks for your review')).toBeVisible();

  await expect(
    facilityPage.getByText('1 review', { exact: true }),
  ).toBeVisible();
  await expect(
    facilityPage.getByText('4.0', { exact: true }).first(),
  ).toBeVisible();
  await expect(facilityPage.getByText('Dana W., PT')).toBeVisible();
});

test('on the night the clocks go back, a timesheet asks which 1:30, and is corrected once sent back', async ({
  world,
  open,
}) => {
  await world.moveTo('2027-11-01T15:00:00Z');
  const { clinician, facility, bookingId } = await bookDay(
    await aFacility(world),
    await aClinician(world),
    { date: '2027-11-06', startTime: '19:00', endTime: '07:00' },
  );
  await world.moveTo('2027-11-07T15:00:00Z');
  const page = await open(clinician, `/timesheets/${bookingId}`);
  await expect(page.getByText('12.50', { exact: true })).toBeVisible();
  await expect(
    page.getByText('The clocks went back during this shift'),
  ).toBeVisible();

  await page.getByLabel('Clock out').fill('01:30');
  await page.getByRole('radio', { name: 'The second (EST)' }).click();
  await expect(page.getByText('7.00', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Submit timesheet' }).click();

  const theirs = await open(facility, `/timesheets/${bookingId}`);
  await theirs.getByRole('button', { name: 'Reject' }).click();
  await theirs.getByLabel('Reason').fill('You left before the change.');
  await theirs.getByRole('button', { name: 'Send back' }).click();

  await expect(page.getByText('You left before the change.')).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'The second (EST)' }),
  ).toBeChecked();
  await page.getByRole('radio', { name: 'The first (EDT)' }).click();
  await page.getByRole('button', { name: 'Submit again' }).click();
  await expect(theirs.getByText('6.00', { exact: true })).toBeVisible();
});
