import { Logger, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Log } from '../log';
import type { JobRunner } from './runner';

export function workerLogger(log: Log): Logger {
  return new Logger(
    () => (level, message) =>
      ['error', 'warning'].includes(level)
        ? log.warn(message)
        : log.debug(message),
  );
}

/** Hands the minute's tick and each wake-up to one of the servers. The tasks end at once: the runner does the work. */
function runWorker(
  pool: pg.Pool,
  runner: JobRunner,
  log: Log,
): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: workerLogger(log),
    noHandleSignals: true,
    // Unbatched, losing the connection while marking a job done is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    crontab: '* * * * * tick ?max=1',
    taskList: {
      tick: () => runner.kick(),
      wake: (payload) => runner.kick((payload as { names: string[] }).names),
    },
  });
}

const restartAfterMs = 500;

/** Runs jobs from now on. graphile-worker shuts down when it can't mark a job done, so a new one then takes its place. */
export async function startWorker(
  pool: pg.Pool,
  runner: JobRunner,
  log: Log,
): Promise<Pick<Runner, 'stop'>> {
  let current: Runner | undefined;
  let stopped = false;

  async function start(): Promise<void> {
    const worker = await runWorker(pool, runner, log);
    if (stopped) return worker.stop();
    current = worker;
    worker.events.once('pool:fatalError', ({ error }) => {
      current = undefined;
      void Promise.allSettled([worker.stop(), worker.promise]);
      restart(error);
    });
    runner.kick();
  }

  function restart(err: unknown): void {
    if (stopped) return;
    log.warn({ err }, 'restarting the job worker');
    setTimeout(() => void start().catch(restart), restartAfterMs).unref();
  }

  await start();
  return {
    stop: async () => {
      stopped = true;
      await current?.stop();
    },
  };
}
