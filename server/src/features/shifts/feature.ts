import type { Feature } from '#platform/feature';
import { routes as feed } from './feed/routes';
import { routes } from './routes';

export const shifts: Feature = { routes: [...routes, ...feed] };
