import { createHash } from 'node:crypto';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import type { DB } from './schema';

/** Names are camelCase in builders and in results, JSON keys included, and snake_case inside `sql` text. */
export type Db = Kysely<DB>;

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
// pg would make a local Date of it, which is a day off in some zones.
types.setTypeParser(builtins.DATE, (date) => date);
types.setTypeParser(builtins.TIME, (time) => time.slice(0, 5));
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function openPool(databaseUrl: string, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'mendshift',
    // Compiling a query takes longer than running any of ours.
    options: '-c jit=off',
    connectionTimeoutMillis: 10_000,
    types,
  });
  // Unheard, either error would end the process. The pool replaces the connection.
  pool.on('error', (err) => log.warn({ err }, 'idle database connection lost'));
  pool.on('connect', (client) =>
    client.on('error', (err) => log.debug({ err }, 'database connection lost')),
  );
  return pool;
}

const preparedMark = '/* prepared */';

/** Has each connection plan a hot query once. Its text must come in few variants, since each one is kept. */
export function prepared<Row>(query: RawBuilder<Row>): RawBuilder<Row> {
  return sql<Row>`${sql.raw(preparedMark)} ${query}`;
}

const namingClients = new WeakMap<pg.PoolClient, PostgresPoolClient>();

function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    const name = text.startsWith(preparedMark)
      ? createHash('sha1').update(text).digest('base64url')
      : undefined;
    return client.query({ name, text, values });
  };
  const naming = namingClients.get(client) ?? {
    query: query as unknown as PostgresPoolClient['query'],
    release: () => client.release(),
  };
  namingClients.set(client, naming);
  return naming;
}

export function createDb(pool: pg.Pool): Db {
  return new Kysely<DB>({
    dialect: new PostgresDialect({
      pool: {
        connect: async () => namingStatements(await pool.connect()),
        end: () => pool.end(),
      },
    }),
    plugins: [new CamelCasePlugin()],
  });
}
