import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import type { Services } from '../services';

/** Measures requests and sockets, and serves all metrics on a port of their own, on loopback, if one is set. */
export function serveMetrics(
  app: FastifyInstance,
  { metrics, hub, settings: { metricsPort } }: Services,
): void {
  if (metricsPort === undefined) return;
  collectDefaultMetrics({ register: metrics });
  const requestSeconds = new Histogram({
    name: 'mendshift_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });
  const sockets: Gauge = new Gauge({
    name: 'mendshift_sockets',
    help: 'Signed-in sockets on this server',
    registers: [metrics],
    collect: () => sockets.set(hub.connections().length),
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requestSeconds.observe(
      { method, route: routeOptions.url ?? 'other', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const scraped = Fastify().get('/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
  app.addHook('onReady', async () => {
    await scraped.listen({ host: '127.0.0.1', port: metricsPort });
  });
  app.addHook('onClose', () => scraped.close());
}
