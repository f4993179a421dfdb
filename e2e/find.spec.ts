import { preferencesRoutes } from '@mendshift/contract/preferences';
import { feedRoutes } from '@mendshift/contract/shifts';
import type { Page } from '@playwright/test';
import { book } from '../server/test/scenarios/bookings';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import { postShift } from '../server/test/scenarios/postings';
import type { World } from '../server/test/world';
import { desk } from './support/open-app';
import { expect, test } from './support/test';

const tag = 'Matches your availability';
const saturday = '2027-02-13';
const street = '20 Example Road';
const fiveMilesAway = {
  name: 'Harlem Rehab',
  address: { street, city: 'New York', state: 'NY', zip: '10027' },
};
const fortyMilesAway = {
  name: 'Harbor Care',
  address: { street, city: 'Norwalk', state: 'CT', zip: '06851' },
};

const card = (page: Page, text: string) =>
  page.getByRole('button', { name: 'Match score' }).filter({ hasText: text });
const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function aWeekdayClinician(world: World) {
  const clinician = await aClinician(world);
  await clinician.call(preferencesRoutes.savePreferences, {
    body: {
      windows: [{ days: [1, 2, 3, 4, 5], hourFrom: '08:00', hourTo: '17:00' }],
      maxMiles: 50,
      shiftTypes: ['per_diem', 'short_term', 'full_time'],
    },
  });
  return clinician;
}

async function postNearAndFar(world: World) {
  await postShift(await aFacility(world, fiveMilesAway));
  await postShift(await aFacility(world, fortyMilesAway), { hourlyRate: 75 });
}

test('acceptance 1: Apply is disabled until she is verified', async ({
  world,
  open,
}) => {
  await postShift(await aFacility(world));
  const page = await open(
    await aClinician(world, { verified: false }),
    '/find',
  );

  await card(page, 'Orthopedics').click();

  await expect(
    page.getByRole('button', { name: 'Verification required' }),
  ).toBeDisabled();
});

test('acceptance 3: a 10-mile filter keeps the shift 5 miles away and drops the one at 40', async ({
  world,
  open,
}) => {
  await postNearAndFar(world);
  const page = await open(await aWeekdayClinician(world), '/find');
  await expect(card(page, 'Harbor Care')).toBeVisible();

  await press(page, /^Filters/);
  await page.getByRole('radio', { name: '10 mi' }).click();
  await press(page, 'Show 1 shift');
  await expect(card(page, 'Harlem Rehab')).toBeVisible();
  await expect(card(page, 'Harbor Care')).toBeHidden();

  await press(page, /^Filters/);
  await page.getByRole('checkbox', { name: 'Pediatrics' }).click();
  await press(page, 'Show 0 shifts');
  await expect(page.getByText('No shifts match these filters')).toBeVisible();
  await press(page, 'Reset filters');
  await expect(card(page, 'Harbor Care')).toBeVisible();
});

test('acceptance 4: on Mon–Fri hours a Saturday shift has no tag, and no push unless urgent', async ({
  world,
  open,
}) => {
  const facility = await aFacility(world);
  await postShift(facility);
  const clinician = await (await aClinician(world)).registerForPush();
  const page = await open(clinician, '/find');
  await press(page, 'Set your week');
  await page.getByRole('radio', { name: 'Weekdays' }).click();
  await expect(page.getByText('1 open shift fits these hours')).toBeVisible();
  await press(page, 'Save preferences');
  await expect(card(page, 'Orthopedics')).toContainText(tag);
  await world.tick();
  clinician.takePushes();

  await postShift(facility, { date: saturday, specialty: 'geriatrics' });
  await world.tick();
  expect(clinician.takePushes()).toEqual([]);

  await postShift(facility, {
    date: saturday,
    specialty: 'neurology',
    urgent: true,
  });
  await world.tick();
  expect(clinician.takePushes()).toMatchObject([{ data: { kind: 'urgent' } }]);

  await press(page, '1 new shift');
  await expect(card(page, 'Geriatrics')).toContainText(
    'Saturday is not one of your days',
  );
  await expect(card(page, 'Geriatrics')).not.toContainText(tag);

  await press(page, /Adding Saturdays: 2 more/);
  await expect(card(page, 'Geriatrics')).toContainText(tag);
});

