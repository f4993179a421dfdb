import { z } from 'zod';
import { id, instant, refusalCode } from '../core';
import { shiftBrief } from '../shifts';

export const messageLength = 2000;

export const message = z.object({
  id,
  threadId: id,
  senderId: id,
  /** Null once its sender has deleted their account. */
  body: z.string().nullable(),
  sentAt: instant,
  /** Its place in the thread, from 1. */
  number: z.number(),
  clientId: z.string(),
});
export type Message = z.infer<typeof message>;

/** A conversation, as one of its two sides sees it. */
export const thread = z.object({
  id,
  facilityId: id,
  clinicianId: id,
  shiftId: id.nullable(),
  lastMessageAt: instant,
  /** By user id. */
  unread: z.record(z.string(), z.number()),
  /** The other side's name. */
  name: z.string(),
  /** The number of the last message that the other side has read. */
  seenThrough: z.number(),
  lastMessage: message.pick({ senderId: true, body: true }).nullable(),
  shift: shiftBrief.nullable(),
  applicationId: id.nullable(),
  /** Why nothing can be sent, or null. */
  blocked: refusalCode.nullable(),
});
export type Thread = z.infer<typeof thread>;
