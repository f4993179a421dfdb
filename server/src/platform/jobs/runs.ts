import { before } from '../clock';
import type { Services } from '../services';
import type { Job } from './job';

const stalledAfter = { minutes: 5 };

/** The same job, noting twice a minute at most that it is getting through its batches. */
export function notingRuns(job: Job): Job {
  let notedAt = new Date(0);
  return {
    name: job.name,
    run: async (services) => {
      const hasMore = await job.run(services);
      const finishedAt = services.clock.now();
      if (notedAt < before(finishedAt, { seconds: 30 })) {
        await services.db
          .insertInto('jobRuns')
          .values({ name: job.name, finishedAt })
          .onConflict((row) => row.column('name').doUpdateSet({ finishedAt }))
          .execute();
        notedAt = finishedAt;
      }
      return hasMore;
    },
  };
}

/** The jobs that no server has got through lately, though this one has been up for long enough. */
export async function stalledJobs(
  jobs: Job[],
  upSince: Date,
  { db, clock }: Services,
): Promise<string[]> {
  const lately = before(clock.now(), stalledAfter);
  const runs = await db
    .selectFrom('jobRuns')
    .select('name')
    .where('finishedAt', '>', lately)
    .execute();
  if (upSince > lately) return [];
  return jobs
    .map(({ name }) => name)
    .filter((name) => !runs.some((run) => run.name === name));
}
