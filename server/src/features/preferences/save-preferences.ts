import type { PreferencesBody } from '@mendshift/contract/preferences';
import type { Db } from '#platform/db/connect';
import { toDateRanges, toWeekMinutes } from './ranges';

/** Scores are worked out when they are read, so there is nothing else to update. */
export async function savePreferences(
  db: Db,
  clinicianId: string,
  { windows, timeOff, maxMiles, shiftTypes }: PreferencesBody,
): Promise<void> {
  const columns = {
    windows: JSON.stringify(windows),
    weekMinutes: toWeekMinutes(windows),
    timeOff: timeOff && toDateRanges(timeOff),
    maxMiles,
    shiftTypes,
  };
  await db
    .insertInto('preferences')
    .values({ clinicianId, ...columns })
    .onConflict((conflict) =>
      conflict.column('clinicianId').doUpdateSet(columns),
    )
    .execute();
}
