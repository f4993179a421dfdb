import type { Db } from '#platform/db/connect';
import type { DayRow } from './worked-days';

/** An approved timesheet invites a review until its application has one. */
export async function canReview(
  db: Db,
  { status, applicationId }: DayRow,
): Promise<boolean> {
  if (status !== 'approved') return false;
  const review = await db
    .selectFrom('reviews')
    .select('id')
    .where('applicationId', '=', applicationId)
    .executeTakeFirst();
  return !review;
}
