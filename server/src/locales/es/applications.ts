import type * as en from '../en/applications';

export const applications: typeof en.applications = {};
