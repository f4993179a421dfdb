import { z } from 'zod';
import {
  defineRoute,
  id,
  noBody,
  pageOf,
  pageQuery,
  problem,
  roles,
} from '../core';
import { explanation, inboxFilters, notification } from './inbox';
import {
  notificationSettings,
  notificationSettingsChange,
  topics,
} from './settings';

export * from './inbox';
export * from './settings';

const pushPlatform = z.enum(['ios', 'android']);
export type PushPlatform = z.infer<typeof pushPlatform>;

const notificationId = z.string().regex(/^\d{1,15}$/);
const notificationParams = z.object({ id: notificationId });

const unsubscribing = {
  path: '/unsubscribe/:token',
  access: 'public',
  params: z.object({ token: id }),
  /** Without a topic, all email. */
  query: z.object({ topic: z.enum(topics).optional() }),
} as const;

export const notificationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox, newest first',
    access: roles,
    query: pageQuery.extend({ filter: z.enum(inboxFilters).default('all') }),
    reply: pageOf(notification),
    reads: ['notifications'],
  }),
  countUnread: defineRoute({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications are unread',
    access: roles,
    reply: z.object({ count: z.number() }),
    reads: ['notifications'],
  }),
  explain: defineRoute({
    method: 'GET',
    path: '/notifications/:id/why',
    summary: 'Why a notification came, and what became of it on each channel',
    access: roles,
    params: notificationParams,
    reply: explanation,
    reads: ['notifications'],
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification read',
    access: roles,
    params: notificationParams,
    body: noBody,
    changes: ['notifications'],
  }),
  markAllRead: defineRoute({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all notifications read, or all up to the newest one seen',
    access: roles,
    body: z.object({ throughId: notificationId.optional() }).nullish(),
    changes: ['notifications'],
  }),
  sendTest: defineRoute({
    method: 'POST',
    path: '/notifications/test',
    summary: 'Send oneself a test on the channels that are on',
    access: roles,
    body: noBody,
    reply: notificationParams,
  }),
  getSettings: defineRoute({
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Topics, quiet hours, digest and reminder lead time',
    access: roles,
    reply: notificationSettings,
    reads: ['account'],
  }),
  updateSettings: defineRoute({
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: 'Change notification settings',
    access: roles,
    body: notificationSettingsChange,
    reply: notificationSettings,
    changes: ['account', 'applications', 'notifications'],
  }),
  savePushToken: defineRoute({
    method: 'PUT',
    path: '/me/push-token',
    summary: "Register this device's push token",
    access: roles,
    body: z.object({
      token: z
        .string()
        .trim()
        .min(1)
        .max(1024)
        .regex(/^[!-~]+$/, problem('invalid')),
      platform: pushPlatform,
    }),
  }),
  askToUnsubscribe: defineRoute({
    ...unsubscribing,
    method: 'GET',
    summary: 'A page that offers to unsubscribe, and changes nothing',
  }),
  unsubscribe: defineRoute({
    ...unsubscribing,
    method: 'POST',
    summary: 'Unsubscribe in one click (RFC 8058)',
  }),
};
