import type { Page } from '@playwright/test';
import { aThread, say } from '../server/test/scenarios/chat';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import { desk } from './support/open-app';
import { expect, test } from './support/test';

const notSent = 'Not sent – tap to retry';

async function send(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** By position, because the list reuses its rows' elements. */
function topThread(page: Page) {
  return page
    .getByRole('button', { name: /, PT · Orthopedics/ })
    .evaluateAll(
      (rows) =>
        rows.sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )[0]?.ariaLabel ?? '',
    );
}

test('acceptance 11: a message moves the older thread to the top, with an unread badge', async ({
  world,
  open,
}) => {
  const dana = await aClinician(world);
  const cedar = await aFacility(world, { name: 'Cedar Bend Rehab' });
  await say(dana, await aThread(cedar, dana), 'Where do I park?');
  await say(
    dana,
    await aThread(await aFacility(world, { name: 'Juniper House' }), dana),
    'Is there a dress code?',
  );
  const phone = await open(dana, '/chat');
  await expect.poll(() => topThread(phone)).toMatch(/^Juniper House/);

  const office = await open(cedar, '/chat', { viewport: desk });
  await office.getByText('Where do I park?').click();
  await office.getByRole('textbox', { name: 'Message' }).fill('In lot B.');
  await office.keyboard.press('Enter');

  await expect
    .poll(() => topThread(phone))
    .toMatch(/^Cedar Bend Rehab, 1 unread message/);
  await expect(phone.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible();
  await phone.getByText('In lot B.').click();
  await expect(office.getByText(/ · Read$/)).toBeVisible();
  await phone.goBack();
  await expect(
    phone.getByRole('tab', { name: 'Chat', exact: true }),
  ).toBeVisible();
});

test('unsent messages survive a restart, then go out once and in order', async ({
  world,
  open,
}) => {
  const dana = await aClinician(world);
  const cedar = await aFacility(world);
  const thread = await aThread(cedar, dana);
  const office = await open(cedar, `/chat/${thread.id}`);
  const phone = await open(dana, `/shifts/${thread.shiftId}`);
  let hasSignal = false;
  await phone.routeWebSocket(/\/api\/socket/, (line) =>
    hasSignal ? line.connectToServer() : line.close(),
  );
  await phone.reload();
  await phone.getByRole('button', { name: 'Message facility' }).click();

  await send(phone, 'C1');
  await send(phone, 'C2');
  await expect(phone.getByText(notSent)).toHaveCount(2);
  await send(office, 'F1');
  await send(office, 'F2');
  await expect(office.getByText('Sending…')).toHaveCount(0);
  await phone.reload();
  await expect(phone.getByText(notSent)).toHaveCount(2);
  hasSignal = true;

  // The list is drawn from the bottom up, so the newest comes first.
  for (const page of [phone, office])
    await expect(page.getByTestId('message')).toHaveText([
      'C2',
      'C1',
      'F2',
      'F1',
    ]);
});
