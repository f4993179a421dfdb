import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { migrate } from '../server/src/platform/db/migrate';
import { createLog } from '../server/src/platform/log';
import { loadEnvFile, SetupError } from '../server/src/platform/run-command';

const fix = `Mendshift needs PostgreSQL 14 or later, running, and a role that may create databases. To make one:

  sudo -u postgres psql -c "create role mendshift login createdb password 'mendshift'"
  echo 'DATABASE_URL=postgres://mendshift:mendshift@localhost/mendshift' >> .env`;

/**
 * The address of a database on the server that DATABASE_URL names. Development, tests and benchmarks each
 * use databases of their own there, and never the one in the setting.
 */
export function databaseUrl(name: string): string {
  loadEnvFile();
  const url = new URL(
    process.env.DATABASE_URL ||
      `postgres://${encodeURIComponent(userInfo().username)}@localhost`,
  );
  url.pathname = name;
  return url.href;
}

async function administer(
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Can't reach PostgreSQL: ${error.message || error.code}\n\n${fix}`,
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function databaseExists(name: string): Promise<boolean> {
  const { rows } = await administer(
    'select from pg_database where datname = $1',
    [name],
  );
  return rows.length > 0;
}

export async function dropDatabase(name: string): Promise<void> {
  const drop = `drop database if exists ${pg.escapeIdentifier(name)}`;
  // Only a superuser may force out autovacuum, which a plain drop asks to leave.
  await administer(`${drop} with (force)`).catch(() => administer(drop));
}

export async function renameDatabase(from: string, to: string): Promise<void> {
  await administer(
    `alter database ${pg.escapeIdentifier(from)} rename to ${pg.escapeIdentifier(to)}`,
  );
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** A new database with nothing in it, under a name that nothing else uses. */
export async function createEmptyDatabase(
  purpose: string,
): Promise<ScratchDatabase> {
  const name = `mendshift_${purpose}_${randomBytes(4).toString('hex')}`;
  await administer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  ).catch((error: unknown) => {
    throw error instanceof pg.DatabaseError
      ? new SetupError(`${error.message}\n\n${fix}`)
      : error;
  });
  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}

/** A new database, migrated. */
export async function createScratchDatabase(
  purpose: string,
): Promise<ScratchDatabase> {
  const database = await createEmptyDatabase(purpose);
  await migrate(database.url, createLog('error')).catch(
    async (error: unknown) => {
      await database.drop();
      throw error;
    },
  );
  return database;
}
