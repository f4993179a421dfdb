import type { Feature } from '#platform/feature';
import { closeLapsed, completePostings } from './jobs';
import { routes } from './routes';

export const applications: Feature = {
  routes,
  jobs: [closeLapsed, completePostings],
};
