import type { myShifts as en } from '../en/myShifts';

export const myShifts: typeof en = {};
