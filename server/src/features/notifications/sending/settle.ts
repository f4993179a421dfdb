import type {
  Channel,
  DeliveryStatus,
} from '@mendshift/contract/notifications';
import { sql } from 'kysely';
import { after } from '#platform/clock';
import { transact } from '#platform/db/transact';
import { announceChange } from '#platform/realtime/changes';
import type { Services } from '#platform/services';
import { settingsEvents } from '../catalogue/settings';
import type { Claimed } from './claim';

/** What became of a claimed delivery. With `dueAt` it is not over. */
export interface Outcome {
  delivery: Claimed;
  status: DeliveryStatus;
  dueAt?: Date;
}

const firstWaitSeconds = 10;
const longestWaitSeconds = 300;
const retryFor = { hours: 24 };

export function afterFailure(delivery: Claimed, now: Date): Outcome {
  const { failures, failingSince } = delivery;
  if (failingSince && after(failingSince, retryFor) <= now)
    return { delivery, status: 'failed' };
  const seconds = Math.min(
    firstWaitSeconds * 3 ** failures,
    longestWaitSeconds,
  );
  return { delivery, status: 'retrying', dueAt: after(now, { seconds }) };
}

/** Records a whole batch as one statement. */
export function settle(
  channel: Channel,
  outcomes: Outcome[],
  services: Services,
): Promise<void> {
  const ids = outcomes.map(({ delivery }) => delivery.notificationId);
  const statuses = outcomes.map(({ status }) => status);
  const dueTimes = outcomes.map(({ dueAt }) => dueAt?.toISOString() ?? null);
  // Someone who asked for a test is watching for what becomes of it.
  const watching = outcomes.flatMap(({ delivery }) =>
    delivery.event.name === settingsEvents.testRequested.name
      ? delivery.userId
      : [],
  );
  return transact(services, async (tx) => {
    await sql`
      update deliveries d set
        status = o.status,
        due_at = o.due_at,
        settled_at = case when o.due_at is null then ${tx.now}::timestamptz end,
        held = held or o.status in ('held_for_digest', 'held_for_quiet_hours'),
        failures = failures + (o.status = 'retrying')::integer,
        failing_since = case when o.status = 'retrying' then coalesce(failing_since, ${tx.now}) else failing_since end
      from unnest(${ids}::bigint[], ${statuses}::text[], ${dueTimes}::timestamptz[]) as o (id, status, due_at)
      where (d.notification_id, d.channel) = (o.id, ${channel}) and d.settled_at is null`.execute(
      tx,
    );
    await announceChange(tx, watching, ['notifications']);
  });
}
