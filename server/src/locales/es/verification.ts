import type * as en from '../en/verification';

export const verification: typeof en.verification = {};
