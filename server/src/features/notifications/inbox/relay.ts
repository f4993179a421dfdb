import { sql } from 'kysely';
import type { Signal } from '#platform/realtime/signals';
import { definitionOf } from '../catalogue';
import { memoize } from '../memoize';
import { withEvents } from '../stored-events';
import { objectionOf, wishColumns, type Wishes } from '../wishes';
import { toNotification } from './present';

/** The inbox rows that one statement wrote: those of these events, between two ids. */
interface Written {
  eventIds: number[];
  firstId: number;
  lastId: number;
  at: string;
}

type Row = Wishes & {
  id: number;
  eventId: number;
  userId: string;
  held: boolean;
};

/** Each server sends new inbox rows down the sockets that it holds. */
export const notificationsWritten: Signal<Written> = {
  name: 'notifications_written',
  receive: async ({ eventIds, firstId, lastId, at }, { db, hub, clock }) => {
    const connected = hub.userIds();
    if (connected.length === 0) return;
    // Naming everyone connected pays only when they are fewer than the rows.
    const ours =
      connected.length < lastId - firstId
        ? sql`and n.user_id = any(${connected})`
        : sql``;
    const { rows } = await sql<Row>`
      select n.id, n.event_id, n.user_id, d.held, ${wishColumns('push')}
      from notifications n
      join deliveries d on d.notification_id = n.id and d.channel = 'push'
      join users u on u.id = n.user_id
      left join notification_settings s on s.user_id = n.user_id
      where n.event_id = any(${eventIds}) and n.id between ${firstId} and ${lastId} ${ours}`.execute(
      db,
    );

    const now = clock.now();
    const createdAt = new Date(at);
    const present = memoize(
      toNotification,
      ({ event }, { language, timeZone }) =>
        `${event.id} ${language} ${timeZone}`,
    );
    const listening = rows.filter(
      ({ userId }) => hub.connections([userId]).length > 0,
    );
    for (const row of await withEvents(db, listening)) {
      const { id, userId, event } = row;
      const definition = definitionOf(event.name);
      hub.send(userId, 'notification.new', {
        ...present({ id, userId, createdAt, event }, row, now),
        id: String(id),
        userId,
        banner: !row.held && !objectionOf(row, definition, createdAt, now),
        resources: definition.resources,
      });
    }
  },
};
