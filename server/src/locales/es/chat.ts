import type * as en from '../en/chat';

export const chat: typeof en.chat = {};
