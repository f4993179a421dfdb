import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Job } from '../jobs/job';
import { stalledJobs } from '../jobs/runs';
import type { Services } from '../services';

const health = z.object({
  status: z.enum(['ok', 'degraded', 'down']),
  database: z.enum(['up', 'down']),
  stalledJobs: z.array(z.string()),
});

/** Only a lost database answers 503: a stalled job is no reason to take every server out of service. */
export function serveHealth(
  app: FastifyInstance,
  jobs: Job[],
  services: Services,
): void {
  const upSince = services.clock.now();
  const schema = {
    summary: 'Whether the database answers and the jobs run',
    security: [],
    response: { 200: health, 503: health },
  };

  app.get(
    '/api/health',
    { schema, logLevel: 'warn' },
    async (request, reply): Promise<z.infer<typeof health>> => {
      try {
        const stalled = await stalledJobs(jobs, upSince, services);
        return {
          status: stalled.length > 0 ? 'degraded' : 'ok',
          database: 'up',
          stalledJobs: stalled,
        };
      } catch (err) {
        request.log.warn({ err }, 'database not reached');
        reply.code(503);
        return { status: 'down', database: 'down', stalledJobs: [] };
      }
    },
  );
}
