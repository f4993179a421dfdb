import { chatRoutes, type Thread } from '@mendshift/contract/chat';
import { expect } from 'vitest';
import { test } from '#test';
import type { Person } from '#test/person';
import { aThread, say } from '#test/scenarios/chat';
import { aClinician, aFacility } from '#test/scenarios/people';
import type { World } from '#test/world';

async function aConversation(world: World) {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  return { facility, dana, thread: await aThread(facility, dana) };
}

async function history(reader: Person, thread: Thread) {
  const { items } = await reader.call(chatRoutes.listMessages, {
    params: thread,
  });
  return items.map(({ body }) => body).reverse();
}

async function unread(reader: Person, thread: Thread) {
  return (await reader.call(chatRoutes.getThread, { params: thread })).unread[
    reader.id
  ];
}

function readThrough(reader: Person, thread: Thread, through: number) {
  return reader.call(chatRoutes.markThreadRead, {
    params: thread,
    body: { through },
  });
}

test('a message reaches the other side on another server, as typed', async ({
  world,
}) => {
  const { facility, dana, thread } = await aConversation(world);
  const listener = await facility.on(await world.startServer()).openSocket();

  (await dana.openSocket()).send('message.send', {
    threadId: thread.id,
    body: ' <b>Hola</b>\r\n執照 😀 ',
  });

  expect(await listener.next('message.new')).toMatchObject({
    senderId: dana.id,
    body: '<b>Hola</b>\n執照 😀',
    number: 1,
  });
  expect(await listener.next('thread.update')).toMatchObject({
    name: dana.user.name,
    unread: { [facility.id]: 1, [dana.id]: 0 },
  });
  expect(
    await listener.next('notification.new', ({ kind }) => kind === 'chat'),
  ).toMatchObject({ link: `/chat/${thread.id}` });
});

test('a resend is stored once, and the same words typed again make a second message', async ({
  world,
}) => {
  const { facility, dana, thread } = await aConversation(world);
  const counts = [];
  for (const clientId of ['first', 'first', 'second']) {
    const socket = await dana.openSocket();
    socket.send('message.send', {
      threadId: thread.id,
      body: 'On my way',
      clientId,
    });
    expect(await socket.next('message.new')).toMatchObject({ clientId });
    counts.push(await unread(facility, thread));
  }

  expect(counts).toEqual([1, 1, 2]);
  expect(await history(facility, thread)).toEqual(['On my way', 'On my way']);
});

test('messages queued offline follow those that came meanwhile, which stay unread', async ({
  world,
}) => {
  const { facility, dana, thread } = await aConversation(world);
  await say(facility, thread, 'F1', 'F2');
  await say(dana, thread, 'C1', 'C2');

  for (const reader of [dana, facility]) {
    expect(await history(reader, thread)).toEqual(['F1', 'F2', 'C1', 'C2']);
    expect(await unread(reader, thread)).toBe(2);
  }
});

test('both sides writing at once are numbered and paged without a gap', async ({
  world,
}) => {
  const { facility, dana, thread } = await aConversation(world);
  const bodies = Array.from({ length: 12 }, (_, index) => String(index));
  await Promise.all([
    say(facility, thread, ...bodies),
    say(dana, thread, ...bodies),
  ]);

  const first = await dana.call(chatRoutes.listMessages, { params: thread });
  const second = await dana.call(chatRoutes.listMessages, {
    params: thread,
    query: { cursor: first.nextCursor ?? '' },
  });

  expect([...first.items, ...second.items].map(({ number }) => number)).toEqual(
    Array.from({ length: 24 }, (_, index) => 24 - index),
  );
  expect(second.nextCursor).toBeNull();
});

test('reading on one phone clears both, and never a message that she has not seen', async ({
  world,
}) => {
  const { facility, dana, thread } = await aConversation(world);
  await say(facility, thread, '1', '2', '3');
  const otherPhone = await (
    await world.signIn('clinician', { email: dana.email })
  ).openSocket();

  await readThrough(dana, thread, 3);
  await otherPhone.next(
    'thread.update',
    (update) => update.unread[dana.id] === 0,
  );
  await say(facility, thread, '4');
  await otherPhone.next(
    'thread.update',
    (update) => update.unread[dana.id] === 1,
  );

  await Promise.all([readThrough(dana, thread, 4), say(facility, thread, '5')]);
  await readThrough(dana, thread, 2);
  expect(await unread(dana, thread)).toBe(1);
  expect(
    await facility.call(chatRoutes.getThread, { params: thread }),
  ).toMatchObject({ seenThrough: 4 });
});

test('a message has 1 to 2,000 characters', async ({ world }) => {
  const { dana, thread } = await aConversation(world);
  const socket = await dana.openSocket();

  for (const body of [' \n', 'x'.repeat(2001), 'a\0b']) {
    socket.send('message.send', { threadId: thread.id, body, clientId: 'bad' });
    expect(await socket.next('refused')).toMatchObject({
      clientId: 'bad',
      fields: { body: expect.any(String) },
    });
  }
  await say(dana, thread, '執'.repeat(2000));
  expect(await history(dana, thread)).toEqual(['執'.repeat(2000)]);
});

test('an unread chat is emailed once, after five minutes, and no channel carries its text', async ({
  world,
}) => {
  const { facility, dana, thread } = await aConversation(world);
  await dana.registerForPush();
  await world.watchMessages();

  await say(
    facility,
    thread,
    'Mr. Quillfeather is in room 4',
    'He is on oxygen',
  );
  await world.advance({ minutes: 4 });
  const pushes = dana.takePushes();
  expect(dana.takeEmails()).toEqual([]);
  await world.advance({ minutes: 2 });
  const emails = dana.takeEmails();
  expect([pushes.length, emails.length]).toEqual([2, 1]);
  expect(JSON.stringify([pushes, emails])).not.toMatch(/Quillfeather|oxygen/);

  await say(facility, thread, 'Thanks');
  await world.tick();
  await readThrough(dana, thread, 3);
  await world.advance({ minutes: 10 });
  expect([dana.takePushes().length, dana.takeEmails().length]).toEqual([1, 0]);
});
