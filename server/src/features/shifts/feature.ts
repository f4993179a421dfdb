import type { Feature } from '#platform/feature';

export const shifts: Feature = {};
