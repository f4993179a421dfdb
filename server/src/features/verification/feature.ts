import type { Feature } from '#platform/feature';
import { expireLicenses } from './expire-licenses';
import { routes } from './routes';

export const verification: Feature = { routes, jobs: [expireLicenses] };
