import type { Resource } from '@mendshift/contract/core';
import type {
  NotificationKind,
  Topic,
} from '@mendshift/contract/notifications';
import type { Span } from '#platform/clock';
import type { Message, Reader } from './message';

/** In the order of sending. Cancellations, changes, offers and shift reminders are critical, and nothing holds them. */
export const priorities = ['critical', 'urgent', 'normal'] as const;

export interface EventDefinition<Data> {
  /** Stored with each event, so it never changes. */
  name: string;
  kind: NotificationKind;
  /** Without one, only a channel's main switch stops it. */
  topic: Topic | null;
  priority: (typeof priorities)[number];
  /** What the recipient's open screens refetch. */
  resources: readonly Resource[];
  /** Emails it only if it is still unread by then, and only once for its `refId` until it is read. */
  emailIfUnreadAfter?: Span;
  /** `data` has been through JSON, and may have been stored months ago. */
  compose: (data: Data, reader: Reader) => Message;
}

export type AnyEvent = EventDefinition<never>;

export function defineEvent<Data>(
  definition: EventDefinition<Data>,
): EventDefinition<Data> {
  return definition;
}

/** Alerts tell of a posting that someone might want, and are the only messages that come in bursts. */
export function isAlert({ kind }: AnyEvent): boolean {
  return kind === 'new_shift' || kind === 'urgent';
}
