import type * as en from '../en/reminders';

export const reminders: typeof en.reminders = {};
