import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { authRoutes } from '@mendshift/contract/auth';
import { createEmptyDatabase } from '../dev/database';
import { Client } from '../server/test/client';
import { freePort } from '../server/test/free-port';
import { aClinician, aFacility } from '../server/test/scenarios/people';
import { postShift } from '../server/test/scenarios/postings';
import { expect, test } from './support/test';

const [main, admin] = ['main', 'admin'].map((name) =>
  resolve(`server/dist/${name}.js`),
);
// Away from the developer's own .env.
const cwd = tmpdir();

test('the built server names a missing setting and stops', () => {
  const { status, stderr } = spawnSync(process.execPath, [main], {
    cwd,
    env: {},
    encoding: 'utf8',
  });
  expect([status, stderr.split('\n')[0]]).toEqual([
    1,
    'DATABASE_URL is not set. Set it in the environment or in .env.',
  ]);
});

test('the built server migrates an empty database, serves the product, and ends cleanly on SIGTERM', async ({
  world,
}) => {
  const [database, port] = [
    await createEmptyDatabase('test'),
    await freePort(),
  ];
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    SMTP_URL: world.mail.url,
    MAIL_FROM: 'hello@mendshift.test',
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: String(port),
  };
  const server = spawn(process.execPath, [main], { cwd, env, stdio: 'ignore' });
  try {
    await expect(async () =>
      expect((await fetch(`${url}/api/health`)).status).toBe(200),
    ).toPass();

    const page = await fetch(`${url}/my-shifts`);
    expect(page.headers.get('content-security-policy')).toContain(
      "default-src 'self'",
    );
    expect(page.headers.get('cache-control')).toBe('no-cache');
    const script = await fetch(
      url + /<script src="([^"]+)"/.exec(await page.text())[1],
      { method: 'HEAD', headers: { 'accept-encoding': 'br' } },
    );
    expect(Object.fromEntries(script.headers)).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });

    const email = 'first@example.test';
    expect(
      spawnSync(process.execPath, [admin, 'add', ' First@Example.test'], {
        cwd,
        env,
      }).status,
    ).toBe(0);
    const visitor = new Client({ url });
    await visitor.call(authRoutes.requestCode, {
      body: { email, role: 'clinician' },
    });
    const { user } = await visitor.call(authRoutes.verifyCode, {
      body: { email, code: world.mail.takeCode(email) },
    });
    expect(user.role).toBe('admin');

    server.kill('SIGTERM');
    expect(await once(server, 'exit')).toEqual([0, null]);
  } finally {
    server.kill('SIGKILL');
    await database.drop();
  }
});

test("the first load's JavaScript is under 1 MB gzipped", async ({
  world,
  open,
}) => {
  await postShift(await aFacility(world));
  const page = await open(await aClinician(world), '/find');
  await expect(page.getByText('PT · Orthopedics')).toBeVisible();

  const fetched = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => new URL(name).pathname),
  );
  const sizes = fetched
    .filter((path) => path.endsWith('.js'))
    .map((path) => gzipSync(readFileSync(`mobile/dist${path}`)).length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_000_000);
});
