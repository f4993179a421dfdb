import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { myShiftsRoutes } from '@mendshift/contract/applications';
import { profileRoutes } from '@mendshift/contract/clinicians';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { migrate } from '#platform/db/migrate';
import { createLog } from '#platform/log';
import { test } from '#test';
import { plainReads } from '#test/routes';
import { World } from '#test/world';
import { createEmptyDatabase } from '../../../dev/database';

const folder = new URL('../../test/releases/', import.meta.url);

async function query(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

const rowCounts = `
  select tablename, query_to_xml(format('select count(*) from %I', tablename), false, true, '') as count
  from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`;

const shape = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable) as part from information_schema.columns where table_schema = 'public'
  union select indexname from pg_indexes where schemaname = 'public'
  union select proname || prosrc from pg_proc where pronamespace = 'public'::regnamespace
  order by part`;

// Each dump is the demo data as that release stored it.
test.for(readdirSync(folder))(
  'the database of %s opens whole',
  async (dump, { database: fresh }) => {
    const { url, drop } = await createEmptyDatabase('test');
    onTestFinished(drop);
    // Lines that start with a backslash are for psql.
    await query(
      url,
      gunzipSync(readFileSync(new URL(dump, folder)))
        .toString()
        .replace(/^\\.*$/gm, ''),
    );
    const stored = await query(url, rowCounts);

    await migrate(url, createLog('error'));
    expect(await query(url, rowCounts)).toEqual(expect.arrayContaining(stored));
    expect(
      await query(url, shape),
      'a released migration must not be edited',
    ).toEqual(await query(fresh.url, shape));

    const world = await World.start(url);
    onTestFinished(() => world.stop());
    await world.moveTo(
      (await query(url, 'select max(created_at) from events'))[0].max,
    );
    for (const [login, role] of [
      ['dana', 'clinician'],
      ['cedar', 'facility'],
      ['verifier', 'admin'],
    ] as const) {
      const person = await world.signIn(role, {
        email: `${login}@example.test`,
      });
      for (const route of plainReads.filter(({ access }) =>
        access.includes(role),
      ))
        await person.call(route);
    }

    const dana = await world.signIn('clinician', {
      email: 'dana@example.test',
    });
    const [file] = (await dana.call(profileRoutes.getProfile)).licenses[0]
      .files;
    expect((await dana.request('GET', `/files/${file.id}`)).body).toMatch(
      /^%PDF/,
    );
    expect(
      (await dana.call(myShiftsRoutes.summarizeMyShifts)).offers,
    ).toHaveLength(1);
  },
);
