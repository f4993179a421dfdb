import { clientFrames } from '@mendshift/contract/realtime';
import { expect } from 'vitest';
import { test, type World } from '#test';
import { say } from '#test/scenarios/chat';
import { aClinician, aFacility } from '#test/scenarios/people';
import { TestSocket } from '#test/socket';
import { routeTable, servedNames } from './route-table';
import { secrets, setScene } from './scene';

const otherPeople = (world: World) =>
  Promise.all([aClinician(world), aFacility(world), world.signIn('admin')]);

test('every route answers a stranger, another clinician, another facility and an admin as the table says', async ({
  world,
}) => {
  const table = routeTable(await setScene(world));
  const others = await otherPeople(world);
  expect(
    table.map(({ name }) => name).sort(),
    'the table must list every route',
  ).toEqual(servedNames.toSorted());

  for (const { name, route, answers, input } of table) {
    const replies = [await world.stranger.attempt(route, input)];
    // On a new device each time, since one of the routes signs out.
    for (const { user } of others)
      replies.push(
        await (await world.signIn(user.role, user)).attempt(route, input),
      );

    expect
      .soft(
        replies.map(({ status }) => (status < 300 ? 200 : status)),
        name,
      )
      .toEqual(answers);
    const told = replies[1].bytes.toString() + replies[2].bytes.toString();
    expect
      .soft(
        Object.values(secrets).filter((secret) => told.includes(secret)),
        name,
      )
      .toEqual([]);
  }
});

test('every socket event answers them as the table says, and they overhear nothing', async ({
  world,
}) => {
  const { thread, people } = await setScene(world);
  const table = {
    auth: [{ token: 'not-a-token' }, 'refused', { code: 'unreadable_request' }],
    ping: [{}, 'pong', { now: world.now.toISOString() }],
    'message.send': [
      { threadId: thread.id, body: 'Hello', clientId: 'one' },
      'refused',
      { code: 'not_found', clientId: 'one' },
    ],
  } as const;
  expect(Object.keys(table), 'the table must list every event').toEqual(
    Object.keys(clientFrames),
  );

  const sockets = await Promise.all(
    (await otherPeople(world)).map((person) => person.openSocket()),
  );
  await say(people.clinician, thread, secrets.message);
  for (const [event, [data, answer, expected]] of Object.entries(table)) {
    const stranger = await TestSocket.open(world.url);
    stranger.send(event, data);
    expect([await stranger.closed, stranger.frames], event).toEqual([4401, []]);
    for (const socket of sockets) {
      socket.send(event, data);
      expect(await socket.next(answer), event).toMatchObject(expected);
    }
  }
  expect(JSON.stringify(sockets.map(({ frames }) => frames))).not.toContain(
    thread.id,
  );
});
