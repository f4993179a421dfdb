import type { notificationRoutes } from '@mendshift/contract/notifications';
import { sql } from 'kysely';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';

export const countUnread: Handler<typeof notificationRoutes.countUnread> = (
  { caller },
  { db },
) =>
  db
    .selectFrom('notifications')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('userId', '=', caller.id)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();

export const markRead: Handler<typeof notificationRoutes.markRead> = async (
  { params, caller },
  { db, clock },
) => {
  await db
    .updateTable('notifications')
    .set({ readAt: sql`coalesce(read_at, ${clock.now()})` })
    .where('id', '=', Number(params.id))
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
};

export const markAllRead: Handler<
  typeof notificationRoutes.markAllRead
> = async ({ body, caller }, { db, clock }) => {
  await db
    .updateTable('notifications')
    .set({ readAt: clock.now() })
    .where('userId', '=', caller.id)
    .where('id', '<=', Number(body?.throughId ?? Number.MAX_SAFE_INTEGER))
    .where('readAt', 'is', null)
    .execute();
};
