import type {
  ClientEvent,
  ServerEvent,
  ServerFrame,
  ServerFrames,
} from '@mendshift/contract/realtime';
import type { Socket } from '@/services/socket';

export interface SocketEmitter extends Socket {
  /** While false, `send` fails as it does on a dropped connection. */
  isUp: boolean;
  sent: { event: ClientEvent; data: unknown }[];
  /** Delivers a frame as if the server had sent it. */
  emit: <Event extends ServerEvent>(
    event: Event,
    data: ServerFrames[Event],
  ) => void;
  /** Closes as the server does when the session has ended. */
  endSession: () => void;
}

export function createSocketEmitter(): SocketEmitter {
  const listeners = new Set<(frame: ServerFrame) => void>();
  let signOut: (() => void) | undefined;

  const socket: SocketEmitter = {
    isUp: false,
    sent: [],
    connect(_token, onSignedOut) {
      socket.isUp = true;
      signOut = onSignedOut;
      return () => {
        socket.isUp = false;
        signOut = undefined;
      };
    },
    wake: () => undefined,
    send(event, data) {
      if (socket.isUp) socket.sent.push({ event, data });
      return socket.isUp;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event, data) =>
      listeners.forEach((listener) => listener({ event, data } as ServerFrame)),
    endSession: () => signOut?.(),
  };
  return socket;
}
