import type { kit as en } from '../en/kit';

export const kit: typeof en = {};
