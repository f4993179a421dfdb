import type { Feature } from '#platform/feature';

export const facilities: Feature = {};
