import { markOpened } from '#features/notifications/mark-opened';
import type { Db } from '#platform/db/connect';
import { announceChange } from '#platform/realtime/changes';

/** She has an application, or one day of it, in front of her. Its facility is shown who has not yet seen a change. */
export async function markSeen(
  db: Db,
  clinicianId: string,
  { id, applicationId }: { id?: string; applicationId: string },
  now: Date,
): Promise<void> {
  if (
    !(await markOpened(
      db,
      clinicianId,
      id ? [applicationId, id] : [applicationId],
      now,
    ))
  )
    return;
  const { ownerId } = await db
    .selectFrom('applications as a')
    .innerJoin('facilities as f', 'f.id', 'a.facilityId')
    .select('f.ownerId')
    .where('a.id', '=', applicationId)
    .executeTakeFirstOrThrow();
  if (ownerId) await announceChange(db, [ownerId], ['applications']);
}
