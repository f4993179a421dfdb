import type { applicants as en } from '../en/applicants';

export const applicants: typeof en = {};
