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
export function startWorker(
  pool: pg.Pool,
  runner: JobRunner,
  log: Log,
): Promise<Runner> {
  return run({
    pgPool: pool,
    logger: workerLogger(log),
    noHandleSignals: true,
    crontab: '* * * * * tick ?max=1',
    taskList: {
      tick: () => runner.kick(),
      wake: (payload) => runner.kick((payload as { names: string[] }).names),
    },
  });
}
