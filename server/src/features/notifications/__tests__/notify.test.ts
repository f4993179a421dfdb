import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { transact } from '#platform/db/transact';
import { test } from '#test';
import { catalogue } from '../catalogue';
import { settingsEvents } from '../catalogue/settings';
import { notify, notifyEach } from '../notify';
import { dropUnsent } from '../retract';
import {
  aCrowd,
  alert,
  aReader,
  criticalNotice,
  fateOf,
  fill,
  inboxOf,
  oneOfEach,
  received,
} from './fixtures';

const { testRequested } = settingsEvents;

test('no two events share a name', () => {
  const names = catalogue.map(({ name }) => name);
  expect(names).toEqual([...new Set(names)]);
});

test('a change that is rolled back tells nobody', async ({ world }) => {
  const pat = await aReader(world);
  await world.watchMessages();
  const change = transact(world.services, async (tx) => {
    await notify(tx, testRequested, { to: [pat.id], refId: pat.id, data: {} });
    throw new Error('refused');
  });
  await expect(change).rejects.toThrow('refused');
  expect(await inboxOf(pat)).toEqual([]);
});

test('a key that is used again tells only those who are new, and what is unsent takes the new facts', async ({
  world,
}) => {
  const [pat, sam] = [await aReader(world), await aReader(world)];
  await world.watchMessages();
  const id = await alert(world, [pat, pat], { key: 'posting' });
  await alert(world, [pat, sam], { key: 'posting', id, hourlyRate: 75 });
  await world.tick();

  for (const person of [pat, sam]) {
    expect(await inboxOf(person)).toHaveLength(1);
    expect(person.takePushes()).toHaveLength(1);
    expect(person.takeEmails()).toMatchObject([
      { subject: expect.stringContaining('$75/hr') },
    ]);
  }
});

test('many events of their own are written once each, even by two servers at a time', async ({
  world,
}) => {
  const pat = await aReader(world);
  const socket = await pat.openSocket();
  const occurrences = [...(await aCrowd(world, 600)), pat].map(({ id }) => ({
    userId: id,
    refId: id,
    key: id,
    data: {},
  }));
  const write = () =>
    transact(world.services, (tx) =>
      notifyEach(tx, testRequested, occurrences),
    );

  expect((await Promise.all([write(), write()])).sort()).toEqual([0, 601]);
  expect(await socket.next('notification.new')).toMatchObject({
    refId: pat.id,
  });
});

test('an account deleted during a fan-out is left out, and the others are told', async ({
  world,
}) => {
  const [pat, leaver] = [await aReader(world), await aReader(world)];
  const deletion = await world.db.startTransaction().execute();
  await deletion.deleteFrom('users').where('id', '=', leaver.id).execute();

  const told = criticalNotice(world, [pat, leaver]);
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await waiting.execute(world.db)).rows, {
      timeout: 15_000,
    })
    .toHaveLength(1);
  await deletion.commit().execute();

  expect(await told).toBe(1);
  expect(await inboxOf(pat)).toHaveLength(1);
});

test('an alert for a posting that has since filled is not sent, and its open inbox row says so', async ({
  world,
}) => {
  const pat = await aReader(world);
  const socket = await pat.openSocket();
  await world.watchMessages();
  await fill(world, await alert(world, [pat]));
  await world.tick();

  expect(await socket.next('data.changed')).toEqual({
    resources: ['notifications'],
  });
  expect(await inboxOf(pat)).toMatchObject([{ stale: 'filled' }]);
  expect(await fateOf(pat)).toEqual({ email: 'stale', push: 'stale' });
});

test('an alert is not sent once its shift has started', async ({ world }) => {
  const pat = await aReader(world);
  await world.watchMessages();
  await alert(world, [pat]);
  await world.moveTo('2027-02-10T14:00:00Z');
  expect(await inboxOf(pat)).toMatchObject([{ stale: 'expired' }]);
});

test('an unsent alert can be dropped for one person and kept for another', async ({
  world,
}) => {
  const [pat, sam] = [await aReader(world), await aReader(world)];
  await world.watchMessages();
  const refIds = [await alert(world, [pat, sam])];
  await transact(world.services, (tx) =>
    dropUnsent(tx, { refIds, events: ['new_shift'], except: [sam.id] }),
  );
  await world.tick();

  expect(received(sam)).toEqual(oneOfEach);
  expect(await fateOf(pat)).toEqual({ email: 'stale', push: 'stale' });
});

test('notifications are forgotten 90 days after they were made or expired, deliveries and all', async ({
  world,
}) => {
  const crowd = await aCrowd(world, 2);
  const left = async (
    table: 'events' | 'notifications' | 'deliveries' | 'alertBursts',
  ) => (await world.db.selectFrom(table).selectAll().execute()).length;
  await criticalNotice(world, crowd);
  await alert(world, crowd, { id: randomUUID() });

  await world.advance({ days: 89 });
  expect(await left('notifications')).toBe(4);
  expect(await left('alertBursts')).toBe(0);
  await world.advance({ days: 2 });
  expect(await left('notifications')).toBe(2);
  await world.advance({ days: 9 });
  expect([
    await left('events'),
    await left('notifications'),
    await left('deliveries'),
  ]).toEqual([0, 0, 0]);
});

test('deleting an account deletes what was waiting for it', async ({
  world,
}) => {
  const pat = await aReader(world);
  await world.watchMessages();
  await alert(world, [pat]);
  await world.db.deleteFrom('users').where('id', '=', pat.id).execute();
  expect(await world.db.selectFrom('deliveries').selectAll().execute()).toEqual(
    [],
  );
});

test('a server whose clock is a little behind still sends at once', async ({
  world,
}) => {
  const pat = await aReader(world);
  await alert(world, [pat]);
  await world.advance({ seconds: -2 });
  expect(received(pat)).toEqual(oneOfEach);
});
