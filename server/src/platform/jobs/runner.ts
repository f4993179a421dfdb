import type { Services } from '../services';
import type { Job } from './job';

export interface JobRunner {
  /** Starts the named jobs, or all of them, side by side. Failures are logged. */
  kick: (names?: string[]) => void;
  /** Runs every job in order until nothing is due. */
  tick: () => Promise<void>;
  /** Lets the batches under way finish, and starts no more. */
  stop: () => Promise<void>;
}

/** Runs each job at most once at a time on this server, so one that hangs holds up no other. */
export function createJobRunner(jobs: Job[], services: Services): JobRunner {
  const running = new Map<Job, Promise<void>>();
  const wanted = new Set<Job>();
  let stopped = false;

  async function runWhileWanted(job: Job): Promise<void> {
    try {
      while (wanted.delete(job) && !stopped) {
        if (await job.run(services)) wanted.add(job);
      }
    } finally {
      running.delete(job);
    }
  }

  async function drain(job: Job): Promise<void> {
    if (stopped) return;
    wanted.add(job);
    if (!running.has(job)) running.set(job, runWhileWanted(job));
    await running.get(job);
  }

  return {
    kick: (names) => {
      for (const job of jobs.filter(
        ({ name }) => names?.includes(name) ?? true,
      )) {
        drain(job).catch((err: unknown) =>
          services.log.error({ err, job: job.name }, 'job failed'),
        );
      }
    },
    tick: async () => {
      for (const job of jobs) await drain(job);
    },
    stop: async () => {
      stopped = true;
      await Promise.allSettled(running.values());
    },
  };
}
