import Fastify, { type FastifyInstance } from 'fastify';
import type { Server } from '../../server/src/app';
import { ports } from '../ports';
import type { GatewayPush } from '../stand-ins/push-gateway';
import type { MovableClock } from './movable-clock';
import { renderPage } from './page';
import { upcomingMoments } from './upcoming';

export async function startControls(
  { services, tick }: Server,
  clock: MovableClock,
  pushes: GatewayPush[],
): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(body)),
  );

  app.get('/', async (_request, reply) => {
    const moments = await upcomingMoments(services);
    return reply
      .type('text/html; charset=utf-8')
      .send(renderPage({ now: clock.now(), moments, pushes }));
  });
  app.post<{ Body: URLSearchParams }>('/clock', async ({ body }, reply) => {
    const to = new Date(body.get('to') ?? '');
    if (Number.isNaN(to.getTime()))
      return reply.code(400).send('"to" must be an ISO time.');
    await clock.moveTo(to, services.db);
    await tick();
    // Open apps take this as a reconnection: they refetch, and learn the new time.
    for (const connection of services.hub.connections())
      connection.send('ready', { now: clock.now().toISOString() });
    return reply.redirect('/', 303);
  });

  await app.listen({ host: '127.0.0.1', port: ports.controls });
  return app;
}
