import type { Page } from '@playwright/test';

/** The texts that run off the window's side or end in an ellipsis. Rows that scroll sideways, and maps, are meant to. */
export function findOverflow(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]:visible').evaluateAll((texts) =>
    texts.flatMap((text) => {
      if (text.closest('[aria-hidden="true"]:not([dir]), .leaflet-container'))
        return [];
      if (text.scrollWidth > text.clientWidth + 1)
        return `Cut short: ${text.textContent}`;

      const { left, right } = text.getBoundingClientRect();
      if (left >= -1 && right <= window.innerWidth + 1) return [];
      for (
        let parent = text.parentElement;
        parent;
        parent = parent.parentElement
      ) {
        if (['auto', 'scroll'].includes(getComputedStyle(parent).overflowX))
          return [];
      }
      return `Off the side: ${text.textContent}`;
    }),
  );
}
