import type { Feature } from '#platform/feature';
import { forgetExpired } from './forget-expired';
import { routes } from './routes';
import { sessionsEnded } from './sessions';

export const auth: Feature = {
  routes,
  jobs: [forgetExpired],
  signals: [sessionsEnded],
};
