import type { FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { Registry } from 'prom-client';
import { authenticate } from '#features/auth/sessions';
import { features } from '#features/index';
import type { Clock } from '#platform/clock';
import { createDb, openPool } from '#platform/db/connect';
import { createHttp } from '#platform/http/create-http';
import { setHeaders } from '#platform/http/headers';
import { serveOpenApi } from '#platform/http/openapi';
import { setRateLimit } from '#platform/http/rate-limit';
import { serveApi } from '#platform/http/serve-api';
import { serveWebApp } from '#platform/http/web-app';
import { createJobRunner } from '#platform/jobs/runner';
import { notingRuns } from '#platform/jobs/runs';
import { startWorker } from '#platform/jobs/worker';
import type { Log } from '#platform/log';
import { createMailer } from '#platform/mail/mailer';
import { serveHealth } from '#platform/operations/health';
import { serveMetrics } from '#platform/operations/metrics';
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

const jobs = features.flatMap((feature) => feature.jobs ?? []);
const frames = features.flatMap((feature) => feature.frames ?? []);
const signals = features.flatMap((feature) => feature.signals ?? []);

async function createApp(
  services: Services,
  webRoot: string | undefined,
): Promise<FastifyInstance> {
  const app = createHttp(services);
  await setHeaders(app);
  await setRateLimit(app, services);
  await serveOpenApi(app);
  serveMetrics(app, services);
  serveHealth(app, jobs, services);
  await serveSocket(app, frames, services, authenticate);
  await serveWebApp(app, webRoot);
  await serveApi(app, features, services, authenticate);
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
  const runner = createJobRunner(jobs.map(notingRuns), services);
  const stopListening = await listenForSignals(
    [dataChanged, ...signals],
    services,
  );
  let worker: Pick<Runner, 'stop'> | undefined;

  return {
    app,
    services,
    listen: () => app.listen({ port: settings.port, host: settings.host }),
    work: async () => {
      worker = await startWorker(pool, runner, log);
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
