import type { Language } from '@mendshift/contract/core';
import type { Page } from '@playwright/test';
import { Refusal } from '../../server/src/platform/http/refusal';
import { phone } from '../support/open-app';
import { switchScheme } from '../support/switch-scheme';
import { waitForData } from '../support/wait-for-data';
import type { Picture } from './contact-sheet';
import type { Options } from './options';
import { findOverflow } from './overflow';
import type { Tour } from './tours';

export const folder = 'screenshots';

export interface Sitting {
  tour: Tour;
  state: Options['state'][number];
  language: Language;
}

/** Leaves the screens' requests unanswered, or fails them. The session's own goes through, so that the screen opens. */
async function breakRequests(page: Page, { state, language }: Sitting) {
  await page.route(
    ({ pathname }) => pathname.startsWith('/api/') && pathname !== '/api/me',
    async (route) => {
      if (state === 'error')
        await route.fulfill({
          status: 500,
          json: new Refusal(500, 'server_error').toBody(language),
        });
    },
  );
}

/** Loads each screen once, then changes width and color scheme in place. */
export async function photograph(
  page: Page,
  sitting: Sitting,
  options: Options,
): Promise<Picture[]> {
  const { tour, state, language } = sitting;
  if (state === 'loading' || state === 'error')
    await breakRequests(page, sitting);

  const pictures: Picture[] = [];
  for (const { label, path } of tour.screens) {
    await page.goto(path, {
      waitUntil: state === 'loading' ? 'load' : 'networkidle',
    });
    await page.getByRole('heading').first().waitFor();

    for (const width of options.width) {
      await page.setViewportSize({
        width: Number(width),
        height: phone.height,
      });
      // A wide window may open a panel, which loads data of its own.
      await page.waitForTimeout(250);
      if (state !== 'loading') await waitForData(page);
      const overflow = await findOverflow(page);

      for (const colorScheme of options.scheme) {
        await switchScheme(page, colorScheme);
        const file = `${[tour.viewer, label, state, language, width, colorScheme].join('-')}.png`;
        await page.screenshot({
          path: `${folder}/${file}`,
          animations: 'disabled',
        });
        pictures.push({
          heading: `${tour.viewer} · ${label} · ${state}`,
          caption: `${language} · ${width} px · ${colorScheme}`,
          file,
          overflow,
        });
      }
    }
  }
  return pictures;
}
