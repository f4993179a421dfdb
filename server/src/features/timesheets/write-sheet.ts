import type { TimesheetEntry } from '@mendshift/contract/timesheets';
import { sql } from 'kysely';
import type { Tx } from '#platform/db/transact';
import { conflict, invalid } from '#platform/http/refusal';
import { countHours } from './count-hours';
import { whyClosed, type DayRow, type DayWithSheet } from './worked-days';

/** Stores what she entered for a day that the transaction has locked. */
export async function writeSheet(
  tx: Tx,
  day: DayRow,
  entry: TimesheetEntry,
  status: 'draft' | 'submitted',
): Promise<DayWithSheet> {
  const closed = whyClosed(day, tx.now);
  if (closed) throw conflict(closed);
  const { worked, problems } = countHours(entry, day, tx.now);
  if (!worked) throw invalid(problems);

  const { bookingId, applicationId, facilityId, clinicianId } = day;
  const entered = {
    ...worked,
    notes: entry.notes,
    status,
    submittedAt: status === 'submitted' ? tx.now : null,
    decidedAt: null,
  };
  const sheet = await tx
    .insertInto('timesheets')
    .values({ bookingId, applicationId, facilityId, clinicianId, ...entered })
    .onConflict((existing) =>
      existing
        .column('bookingId')
        .doUpdateSet({ ...entered, revision: sql`timesheets.revision + 1` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...day, ...sheet };
}
