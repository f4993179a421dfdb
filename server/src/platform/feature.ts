import type { FastifyInstance } from 'fastify';
import type { ServedRoute } from './http/serve';
import type { Job } from './jobs/job';
import type { FrameHandler } from './realtime/frames';
import type { AnySignal } from './realtime/signals';
import type { Services } from './services';

/** All that a feature adds to the server. */
export interface Feature {
  routes?: ServedRoute[];
  jobs?: Job[];
  frames?: FrameHandler[];
  signals?: AnySignal[];
  /** Sets up the Fastify scope that this feature's routes live in. */
  plugin?: (app: FastifyInstance, services: Services) => Promise<void> | void;
}