test('acceptance 5: a saved shift appears under My Shifts', async ({
  world,
  open,
}) => {
  await postShift(await aFacility(world));
  const page = await open(await aWeekdayClinician(world), '/find');

  await card(page, 'Orthopedics').click();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Unsave' })).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'My Shifts' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();

  await expect(card(page, 'Orthopedics')).toBeVisible();
});

test('acceptance 8: an overlap is refused with the clash named, and an alternative can be applied for', async ({
  world,
  open,
}) => {
  const clinician = await aWeekdayClinician(world);
  const holder = await aFacility(world, fiveMilesAway);
  await book(
    holder,
    clinician,
    await postShift(holder, { startTime: '09:00', endTime: '13:00' }),
  );
  const facility = await aFacility(world);
  const clashing = await postShift(facility, {
    startTime: '12:00',
    endTime: '16:00',
  });
  const following = await postShift(facility, {
    startTime: '13:00',
    specialty: 'geriatrics',
  });
  const applicationFor = async ({ id }: { id: string }) =>
    (await clinician.call(feedRoutes.getShift, { params: { id }, query: {} }))
      .application;
  const page = await open(clinician, `/shifts/${clashing.id}`);

  await press(page, 'Apply');
  await press(page, 'Send application');
  await expect(page.getByRole('dialog')).toContainText(
    'This overlaps your shift at Harlem Rehab',
  );
  expect(await applicationFor(clashing)).toBeNull();

  await card(page, 'Geriatrics').click();
  await press(page, 'Apply');
  await page
    .getByLabel('Note to the facility')
    .fill('I covered this unit in November.');
  await press(page, 'Send application');
  await expect(page.getByText('Application sent')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'View application' }),
  ).toBeVisible();
  expect(await applicationFor(following)).toMatchObject({ status: 'applied' });
});

test('the last feed shows as stale after a restart without the server, and recovers', async ({
  world,
  open,
}) => {
  await postShift(await aFacility(world));
  const page = await open(await aWeekdayClinician(world), '/find');
  await expect(card(page, 'Orthopedics')).toBeVisible();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('orthopedics'),
  );

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('may be out of date')).toBeVisible();
  await expect(card(page, 'Orthopedics')).toContainText(tag);

  await page.unroute('**/api/**');
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(page.getByText('Fits your week · 1')).toBeVisible();
  await expect(page.getByText('may be out of date')).toBeHidden();
});

test('Near me moves the origin without storing it, and a denial keeps home', async ({
  world,
  open,
}) => {
  await postNearAndFar(world);
  const clinician = await aWeekdayClinician(world);
  const page = await open(clinician, '/find', {
    permissions: ['geolocation'],
    geolocation: { latitude: 41.1177, longitude: -73.4682 },
  });

  await page.getByRole('checkbox', { name: 'Near me' }).click();
  await expect(card(page, 'Harbor Care')).toContainText(/\d\.\d mi/);
  await card(page, 'Harbor Care').click();
  await expect(page.getByText(/\d\.\d of your 50 miles/)).toBeVisible();
  expect(
    page.url() + (await page.evaluate(() => JSON.stringify(localStorage))),
  ).not.toMatch(/73\.4[67]/);

  const denied = await open(clinician, '/find', { permissions: [] });
  await denied.getByRole('checkbox', { name: 'Near me' }).click();
  await expect(denied.getByText('Distances are from your home')).toBeVisible();
  await expect(card(denied, 'Harlem Rehab')).toContainText(/\d\.\d mi/);
});

test('a wide window searches, lists a map pin and opens the shift beside it', async ({
  world,
  open,
}) => {
  await postNearAndFar(world);
  const page = await open(await aWeekdayClinician(world), '/find', {
    viewport: desk,
  });
  await expect(card(page, 'Harlem Rehab')).toBeVisible();

  await page.getByLabel('Facility, city or ZIP').fill('  harbor care ');
  await expect(page.getByText('Fits your week · 1')).toBeVisible();
  await expect(card(page, 'Harlem Rehab')).toBeHidden();
  await page.getByLabel('Facility, city or ZIP').fill('06851');
  await expect(page.getByText(/Distances are from Norwalk/)).toBeVisible();
  await press(page, 'Clear');

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByText('$75', { exact: true }).click();
  await card(page, 'Harbor Care').click();
  await page.reload();
  const panel = page.getByRole('region', { name: 'Details' });
  await expect(panel).toContainText('$600.00');
  await expect(panel).toContainText('Needs a license in Connecticut');
});
