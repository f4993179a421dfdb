import { authRoutes } from '@mendshift/contract/auth';
import {
  notificationRoutes,
  type InboxFilter,
} from '@mendshift/contract/notifications';
import { expect } from 'vitest';
import { test, type Person } from '#test';
import { markOpened } from '../mark-opened';
import {
  alert,
  aReader,
  chatNotice,
  criticalNotice,
  inboxOf,
} from './fixtures';

const { list, countUnread, markRead, markAllRead, explain } =
  notificationRoutes;

const unreadOf = async (person: Person) =>
  (await person.call(countUnread)).count;

test('a row is in the language and zone that its reader has now', async ({
  world,
}) => {
  const pat = await aReader(world);
  const shiftId = await alert(world, [pat]);
  expect(await inboxOf(pat)).toMatchObject([
    {
      userId: pat.id,
      kind: 'new_shift',
      refId: shiftId,
      read: false,
      createdAt: '2027-02-01T15:00:00.000Z',
      time: '10:00',
      body: 'Cedar Bend Rehab · Wed, Feb 10 · 9:00 AM–5:00 PM',
      link: `/shifts/${shiftId}`,
      stale: null,
    },
  ]);

  await pat.call(authRoutes.updateMe, {
    body: { language: 'es', timeZone: 'America/Los_Angeles' },
  });
  expect(await inboxOf(pat)).toMatchObject([
    {
      time: '07:00',
      body: 'Cedar Bend Rehab · mié 10 feb · 9:00 a.m.–5:00 p.m. EST',
    },
  ]);
});

test('pages run newest first with no repeat or gap, though more arrive between them', async ({
  world,
}) => {
  const pat = await aReader(world);
  const shiftIds = [];
  for (let count = 0; count < 5; count++)
    shiftIds.unshift(await alert(world, [pat]));

  const first = await pat.call(list, { query: { limit: 3 } });
  await alert(world, [pat]);
  const second = await pat.call(list, {
    query: { limit: 3, cursor: first.nextCursor ?? '' },
  });

  expect([...first.items, ...second.items].map(({ refId }) => refId)).toEqual(
    shiftIds,
  );
  expect(second.nextCursor).toBeNull();
  expect(await pat.refusal(list, { query: { cursor: 'x' } })).toMatchObject({
    status: 400,
  });
});

test('filters narrow the inbox', async ({ world }) => {
  const pat = await aReader(world);
  const opened = await alert(world, [pat]);
  await alert(world, [pat], { urgent: true });
  await chatNotice(world, pat);
  await markOpened(world.db, pat.id, [opened], world.now);
  const kindsIn = async (filter: InboxFilter) =>
    (await pat.call(list, { query: { filter } })).items.map(({ kind }) => kind);

  expect(await kindsIn('unread')).toEqual(['chat', 'urgent']);
  expect(await kindsIn('shifts')).toEqual(['urgent', 'new_shift']);
  expect(await kindsIn('chat')).toEqual(['chat']);
  expect(await kindsIn('reminders')).toEqual([]);
});

test('reading on one device clears the badge on another', async ({ world }) => {
  const phone = await aReader(world);
  const laptop = await world.signIn('clinician', { email: phone.email });
  const socket = await laptop.openSocket();
  await alert(world, [phone]);
  const { id } = await socket.next('notification.new');
  expect(await unreadOf(laptop)).toBe(1);

  await phone.call(markRead, { params: { id } });
  expect(await socket.next('data.changed')).toEqual({
    resources: ['notifications'],
  });
  expect(await unreadOf(laptop)).toBe(0);
});

test('marking all read leaves one that came after the list was loaded', async ({
  world,
}) => {
  const [pat, sam] = [await aReader(world), await aReader(world)];
  await alert(world, [pat, sam]);
  await alert(world, [pat]);
  const [newest] = await inboxOf(pat);
  await alert(world, [pat]);

  await pat.call(markAllRead, { body: { throughId: newest?.id } });
  expect(await unreadOf(pat)).toBe(1);
  await pat.call(markAllRead);
  expect([await unreadOf(pat), await unreadOf(sam)]).toEqual([0, 1]);
});

test("another person's notification is not found", async ({ world }) => {
  const [pat, sam] = [await aReader(world), await aReader(world)];
  await alert(world, [pat]);
  const params = { id: (await inboxOf(pat))[0]?.id ?? '' };

  expect(await inboxOf(sam)).toEqual([]);
  expect(await sam.refusal(markRead, { params })).toMatchObject({
    status: 404,
  });
  expect(await sam.refusal(explain, { params })).toMatchObject({ status: 404 });
  expect(
    await pat.refusal(explain, { params: { id: '9'.repeat(30) } }),
  ).toMatchObject({ status: 404 });
});

test("a new row reaches all of its reader's devices, whichever server holds them, and nobody else's", async ({
  world,
}) => {
  const [pat, ana, sam] = [
    await aReader(world),
    await aReader(world, { language: 'es' }),
    await aReader(world),
  ];
  const second = await world.startServer();
  const [here, there, anas, sams] = await Promise.all([
    pat.openSocket(),
    pat.on(second).openSocket(),
    ana.on(second).openSocket(),
    sam.openSocket(),
  ]);
  await alert(world, [pat, ana]);

  const frameOf = async (person: Person) => ({
    ...(await inboxOf(person))[0],
    banner: true,
    resources: [],
  });
  expect(await here.next('notification.new')).toEqual(await frameOf(pat));
  expect(await there.next('notification.new')).toEqual(await frameOf(pat));
  expect(await anas.next('notification.new')).toEqual(await frameOf(ana));
  await criticalNotice(world, [sam]);
  expect(await sams.next('notification.new')).toMatchObject({
    event: 'test_requested',
  });
});

test('a row raises no banner where a push would not have come', async ({
  world,
}) => {
  const [switchedOff, topicOff, asleep, onDigest, busy] = await Promise.all([
    aReader(world),
    aReader(world, {
      settings: { topics: [{ topic: 'new_shifts', push: false }] },
    }),
    aReader(world, {
      settings: { quietHours: { from: '08:00', to: '16:00' } },
    }),
    aReader(world, { settings: { digestAt: '07:00' } }),
    aReader(world),
  ]);
  await switchedOff.call(authRoutes.updateMe, { body: { pushOn: false } });
  for (let count = 0; count < 3; count++) await alert(world, [busy]);
  const people = [switchedOff, topicOff, asleep, onDigest, busy];
  const sockets = await Promise.all(
    people.map((person) => person.openSocket()),
  );

  const shiftId = await alert(world, people);
  for (const socket of sockets)
    expect(
      await socket.next('notification.new', ({ refId }) => refId === shiftId),
    ).toMatchObject({ banner: false });
});
