import type { Db } from '#platform/db/connect';
import type { Tx } from '#platform/db/transact';
import type { WorkingDay } from './plan-days';

export function loadDays(db: Db, shiftId: string): Promise<WorkingDay[]> {
  return db
    .selectFrom('shiftDays')
    .select(['date', 'startsAt', 'endsAt'])
    .where('shiftId', '=', shiftId)
    .orderBy('date')
    .execute();
}

/** Makes `days` the posting's working days, in place of any that it had. */
export async function saveDays(
  tx: Tx,
  shift: { id: string; facilityId: string },
  days: WorkingDay[],
): Promise<void> {
  await tx.deleteFrom('shiftDays').where('shiftId', '=', shift.id).execute();
  await tx
    .insertInto('shiftDays')
    .values(
      days.map((day) => ({
        shiftId: shift.id,
        facilityId: shift.facilityId,
        ...day,
      })),
    )
    .execute();
}
