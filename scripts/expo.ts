import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo's tools from calling its servers or downloading anything. */
export const expoEnv = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function exportApp(...options: string[]): void {
  execFileSync(process.execPath, [expoCli, 'export', ...options], {
    cwd: 'mobile',
    env: expoEnv,
    stdio: 'inherit',
  });
}
