import type { notificationRoutes } from '@mendshift/contract/notifications';
import { sql } from 'kysely';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { readWhere } from '../mark-opened';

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
  const { id } = await db
    .selectFrom('notifications')
    .select('id')
    .where('id', '=', Number(params.id))
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound);
  await readWhere(db, caller.id, sql`id = ${id}`, clock.now());
};

export const markAllRead: Handler<
  typeof notificationRoutes.markAllRead
> = async ({ body, caller }, { db, clock }) => {
  const throughId = Number(body?.throughId ?? Number.MAX_SAFE_INTEGER);
  await readWhere(db, caller.id, sql`id <= ${throughId}`, clock.now());
};
