import type { shiftDetail as en } from '../en/shiftDetail';

export const shiftDetail: typeof en = {};
