import { beforeEach, expect, jest, test } from '@jest/globals';
import {
  chatRoutes,
  type Message,
  type Thread,
} from '@mendshift/contract/chat';
import { clientFrames } from '@mendshift/contract/realtime';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  anId,
  clinician,
  createFakeServer,
  openApp,
  recruiter,
  type FakeServer,
} from '#test';

const welcome: Message = {
  id: anId(41),
  threadId: anId(40),
  senderId: recruiter.id,
  body: 'Your login will be ready at the desk.',
  sentAt: '2027-01-31T23:42:00Z',
  number: 1,
  clientId: 'theirs',
};
const thread: Thread = {
  id: welcome.threadId,
  facilityId: anId(20),
  clinicianId: clinician.id,
  shiftId: null,
  shift: null,
  applicationId: null,
  name: 'Cedar Bend Rehab',
  lastMessage: welcome,
  lastMessageAt: welcome.sentAt,
  unread: { [clinician.id]: 1 },
  seenThrough: 0,
  blocked: null,
};
const path = `/chat/${thread.id}`;

let server: FakeServer;

beforeEach(() => {
  server = createFakeServer();
  server.reply(chatRoutes.listThreads, { items: [thread], nextCursor: null });
  server.reply(chatRoutes.getThread, thread);
  server.reply(chatRoutes.listMessages, { items: [welcome], nextCursor: null });
  server.reply(chatRoutes.markThreadRead, undefined);
});

async function send(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await act(() => jest.advanceTimersByTimeAsync(20));
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await act(() => jest.advanceTimersByTimeAsync(20));
}

test('opening a thread shows its days and marks it read', async () => {
  await openApp({ server, path: '/chat' });

  fireEvent.press(
    await screen.findByRole('button', {
      name: /^Cedar Bend Rehab, 1 unread message/,
    }),
  );

  await screen.findByText('Yesterday');
  await waitFor(() =>
    expect(server.requests(chatRoutes.markThreadRead)).toMatchObject([
      { body: { through: 1 } },
    ]),
  );
});

test('a message with no receipt is marked, and a tap sends the same one before the next', async () => {
  const { socket } = await openApp({ server, path });
  const sent = () =>
    socket.sent.map(({ data }) => clientFrames['message.send'].parse(data));
  await send('First');
  await send('Second');

  await act(() => jest.advanceTimersByTimeAsync(8000));
  expect(screen.getAllByText('Not sent – tap to retry')).toHaveLength(2);
  fireEvent.press(screen.getByText('Second'));
  const [first, again] = sent();
  expect(again).toEqual(first);

  act(() =>
    socket.emit('message.new', {
      ...welcome,
      ...first,
      id: anId(42),
      senderId: clinician.id,
      number: 2,
    }),
  );
  expect(sent().map(({ body }) => body)).toEqual(['First', 'First', 'Second']);
  expect(screen.getAllByText('First')).toHaveLength(1);
});

test('a message that is too long stays in the field, with the reason', async () => {
  const { socket } = await openApp({ server, path });

  await send('x'.repeat(2001));

  expect(screen.queryByText(/^2,001 of 2,000 characters/)).not.toBeNull();
  expect(socket.sent).toEqual([]);
});

test('unsent messages go when the session ends', async () => {
  const { socket, store } = await openApp({ server, path });
  await send('For her eyes only');

  act(socket.endSession);

  await screen.findByText('Sign in or sign up');
  expect(JSON.stringify(store.getState())).not.toContain('For her eyes only');
});
