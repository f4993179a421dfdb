import assert from 'node:assert/strict';
import pg from 'pg';
import { createScratchDatabase } from '../../dev/database';
import { World } from './world';

/** One database for a test worker. Emptying it between tests is far quicker than making a new one. */
export async function createTestDatabase() {
  const database = await createScratchDatabase('test');
  const query = async (statement: string) => {
    const client = new pg.Client(database.url);
    await client.connect();
    return client.query(statement).finally(() => client.end());
  };
  await query(`alter database ${database.name} set synchronous_commit = off`);
  const { rows } = await query(
    "select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'",
  );
  const deletions = rows.map(
    ({ tablename }) => `no_${tablename} as (delete from ${tablename})`,
  );

  /** Runs a test in a new, empty world. */
  async function lendWorld(
    test: (world: World) => Promise<void>,
    webRoot?: string,
  ) {
    await query(
      `with ${deletions.join(', ')} delete from graphile_worker._private_jobs`,
    );
    const world = await World.start(database.url, webRoot);
    await test(world);
    const unexpected = await world
      .unexpectedMessages()
      .finally(() => world.stop());
    assert.equal(
      unexpected.length,
      0,
      `Messages that the test did not expect:\n${unexpected.join('\n')}`,
    );
  }

  return { ...database, lendWorld };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
