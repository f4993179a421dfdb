import type {
  InboxFilter,
  notificationRoutes,
  Topic,
} from '@mendshift/contract/notifications';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '#platform/http/cursor';
import type { Handler } from '#platform/http/serve';
import { catalogue } from '../catalogue';
import type { AnyEvent } from '../define-event';
import { withEvents } from '../stored-events';
import { toNotification } from './present';

const shiftTopics: (Topic | null)[] = [
  'new_shifts',
  'urgent_shifts',
  'applications',
  'schedule',
];

const eventFilters: Partial<Record<InboxFilter, (event: AnyEvent) => boolean>> =
  {
    shifts: ({ topic }) => shiftTopics.includes(topic),
    reminders: ({ kind }) => kind === 'reminder',
    chat: ({ kind }) => kind === 'chat',
  };

export const listInbox: Handler<typeof notificationRoutes.list> = async (
  { query: { filter, cursor, limit }, caller },
  { db, clock },
) => {
  const beforeId = readCursor(cursor, z.int());
  const wanted = eventFilters[filter];
  let query = db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', caller.id);
  if (beforeId !== undefined) query = query.where('id', '<', beforeId);
  if (filter === 'unread') query = query.where('readAt', 'is', null);
  if (wanted) {
    const names = catalogue.filter(wanted).map(({ name }) => name);
    query = query.where(
      sql<boolean>`(select name from events where id = event_id) = any(${names})`,
    );
  }

  const page = toPage(
    await query
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ id }) => id,
  );
  const rows = await withEvents(db, page.items);
  return {
    ...page,
    items: rows.map((row) => toNotification(row, caller, clock.now())),
  };
};
