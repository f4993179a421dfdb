import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

/** Sets up the one allowance that API requests and socket frames draw on. */
export async function setRateLimit(
  app: FastifyInstance,
  { settings }: Services,
): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: settings.requestsPerMinute,
    // Counted by person once signed in, so a hospital's staff behind one address don't share a limit.
    keyGenerator: (request) => request.caller?.id ?? request.ip,
  });
}
