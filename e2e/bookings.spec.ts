import {
  applicationRoutes,
  bookingRoutes,
} from '@mendshift/contract/applications';
import type { Locator, Page } from '@playwright/test';
import {
  apply,
  book,
  dayOf,
  offer,
  on,
} from '../server/test/scenarios/bookings';
import { openShift } from '../server/test/scenarios/matching';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import { postShift } from '../server/test/scenarios/postings';
import { expect, test } from './support/test';

const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();
const card = (page: Page) =>
  page.getByRole('button').filter({ hasText: 'PT · Orthopedics' });

test('acceptance 6: the facility offers, she accepts, and the shift is upcoming', async ({
  world,
  open,
}) => {
  const [facility, clinician] = [
    await aFacility(world),
    await aClinician(world),
  ];
  const shift = await postShift(facility, { headcount: 2 });
  await apply(clinician, shift);
  const page = await open(clinician, '/my-shifts?segment=applied');
  await expect(card(page)).toContainText('Applied');

  const applicants = await open(facility, '/applicants');
  await press(applicants, 'Offer');
  await applicants
    .getByRole('dialog')
    .getByRole('button', { name: /offer/i })
    .click();
  await press(page, 'Accept');
  await page.getByRole('tab', { name: 'Upcoming · 1' }).click();

  await expect(card(page)).toContainText('Accepted');
  await expect(card(page)).toContainText(
    'Reminders: Tue 9:00 AM EST and Wed 7:00 AM EST',
  );
  expect(await openShift(clinician, shift)).toMatchObject({
    filled: 1,
    application: { status: 'accepted' },
  });
});

test('acceptance 7: taking the last place fills the shift and closes the other application', async ({
  world,
  open,
}) => {
  const [facility, clinician, rival] = [
    await aFacility(world),
    await aClinician(world),
    await aClinician(world),
  ];
  const shift = await postShift(facility);
  await apply(rival, shift);
  await apply(clinician, await postShift(facility, { startTime: '12:00' }));
  await offer(facility, clinician, shift);
  const rivals = await open(rival, '/my-shifts?segment=applied');
  const page = await open(clinician, '/my-shifts');

  await press(page, 'Accept');
  await expect(page.getByRole('dialog')).toContainText(
    'Accept and withdraw 1 application?',
  );
  await press(page.getByRole('dialog'), 'Accept');

  await expect(card(rivals)).toContainText('Position filled');
  expect(await openShift(rival, shift)).toMatchObject({
    status: 'filled',
    application: { status: 'rejected' },
  });
});

test('acceptance 12: the facility cancels, and she sees it and gets a push and an email', async ({
  world,
  open,
}) => {
  const [facility, clinician] = [
    await aFacility(world),
    await aClinician(world),
  ];
  await clinician.registerForPush();
  const shift = await postShift(facility);
  const { params } = on(await book(facility, clinician, shift));
  const page = await open(clinician, '/my-shifts');
  const posting = await open(facility, `/postings/${shift.id}`);
  await world.watchMessages();

  await posting.getByRole('button', { name: /^More/ }).click();
  await posting.getByRole('menuitem', { name: /^Cancel/ }).click();
  await posting
    .getByRole('dialog')
    .getByRole('button', { name: /^Cancel ./ })
    .click();

  await expect(card(page)).toContainText('Cancelled by facility');
  expect(
    await clinician.call(applicationRoutes.getApplication, { params }),
  ).toMatchObject({ status: 'cancelled' });
  await world.tick();
  expect(clinician.takePushes()).toMatchObject([{ title: 'Shift cancelled' }]);
  expect(clinician.takeEmails()).toMatchObject([
    { subject: expect.stringContaining('Shift cancelled') },
  ]);
});

test("a reminder's buttons open their questions, and only her answer changes anything", async ({
  world,
  open,
}) => {
  const [facility, clinician] = [
    await aFacility(world),
    await aClinician(world),
  ];
  const { id } = await dayOf(
    clinician,
    await book(
      facility,
      clinician,
      await postShift(facility, { date: '2027-02-02' }),
    ),
  );
  const booking = () =>
    clinician.call(bookingRoutes.getBooking, { params: { id } });

  const page = await open(clinician, `/bookings/${id}?answer=late`);
  await page.getByRole('radio', { name: '20 min' }).click();
  expect((await booking()).answer).toBeNull();
  await press(page, 'Tell the facility');
  await expect(page.getByText('20 min late')).toBeVisible();

  await page.goto(new URL('?answer=cant', page.url()).href);
  await page
    .getByRole('textbox', { name: 'Note for the facility' })
    .fill('Flat tire.');
  expect((await booking()).phase).toBe('upcoming');
  await press(page, 'Cancel shift');
  await expect(
    page.getByText("You're no longer booked for this day."),
  ).toBeVisible();
});
