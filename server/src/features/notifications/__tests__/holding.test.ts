import { randomUUID } from 'node:crypto';
import { authRoutes } from '@mendshift/contract/auth';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { describe, expect } from 'vitest';
import { test, type Person, type World } from '#test';
import { markOpened } from '../mark-opened';
import {
  alert,
  aReader,
  chatNotice,
  criticalNotice,
  fateOf,
  fill,
  inboxOf,
  nothing,
  oneOfEach,
  received,
} from './fixtures';

const farOff = { start: '2028-01-05T14:00:00.000Z' };

async function alertSeveral(
  world: World,
  person: Person,
  times: number,
  options: Parameters<typeof alert>[2] = {},
) {
  const shiftIds = [];
  while (shiftIds.length < times)
    shiftIds.push(await alert(world, [person], options));
  await world.tick();
  return shiftIds;
}

describe('bursts', () => {
  test('the first three alerts in ten minutes go at once, and the rest as one when the ten minutes end', async ({
    world,
  }) => {
    const pat = await aReader(world);
    await world.watchMessages();
    await alertSeveral(world, pat, 2);
    await world.advance({ minutes: 4 });
    const [, ...held] = await alertSeveral(world, pat, 4);
    expect(received(pat)).toEqual({ emails: 3, pushes: 3 });
    expect(await inboxOf(pat)).toHaveLength(6);
    expect(await fateOf(pat)).toEqual({
      email: 'held_for_burst',
      push: 'held_for_burst',
    });

    await world.advance({ minutes: 5, seconds: 59 });
    expect(received(pat)).toEqual(nothing);
    await world.advance({ seconds: 1 });
    expect(pat.takePushes()).toMatchObject([
      { title: '3 new shifts fit your week', data: { link: '/find' } },
    ]);
    const emails = pat.takeEmails();
    expect(emails).toMatchObject([{ subject: '3 new shifts fit your week' }]);
    for (const shiftId of held)
      expect(emails[0]?.text).toContain(`/shifts/${shiftId}`);
    expect(await fateOf(pat)).toEqual({
      email: 'sent_in_summary',
      push: 'sent_in_summary',
    });

    await alertSeveral(world, pat, 3);
    expect(received(pat)).toEqual({ emails: 3, pushes: 3 });
  });

  test('urgent alerts are counted apart, and each person apart', async ({
    world,
  }) => {
    const [pat, sam] = [await aReader(world), await aReader(world)];
    await world.watchMessages();
    await alertSeveral(world, pat, 3);
    await alertSeveral(world, pat, 4, { urgent: true });
    await alert(world, [pat, sam], { urgent: true });
    await world.tick();
    expect([received(pat), received(sam)]).toEqual([
      { emails: 6, pushes: 6 },
      oneOfEach,
    ]);

    await world.advance({ minutes: 10 });
    expect(pat.takePushes()).toMatchObject([
      { title: '2 urgent shifts near you', priority: 'high' },
    ]);
    expect(pat.takeEmails()).toHaveLength(1);
  });

  test('what filled or was opened meanwhile is left out, and a lone alert goes as itself', async ({
    world,
  }) => {
    const pat = await aReader(world);
    await alertSeveral(world, pat, 3);
    await world.watchMessages();
    await fill(world, await alert(world, [pat]));
    await markOpened(world.db, pat.id, [await alert(world, [pat])], world.now);
    const stillOpen = await alert(world, [pat]);

    await world.advance({ minutes: 10 });
    expect(pat.takePushes()).toMatchObject([
      { data: { link: `/shifts/${stillOpen}` } },
    ]);
    expect(pat.takeEmails()).toHaveLength(1);
    expect(await fateOf(pat, 1)).toEqual({
      email: 'already_read',
      push: 'already_read',
    });
  });
});

