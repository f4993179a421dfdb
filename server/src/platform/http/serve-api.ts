import type { FastifyInstance } from 'fastify';
import type { Feature } from '../feature';
import type { Authenticate, Services } from '../services';
import { registerRoute } from './register-route';

export async function serveApi(
  app: FastifyInstance,
  features: Feature[],
  services: Services,
  authenticate: Authenticate,
): Promise<void> {
  async function routes(api: FastifyInstance): Promise<void> {
    api.addHook('preParsing', api.rateLimit());
    api.addHook('onRequest', (_request, reply, done) => {
      // A phone's own clock may be wrong, so countdowns and "today" go by the server's.
      reply
        .header('x-server-time', services.clock.now().toISOString())
        .header('cache-control', 'no-store');
      done();
    });
    for (const feature of features) {
      await api.register(async (scope) => {
        await feature.plugin?.(scope, services);
        for (const route of feature.routes ?? [])
          registerRoute(scope, route, services, authenticate);
      });
    }
  }
  await app.register(routes, { prefix: '/api' });
}
