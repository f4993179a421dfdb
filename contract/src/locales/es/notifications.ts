import type * as en from '../en/notifications';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
