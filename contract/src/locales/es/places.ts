import type * as en from '../en/places';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
