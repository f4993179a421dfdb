import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(
    (name) => folders.map((folder) => join(folder, name)),
  );
  const path =
    process.env.CHROMIUM_PATH ??
    onPath.find((candidate) => existsSync(candidate));
  if (!path)
    throw new Error(
      'No Chromium on PATH. Install it, or name it in CHROMIUM_PATH.',
    );
  return path;
}

const unwantedFeatures = [
  // Each new window would start a renderer for its address bar, which costs more than loading the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats those that keep Chromium off the network and steady.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${unwantedFeatures.join()}`,
  ],
};
