import type { Feature } from '#platform/feature';

export const preferences: Feature = {};
