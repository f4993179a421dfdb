import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../http/refusal';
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

  app.route({
    method: 'GET',
    url: '/api/socket',
    schema: { hide: true },
    handler: () => notFound(),
    wsHandler: (socket) => {
      socket.on('pong', () => silent.delete(socket));
      converse(socket, handlers, services, authenticate);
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
