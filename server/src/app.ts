import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { Registry } from 'prom-client';
import { authenticate } from '#features/auth/sessions';
import { features } from '#features/index';
import type { Clock } from '#platform/clock';
import { createDb, openPool } from '#platform/db/connect';
import { createHttp } from '#platform/http/create-http';
import { serveOpenApi } from '#platform/http/openapi';
import { registerRoute } from '#platform/http/register-route';
import { serveWebApp } from '#platform/http/web-app';
import { createJobRunner } from '#platform/jobs/runner';
import { startWorker } from '#platform/jobs/worker';
import type { Log } from '#platform/log';
import { createMailer } from '#platform/mail/mailer';
import { SocketHub } from '#platform/realtime/hub';
import { dataChanged } from '#platform/realtime/changes';
import { serveSocket } from '#platform/realtime/serve-socket';
import { listenForSignals } from '#platform/realtime/signals';
import type { Services } from '#platform/services';
import type { Settings } from '#platform/settings';

interface Dependencies {
  settings: Settings;
  clock: Clock;
  log: Log;
  /** The folder of the built web app. */
  webRoot?: string;
}

export interface Server {
  app: FastifyInstance;
  services: Services;
  /** Serves the API, the socket and the web app. Returns the address. */
  listen: () => Promise<string>;
  /** Runs jobs from now on: at once, each minute, and when woken. */
  work: () => Promise<void>;
  /** Does all that is due by the clock. */
  tick: () => Promise<void>;
  /** Drains requests, sockets and jobs. */
  stop: () => Promise<void>;
}

async function createApp(
  services: Services,
  webRoot: string | undefined,
): Promise<FastifyInstance> {
  const app = createHttp(services);
  // Sessions are bearer tokens and never cookies, so another origin gains nothing by being let in.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 7200,
  });
  await serveOpenApi(app);
  await serveSocket(
    app,
    features.flatMap(({ frames = [] }) => frames),
    services,
    authenticate,
  );
  await serveWebApp(app, webRoot);
  for (const { plugin, routes = [] } of features) {
    await app.register(
      async (scope) => {
        await plugin?.(scope, services);
        for (const route of routes)
          registerRoute(scope, route, services, authenticate);
      },
      { prefix: '/api' },
    );
  }
  return app;
}

export async function createServer({
  settings,
  clock,
  log,
  webRoot,
}: Dependencies): Promise<Server> {
  const pool = openPool(settings.databaseUrl, log);
  const services: Services = {
    settings,
    clock,
    log,
    db: createDb(pool),
    mail: createMailer(settings),
    hub: new SocketHub(),
    metrics: new Registry(),
  };
  const app = await createApp(services, webRoot);
  const runner = createJobRunner(
    features.flatMap(({ jobs = [] }) => jobs),
    services,
  );
  const stopListening = await listenForSignals(
    [dataChanged, ...features.flatMap(({ signals = [] }) => signals)],
    services,
  );
  let worker: Runner | undefined;

  return {
    app,
    services,
    listen: () => app.listen({ port: settings.port, host: settings.host }),
    work: async () => {
      worker = await startWorker(pool, runner, log);
      runner.kick();
    },
    tick: runner.tick,
    stop: async () => {
      await app.close();
      await worker?.stop();
      await runner.stop();
      await stopListening();
      services.mail.close();
      await pool.end();
    },
  };
}
