import type * as en from '../en/applications';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
