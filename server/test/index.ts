import { test as base, expect } from 'vitest';
import { createTestDatabase, type TestDatabase } from './database';
import { World } from './world';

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
  world: async ({ database }, provide) => {
    await database.empty();
    const world = await World.start(database.url);
    await provide(world);
    const unexpected = await world
      .unexpectedMessages()
      .finally(() => world.stop());
    expect(unexpected, 'messages that the test did not expect').toEqual([]);
  },
});
