import type { Feature } from '#platform/feature';

export const clinicians: Feature = {};
