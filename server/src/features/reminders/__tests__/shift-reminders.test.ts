import {
  applicationRoutes,
  bookingRoutes,
  myShiftsRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { notificationRoutes } from '@mendshift/contract/notifications';
import type { PostingInput } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { test, type World } from '#test';
import { book, daysOf } from '#test/scenarios/bookings';
import { aClinician, aFacility } from '#test/scenarios/people';
import { contract, postShift } from '#test/scenarios/postings';
import { expectSentAt, inboxOf } from './helpers';

// The usual shift starts at 14:00Z on Wed 10 Feb.
const dayBefore = '2027-02-09T14:00Z';
const twoHoursBefore = '2027-02-10T12:00Z';
const justStarted = '2027-02-10T14:01Z';

async function aBooking(world: World, posting: Partial<PostingInput> = {}) {
  const [facility, dana] = await Promise.all([
    aFacility(world),
    aClinician(world),
  ]);
  const shift = await postShift(facility, {
    arrivalNotes: 'Park in lot B.',
    ...posting,
  });
  const application = await book(facility, await dana.registerForPush(), shift);
  await world.tick();
  dana.takeEmails();
  dana.takePushes();
  return { facility, dana, application, params: { id: shift.id } };
}

test('a reminder reaches the inbox, the socket, email and push with all she needs to arrive', async ({
  world,
}) => {
  const { dana } = await aBooking(world);
  const socket = await dana.openSocket();
  await world.watchMessages();
  await world.moveTo(dayBefore);

  const [[row], emails, pushes] = [
    await inboxOf(dana),
    dana.takeEmails(),
    dana.takePushes(),
  ];
  expect(await socket.next('notification.new')).toBeDefined();
  expect(row).toMatchObject({
    kind: 'reminder',
    title: 'Your shift is Wednesday at 9:00 AM',
  });
  expect(emails.map(({ subject }) => subject)).toEqual([
    'Wed, Feb 10, 9:00 AM EST: your shift at Cedar Bend Rehab',
  ]);
  expect(pushes.map(({ title }) => title)).toEqual([
    'Your shift is Wednesday at 9:00 AM EST',
  ]);
  for (const text of [row.body, emails[0].text, pushes[0].message]) {
    for (const fact of [
      '9:00 AM–5:00 PM',
      '10 Example Road, New York, NY 10001',
      '(212) 555-0100',
      '$60/hr · est. $480',
      'Park in lot B.',
    ])
      expect(text).toContain(fact);
  }
  for (const answer of ['confirmed', 'late', 'cant'])
    expect(emails[0].html).toContain(`${row.link}?answer=${answer}`);
});

test('lead times are elapsed time across a change of the clocks', async ({
  world,
}) => {
  const { dana } = await aBooking(world, {
    date: '2027-03-14',
    startTime: '07:00',
  });
  await expectSentAt(
    dana,
    'shift_reminder',
    ['2027-03-13T11:00Z', '2027-03-14T09:00Z'],
    '2027-03-14T11:00Z',
  );
});

test.for([
  { acceptedAt: '2027-02-09T20:00Z', reminders: [twoHoursBefore] },
  { acceptedAt: '2027-02-10T13:00Z', reminders: [] },
])(
  'accepting at $acceptedAt skips the reminders already due',
  async ({ acceptedAt, reminders }, { world }) => {
    world.now = new Date(acceptedAt);
    const { dana } = await aBooking(world);
    await expectSentAt(dana, 'shift_reminder', reminders, justStarted);
  },
);

test('cancelling a minute before a reminder stops it, and drops the one waiting on a retry', async ({
  world,
}) => {
  const { facility, dana, params } = await aBooking(world);
  world.mail.state = 'down';
  await world.moveTo(dayBefore);
  await world.moveTo('2027-02-10T11:59Z');
  await facility.call(postingChangeRoutes.cancelShift, { params });
  world.mail.state = 'up';
  await world.moveTo('2027-02-10T11:59:30Z');
  await dana.call(notificationRoutes.markAllRead);
  for (const time of [twoHoursBefore, '2027-02-10T13:30Z'])
    await world.moveTo(time);

  expect(dana.takeEmails().map(({ subject }) => subject)).toEqual([
    expect.stringMatching(/cancelled/i),
  ]);
  expect(await inboxOf(dana)).toMatchObject([{ stale: 'cancelled' }]);
});

test('moving a shift moves its reminders', async ({ world }) => {
  const { facility, dana, params } = await aBooking(world);
  await world.moveTo(dayBefore);
  await world.advance({ hours: 1 });
  await facility.call(postingChangeRoutes.editShift, {
    params,
    body: { date: '2027-02-12' },
  });
  for (const time of [twoHoursBefore, '2027-02-11T14:00Z', '2027-02-12T12:00Z'])
    await world.moveTo(time);
  expect(
    (await inboxOf(dana)).map(({ createdAt }) => createdAt.slice(5, 16)),
  ).toEqual(['02-09T14:00', '02-11T14:00', '02-12T12:00']);
});

test('a released clinician is not reminded', async ({ world }) => {
  const { facility, dana, application } = await aBooking(world);
  await facility.call(applicationRoutes.release, {
    params: { id: application.id },
  });
  await expectSentAt(dana, 'shift_reminder', [], twoHoursBefore);
});

test.for([
  { backAt: '2027-02-10T12:30Z', count: 1 },
  { backAt: justStarted, count: 0 },
])(
  'after downtime until $backAt she gets $count',
  async ({ backAt, count }, { world }) => {
    const { dana } = await aBooking(world);
    await world.moveTo('2027-02-09T13:00Z');
    await world.moveTo(backAt);
    await world.advance({ minutes: 1 });
    expect([
      (await inboxOf(dana)).length,
      dana.takeEmails().length,
      dana.takePushes().length,
    ]).toEqual([count, count, count]);
  },
);

test('two servers that restart as a reminder falls due send it once', async ({
  world,
}) => {
  const { dana } = await aBooking(world);
  world.now = new Date(dayBefore);
  for (let start = 0; start < 2; start++) {
    const [second] = await Promise.all([world.startServer(), world.restart()]);
    await Promise.all([second.tick(), world.tick()]);
    await second.stop();
  }
  expect([
    (await inboxOf(dana)).length,
    dana.takeEmails().length,
    dana.takePushes().length,
  ]).toEqual([1, 1, 1]);
});

test('a reminder goes, on the socket too, after PostgreSQL drops every connection', async ({
  world,
}) => {
  const { dana } = await aBooking(world);
  const socket = await dana.openSocket();
  await world.moveTo('2027-02-09T13:59Z');
  await world.dropDatabaseConnections();
  await socket.next('ready');
  await world.moveTo(dayBefore);
  expect(JSON.stringify(await socket.next('notification.new'))).toContain(
    'shift_reminder',
  );
  expect(dana.takeEmails()).toHaveLength(1);
});

test('on a contract, only a day after a day off has the 24-hour reminder', async ({
  world,
}) => {
  const { dana, application } = await aBooking(world, {
    ...contract,
    date: '2027-02-08',
    endDate: '2027-02-11',
  });
  const wednesday = (await daysOf(dana, application))[2];
  await dana.call(bookingRoutes.callOutDay, { params: { id: wednesday.id } });
  const times = ['07T13', '08T11', '09T11', '10T13', '11T11'].map(
    (time) => `2027-02-${time}:00Z`,
  );
  await expectSentAt(dana, 'shift_reminder', times, '2027-02-11T13:00Z');
});

test('her own lead time adds a reminder, and her card lists those to come', async ({
  world,
}) => {
  const { dana } = await aBooking(world);
  await dana.call(notificationRoutes.updateSettings, {
    body: { reminderLeadMinutes: 45 },
  });
  const { items } = await dana.call(myShiftsRoutes.listMyBookings);
  const promised = items[0].reminders.map(({ at }) => at);
  expect(promised.map((at) => at.slice(8, 16))).toEqual([
    '09T14:00',
    '10T12:00',
    '10T13:15',
  ]);
  await expectSentAt(dana, 'shift_reminder', promised, justStarted);
});

test('a lead time that has passed when she chooses it sends nothing', async ({
  world,
}) => {
  const { dana } = await aBooking(world);
  world.now = new Date('2027-02-09T10:00Z');
  await dana.call(notificationRoutes.updateSettings, {
    body: { reminderLeadMinutes: 2880 },
  });
  await expectSentAt(
    dana,
    'shift_reminder',
    [dayBefore, twoHoursBefore],
    justStarted,
  );
});
