import type { Feature } from '#platform/feature';

export const matching: Feature = {};
