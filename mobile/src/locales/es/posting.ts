import type { posting as en } from '../en/posting';

export const posting: typeof en = {};
