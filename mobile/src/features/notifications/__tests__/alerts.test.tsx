import { beforeEach, expect, test } from '@jest/globals';
import {
  notificationRoutes as routes,
  topics,
  type Notification,
  type NotificationSettings,
} from '@mendshift/contract/notifications';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  anId,
  clinician,
  createFakeServer,
  openApp,
  type FakeServer,
} from '#test';
import type { PushChannel, PushMessage } from '@/services/push';

const urgent: Notification = {
  id: '12',
  userId: clinician.id,
  kind: 'urgent',
  event: 'urgent_shift',
  refId: anId(30),
  read: false,
  createdAt: '2027-02-01T18:30:00Z',
  date: '2027-02-01',
  time: '10:30',
  title: 'Urgent PT shift, $74/hr',
  body: 'Lakeview Medical',
  link: '/about',
  icon: 'zap',
  tone: 'danger',
  changes: [],
  action: null,
  stale: null,
};
const filled: Notification = {
  ...urgent,
  id: '11',
  read: true,
  createdAt: '2027-02-01T00:12:00Z',
  date: '2027-01-31',
  time: '16:12',
  title: 'New shift that fits your week',
  stale: 'filled',
};
const pushed: PushMessage = {
  ...urgent,
  data: { ...urgent, notificationId: urgent.id },
};
const zone = { timeZone: 'America/Los_Angeles', zoneLabel: 'PST' };
const settings: NotificationSettings = {
  ...zone,
  topics: topics.map((topic) => ({ topic, email: true, push: true })),
  quietHours: null,
  wakeForUrgent: true,
  digestAt: null,
  reminderLeadMinutes: null,
};

let server: FakeServer;
let deliverPush: (message: PushMessage) => void;

const push: PushChannel = {
  register: () => Promise.resolve('device-token'),
  onReceive: (handler) => {
    deliverPush = handler;
    return () => undefined;
  },
};

beforeEach(() => {
  server = createFakeServer();
  server.reply(routes.list, { items: [urgent, filled], nextCursor: null });
  server.reply(routes.countUnread, { count: 1 });
  server.reply(routes.markRead, undefined);
  server.reply(routes.markAllRead, undefined);
  server.reply(routes.savePushToken, undefined);
  server.reply(routes.getSettings, settings);
  server.reply(routes.updateSettings, settings);
});

test('the inbox groups by day, flags a filled shift and marks all read', async () => {
  await openApp({ server, path: '/alerts' });

  for (const text of ['Today', 'Yesterday', '4:12 PM', 'Filled'])
    await screen.findByText(text);
  await screen.findByRole('tab', { name: 'Alerts, 1 new' });
  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  await waitFor(() =>
    expect(server.requests(routes.markAllRead)).toEqual([
      { body: { throughId: '12' } },
    ]),
  );
});

test('an alert explains why it came and what became of it', async () => {
  const at = {
    ...zone,
    at: '2027-02-02T15:00:00Z',
    date: '2027-02-02',
    time: '07:00',
  };
  server.reply(routes.explain, {
    reason: 'It is urgent and near you.',
    deliveries: [
      { channel: 'email', status: 'held_for_quiet_hours', at },
      { channel: 'push', status: 'switched_off', at },
    ],
  });
  await openApp({ server, path: '/alerts' });

  fireEvent.press(await screen.findByText('Why did I get this?'));

  await screen.findByText('It is urgent and near you.');
  expect(screen.queryByText(/^Held until Tue, Feb 2, 7:00\sAM/)).not.toBeNull();
  expect(screen.queryByText('Switched off')).not.toBeNull();
});

test('a notification that comes by push and then by socket makes one banner', async () => {
  const { socket } = await openApp({ server, path: '/settings', push });
  expect(server.requests(routes.savePushToken)).toMatchObject([
    { body: { token: 'device-token' } },
  ]);

  act(() => deliverPush(pushed));
  fireEvent.press(await screen.findByText(urgent.title));
  await screen.findByText('Data and credits');
  act(() =>
    socket.emit('notification.new', { ...urgent, banner: true, resources: [] }),
  );

  await waitFor(() =>
    expect(server.requests(routes.markRead)).toMatchObject([
      { params: { id: '12' } },
    ]),
  );
  expect(screen.queryByText(urgent.title)).toBeNull();
});

test('with push off there is no banner, and a tapped push still opens its screen', async () => {
  await openApp({
    server,
    path: '/settings',
    push,
    user: { ...clinician, pushOn: false },
  });

  act(() => deliverPush(pushed));
  expect(screen.queryByText(urgent.title)).toBeNull();

  act(() => deliverPush({ ...pushed, opened: true }));
  await screen.findByText('Data and credits');
});

test('each setting is saved by itself', async () => {
  await openApp({ server, path: '/settings/notifications' });

  fireEvent.press(
    await screen.findByRole('switch', { name: 'New shifts: Email' }),
  );
  fireEvent.press(screen.getByRole('switch', { name: 'Quiet hours' }));
  fireEvent.press(screen.getByRole('radio', { name: '4 h' }));

  await waitFor(() =>
    expect(
      server.requests(routes.updateSettings).map(({ body }) => body),
    ).toEqual([
      { topics: [{ topic: 'new_shifts', email: false }] },
      { quietHours: { from: '22:00', to: '07:00' } },
      { reminderLeadMinutes: 240 },
    ]),
  );
});
