import { test as base, expect } from '@playwright/test';
import {
  createTestDatabase,
  type TestDatabase,
} from '../../server/test/database';
import type { World } from '../../server/test/world';
import { createDevices, webRoot, type OpenApp } from './open-app';

export { expect };

export const test = base.extend<
  { world: World; open: OpenApp },
  { database: TestDatabase }
>({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  world: ({ database }, provide) => database.lendWorld(provide, webRoot),
  open: async ({ browser, world }, provide) => {
    const devices = createDevices(browser, world);
    await provide(devices.open);
    await devices.close();
    expect(devices.faults, 'console errors and outside requests').toEqual([]);
  },
});
