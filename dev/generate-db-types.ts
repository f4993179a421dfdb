import { writeFile } from 'node:fs/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import * as codegen from 'kysely-codegen';
import pg from 'pg';
import { format, resolveConfig } from 'prettier';
import { createScratchDatabase } from './database';

const outFile = 'server/src/platform/db/schema.ts';

// A column whose comment reads "@type Specialty[] from core" takes that type from the contract.
const typedColumns = sql<{
  column: string;
  type: string;
  name: string;
  module: string;
  hasDefault: boolean;
  isEnum: boolean;
}>`
  select relname || '.' || attname as column, tag[1] as type, tag[2] as name, tag[3] as module, atthasdef as "hasDefault",
    exists (select from pg_type where typtype = 'e' and typname = lower(tag[2])) as "isEnum"
  from pg_description
  join pg_attribute on attrelid = objoid and attnum = objsubid
  join pg_class on pg_class.oid = objoid,
  regexp_match(description, '@type ((\\w+)\\S*(?: [|] null)?) from (\\w+)') as tag
  where tag is not null`;

const database = await createScratchDatabase('types');
const db = new Kysely<unknown>({
  dialect: new PostgresDialect({
    pool: new pg.Pool({ connectionString: database.url }),
  }),
});
try {
  const { rows } = await typedColumns.execute(db);
  const source = await codegen.generate({
    db,
    dialect: new codegen.PostgresDialect(),
    outFile: null,
    camelCase: true,
    includePattern: 'public.*',
    customImports: Object.fromEntries(
      // An enum's type is generated here under the same name.
      rows
        .filter(({ isEnum }) => !isEnum)
        .map(({ name, module }) => [name, `@mendshift/contract/${module}`]),
    ),
    // As the server's connections parse them.
    typeMapping: {
      date: 'string',
      int8: 'number',
      numeric: 'number',
      timestamptz: 'Date',
    },
    overrides: {
      columns: Object.fromEntries(
        rows.map(({ column, type, hasDefault }) => [
          column,
          hasDefault ? `Generated<${type}>` : type,
        ]),
      ),
    },
  });
  await writeFile(
    outFile,
    await format(source, {
      ...(await resolveConfig(outFile)),
      filepath: outFile,
    }),
  );
} finally {
  await db.destroy();
  await database.drop();
}
