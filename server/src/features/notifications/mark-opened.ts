import { sql, type RawBuilder } from 'kysely';
import { prepared, type Db } from '#platform/db/connect';
import { announceChange } from '#platform/realtime/changes';

/** Reads someone's notifications that meet a condition. Returns whether any was unread. */
export async function readWhere(
  db: Db,
  userId: string,
  condition: RawBuilder<boolean>,
  now: Date,
): Promise<boolean> {
  const { rows } = await prepared(sql<{ watcherId: string | null }>`
    with seen as (
      update notifications set read_at = ${now} where user_id = ${userId} and read_at is null and ${condition} returning event_id
    )
    select distinct (
      select f.owner_id from events e join applications a on a.id = e.ref_id join facilities f on f.id = a.facility_id
      where e.id = seen.event_id and e.data ? 'affectsFrom'
    ) as watcher_id from seen`).execute(db);
  // A facility is shown who has not yet seen a cancellation or a new time.
  await announceChange(
    db,
    rows.flatMap(({ watcherId }) => watcherId ?? []),
    ['applications'],
  );
  return rows.length > 0;
}

/** Someone has these records in front of them, so their notifications are read. */
export async function markOpened(
  db: Db,
  userId: string,
  refIds: readonly string[],
  now: Date,
): Promise<void> {
  const isAboutThem = sql<boolean>`event_id = any(array(select id from events where ref_id = any(${refIds})))`;
  if (await readWhere(db, userId, isAboutThem, now))
    await announceChange(db, [userId], ['notifications']);
}
