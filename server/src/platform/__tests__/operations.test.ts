import { authRoutes } from '@mendshift/contract/auth';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '#test';
import { Client } from '#test/client';
import { freePort } from '#test/free-port';
import { TestSocket } from '#test/socket';
import { createEmptyDatabase } from '../../../../dev/database';
import { migrate } from '../db/migrate';
import { createLog } from '../log';
import { readSettings } from '../settings';

const askForCode = (client: Client, name: string) =>
  client.attempt(authRoutes.requestCode, {
    body: { email: `${name}@example.test`, role: 'clinician' },
  });

test('each missing or wrong setting is named on a line of its own', () => {
  expect(() =>
    readSettings({
      DATABASE_URL: 'postgres://localhost/x',
      SMTP_URL: 'mail.example.com',
      MAIL_FROM: '',
      PUBLIC_URL: 'https://example.com',
    }),
  ).toThrow(
    'SMTP_URL must start with smtp:// or smtps://.\nMAIL_FROM is not set. Set it in the environment or in .env.',
  );
});

test('servers that start together all migrate without a clash', async () => {
  const database = await createEmptyDatabase('test');
  const starts = await Promise.allSettled(
    [1, 2, 3].map(() => migrate(database.url, createLog('silent'))),
  );
  await database.drop();
  expect(starts.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('health names the jobs that have stalled', async ({ world }) => {
  const health = async () =>
    (await world.stranger.request('GET', '/health')).body;
  expect(await health()).toEqual({
    status: 'ok',
    database: 'up',
    stalledJobs: [],
  });
  world.now = new Date(world.now.getTime() + 6 * 60_000);
  expect(await health()).toMatchObject({
    status: 'degraded',
    stalledJobs: expect.arrayContaining(['forget_expired_sign_ins']),
  });
  await world.tick();
  expect((await health()).status).toBe('ok');
});

test('metrics are served on their own port and not on the public one', async ({
  world,
}) => {
  const metricsPort = await freePort();
  await world.restart({ metricsPort });
  const pat = await world.signIn('clinician');
  await pat.openSocket();
  await pat.call(authRoutes.getMe);

  const metrics = await (
    await fetch(`http://127.0.0.1:${metricsPort}/metrics`)
  ).text();
  expect(metrics).toContain('mendshift_sockets 1');
  expect(metrics).toContain(
    'mendshift_request_seconds_count{method="GET",route="/api/me",status="200"} 1',
  );
  for (const path of ['/metrics', '/api/metrics'])
    expect((await fetch(world.url + path)).status).toBe(404);
});

test('people behind one address each have their own rate limit', async ({
  world,
}) => {
  await world.restart({ requestsPerMinute: 2 });
  const [busy, colleague] = [
    await world.signIn('clinician'),
    await world.signIn('clinician'),
  ];
  await busy.call(authRoutes.getMe);
  await busy.call(authRoutes.getMe);
  expect(await busy.refusal(authRoutes.getMe)).toMatchObject({
    status: 429,
    code: 'too_many_requests',
  });
  expect((await colleague.attempt(authRoutes.getMe)).status).toBe(200);
});

test.for([
  { trustProxy: '127.0.0.1', second: 200 },
  { trustProxy: undefined, second: 429 },
])(
  'a forwarded address counts only from a trusted proxy ($trustProxy)',
  async ({ trustProxy, second }, { world }) => {
    await world.restart({ requestsPerMinute: 1, trustProxy });
    await askForCode(
      new Client(world, { 'x-forwarded-for': '203.0.113.1' }),
      'first',
    );
    expect(
      (
        await askForCode(
          new Client(world, { 'x-forwarded-for': '203.0.113.2' }),
          'second',
        )
      ).status,
    ).toBe(second);
  },
);

test('OpenAPI describes the routes from the contract', async ({ world }) => {
  const { body } = await world.stranger.request('GET', '/openapi.json');
  expect(
    body.paths['/api/auth/code'].post.requestBody.content['application/json']
      .schema.required,
  ).toEqual(['email', 'role']);
  expect(body.paths['/api/shifts/{id}/apply'].post.security).toEqual([
    { session: [] },
  ]);
});

test('an oversized body and an unknown route get refusals', async ({
  world,
}) => {
  expect(
    await world.stranger.request('POST', '/auth/code', {
      email: 'x'.repeat(100_000),
    }),
  ).toMatchObject({ status: 413, body: { code: 'too_large' } });
  expect(await world.stranger.request('GET', '/nothing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('a socket is closed for a wrong token or an oversized frame', async ({
  world,
}) => {
  const stranger = await TestSocket.open(world.url);
  stranger.send('auth', { token: 'wrong' });
  const member = await (await world.signIn('clinician')).openSocket();
  member.send('ping', { padding: 'x'.repeat(16_000) });
  expect([await stranger.closed, await member.closed]).toEqual([4401, 1009]);
});

test('after PostgreSQL drops every connection, the server reconnects and has sockets catch up', async ({
  world,
}) => {
  const pat = await world.signIn('clinician');
  const socket = await pat.openSocket();
  await world.dropDatabaseConnections();
  await socket.next('ready');
  expect((await pat.attempt(authRoutes.getMe)).status).toBe(200);
});

test('stopping lets a request under way finish', async ({ world }) => {
  const second = await world.startServer();
  const pat = (await world.signIn('clinician')).on(second);
  const { update, stopped } = await world.db
    .transaction()
    .execute(async (tx) => {
      await tx.selectFrom('users').select('id').forUpdate().execute();
      const held = pat.attempt(authRoutes.updateMe, {
        body: { language: 'es' },
      });
      await expect
        .poll(
          async () =>
            (
              await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
                world.db,
              )
            ).rows,
          { timeout: 10_000 },
        )
        .toHaveLength(1);
      return { update: held, stopped: second.stop() };
    });
  expect((await update).body.language).toBe('es');
  await stopped;
});
