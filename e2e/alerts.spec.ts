import { preferencesRoutes } from '@mendshift/contract/preferences';
import type { WebSocketRoute } from '@playwright/test';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import { postShift } from '../server/test/scenarios/postings';
import type { World } from '../server/test/world';
import { expect, test } from './support/test';

async function aWeekdayClinician(world: World) {
  const dana = await aClinician(world);
  const windows = [
    { days: [1, 2, 3, 4, 5], hourFrom: '08:00', hourTo: '17:00' },
  ];
  await dana.call(preferencesRoutes.savePreferences, {
    body: { windows, maxMiles: 50, shiftTypes: ['per_diem'] },
  });
  return dana;
}

test('a matching shift raises a banner and a badge at once, and the banner opens it', async ({
  world,
  open,
}) => {
  const page = await open(
    await aWeekdayClinician(world),
    '/alerts?segment=shifts',
  );
  await expect(page.getByText('No shift alerts')).toBeVisible();
  await page.waitForLoadState('networkidle');

  const shift = await postShift(await aFacility(world));
  const unreadRow = page.getByRole('button', {
    name: /^Unread, .*Cedar Bend Rehab/,
  });
  await expect(unreadRow).toBeVisible();
  await expect(
    page.getByRole('tab', { name: /^Alerts, \d new/ }),
  ).toBeVisible();

  await page
    .getByRole('alert')
    .getByText(/Cedar Bend Rehab/)
    .click();
  await expect(page).toHaveURL(new RegExp(`/shifts/${shift.id}`));
  await page.goBack();
  await expect(
    page.getByRole('main').getByRole('button', { name: /Cedar Bend Rehab/ }),
  ).toBeVisible();
  await expect(unreadRow).toBeHidden();
});

test('quiet hours hold an email, push off shows no banner, and the alert says so', async ({
  world,
  open,
}) => {
  const dana = await aWeekdayClinician(world);
  const facility = await aFacility(world);
  await world.moveTo('2027-02-02T04:00:00Z');
  const page = await open(dana, '/settings/notifications');
  for (const name of ['Quiet hours', 'Push notifications']) {
    const saved = page.waitForResponse(
      (reply) => reply.request().method() === 'PATCH',
    );
    await page.getByRole('switch', { name }).click();
    await saved;
  }
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await world.watchMessages();

  await postShift(facility);
  await world.tick();
  await page.getByRole('button', { name: 'Why did I get this?' }).click();

  const answer = page.getByRole('dialog');
  await expect(answer.getByText(/^Held until .*7:00\sAM\sEST/)).toBeVisible();
  await expect(answer.getByText('Switched off')).toBeVisible();
  expect(await page.getByRole('button', { name: 'Dismiss' }).count()).toBe(0);
});

test('"Send me a test" mails one message and reports on both channels', async ({
  world,
  open,
}) => {
  const dana = await aClinician(world);
  await world.watchMessages();
  const page = await open(dana, '/settings/notifications');

  await page.getByRole('button', { name: 'Send me a test' }).click();
  const outcome = page.getByRole('dialog');
  await expect(outcome.getByText('About to be sent').first()).toBeVisible();
  await world.tick();

  await expect(outcome.getByText(/^Sent · /)).toBeVisible();
  await expect(outcome.getByText(/no phone is registered/)).toBeVisible();
  expect(dana.takeEmails()).toHaveLength(1);
});

test('a socket that goes silent is replaced, and what it missed appears', async ({
  world,
  open,
}) => {
  const page = await open(
    await aWeekdayClinician(world),
    '/alerts?segment=shifts',
  );
  const lines: WebSocketRoute[] = [];
  await page.routeWebSocket(/\/api\/socket/, (line) =>
    lines.push(line.connectToServer()),
  );
  await page.clock.install();
  await page.reload({ waitUntil: 'networkidle' });
  await expect(page.getByText('No shift alerts')).toBeVisible();

  lines.forEach((line) => line.onMessage(() => undefined));
  await postShift(await aFacility(world));
  await page.clock.runFor(45_000);

  await expect(
    page.getByRole('button', { name: /^Unread, .*Cedar Bend Rehab/ }),
  ).toBeVisible();
  expect(lines.length).toBeGreaterThan(1);
});
