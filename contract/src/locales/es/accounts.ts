import type * as en from '../en/accounts';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
