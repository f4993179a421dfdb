import { profileRoutes } from '@mendshift/contract/clinicians';
import { facilityRoutes } from '@mendshift/contract/facilities';
import type { Locator, Page } from '@playwright/test';
import { blankPdf } from '../server/test/scenarios/files';
import {
  aClinician,
  aFacility,
  decideOn,
} from '../server/test/scenarios/people';
import { postShift } from '../server/test/scenarios/postings';
import { desk } from './support/open-app';
import { expect, test } from './support/test';

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(value);
}

async function attach(page: Page, name: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Add a file/)
    .first()
    .click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/pdf', buffer: blankPdf });
}

test('acceptance 2: approval enables Apply on her open screen', async ({
  world,
  open,
}) => {
  const shift = await postShift(await aFacility(world));
  const hers = await open(
    await aClinician(world, { verified: false }),
    `/shifts/${shift.id}`,
  );
  await expect(button(hers, 'Verification required')).toBeDisabled();

  const queue = await open(await world.signIn('admin'), '/queue', {
    viewport: desk,
  });
  await button(queue, /Dana Whitfield/).click();
  await expect(queue.getByText('New York license')).toBeVisible();
  await button(queue, 'Approve').click();

  await expect(queue.getByText('Nothing to verify')).toBeVisible();
  await expect(button(hers, 'Apply')).toBeEnabled();
  await hers.goto('/profile');
  await expect(hers.getByText('Verified', { exact: true })).toHaveCount(2);
});

test('on a phone, each approval returns to a shorter queue', async ({
  world,
  open,
}) => {
  for (const name of ['Ana Ruiz', 'Ben Cole', 'Cleo Park'])
    await aClinician(world, { name, verified: false });
  const queue = await open(await world.signIn('admin'), '/queue');

  for (const name of [/Ana Ruiz/, /Ben Cole/]) {
    await button(queue, name).click();
    await button(queue, 'Approve').click();
    await expect(button(queue, /Cleo Park/)).toBeVisible();
    await expect(button(queue, name)).toBeHidden();
  }
});

test('a new clinician sets up her profile, through a failed upload and a mistyped phone', async ({
  world,
  open,
}) => {
  // 18:30 in Los Angeles, when it is already tomorrow in UTC.
  await world.moveTo('2027-02-02T02:30:00Z');
  const maria = await world.signIn('clinician');
  const page = await open(maria, '/', { timezoneId: 'America/Los_Angeles' });

  await fill(page, {
    'Full name': 'María Reyes',
    Phone: '555-0142',
    'Years of experience': '9',
    'ZIP code': '60611-1234',
    'Street address': '251 E Huron St',
    'License number': '056.012345',
    'Expiry date': '2027-06-30',
  });
  await page.getByRole('radio', { name: 'OT', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Hand therapy' }).click();
  await button(page, /^Issuing state/).click();
  await page.getByRole('radio', { name: 'Illinois' }).click();
  await page.route('**/api/files', (route) => route.abort(), { times: 1 });
  await attach(page, 'licencia.pdf');
  await button(page, 'Retry').click();
  await expect(button(page, 'Remove licencia.pdf')).toBeVisible();

  await button(page, 'Submit for verification').click();
  await expect(page.getByText('Write the number like')).toBeVisible();
  await fill(page, { Phone: '(312) 555-0142' });
  await button(page, 'Submit for verification').click();

  await expect(page).toHaveURL(/\/find$/);
  await expect(page.getByText('Verification pending')).toBeVisible();
  expect(await maria.call(profileRoutes.getProfile)).toMatchObject({
    phone: '+13125550142',
    discipline: 'OT',
    address: { city: 'Chicago', state: 'IL', zip: '60611' },
    licenses: [
      { state: 'IL', expiry: '2027-06-30', files: [{ name: 'licencia.pdf' }] },
    ],
  });
});

test('a new facility corrects its zone, is rejected with a reason, and resubmits', async ({
  world,
  open,
}) => {
  const owner = await world.signIn('facility');
  const page = await open(owner);
  await fill(page, {
    'Facility name': 'Juniper',
    'Contact phone': '605.555.0100',
    'ZIP code': '57501',
    'Street address': '4 Example Road',
  });
  await page.getByRole('radio', { name: 'Skilled nursing' }).click();
  await button(page, /^Time zone/).click();
  await page.getByRole('radio', { name: 'Mountain time' }).click();
  await button(page, 'Submit for verification').click();
  await expect(page.getByText('Verification pending')).toBeVisible();

  const queue = await open(await world.signIn('admin'), '/queue');
  await button(queue, /Juniper/).click();
  await button(queue, 'Reject').click();
  await fill(queue, { Reason: 'Use the licensed name.' });
  await button(queue.getByRole('dialog'), 'Reject').click();
  await expect(queue.getByText('Nothing to verify')).toBeVisible();

  await button(page, 'Correct and resubmit').click();
  await expect(
    page.getByRole('alert').getByText('Use the licensed name.').first(),
  ).toBeVisible();
  await fill(page, { 'Facility name': 'Juniper House' });
  await button(page, 'Resubmit').click();

  await expect(page).toHaveURL(/\/schedule$/);
  await expect(queue.getByText('Resubmitted')).toBeVisible();
  expect(await owner.call(facilityRoutes.getFacility)).toMatchObject({
    name: 'Juniper House',
    timeZone: 'America/Denver',
    verification: 'pending',
  });
});

test('she stays verified while a renewal is reviewed, which then takes the place of the old license', async ({
  world,
  open,
}) => {
  const dana = await aClinician(world, {
    licenses: [{ expiry: '2027-02-28' }],
  });
  const page = await open(dana, '/licenses');
  await expect(page.getByText('27 days left')).toBeVisible();

  await button(page, 'Renew').click();
  await fill(page, { 'Expiry date': '2030-02-28' });
  await attach(page, 'renewal.pdf');
  await expect(button(page, 'Remove renewal.pdf')).toBeVisible();
  await button(page, 'Submit for verification').click();
  await expect(page.getByText('Its renewal is being reviewed.')).toBeVisible();
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();

  await decideOn(dana, 'approve');
  await expect(page.getByText('Expires Feb 28, 2027')).toBeHidden();
  await expect(page.getByText('Expires Feb 28, 2030')).toBeVisible();
});
