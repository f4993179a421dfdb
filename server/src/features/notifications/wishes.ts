import { Temporal } from '@js-temporal/polyfill';
import type { Language } from '@mendshift/contract/core';
import type {
  Channel,
  DeliveryStatus,
  Topic,
} from '@mendshift/contract/notifications';
import { sql, type RawBuilder } from 'kysely';
import { localMoment } from '#platform/zones';
import type { AnyEvent } from './define-event';
import { memoize } from './memoize';

/** What someone has asked of one channel. The nulls are those of a person who has changed nothing. */
export interface Wishes {
  language: Language;
  timeZone: string;
  switchedOn: boolean;
  topicsOff: Topic[] | null;
  quietFrom: string | null;
  quietTo: string | null;
  wakeForUrgent: boolean | null;
  digestAt: string | null;
}

/** For `users u left join notification_settings s`. */
export function wishColumns(channel: Channel): RawBuilder<unknown> {
  return sql`u.language, u.time_zone, ${sql.ref(`u.${channel}On`)} as switched_on,
    ${sql.ref(`s.${channel}TopicsOff`)} as topics_off, s.quiet_from, s.quiet_to, s.wake_for_urgent, s.digest_at`;
}

/** Why a message doesn't go now. With `dueAt` it is only held. */
export interface Objection {
  status: DeliveryStatus;
  dueAt?: Date;
}

/** The first time after `since` that a wall clock shows `time`. In a repeated hour, `first` passes over the second. */
const nextAt = memoize(
  (
    time: string,
    timeZone: string,
    since: Date,
    repeats: 'first' | 'both',
  ): Date => {
    const today = Temporal.PlainDateTime.from(
      `${localMoment(since, timeZone).date}T${time}`,
    );
    const instantOf = (
      wallClock: Temporal.PlainDateTime,
      disambiguation?: 'later',
    ): Date =>
      new Date(
        wallClock.toZonedDateTime(timeZone, { disambiguation })
          .epochMilliseconds,
      );
    const candidates =
      repeats === 'both'
        ? [instantOf(today), instantOf(today, 'later')]
        : [instantOf(today)];
    return (
      candidates.find((instant) => instant > since) ??
      instantOf(today.add({ days: 1 }))
    );
  },
);

const quietUntil = memoize(
  (from: string, to: string, timeZone: string, now: Date): Date | undefined => {
    const { time } = localMoment(now, timeZone);
    const quiet =
      from < to ? from <= time && time < to : from <= time || time < to;
    return quiet ? nextAt(to, timeZone, now, 'both') : undefined;
  },
);

export function objectionOf(
  wishes: Wishes,
  { kind, topic, priority }: AnyEvent,
  createdAt: Date,
  now: Date,
): Objection | undefined {
  const { timeZone, digestAt, quietFrom, quietTo } = wishes;
  if (!wishes.switchedOn) return { status: 'switched_off' };
  if (topic && wishes.topicsOff?.includes(topic))
    return { status: 'topic_off' };

  if (kind === 'new_shift' && digestAt) {
    const dueAt = nextAt(digestAt, timeZone, createdAt, 'first');
    if (dueAt > now) return { status: 'held_for_digest', dueAt };
  }

  const wakesHer =
    priority === 'critical' ||
    (priority === 'urgent' && wishes.wakeForUrgent !== false);
  if (wakesHer || !quietFrom || !quietTo) return undefined;
  const dueAt = quietUntil(quietFrom, quietTo, timeZone, now);
  return dueAt && { status: 'held_for_quiet_hours', dueAt };
}
