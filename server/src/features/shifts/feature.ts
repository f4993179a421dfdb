import type { Feature } from '#platform/feature';
import { routes as feed } from './feed/routes';

export const shifts: Feature = { routes: [...feed] };
