import { authRoutes } from '@mendshift/contract/auth';
import { screenPaths } from '@mendshift/contract/core';
import { applicantRoutes } from '@mendshift/contract/schedule';
import type { Locator, Page } from '@playwright/test';
import axe from 'axe-core';
import { seedDemo } from '../dev/demo/seed';
import { apply } from '../server/test/scenarios/bookings';
import {
  anAvailableClinician,
  readFeed,
} from '../server/test/scenarios/matching';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import { postShift } from '../server/test/scenarios/postings';
import { planTours, type Tour } from './screens/tours';
import { desk } from './support/open-app';
import { switchScheme } from './support/switch-scheme';
import { expect, test } from './support/test';
import { waitForData } from './support/wait-for-data';

declare const window: Window & { axe: typeof axe };

async function seriousFaults(page: Page, where: string) {
  await page.waitForTimeout(200);
  await waitForData(page);

  const faults: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchScheme(page, colorScheme);
    // The two schemes differ only in color.
    const rules = colorScheme === 'dark' ? { runOnly: ['color-contrast'] } : {};
    const violations = await page.evaluate(async (only) => {
      return (
        await window.axe.run({
          ...only,
          resultTypes: ['violations'],
          iframes: false,
        })
      ).violations;
    }, rules);
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical')
        faults.push(
          `${where}, ${colorScheme}: ${id} at ${nodes[0]?.html}: ${nodes[0]?.failureSummary}`,
        );
    }
  }
  return faults;
}

/** Goes from screen to screen as Back and Forward do, which is far quicker than loading each. */
async function auditTour(page: Page, { viewer, screens }: Tour) {
  await page.getByRole('heading').first().waitFor();
  const faults: string[] = [];
  for (const { label, path } of screens) {
    await page.evaluate((address) => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    faults.push(...(await seriousFaults(page, `${viewer} ${label}`)));
    await expect(
      page.getByRole('button', { name: /^(Retry|Go to the home screen)$/ }),
      `${viewer} ${label} loads`,
    ).toHaveCount(0);
  }
  return faults;
}

test('axe finds no serious or critical fault on any screen, light or dark', async ({
  world,
  open,
}) => {
  test.slow();
  await seedDemo(world, world.now);
  const tours = (await planTours(world)).filter(({ isEmpty }) => !isEmpty);
  const visited = tours.flatMap(({ screens }) =>
    screens.map(({ screen }) => screen),
  );
  expect(new Set(visited)).toEqual(new Set(Object.keys(screenPaths)));

  const faults = await Promise.all(
    tours.map(async (tour) => {
      const page = await open(tour.person);
      await page.evaluate(axe.source);
      const onPhone = await auditTour(page, tour);
      await page.setViewportSize(desk);
      return [
        ...onPhone,
        ...(await auditTour(page, {
          ...tour,
          screens: tour.screens.slice(0, 1),
        })),
      ];
    }),
  );
  expect(faults.flat()).toEqual([]);
});

const mostTabs = 150;

async function tabTo(control: Locator) {
  await control.waitFor();
  for (let tabs = 0; tabs < mostTabs; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement))
      return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${String(control)}`);
}

async function pressByKeyboard(
  page: Page,
  role: 'button' | 'checkbox' | 'radio',
  name: string | RegExp,
) {
  await tabTo(page.getByRole(role, { name, exact: true }));
  await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
}

test('a clinician finds a shift and applies by keyboard alone', async ({
  world,
  open,
}) => {
  const facility = await aFacility(world);
  await postShift(facility);
  const page = await open(await anAvailableClinician(world), '/find', {
    viewport: desk,
  });

  await pressByKeyboard(page, 'button', /Match score/);
  await pressByKeyboard(page, 'button', 'Apply');
  await tabTo(page.getByLabel('Note to the facility'));
  await page.keyboard.type('I know this unit.');
  await pressByKeyboard(page, 'button', 'Send application');

  await expect
    .poll(() => facility.call(applicantRoutes.listApplicants))
    .toMatchObject({ items: [{ note: 'I know this unit.' }] });
});

test('a recruiter posts a shift and makes an offer by keyboard alone', async ({
  world,
  open,
}) => {
  const dana = await aClinician(world);
  const page = await open(await aFacility(world), '/schedule', {
    viewport: desk,
  });

  await pressByKeyboard(page, 'button', 'Post shift');
  await pressByKeyboard(page, 'checkbox', 'PT');
  await pressByKeyboard(page, 'button', 'Specialty: Choose');
  await pressByKeyboard(page, 'radio', 'Geriatrics');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tabTo(page.getByLabel('Hourly rate'));
  await page.keyboard.type('68');
  await pressByKeyboard(page, 'button', 'Publish');
  await expect(page.getByLabel('Applied: 0')).toBeVisible();

  for (const shift of await readFeed(dana)) await apply(dana, shift);
  await pressByKeyboard(page, 'button', 'Offer');
  await pressByKeyboard(page, 'button', 'Send offer');
  await expect(page.getByText('Offer expires in')).toBeVisible();
});

test('a verifier approves a clinician by keyboard alone', async ({
  world,
  open,
}) => {
  const dana = await aClinician(world, { verified: false });
  const page = await open(await world.signIn('admin'), '/queue', {
    viewport: desk,
  });

  await pressByKeyboard(page, 'button', /Dana Whitfield/);
  await pressByKeyboard(page, 'button', 'Approve');

  await expect
    .poll(() => dana.call(authRoutes.getMe))
    .toMatchObject({ verification: 'verified' });
});
