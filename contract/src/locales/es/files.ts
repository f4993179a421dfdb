import type * as en from '../en/files';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
