import type * as en from '../en/verification';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