describe('quiet hours', () => {
  const quietHours = { from: '22:00', to: '07:00' };

  test('hold a message until morning in her own zone, and say so', async ({
    world,
  }) => {
    const pat = await aReader(world, {
      timeZone: 'America/Los_Angeles',
      settings: { quietHours },
    });
    await world.watchMessages();
    await world.moveTo('2027-02-02T05:59:00Z');
    await alertSeveral(world, pat, 1);
    expect(received(pat)).toEqual(oneOfEach);

    await world.moveTo('2027-02-02T06:00:00Z');
    await alertSeveral(world, pat, 1);
    const params = { id: (await inboxOf(pat))[0]?.id ?? '' };
    const held = {
      status: 'held_for_quiet_hours',
      at: { date: '2027-02-02', time: '07:00', zoneLabel: 'PST' },
    };
    expect(
      await pat.call(notificationRoutes.explain, { params }),
    ).toMatchObject({ deliveries: [held, held] });

    await world.moveTo('2027-02-02T14:59:00Z');
    expect(received(pat)).toEqual(nothing);
    await world.moveTo('2027-02-02T15:00:00Z');
    expect(received(pat)).toEqual(oneOfEach);
  });

  test.for([
    {
      night: 'the clocks go forward',
      to: '07:00',
      at: '2027-03-14T04:00:00Z',
      ends: '2027-03-14T11:00:00Z',
    },
    {
      night: 'their end is skipped',
      to: '02:30',
      at: '2027-03-14T04:00:00Z',
      ends: '2027-03-14T07:30:00Z',
    },
    {
      night: 'the clocks go back',
      to: '07:00',
      at: '2027-11-07T03:00:00Z',
      ends: '2027-11-07T12:00:00Z',
    },
    {
      night: 'their end comes twice',
      to: '01:30',
      at: '2027-11-07T06:10:00Z',
      ends: '2027-11-07T06:30:00Z',
    },
  ])(
    'end on time on the night that $night',
    async ({ to, at, ends }, { world }) => {
      world.now = new Date(at);
      const pat = await aReader(world, {
        settings: { quietHours: { from: '22:00', to } },
      });
      await alertSeveral(world, pat, 1, farOff);
      await world.moveTo(new Date(Date.parse(ends) - 1000));
      expect(received(pat)).toEqual(nothing);
      await world.moveTo(ends);
      expect(received(pat)).toEqual(oneOfEach);
    },
  );

  test('never hold what is critical, and hold urgent alerts only if she says so', async ({
    world,
  }) => {
    const woken = await aReader(world, { settings: { quietHours } });
    const leftAlone = await aReader(world, {
      settings: { quietHours, wakeForUrgent: false },
    });
    await world.watchMessages();
    await world.moveTo('2027-02-02T08:00:00Z');
    await alert(world, [woken, leftAlone], { urgent: true });
    await world.tick();
    expect([received(woken), received(leftAlone)]).toEqual([
      oneOfEach,
      nothing,
    ]);

    await criticalNotice(world, [leftAlone]);
    await world.tick();
    expect(received(leftAlone)).toEqual(oneOfEach);
    await world.moveTo('2027-02-02T12:00:00Z');
    expect(received(leftAlone)).toEqual(oneOfEach);
  });

  test("gather the night's other news into one message", async ({ world }) => {
    const pat = await aReader(world, { settings: { quietHours } });
    await world.watchMessages();
    await world.moveTo('2027-02-02T08:00:00Z');
    await chatNotice(world, pat);
    await chatNotice(world, pat);
    await world.advance({ minutes: 5 });
    await world.moveTo('2027-02-02T12:00:00Z');
    expect(pat.takePushes()).toMatchObject([
      { title: '2 updates during your quiet hours' },
    ]);
    expect(pat.takeEmails()).toHaveLength(1);
  });

  test('let go of what they hold as soon as she ends them, on the channels that are still on', async ({
    world,
  }) => {
    const pat = await aReader(world, { settings: { quietHours } });
    await world.watchMessages();
    await world.moveTo('2027-02-02T08:00:00Z');
    await alertSeveral(world, pat, 1);
    await pat.call(authRoutes.updateMe, { body: { emailOn: false } });
    expect(await fateOf(pat)).toEqual({
      email: 'switched_off',
      push: 'held_for_quiet_hours',
    });

    await pat.call(notificationRoutes.updateSettings, {
      body: { quietHours: null },
    });
    await world.tick();
    expect(received(pat)).toEqual({ emails: 0, pushes: 1 });
  });
});

describe('the daily digest', () => {
  test("brings the day's new shifts as one message at her hour, and leaves urgent ones instant", async ({
    world,
  }) => {
    const pat = await aReader(world, { settings: { digestAt: '07:00' } });
    await world.watchMessages();
    await alertSeveral(world, pat, 5);
    await world.advance({ hours: 12 });
    await alertSeveral(world, pat, 1);
    expect(await fateOf(pat)).toEqual({
      email: 'held_for_digest',
      push: 'held_for_digest',
    });
    await alertSeveral(world, pat, 1, { urgent: true });
    expect(received(pat)).toEqual(oneOfEach);

    await world.moveTo('2027-02-02T12:00:00Z');
    expect(pat.takePushes()).toMatchObject([
      { title: '6 new shifts fit your week' },
    ]);
    expect(pat.takeEmails()).toMatchObject([
      { text: expect.stringContaining('daily digest') },
    ]);
    await world.advance({ days: 1 });
  });

  test('stays one message when it is larger than a batch and two servers send it', async ({
    world,
  }) => {
    const pat = await aReader(world, { settings: { digestAt: '07:00' } });
    const second = await world.startServer();
    await world.watchMessages();
    await alertSeveral(world, pat, 105);

    world.now = new Date('2027-02-02T12:00:00Z');
    await Promise.all([world.tick(), second.tick()]);
    expect(pat.takePushes()).toHaveLength(1);
    const emails = pat.takeEmails();
    expect(emails).toMatchObject([{ subject: '105 new shifts fit your week' }]);
    expect(emails[0]?.text?.match(/\/shifts\//g)).toHaveLength(10);
  });
});

describe('chat', () => {
  test('is emailed only if still unread after five minutes, and once until read', async ({
    world,
  }) => {
    const pat = await aReader(world);
    const threadId = randomUUID();
    await world.watchMessages();
    await chatNotice(world, pat, threadId);
    await chatNotice(world, pat, threadId);
    await world.advance({ minutes: 4 });
    expect(received(pat)).toEqual({ emails: 0, pushes: 2 });
    await world.advance({ minutes: 1 });
    expect(received(pat)).toEqual({ emails: 1, pushes: 0 });

    await chatNotice(world, pat, threadId);
    await world.advance({ hours: 1 });
    expect(received(pat)).toEqual({ emails: 0, pushes: 1 });
    expect(await fateOf(pat)).toEqual({
      email: 'already_emailed',
      push: 'sent',
    });

    await markOpened(world.db, pat.id, [threadId], world.now);
    await chatNotice(world, pat, threadId);
    await world.advance({ minutes: 5 });
    expect(received(pat)).toEqual(oneOfEach);
  });

  test('is not emailed when read in time', async ({ world }) => {
    const pat = await aReader(world);
    const threadId = randomUUID();
    await chatNotice(world, pat, threadId);
    await world.watchMessages();
    await markOpened(world.db, pat.id, [threadId], world.now);
    await world.advance({ minutes: 5 });
    expect(await fateOf(pat)).toEqual({ email: 'already_read', push: 'sent' });
  });
});
