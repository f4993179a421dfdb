import type { Feature } from '#platform/feature';

export const verification: Feature = {};
