import type { preferences as en } from '../en/preferences';

export const preferences: typeof en = {};
