import type {
  NotificationKind,
  StaleReason,
} from '@mendshift/contract/notifications';
import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '#platform/db/transact';
import { emit, type Signal } from '#platform/realtime/signals';
import { catalogue } from './catalogue';
import type { AnyEvent } from './define-event';
import { selectRecipients, type Recipients } from './recipients';

interface Subject {
  refIds: readonly string[];
  /** Definitions, or whole kinds such as `'reminder'`. */
  events: readonly (AnyEvent | NotificationKind)[];
}

function isAbout({ refIds, events }: Subject): RawBuilder<boolean> {
  const names = catalogue
    .filter((event) => events.includes(event) || events.includes(event.kind))
    .map(({ name }) => name);
  return sql`e.ref_id = any(${refIds}) and e.name = any(${names})`;
}

const eventsPerSignal = 500;

/** An alert may be in thousands of inboxes, so each server finds the open ones among its own sockets. */
export const eventsRetracted: Signal<number[]> = {
  name: 'events_retracted',
  receive: async (eventIds, { db, hub }) => {
    if (hub.userIds().length === 0) return;
    const readers = await db
      .selectFrom('notifications')
      .select('userId')
      .distinct()
      .where('eventId', 'in', eventIds)
      .execute();
    for (const { userId } of readers)
      hub.send(userId, 'data.changed', { resources: ['notifications'] });
  },
};

/** Marks events as no longer true. Nothing more is sent for them, and their inbox rows say why. */
export async function retract(
  tx: Tx,
  { because, ...subject }: Subject & { because: StaleReason },
): Promise<void> {
  if (subject.refIds.length === 0) return;
  const { rows } = await sql<{ id: number }>`
    update events e set retracted_because = ${because}
    where ${isAbout(subject)} and retracted_because is null and coalesce(expires_at >= ${tx.now}, true)
    returning id`.execute(tx);
  const ids = rows.map(({ id }) => id);
  for (let start = 0; start < ids.length; start += eventsPerSignal)
    await emit(tx, eventsRetracted, ids.slice(start, start + eventsPerSignal));
}

/** Of unsent `deliveries as d`, with their `events as e`. */
async function dropWhere(
  tx: Tx,
  condition: RawBuilder<boolean>,
): Promise<void> {
  await sql`
    update deliveries d set status = 'stale', due_at = null, settled_at = ${tx.now}
    from events e join notifications n on n.event_id = e.id
    where d.notification_id = n.id and d.due_at is not null and ${condition}`.execute(
    tx,
  );
}

/** For events that still hold, but only for some people: drops what has not yet been sent to the others. */
export function dropUnsent(
  tx: Tx,
  { except, ...subject }: Subject & { except: Recipients },
): Promise<void> {
  return dropWhere(
    tx,
    sql`${isAbout(subject)} and (n.user_id in ${selectRecipients(except)}) is not true`,
  );
}

/** Drops what is being held for one person, of the `events as e` that meet a condition. */
export function dropHeld(
  tx: Tx,
  userId: string,
  condition: RawBuilder<boolean>,
): Promise<void> {
  return dropWhere(tx, sql`d.held and d.user_id = ${userId} and ${condition}`);
}
