import { z } from 'zod';
import { id, instant, localMoment } from '../core';

export const notificationKinds = [
  'new_shift',
  'urgent',
  'update',
  'reminder',
  'cancel',
  'offer',
  'chat',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const inboxFilters = [
  'all',
  'unread',
  'shifts',
  'reminders',
  'chat',
] as const;
export type InboxFilter = (typeof inboxFilters)[number];

const staleReason = z.enum([
  'filled',
  'cancelled',
  'changed',
  'expired',
  'settled',
]);
export type StaleReason = z.infer<typeof staleReason>;

/** One row of the inbox, in its reader's language. */
export const notification = z.object({
  id: z.string(),
  userId: id,
  kind: z.enum(notificationKinds),
  /** Exactly what happened, such as `offer_made`. */
  event: z.string(),
  refId: id,
  read: z.boolean(),
  createdAt: instant,
  /** `createdAt` on the reader's wall clock. */
  date: z.string(),
  time: z.string(),
  title: z.string(),
  body: z.string(),
  /** The address of the screen that it opens. */
  link: z.string(),
  /** The name of a Feather icon. */
  icon: z.string(),
  tone: z.enum(['info', 'accent', 'warning', 'success', 'danger', 'neutral']),
  changes: z.array(
    z.object({ label: z.string(), before: z.string(), after: z.string() }),
  ),
  /** A second way on, such as "See 3 shifts for that day". */
  action: z.object({ label: z.string(), link: z.string() }).nullable(),
  /** Why it no longer holds. `settled` only means that it was dealt with. */
  stale: staleReason.nullable(),
});
export type Notification = z.infer<typeof notification>;

export const channels = ['email', 'push'] as const;
export type Channel = (typeof channels)[number];

const deliveryStatus = z.enum([
  'queued',
  'retrying',
  'held_for_burst',
  'held_for_quiet_hours',
  'held_for_digest',
  'held_while_unread',
  // Sent means handed to the mail server or the push gateway. Neither says whether it arrived.
  'sent',
  'sent_in_summary',
  'switched_off',
  'topic_off',
  'no_device',
  'already_read',
  'already_emailed',
  'stale',
  'failed',
]);
export type DeliveryStatus = z.infer<typeof deliveryStatus>;

/** The answer to "Why did I get this?" */
export const explanation = z.object({
  reason: z.string(),
  deliveries: z.array(
    z.object({
      channel: z.enum(channels),
      status: deliveryStatus,
      /** When it is next due if it is queued, retrying or held, and otherwise when it was settled. */
      at: localMoment,
    }),
  ),
});
export type Explanation = z.infer<typeof explanation>;

/** The `data` of a push. A summary has an id of its own, since its rows raised no banner. */
export const pushData = z.object({
  notificationId: z.string(),
  kind: z.enum(notificationKinds),
  link: z.string(),
  icon: notification.shape.icon,
  tone: notification.shape.tone,
});
export type PushData = z.infer<typeof pushData>;
