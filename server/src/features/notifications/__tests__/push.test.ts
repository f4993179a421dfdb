import { authRoutes } from '@mendshift/contract/auth';
import { expect } from 'vitest';
import { test, type Person, type World } from '#test';
import {
  aCrowd,
  alert,
  aReader,
  brief,
  fateOf,
  inboxOf,
  received,
} from './fixtures';

async function anotherPhone(world: World, { email }: Person) {
  return (await world.signIn('clinician', { email })).registerForPush(
    'android',
  );
}

test('each of her devices gets a push that opens the subject and expires with it', async ({
  world,
}) => {
  const iphone = await aReader(world);
  const android = await anotherPhone(world, iphone);
  const shiftId = await alert(world, [iphone]);
  await world.tick();

  const common = {
    message: 'Cedar Bend Rehab · Wed, Feb 10 · 9:00 AM–5:00 PM EST',
    priority: 'normal',
    data: {
      notificationId: (await inboxOf(iphone))[0]?.id,
      kind: 'new_shift',
      link: `/shifts/${shiftId}`,
    },
  };
  expect(iphone.takePushes()).toMatchObject([
    {
      ...common,
      platform: 1,
      topic: 'com.mendshift.app',
      expiration: Date.parse(brief.start) / 1000,
    },
  ]);
  const pushes = android.takePushes();
  expect(pushes).toMatchObject([
    { ...common, platform: 2, android: { ttl: `${(9 * 24 - 1) * 3600}s` } },
  ]);
  expect(pushes[0]).not.toHaveProperty('topic');
});

test('pushes go to the gateway in hundreds', async ({ world }) => {
  const crowd = await aCrowd(world, 250);
  await world.db.updateTable('users').set({ emailOn: false }).execute();
  await alert(world, crowd);
  await world.tick();

  expect(world.gateway.batchSizes.sort()).toEqual([100, 100, 50]);
  expect(world.pushes.flatMap(({ tokens }) => tokens).sort()).toEqual(
    crowd.map(({ email }) => email).sort(),
  );
});

test('a dead token is removed, and her other device is kept', async ({
  world,
}) => {
  const lost = await aReader(world);
  const kept = await aReader(world, { email: lost.email });
  world.gateway.deadTokens.add(lost.pushToken);
  await alert(world, [lost]);
  await world.tick();

  expect(kept.takePushes()).toHaveLength(1);
  expect(
    await world.db.selectFrom('pushTokens').select('token').execute(),
  ).toEqual([{ token: kept.pushToken }]);
});

test('after she signs out of one phone and someone else signs in on it, her pushes reach only her other phone', async ({
  world,
}) => {
  const firstPhone = await aReader(world);
  const secondPhone = await anotherPhone(world, firstPhone);
  await firstPhone.call(authRoutes.signOut);
  const sam = await world.signIn('clinician');
  await sam.request('PUT', '/me/push-token', {
    token: firstPhone.pushToken,
    platform: 'ios',
  });
  await world.watchMessages();

  await alert(world, [secondPhone]);
  await world.tick();
  expect(received(secondPhone)).toEqual({ emails: 1, pushes: 1 });
});

test("a token moves to whoever registers it last, and a device's new token replaces its old one", async ({
  world,
}) => {
  const [pat, sam] = [await aReader(world), await aReader(world)];
  await sam.request('PUT', '/me/push-token', {
    token: pat.pushToken,
    platform: 'ios',
  });
  await alert(world, [pat]);
  await alert(world, [sam], { urgent: true });
  await world.tick();

  expect(world.pushes).toMatchObject([
    { tokens: [pat.pushToken], data: { kind: 'urgent' } },
  ]);
  expect(await fateOf(pat)).toEqual({ email: 'sent', push: 'no_device' });
});

test('with the gateway down, email is on time and one push follows', async ({
  world,
}) => {
  const pat = await aReader(world);
  await world.watchMessages();
  world.gateway.state = 'down';
  await alert(world, [pat]);
  await world.tick();
  expect(received(pat)).toEqual({ emails: 1, pushes: 0 });
  expect(
    await world.services.metrics.getSingleMetricAsString(
      'mendshift_delivery_backlog',
    ),
  ).toMatch(/"email"\} 0\n.*"push"\} 1/);

  world.gateway.state = 'up';
  await world.advance({ minutes: 1 });
  expect(received(pat)).toEqual({ emails: 0, pushes: 1 });
});

test('a push that the gateway drops for its platform is not called sent', async ({
  world,
}) => {
  const pat = await aReader(world);
  const sam = await (
    await world.signIn('clinician')
  ).registerForPush('android');
  world.gateway.disabledPlatforms.add(2);
  await alert(world, [pat, sam]);
  await world.tick();
  expect([await fateOf(pat), await fateOf(sam)]).toMatchObject([
    { push: 'sent' },
    { push: 'failed' },
  ]);
});

test('with no gateway set, email still goes and the push is not called sent', async ({
  world,
}) => {
  await world.restart({ pushGatewayUrl: undefined });
  const pat = await aReader(world);
  await alert(world, [pat]);
  await world.tick();
  expect(await fateOf(pat)).toEqual({ email: 'sent', push: 'failed' });
});

test('a long text is cut, between characters, to what a phone will take', async ({
  world,
}) => {
  const pat = await aReader(world);
  await alert(world, [pat], { facilityName: '🏥'.repeat(1200) });
  await world.tick();
  expect(pat.takePushes()).toMatchObject([{ message: `${'🏥'.repeat(500)}…` }]);
});
