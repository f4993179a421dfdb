import {
  signedOutCloseCode,
  type ClientData,
  type ClientEvent,
  type ServerFrame,
} from '@mendshift/contract/realtime';
import ReconnectingWebSocket from 'partysocket/ws';

export interface Socket {
  /** Signs in, and stays connected until the returned function is called. */
  connect: (token: string, onSignedOut: () => void) => () => void;
  /** Skips the wait before the next try, for when the network or the app has just come back. */
  wake: () => void;
  /** False if the socket is down. Nothing is buffered: send again on `ready`. */
  send: <Event extends ClientEvent>(
    event: Event,
    data: ClientData<Event>,
  ) => boolean;
  subscribe: (listener: (frame: ServerFrame) => void) => () => void;
}

const heartbeatMs = 20_000;

export function createSocket(url: string): Socket {
  const listeners = new Set<(frame: ServerFrame) => void>();
  let line: ReconnectingWebSocket | null = null;
  let isReady = false;

  function write(event: ClientEvent, data: object): boolean {
    return line?.send(JSON.stringify({ event, data })) ?? false;
  }

  function connect(token: string, onSignedOut: () => void): () => void {
    const opened = new ReconnectingWebSocket(url, null, {
      maxEnqueuedMessages: 0,
      // Spread out, so that a restarted server isn't met by every device at once.
      minReconnectionDelay: 500 + Math.random() * 1500,
      maxReconnectionDelay: 20_000,
      reconnectionDelayGrowFactor: 1.6,
    });
    let awaitsPong = false;
    line = opened;

    opened.onopen = () => write('auth', { token });
    opened.onmessage = ({ data }: MessageEvent<string>) => {
      const frame = JSON.parse(data) as ServerFrame;
      awaitsPong = false;
      isReady ||= frame.event === 'ready';
      listeners.forEach((listener) => listener(frame));
    };
    opened.onclose = ({ code }) => {
      isReady = false;
      if (code === signedOutCloseCode) onSignedOut();
    };

    // A phone that changes networks keeps a socket that looks open and carries nothing.
    const heartbeat = setInterval(() => {
      if (!isReady) return;
      if (awaitsPong) opened.reconnect();
      else write('ping', {});
      awaitsPong = true;
    }, heartbeatMs);

    return () => {
      clearInterval(heartbeat);
      opened.onmessage = opened.onclose = null;
      opened.close();
      line = null;
      isReady = false;
    };
  }

  return {
    connect,
    wake: () => {
      if (line?.readyState === ReconnectingWebSocket.CLOSED) line.reconnect();
    },
    send: (event, data) => isReady && write(event, data),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
