import type { verification as en } from '../en/verification';

export const verification: typeof en = {};
