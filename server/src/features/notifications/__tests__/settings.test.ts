import { authRoutes } from '@mendshift/contract/auth';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { expect } from 'vitest';
import { test } from '#test';
import { alert, aReader, fateOf, oneOfEach, received } from './fixtures';

const { getSettings, updateSettings, sendTest } = notificationRoutes;

test('everything is on and nothing is held until she says otherwise', async ({
  world,
}) => {
  const verifier = await world.signIn('admin', { timeZone: 'America/Chicago' });
  expect(await verifier.call(getSettings)).toEqual({
    topics: [{ topic: 'account', email: true, push: true }],
    quietHours: null,
    wakeForUrgent: true,
    digestAt: null,
    reminderLeadMinutes: null,
    timeZone: 'America/Chicago',
    zoneLabel: 'CST',
  });
});

test('changes made at the same moment all stay', async ({ world }) => {
  const pat = await aReader(world);
  await Promise.all([
    pat.call(updateSettings, {
      body: { topics: [{ topic: 'chat', email: false }] },
    }),
    pat.call(updateSettings, {
      body: { topics: [{ topic: 'reminders', email: false, push: false }] },
    }),
    pat.call(updateSettings, { body: { digestAt: '7:30' } }),
  ]);
  const { topics, digestAt } = await pat.call(updateSettings, {
    body: { topics: [{ topic: 'reminders', email: true }] },
  });

  expect(digestAt).toBe('07:30');
  expect(topics.filter(({ email, push }) => !email || !push)).toEqual([
    { topic: 'reminders', email: true, push: false },
    { topic: 'chat', email: false, push: true },
  ]);
});

test('a topic can be off on one channel, and is read when sending', async ({
  world,
}) => {
  const pat = await aReader(world);
  await world.watchMessages();
  await alert(world, [pat], { urgent: true });
  await alert(world, [pat]);
  await pat.call(updateSettings, {
    body: { topics: [{ topic: 'new_shifts', push: false }] },
  });
  await world.tick();

  expect(received(pat)).toEqual({ emails: 2, pushes: 1 });
  expect(await fateOf(pat)).toEqual({ email: 'sent', push: 'topic_off' });
});

test('settings that make no sense are refused with the cause', async ({
  world,
}) => {
  const pat = await aReader(world);
  const fieldsOf = async (body: object) =>
    (await pat.refusal(updateSettings, { body })).fields;

  expect(await fieldsOf({ quietHours: { from: '07:00', to: '7:00' } })).toEqual(
    {
      'quietHours.to': 'Choose an end that differs from the start.',
    },
  );
  expect(await fieldsOf({ reminderLeadMinutes: 29 })).toEqual({
    reminderLeadMinutes: 'Use 30 or more.',
  });
  expect(await fieldsOf({ reminderLeadMinutes: 120 })).toEqual({
    reminderLeadMinutes:
      'You are already reminded 24 hours and 2 hours before.',
  });
});

test('her own lead time is dated when it changes, and only then', async ({
  world,
}) => {
  const pat = await aReader(world, { settings: { reminderLeadMinutes: 45 } });
  const firstSetAt = world.now;
  const setAtAfter = async (reminderLeadMinutes: number | null) => {
    await pat.call(updateSettings, { body: { reminderLeadMinutes } });
    return (
      await world.db
        .selectFrom('notificationSettings')
        .selectAll()
        .executeTakeFirstOrThrow()
    ).reminderLeadSetAt;
  };
  await world.advance({ hours: 1 });

  expect(await setAtAfter(45)).toEqual(firstSetAt);
  expect(await setAtAfter(60)).toEqual(world.now);
  expect(await setAtAfter(null)).toBeNull();
});

test('a test comes during quiet hours, obeys the switches, and is limited', async ({
  world,
}) => {
  const pat = await aReader(world, {
    settings: { quietHours: { from: '08:00', to: '16:00' } },
  });
  const socket = await pat.openSocket();
  await world.watchMessages();
  const { id } = await pat.call(sendTest);
  await world.tick();
  expect(await socket.next('notification.new')).toMatchObject({
    id,
    banner: true,
  });
  expect(await socket.next('data.changed')).toEqual({
    resources: ['notifications'],
  });
  expect(received(pat)).toEqual(oneOfEach);

  await pat.call(authRoutes.updateMe, {
    body: { emailOn: false, pushOn: false },
  });
  await pat.call(sendTest);
  await pat.call(sendTest);
  expect(await pat.refusal(sendTest)).toMatchObject({
    status: 429,
    code: 'tests_used',
  });
  await world.advance({ minutes: 10 });
  await pat.call(sendTest);
});
