import type { Feature } from '#platform/feature';

export const applications: Feature = {};
