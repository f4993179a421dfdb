import type { feed as en } from '../en/feed';

export const feed: typeof en = {};
