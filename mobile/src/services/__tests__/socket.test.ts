import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createSocket, type Socket } from '../socket';

let wires: Wire[] = [];

/** The platform's socket, under the real partysocket. */
class Wire extends EventTarget {
  readyState = 0;
  sent: string[] = [];

  constructor() {
    super();
    wires.push(this);
  }

  send(text: string): void {
    this.sent.push((JSON.parse(text) as { event: string }).event);
  }

  close(): void {
    this.readyState = 3;
    this.dispatchEvent(new Event('close'));
  }

  receive(event: string): void {
    const data = JSON.stringify({ event, data: {} });
    this.dispatchEvent(new MessageEvent('message', { data }));
  }

  signIn(): void {
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
    this.receive('ready');
  }
}

let socket: Socket;
let disconnect: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: Wire });
  wires = [];
  socket = createSocket('wss://mendshift.test/api/socket');
  disconnect = socket.connect('session-token', jest.fn());
  await jest.advanceTimersByTimeAsync(1);
});

afterEach(() => disconnect());

test('waking cuts short the wait between tries, and leaves one socket', async () => {
  wires[0]?.close();
  socket.wake();
  await jest.advanceTimersByTimeAsync(1);
  expect(wires).toHaveLength(2);

  wires[1]?.signIn();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(wires.map(({ sent }) => sent)).toEqual([[], ['auth']]);
});

test('waking keeps a socket that answers, and replaces one that has gone silent', async () => {
  wires[0]?.signIn();
  socket.wake();
  wires[0]?.receive('pong');
  await jest.advanceTimersByTimeAsync(11_000);
  expect(wires).toHaveLength(1);

  socket.wake();
  await jest.advanceTimersByTimeAsync(11_000);
  wires[1]?.signIn();
  expect(wires.map(({ sent }) => sent)).toEqual([
    ['auth', 'ping', 'ping'],
    ['auth'],
  ]);
});

test('nothing reconnects after signing out', async () => {
  wires[0]?.signIn();
  socket.wake();
  disconnect();
  socket.wake();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(wires).toHaveLength(1);
});
