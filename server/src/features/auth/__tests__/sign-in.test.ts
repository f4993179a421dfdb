import { authRoutes } from '@mendshift/contract/auth';
import { signedOutCloseCode } from '@mendshift/contract/realtime';
import { expect } from 'vitest';
import { test, type World } from '#test';
import { Client } from '#test/client';
import { hashSecret } from '../sessions';

const { requestCode, verifyCode, getMe, updateMe, signOut } = authRoutes;
const email = 'pat@example.test';
const asking = { body: { email, role: 'clinician' } } as const;

async function askForCode(world: World) {
  await world.stranger.call(requestCode, asking);
  return world.mail.takeCode(email);
}

const enter = (world: World, code: string) =>
  world.stranger.attempt(verifyCode, { body: { email, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('a code asked for in any case and spacing works for the plain address', async ({
  world,
}) => {
  await world.stranger.request('POST', '/auth/code', {
    email: ' Pat@Example.test ',
    role: 'clinician',
  });
  const { body } = await world.stranger.request('POST', '/auth/verify', {
    email,
    code: world.mail.takeCode(email),
  });
  expect(body).toMatchObject({
    token: expect.stringMatching(/^[\w-]{43}$/),
    user: {
      email,
      role: 'clinician',
      verification: 'draft',
      emailOn: true,
      pushOn: true,
    },
  });
});

test('a code with a leading zero works when pasted with spaces', async ({
  world,
}) => {
  await askForCode(world);
  await world.db
    .updateTable('signInCodes')
    .set({ codeHash: hashSecret(`${email}042917`) })
    .execute();
  expect((await enter(world, ' 042 917\n')).status).toBe(200);
});

test('only the newest code works, and only once', async ({ world }) => {
  const [first, second] = [await askForCode(world), await askForCode(world)];
  if (first !== second)
    expect((await enter(world, first)).body.code).toBe('code_wrong');
  const together = await Promise.all([
    enter(world, second),
    enter(world, second),
  ]);
  expect(together.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after ten minutes', async ({ world }) => {
  const code = await askForCode(world);
  await world.advance({ minutes: 10 });
  expect((await enter(world, code)).body.code).toBe('code_wrong');
});

test('five wrong tries stop sign-in for 15 minutes, and a resend does not reset them', async ({
  world,
}) => {
  const code = await askForCode(world);
  await Promise.all(
    Array.from({ length: 5 }, () => enter(world, otherThan(code))),
  );
  await world.advance({ minutes: 14 });
  const resent = await askForCode(world);
  expect(await enter(world, resent)).toMatchObject({
    status: 429,
    body: { code: 'code_tries_used' },
  });
  await world.advance({ minutes: 1 });
  expect((await enter(world, resent)).status).toBe(200);
});

test('a sixth send in 15 minutes is refused and leaves the fifth code working', async ({
  world,
}) => {
  let code = '';
  for (let send = 0; send < 5; send++) code = await askForCode(world);
  expect(await world.stranger.refusal(requestCode, asking)).toMatchObject({
    status: 429,
    code: 'code_sends_used',
  });
  expect((await enter(world, code)).status).toBe(200);
});

test('known and unknown addresses get the same reply, and a stored role wins', async ({
  world,
}) => {
  const unknown = await world.stranger.call(requestCode, asking);
  await world.signIn('admin', { email });
  expect(await world.stranger.call(requestCode, asking)).toEqual(unknown);
  expect((await world.signInByCode('facility', email)).user.role).toBe('admin');
});

test('nobody can sign up as an admin', async ({ world }) => {
  const { status, body } = await world.stranger.request('POST', '/auth/code', {
    email,
    role: 'admin',
  });
  expect([status, Object.keys(body.fields)]).toEqual([400, ['role']]);
});

test('a mail server that is down is reported, in the language asked for', async ({
  world,
}) => {
  world.mail.state = 'down';
  const visitor = new Client(world, {
    'accept-language': 'es-MX,es;q=0.9,en;q=0.8',
  });
  expect(await visitor.refusal(requestCode, asking)).toMatchObject({
    status: 503,
    message: expect.stringContaining('No pudimos'),
  });
});

test('a code arrives with email switched off', async ({ world }) => {
  const pat = await world.signIn('clinician', { email });
  await pat.call(updateMe, { body: { emailOn: false } });
  expect(await askForCode(world)).toMatch(/^\d{6}$/);
});

test("signing out ends that device's session and socket, on any server", async ({
  world,
}) => {
  const [phone, laptop] = [
    await world.signIn('clinician', { email }),
    await world.signIn('clinician', { email }),
  ];
  const socket = await phone.on(await world.startServer()).openSocket();
  await phone.call(signOut);
  expect(await socket.closed).toBe(signedOutCloseCode);
  expect(await phone.refusal(getMe)).toMatchObject({ status: 401 });
  expect(await laptop.call(getMe)).toMatchObject({ email });
});

test('a session lasts while it is used, and ends after 30 idle days', async ({
  world,
}) => {
  const pat = await world.signIn('clinician');
  for (const days of [29, 29]) {
    await world.advance({ days });
    await pat.call(getMe);
  }
  await world.advance({ days: 30 });
  expect(await pat.refusal(getMe)).toMatchObject({
    status: 401,
    code: 'signed_out',
  });
});

test('a change on one device reaches her other one', async ({ world }) => {
  const [phone, laptop] = [
    await world.signIn('clinician', { email }),
    await world.signIn('clinician', { email }),
  ];
  const socket = await laptop.openSocket();
  await phone.call(updateMe, { body: { language: 'es' } });
  expect((await socket.next('data.changed')).resources).toContain('account');
});

test('logs hold no address, token or query', async ({ world }) => {
  const pat = await world.signInByCode('clinician', email);
  await pat.request('GET', '/me?lat=41.8781');
  world.mail.unknownAddresses.add(email);
  await world.stranger.refusal(requestCode, asking);
  const logs = world.logLines.join('');
  expect(logs).toContain('/api/auth/verify');
  for (const secret of [email, pat.token, '41.8781'])
    expect(logs).not.toContain(secret);
});
