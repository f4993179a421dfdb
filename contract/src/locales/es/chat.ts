import type * as en from '../en/chat';

export const refusals: typeof en.refusals = {};

export const problems: typeof en.problems = {};
