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
  /** For when the network or the app has just come back: tries again at once, or checks that an open socket still works. */
  wake: () => void;
  /** False if the socket is down. Nothing is buffered: send again on `ready`. */
  send: <Event extends ClientEvent>(
    event: Event,
    data: ClientData<Event>,
  ) => boolean;
  subscribe: (listener: (frame: ServerFrame) => void) => () => void;
}

interface Session {
  token: string;
  onSignedOut: () => void;
}

const heartbeatMs = 20_000;
const answerWithinMs = 10_000;

export function createSocket(url: string): Socket {
  const listeners = new Set<(frame: ServerFrame) => void>();
  let session: Session | undefined;
  let line: ReconnectingWebSocket | undefined;
  let answerTimer: ReturnType<typeof setTimeout> | undefined;
  let isReady = false;

  function write(event: ClientEvent, data: object): boolean {
    return line?.send(JSON.stringify({ event, data })) ?? false;
  }

  /** A phone that sleeps or changes networks keeps a socket that looks open and carries nothing. */
  function probe(): void {
    if (!isReady || answerTimer !== undefined) return;
    write('ping', {});
    answerTimer = setTimeout(redial, answerWithinMs);
  }

  function stopProbing(): void {
    clearTimeout(answerTimer);
    answerTimer = undefined;
  }

  function hangUp(): void {
    if (line) {
      line.onmessage = line.onclose = null;
      line.close();
    }
    line = undefined;
    isReady = false;
    stopProbing();
  }

  /** Makes a new socket, since partysocket's own `reconnect` does nothing while it waits between tries. */
  function redial(): void {
    hangUp();
    if (!session) return;
    const { token, onSignedOut } = session;
    line = new ReconnectingWebSocket(url, null, {
      maxEnqueuedMessages: 0,
      // Spread out, so that a restarted server isn't met by every device at once.
      minReconnectionDelay: 500 + Math.random() * 1500,
      maxReconnectionDelay: 20_000,
      reconnectionDelayGrowFactor: 1.6,
    });
    line.onopen = () => write('auth', { token });
    line.onmessage = ({ data }: MessageEvent<string>) => {
      const frame = JSON.parse(data) as ServerFrame;
      stopProbing();
      isReady ||= frame.event === 'ready';
      listeners.forEach((listener) => listener(frame));
    };
    line.onclose = ({ code }) => {
      isReady = false;
      stopProbing();
      if (code === signedOutCloseCode) onSignedOut();
    };
  }

  return {
    connect: (token, onSignedOut) => {
      const heartbeat = setInterval(probe, heartbeatMs);
      session = { token, onSignedOut };
      redial();
      return () => {
        clearInterval(heartbeat);
        session = undefined;
        hangUp();
      };
    },
    wake: () => {
      if (line && line.readyState >= ReconnectingWebSocket.CLOSING) redial();
      else probe();
    },
    send: (event, data) => isReady && write(event, data),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
