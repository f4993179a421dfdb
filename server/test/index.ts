import { test as base } from 'vitest';
import { createTestDatabase, type TestDatabase } from './database';
import type { World } from './world';

export type { Person } from './person';
export type { World };

export const test = base.extend<{ database: TestDatabase; world: World }>({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  world: ({ database }, provide) => database.lendWorld(provide),
});
