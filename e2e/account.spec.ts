import { json } from 'node:stream/consumers';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import { bookDay, thatEvening } from '../server/test/scenarios/timesheets';
import { expect, test } from './support/test';

test('she downloads her data, and can delete her account once her shift is over', async ({
  world,
  open,
}) => {
  const dana = await aClinician(world);
  await bookDay(await aFacility(world), dana);
  const page = await open(dana, '/settings');
  const dialog = page.getByRole('dialog');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect(await json(await (await download).createReadStream())).toMatchObject({
    account: { email: dana.email },
  });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(
    dialog.getByText(/You have an accepted shift ahead/),
  ).toBeVisible();
  await page.keyboard.press('Escape');

  await world.moveTo(thatEvening);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(
    dialog.getByText(/timesheets stay with each facility, with your name/),
  ).toBeVisible();
  await dialog.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
});
