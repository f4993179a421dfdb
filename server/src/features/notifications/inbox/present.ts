import type { Language } from '@mendshift/contract/core';
import type { Notification } from '@mendshift/contract/notifications';
import { localMoment } from '#platform/zones';
import { compose, definitionOf } from '../catalogue';
import { isAlert } from '../define-event';
import { whyStale, type StoredEvent } from '../stored-events';

interface InboxRow {
  id: number;
  userId: string;
  createdAt: Date;
  readAt?: Date | null;
  event: StoredEvent;
}

export function toNotification(
  { id, userId, createdAt, readAt, event }: InboxRow,
  { language, timeZone }: { language: Language; timeZone: string },
  now: Date,
): Notification {
  const definition = definitionOf(event.name);
  const {
    title,
    body,
    link,
    icon,
    tone,
    changes = [],
    action = null,
  } = compose(event, language, timeZone);
  const { date, time } = localMoment(createdAt, timeZone);
  // An old reminder is only history, but an old alert or offer would promise what is gone.
  const canExpire = isAlert(definition) || definition.kind === 'offer';
  return {
    id: String(id),
    userId,
    kind: definition.kind,
    event: event.name,
    refId: event.refId,
    read: Boolean(readAt),
    createdAt: createdAt.toISOString(),
    date,
    time,
    title,
    body,
    link,
    icon,
    tone,
    changes,
    action,
    stale: canExpire ? whyStale(event, now) : event.retractedBecause,
  };
}
