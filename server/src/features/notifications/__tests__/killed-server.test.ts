import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { pooledConnections } from '#platform/mail/mailer';
import { test, type World } from '#test';
import { wakeSenders } from '../sending/wake-senders';
import { aCrowd, alert } from './fixtures';

const patiently = { timeout: 45_000, interval: 10 };

/** The production entry, in a process of its own. It runs on the system's clock. */
async function startProcess(world: World) {
  const entry = fileURLToPath(new URL('../../../main.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: world.databaseUrl,
      SMTP_URL: world.mail.url,
      PUSH_GATEWAY_URL: world.gateway.url,
      MAIL_FROM: 'hello@mendshift.test',
      PUBLIC_URL: 'https://mendshift.test',
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exited = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await exited;
  };
  onTestFinished(kill);
  let log = '';
  child.stdout.on('data', (lines: Buffer) => (log += lines.toString()));
  await expect.poll(() => log, patiently).toContain('Server listening');
  return { kill };
}

test('when one of two server processes is killed in mid fan-out, nothing is lost and no inbox row doubles', async ({
  world,
}) => {
  world.now = new Date();
  const crowd = await aCrowd(world, 450);
  const everyone = crowd.map(({ email }) => email).sort();
  const [doomed] = await Promise.all([
    startProcess(world),
    startProcess(world),
  ]);
  const emailsWhere = async (condition: string) => {
    await wakeSenders(world.db);
    return (
      await sql`select from deliveries where channel = 'email' and ${sql.raw(condition)}`.execute(
        world.db,
      )
    ).rows.length;
  };

  // A server holds 200 emails at most, so with 400 stalled at the mail server, both are sending.
  const resume = world.mail.withholdAnswers();
  await alert(world, crowd, { start: '2099-01-05T14:00:00.000Z' });
  await expect.poll(() => emailsWhere('due_at > now()'), patiently).toBe(400);
  await expect
    .poll(() => world.mail.received.length, patiently)
    .toBeGreaterThan(pooledConnections);
  await doomed.kill();
  resume();

  await expect.poll(() => emailsWhere("status = 'sent'"), patiently).toBe(250);
  // Stands for the minute that the dead server's leases have left to run.
  await sql`update deliveries set due_at = now() where due_at > now()`.execute(
    world.db,
  );
  await expect.poll(() => emailsWhere("status = 'sent'"), patiently).toBe(450);

  const { received } = world.mail;
  expect(
    [...new Set(received.map(({ recipient }) => recipient))].sort(),
  ).toEqual(everyone);
  await expect
    .poll(
      () => [...new Set(world.pushes.flatMap(({ tokens }) => tokens))].sort(),
      patiently,
    )
    .toEqual(everyone);
  expect(
    await world.db.selectFrom('notifications').select('id').execute(),
  ).toHaveLength(450);
  // What the dead server had handed over but not recorded went again, under the same Message-ID.
  expect(received.length).toBeGreaterThan(450);
  expect(new Set(received.map(({ messageId }) => messageId)).size).toBe(450);
}, 120_000);
