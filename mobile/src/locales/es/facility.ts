import type { facility as en } from '../en/facility';

export const facility: typeof en = {};
