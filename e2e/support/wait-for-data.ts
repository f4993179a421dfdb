import type { Page } from '@playwright/test';

/** Waits until no skeleton or spinner is in view. One waits below the end of every long list. */
export async function waitForData(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(
      document.querySelectorAll('[role="progressbar"]:not([aria-valuenow])'),
    ).every(
      (sign) =>
        !sign.checkVisibility() ||
        sign.getBoundingClientRect().top > window.innerHeight,
    ),
  );
}
