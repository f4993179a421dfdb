import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Page,
} from '@playwright/test';
import type { Person } from '../../server/test/person';
import type { World } from '../../server/test/world';

/** Set to the address of a running `npm run dev` to test its live bundle in place of the production build. */
const devAppUrl = process.env.E2E_APP_URL;

export const webRoot = devAppUrl
  ? undefined
  : `${import.meta.dirname}/../../mobile/dist`;

export const phone = { width: 390, height: 844 };
export const desk = { width: 1280, height: 800 };

const appUrl = (world: World, path: string) => (devAppUrl ?? world.url) + path;

/** Notes console errors, uncaught errors and requests to any outside host. */
function watchForFaults(page: Page, faults: string[]) {
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium itself reports every refusal and every dropped connection, which the app handles.
    const isNetworkNote =
      /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (message.type() === 'error' && !isNetworkNote)
      faults.push(message.text());
  });
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (
      protocol.startsWith('http') &&
      !['127.0.0.1', 'localhost'].includes(hostname)
    )
      faults.push(`Request to ${hostname}`);
  });
}

/** Points the dev app at this test's server, and keeps edits from reloading it in mid test. */
async function pinLiveBundle(context: BrowserContext, world: World) {
  await context.addInitScript(
    (devServerUrl) => Object.assign(globalThis, { devServerUrl }),
    world.url,
  );
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
}

/** Opens the app on a device of its own: a phone in Denver, unless `options` say otherwise. */
export type OpenApp = (
  person: Person | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

export function createDevices(browser: Browser, world: World) {
  const pages: Page[] = [];
  const faults: string[] = [];

  const open: OpenApp = async (person, path = '/', options = {}) => {
    const localStorage = person
      ? [{ name: 'mendshift.token', value: person.token }]
      : [];
    const context = await browser.newContext({
      viewport: phone,
      locale: 'en-US',
      timezoneId: 'America/Denver',
      reducedMotion: 'reduce',
      baseURL: appUrl(world, ''),
      storageState: {
        cookies: [],
        origins: [{ origin: appUrl(world, ''), localStorage }],
      },
      ...options,
    });
    if (devAppUrl) await pinLiveBundle(context, world);
    const page = await context.newPage();
    pages.push(page);
    watchForFaults(page, faults);
    await page.goto(path, { timeout: 90_000 });
    return page;
  };

  return {
    open,
    faults,
    close: () => Promise.all(pages.map((page) => page.context().close())),
  };
}
