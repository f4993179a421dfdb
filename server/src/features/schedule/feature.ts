import type { Feature } from '#platform/feature';

export const schedule: Feature = {};
