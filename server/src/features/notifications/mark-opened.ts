import { sql } from 'kysely';
import { prepared, type Db } from '#platform/db/connect';
import { announceChange } from '#platform/realtime/changes';

/** Someone has these records in front of them, so their notifications are read. Returns whether any was unread. */
export async function markOpened(
  db: Db,
  userId: string,
  refIds: readonly string[],
  now: Date,
): Promise<boolean> {
  const { numAffectedRows } = await prepared(sql`
    update notifications set read_at = ${now}
    where user_id = ${userId} and read_at is null
      and event_id = any(array(select id from events where ref_id = any(${refIds})))`).execute(
    db,
  );
  if (!numAffectedRows) return false;
  await announceChange(db, [userId], ['notifications']);
  return true;
}
