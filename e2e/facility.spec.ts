import {
  applicationRoutes,
  bookingRoutes,
  myShiftsRoutes,
} from '@mendshift/contract/applications';
import type { Page } from '@playwright/test';
import { apply, book, dayOf } from '../server/test/scenarios/bookings';
import {
  anAvailableClinician,
  readFeed,
} from '../server/test/scenarios/matching';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import { contract, postShift } from '../server/test/scenarios/postings';
import { desk } from './support/open-app';
import { expect, test } from './support/test';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });
const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function chooseWork(page: Page, type: string) {
  await page.getByRole('radio', { name: type }).click();
  await page.getByRole('checkbox', { name: 'PT', exact: true }).click();
  await button(page, 'Specialty: Choose').click();
  await page.getByRole('radio', { name: 'Geriatrics' }).click();
}

test('a recruiter previews a contract, takes the start that reaches more, and publishes it', async ({
  world,
  open,
}) => {
  const dana = await anAvailableClinician(world);
  const page = await open(await aFacility(world), '/schedule');
  await button(page, 'Post shift').click();
  await chooseWork(page, 'Contract');
  await field(page, 'First day').fill('2027-03-08');
  await field(page, 'Last day').fill('2027-04-16');
  await field(page, 'Starts').fill('07:00');
  await field(page, 'Ends').fill('15:30');
  await page.getByRole('radio', { name: '30', exact: true }).click();
  await field(page, 'Hourly rate').fill('$60');
  await button(page, 'Add a requirement').click();
  await page.keyboard.type('Current BLS card');
  await button(page, 'Add a requirement').click();

  await expect(page.getByText('30 working days')).toBeVisible();
  await expect(
    page.getByText('240 h paid · est. $14,400 per clinician'),
  ).toBeVisible();
  await expect(page.getByText('Nobody will be alerted')).toBeVisible();
  await button(page, 'Use 8:00 AM').click();
  await expect(
    page.getByText('Fewer than 5 clinicians will be alerted'),
  ).toBeVisible();

  await button(page, 'Publish').click();
  await expect(field(page, 'Alerted: fewer than 5')).toBeVisible();
  expect(await readFeed(dana)).toMatchObject([
    {
      startTime: '08:00',
      endTime: '16:30',
      requirements: ['Current BLS card'],
      match: { matches: true },
    },
  ]);
});

test('the form names each mistake, and drops it once any field mends it', async ({
  world,
  open,
}) => {
  const page = await open(await aFacility(world), '/post?date=2027-03-14');
  await field(page, 'Starts').fill('02:30');
  await expect(page.getByText(/clocks go forward/)).toBeVisible();

  await chooseWork(page, 'Full-time');
  await field(page, 'Salary from').fill('$95,000');
  await field(page, 'Salary to').fill('90000');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText([
    "The first day isn't one of the usual days.",
    "The top of the range can't be below the bottom.",
  ]);

  await field(page, 'First day').fill('2027-03-15');
  await field(page, 'Salary from').fill('$85,000');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Publish').click();
  await expect(page.getByText('$85K–$90K/yr', { exact: true })).toBeVisible();
});

test('a posting follows an applicant live, from applying to seeing a new time', async ({
  world,
  open,
}) => {
  const [facility, dana] = [await aFacility(world), await aClinician(world)];
  const shift = await postShift(facility);
  const page = await open(facility, `/postings/${shift.id}`);
  const card = page.getByRole('group', { name: 'Dana Whitfield' });
  await expect(field(page, 'Applied: 0')).toBeVisible();

  const application = await apply(dana, shift);
  await expect(card).toContainText('New York license verified');
  await button(page, 'Shortlist').click();
  await expect(card).toContainText('Shortlisted');
  await button(page, 'Offer').click();
  await answer(page, 'Send offer');
  await expect(card).toContainText('Offer expires in');

  await dana.call(applicationRoutes.accept, { params: application });
  await page.getByRole('tab', { name: 'Booked · 1' }).click();
  await expect(card).toContainText('(212) 555-0142');

  await button(page, 'Edit posting').click();
  await field(page, 'Starts').fill('10:00');
  await button(page, 'Save changes').click();
  await answer(page, 'Change time');
  await expect(card).toContainText("Hasn't seen the latest change");
  await dana.call(myShiftsRoutes.getMyApplication, { params: application });
  await expect(card).not.toContainText("Hasn't seen the latest change");
});

test('from the week grid, a dropped day is reposted, a no-show marked and the rest cancelled', async ({
  world,
  open,
}) => {
  const [facility, dana] = [await aFacility(world), await aClinician(world)];
  const shift = await postShift(facility, {
    ...contract,
    date: '2027-02-02',
    endDate: '2027-02-05',
  });
  const thursday = await dayOf(
    dana,
    await book(facility, dana, shift),
    '2027-02-04',
  );
  await world.moveTo('2027-02-02T13:20:00Z');
  const page = await open(facility, '/schedule', { viewport: desk });
  const cells = page.getByRole('cell');
  await expect(cells).toHaveText([
    '',
    /Under way/,
    /Filled/,
    /Filled/,
    /Filled/,
    '',
    '',
  ]);

  await dana.call(bookingRoutes.callOutDay, { params: thursday });
  await cells.getByText('Needs cover').click();
  await button(page, 'Post this day').click();
  await expect(button(page, 'Post this day')).toBeHidden();
  await button(page, 'Mark no-show').click();
  await answer(page, 'Mark no-show');
  await expect(button(page, 'Undo no-show')).toBeVisible();

  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('menuitem', { name: 'Cancel posting' }).click();
  await answer(page, 'Cancel posting');
  await button(page, 'Back').click();
  await expect(cells).toHaveText([
    '',
    /Not filled/,
    /Cancelled/,
    /Urgent/,
    /Cancelled/,
    '',
    '',
  ]);
});
