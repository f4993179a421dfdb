import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { notFound, Refusal } from '../http/refusal';
import type { Authenticate, Services } from '../services';
import { converse } from './conversation';
import type { FrameHandler } from './frames';

const heartbeatMs = 30_000;

export async function serveSocket(
  app: FastifyInstance,
  handlers: FrameHandler[],
  services: Services,
  authenticate: Authenticate,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: 16_000 },
    errorHandler: (_error, socket) => socket.close(),
  });
  const silent = new WeakSet<WebSocket>();
  const countRequest = app.createRateLimit();

  app.route({
    method: 'GET',
    url: '/api/socket',
    schema: { hide: true },
    handler: () => notFound(),
    wsHandler: (socket, request) => {
      socket.on('pong', () => silent.delete(socket));
      converse(socket, handlers, services, authenticate, async (caller) => {
        request.caller = caller;
        const count = await countRequest(request);
        if (!count.isAllowed && count.isExceeded)
          throw new Refusal(429, 'too_many_requests');
      });
    },
  });

  // A phone that loses its network never says goodbye.
  const heartbeat = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, heartbeatMs).unref();
  app.addHook('onClose', () => clearInterval(heartbeat));
}
