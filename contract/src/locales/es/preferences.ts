import type * as en from '../en/preferences';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
