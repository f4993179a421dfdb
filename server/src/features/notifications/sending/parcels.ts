import type { Language } from '@mendshift/contract/core';
import type {
  NotificationKind,
  Topic,
} from '@mendshift/contract/notifications';
import type { Services } from '#platform/services';
import { compose, definitionOf } from '../catalogue';
import { memoize } from '../memoize';
import type { Message } from '../message';
import { whyStale } from '../stored-events';
import { objectionOf, type Objection } from '../wishes';
import type { Claimed } from './claim';
import { groupBy } from './group-by';
import { afterFailure, type Outcome } from './settle';
import { summarize, type SummaryKind } from './summary';

/** One message to one person, standing for one delivery or for several that were held. */
export interface Parcel<Address> {
  id: string;
  userId: string;
  to: Address;
  language: Language;
  message: Message;
  kind: NotificationKind;
  topic: Topic | null;
  pressing: boolean;
  createdAt: Date;
  expiresAt: Date | null;
  deliveries: [Claimed<Address>, ...Claimed<Address>[]];
}

function whyNotNow(delivery: Claimed, now: Date): Objection | undefined {
  const definition = definitionOf(delivery.event.name);
  if (whyStale(delivery.event, now)) return { status: 'stale' };
  if (delivery.read && (delivery.held || definition.emailIfUnreadAfter))
    return { status: 'already_read' };
  return objectionOf(delivery, definition, delivery.createdAt, now);
}

function toParcel<Address>(
  delivery: Claimed<Address>,
  message: Message,
): Parcel<Address> {
  const { notificationId, userId, address, language, createdAt, event } =
    delivery;
  const { kind, topic, priority } = definitionOf(event.name);
  return {
    id: String(notificationId),
    userId,
    to: address,
    language,
    message,
    kind,
    topic,
    pressing: priority !== 'normal' || kind === 'chat',
    createdAt,
    expiresAt: event.expiresAt,
    deliveries: [delivery],
  };
}

function summaryKindOf(kind: NotificationKind): SummaryKind {
  return kind === 'new_shift' || kind === 'urgent' ? kind : 'update';
}

function gather<Address>([first, ...rest]: [
  Parcel<Address>,
  ...Parcel<Address>[],
]): Parcel<Address> {
  if (rest.length === 0) return first;
  const kind = summaryKindOf(first.kind);
  const isDigest =
    kind === 'new_shift' && first.deliveries[0].digestAt !== null;
  return {
    ...first,
    id: `${first.id}-${rest.length + 1}`,
    kind,
    topic: rest.every(({ topic }) => topic === first.topic)
      ? first.topic
      : null,
    message: summarize(
      [first, ...rest].map(({ message }) => message),
      kind,
      first.language,
      isDigest,
    ),
    expiresAt: rest.reduce(
      (latest, { expiresAt }) =>
        latest && expiresAt && (expiresAt > latest ? expiresAt : latest),
      first.expiresAt,
    ),
    deliveries: [
      ...first.deliveries,
      ...rest.flatMap(({ deliveries }) => deliveries),
    ],
  };
}

/** Sorts a batch into the messages to send now and the deliveries that are dropped or held. */
export function pack<Address>(
  claimed: Claimed<Address>[],
  { clock, log }: Services,
): { parcels: Parcel<Address>[]; unsent: Outcome[] } {
  const now = clock.now();
  const composeOnce = memoize(
    ({ event, language }: Claimed) => compose(event, language),
    ({ eventId, language }) => eventId + language,
  );
  const ready: Parcel<Address>[] = [];
  const unsent: Outcome[] = [];
  for (const delivery of claimed) {
    try {
      const objection = whyNotNow(delivery, now);
      if (objection) unsent.push({ delivery, ...objection });
      else ready.push(toParcel(delivery, composeOnce(delivery)));
    } catch (err) {
      // During an upgrade, a newer server may know an event that this one doesn't.
      log.warn({ err, event: delivery.event.name }, 'message not composed');
      unsent.push(afterFailure(delivery, now));
    }
  }
  const together = groupBy(
    ready,
    ({ id, userId, kind, message, deliveries: [{ held }] }) =>
      held && !message.invitation ? userId + summaryKindOf(kind) : id,
  );
  return { parcels: together.map(gather), unsent };
}
