import { WebSocketServer, type WebSocket } from 'ws';
import type { GatewayPush } from './push-gateway';

interface PushRelay {
  deliver: (push: GatewayPush) => void;
  close: () => void;
}

/** Stands in for Apple's and Google's push networks: carries a push to each open app that holds its token. */
export function startPushRelay(port: number): PushRelay {
  const tokens = new WeakMap<WebSocket, string | null>();
  const relay = new WebSocketServer({ port, maxPayload: 1000 }).on(
    'connection',
    (socket, request) => {
      tokens.set(
        socket,
        new URLSearchParams(request.url?.split('?')[1]).get('token'),
      );
      socket.on('error', () => socket.terminate());
    },
  );
  return {
    deliver: (push) => {
      for (const socket of relay.clients) {
        if (push.tokens.some((token) => token === tokens.get(socket)))
          socket.send(JSON.stringify(push));
      }
    },
    close: () => {
      for (const socket of relay.clients) socket.terminate();
      relay.close();
    },
  };
}
