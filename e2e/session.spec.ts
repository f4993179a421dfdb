import type { Page } from '@playwright/test';
import { aClinician } from '../server/test/scenarios/people';
import type { World } from '../server/test/world';
import { desk } from './support/open-app';
import { expect, test } from './support/test';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

async function askForCode(page: Page, world: World, email: string) {
  await page
    .getByLabel('Email', { exact: true })
    .fill(` ${email.toUpperCase()} `);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Sign-in code')).toBeFocused();
  return world.mail.takeCode(email);
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Sign-in code').fill(code);
  await button(page, 'Sign in').click();
}

test('a new facility signs up by emailed code and lands on its setup', async ({
  world,
  open,
}) => {
  const page = await open(null);
  await page.getByRole('radio', { name: 'Facility' }).click();
  const code = await askForCode(page, world, 'pat@example.test');

  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(
    page.getByText('That code is wrong or has expired.'),
  ).toBeVisible();
  await enterCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page).toHaveURL('/facility/edit');
  await page.reload();
  await expect(page).toHaveTitle('Facility setup · Mendshift');
});

test('a link survives sign-in, and signing out leaves nothing on the device', async ({
  world,
  open,
}) => {
  const { email } = await aClinician(world);
  const page = await open(null, '/settings');
  await expect(page).toHaveURL(/\/sign-in/);
  await page.reload();
  await enterCode(page, await askForCode(page, world, email));
  await expect(page).toHaveURL('/settings');

  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expect(page).toHaveURL('/sign-in');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/mendshift\.token|example\.test/);
});

test('a session that has lapsed returns to sign-in', async ({
  world,
  open,
}) => {
  const page = await open(await aClinician(world), '/settings');
  const emailSwitch = page.getByRole('switch', { name: 'Email notifications' });
  await expect(emailSwitch).toBeChecked();
  await page.waitForLoadState('networkidle');

  world.now = new Date('2027-04-01T15:00:00Z');
  await emailSwitch.click();

  await expect(page.getByText('Sign in or sign up')).toBeVisible();
});

test('an offline device says so, then catches up without a reload', async ({
  world,
  open,
}) => {
  const dana = await aClinician(world);
  const phone = await open(dana, '/settings');
  const laptop = await open(
    await world.signIn('clinician', { email: dana.email }),
    '/settings',
  );
  const emailSwitch = phone.getByRole('switch', {
    name: 'Email notifications',
  });
  await expect(emailSwitch).toBeChecked();

  await phone.context().setOffline(true);
  await emailSwitch.click();
  await expect(
    phone.getByRole('alert').getByText("You're offline"),
  ).toBeVisible();
  await expect(emailSwitch).toBeChecked();

  await laptop.getByRole('radio', { name: 'Español' }).click();
  await phone.context().setOffline(false);
  await expect(phone).toHaveTitle('Ajustes · Mendshift');
  await expect(phone.locator('html')).toHaveAttribute('lang', 'es');
});

test("the browser's Back retraces tabs and screens, and asks before losing an edit", async ({
  world,
  open,
}) => {
  const page = await open(await aClinician(world), '/', { viewport: desk });
  await expect(page).toHaveURL('/find');
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await button(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByLabel('Until').fill('06:15');

  await page.getByRole('tab', { name: 'Find' }).click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save hours').click();
  await expect(button(page, 'Save hours')).toBeHidden();

  await page.goBack();
  await expect(page).toHaveTitle('Alerts · Mendshift');
  await page.goBack();
  await expect(page).toHaveTitle('Find · Mendshift');
  await page.goto('/settings/notifications');
  await expect(page.getByLabel('Until')).toHaveValue('06:15');
  await page.goto('/no/such/page');
  await button(page, 'Go to the home screen').click();
  await expect(page).toHaveURL('/find');
});
