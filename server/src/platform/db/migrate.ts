import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { workerLogger } from '../jobs/worker';
import type { Log } from '../log';
import { SetupError } from '../run-command';
import { openPool } from './connect';

// Found through the package, since this file's own place differs between source and build.
const folder = join(
  createRequire(import.meta.url).resolve('@mendshift/server/package.json'),
  '../migrations',
);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(folder)) {
    if (!file.endsWith('.sql')) continue;
    const statements = sql.raw(await readFile(join(folder, file), 'utf8'));
    migrations[file.replace('.sql', '')] = {
      up: async (db) => {
        await statements.execute(db);
      },
    };
  }
  return migrations;
}

/** Brings a database up to date. Servers that start together take turns, so each migration runs once. */
export async function migrate(databaseUrl: string, log: Log): Promise<void> {
  const pool = openPool(databaseUrl, log);
  const turn = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Can't reach the database that DATABASE_URL names: ${error.message || error.code}`,
    );
  });
  try {
    await turn.query(
      "select pg_advisory_lock(hashtext('mendshift migrations'))",
    );
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const { error } = await new Migrator({
      db,
      provider: { getMigrations },
    }).migrateToLatest();
    if (error instanceof Error) throw error;
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
  } finally {
    turn.release();
    await pool.end();
  }
}
