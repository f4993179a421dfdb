import {
  channels,
  type Channel,
  type DeliveryStatus,
  type notificationRoutes,
} from '@mendshift/contract/notifications';
import { sql } from 'kysely';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { localMoment } from '#platform/zones';
import { compose, definitionOf } from '../catalogue';
import { whyStale, withEvents, type StoredEvent } from '../stored-events';
import { objectionOf, wishColumns, type Wishes } from '../wishes';

interface Delivery extends Wishes {
  eventId: number;
  createdAt: Date;
  channel: Channel;
  status: DeliveryStatus;
  dueAt: Date | null;
  settledAt: Date | null;
}

/** For a delivery that still waits, what its sender would now decide: "held until 7:00" must not promise what won't come. */
function fateOf(
  delivery: Delivery,
  event: StoredEvent,
  now: Date,
): { status: DeliveryStatus; at: Date } {
  const { status, dueAt, settledAt, createdAt } = delivery;
  if (!dueAt) return { status, at: settledAt ?? createdAt };
  if (whyStale(event, now)) return { status: 'stale', at: now };
  const objection = objectionOf(
    delivery,
    definitionOf(event.name),
    createdAt,
    now,
  );
  return objection
    ? { status: objection.status, at: objection.dueAt ?? now }
    : { status, at: dueAt };
}

export const explain: Handler<typeof notificationRoutes.explain> = async (
  { params, caller },
  { db, clock },
) => {
  const onEachChannel = channels.map(
    (channel) => sql`
      select n.event_id, n.created_at, d.channel, d.status, d.due_at, d.settled_at, ${wishColumns(channel)}
      from notifications n
      join deliveries d on d.notification_id = n.id and d.channel = ${channel}
      join users u on u.id = n.user_id
      left join notification_settings s on s.user_id = n.user_id
      where n.id = ${params.id} and n.user_id = ${caller.id}`,
  );
  const { rows } =
    await sql<Delivery>`${sql.join(onEachChannel, sql` union all `)} order by channel`.execute(
      db,
    );
  const event = (await withEvents(db, rows))[0]?.event;
  if (!event) throw notFound();

  return {
    reason: compose(event, caller.language, caller.timeZone).reason,
    deliveries: rows.map((delivery) => {
      const { status, at } = fateOf(delivery, event, clock.now());
      return {
        channel: delivery.channel,
        status,
        at: localMoment(at, caller.timeZone),
      };
    }),
  };
};
