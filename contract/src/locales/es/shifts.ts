import type * as en from '../en/shifts';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
