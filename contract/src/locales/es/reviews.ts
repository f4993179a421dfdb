import type * as en from '../en/reviews';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
