import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { authRoutes } from '@mendshift/contract/auth';
import { chromium, type Browser } from '@playwright/test';
import { createScratchDatabase } from '../../dev/database';
import { seedDemo } from '../../dev/demo/seed';
import { World } from '../../server/test/world';
import { launchOptions } from '../support/chromium';
import { createDevices, webRoot } from '../support/open-app';
import { contactSheet, type Picture } from './contact-sheet';
import { readOptions } from './options';
import { folder, photograph, type Sitting } from './photograph';
import { planTours } from './tours';

const options = readOptions();

async function takeAll(world: World, browser: Browser) {
  await seedDemo(world, new Date());
  const tours = (await planTours(world))
    .map((tour) => ({
      ...tour,
      screens: tour.screens.filter(({ screen }) =>
        options.screen.includes(screen),
      ),
    }))
    .filter(
      ({ viewer, screens }) =>
        options.role.includes(viewer) && screens.length > 0,
    );
  const { open, faults } = createDevices(browser, world);

  async function sit(sitting: Sitting) {
    const { tour, language } = sitting;
    await tour.person?.call(authRoutes.updateMe, { body: { language } });
    const page = await open(tour.person, 'about:blank', {
      locale: `${language}-US`,
      timezoneId: 'America/Chicago',
    });
    return photograph(page, sitting, options).finally(() =>
      page.context().close(),
    );
  }

  const pictures: Picture[] = [];
  for (const language of options.language) {
    for (const state of options.state) {
      const inState = tours.filter(
        ({ isEmpty }) => isEmpty === (state === 'empty'),
      );
      const taken = (
        await Promise.all(inState.map((tour) => sit({ tour, state, language })))
      ).flat();
      console.log(`${language}, ${state}: ${taken.length} pictures`);
      pictures.push(...taken);
    }
  }
  return { pictures, faults };
}

function report(pictures: Picture[], faults: string[]) {
  const firstSeen = new Map<string, string>();
  for (const { overflow, file } of pictures) {
    for (const text of overflow)
      if (!firstSeen.has(text)) firstSeen.set(text, file);
  }
  for (const [text, file] of firstSeen) console.log(`${file}: ${text}`);
  for (const fault of new Set(faults)) console.log(`In the console: ${fault}`);
  console.log(`Open ${folder}/index.html`);
}

if (webRoot && !existsSync(webRoot)) {
  console.error(
    'Run `npm run build` first, or set E2E_APP_URL to the app that `npm run dev` serves.',
  );
  process.exit(1);
}

await rm(folder, { recursive: true, force: true });
await mkdir(folder);
const browser = await chromium.launch(launchOptions);
const database = await createScratchDatabase('screens');
const world = await World.start(database.url, webRoot);
try {
  const { pictures, faults } = await takeAll(world, browser);
  await writeFile(`${folder}/index.html`, contactSheet(pictures));
  report(pictures, faults);
} finally {
  await browser.close();
  await world.stop();
  await database.drop();
}
