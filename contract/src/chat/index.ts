import { z } from 'zod';
import {
  defineRoute,
  id,
  idParams,
  pageOf,
  pageQuery,
  wholeNumber,
} from '../core';
import { message, thread } from './records';

export * from './records';

const access = ['clinician', 'facility'] as const;
const read = { method: 'GET', access, reads: ['threads'] } as const;

export const chatRoutes = {
  listThreads: defineRoute({
    ...read,
    path: '/threads',
    summary:
      'Conversations: unread first, then by latest message, then those with none yet',
    query: pageQuery,
    reply: pageOf(thread),
    // Applying opens a thread.
    reads: ['threads', 'applications'],
  }),
  countUnreadThreads: defineRoute({
    ...read,
    path: '/threads/unread',
    summary: 'How many conversations have unread messages',
    reply: z.object({ count: z.number() }),
  }),
  openThread: defineRoute({
    method: 'POST',
    path: '/threads',
    summary:
      'Find or start a conversation. A clinician names a shift; a facility names a clinician, and may name a shift',
    access,
    body: z.object({ shiftId: id.optional(), clinicianId: id.optional() }),
    reply: thread,
    changes: ['threads'],
  }),
  getThread: defineRoute({
    ...read,
    path: '/threads/:id',
    summary: 'One conversation',
    params: idParams,
    reply: thread,
    reads: ['threads', 'applications'],
  }),
  listMessages: defineRoute({
    ...read,
    path: '/threads/:id/messages',
    summary: "A conversation's messages, newest first",
    params: idParams,
    query: pageQuery,
    reply: pageOf(message),
  }),
  markThreadRead: defineRoute({
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark messages read, up to the number of the last one seen',
    access,
    params: idParams,
    body: z.object({ through: wholeNumber(0, 1_000_000_000) }),
  }),
};
