import type * as en from '../en/timesheets';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
