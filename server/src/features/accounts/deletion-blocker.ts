import type { RefusalCode } from '@mendshift/contract/core';
import { sql } from 'kysely';
import { isPartyTo } from '#features/applications/visibility';
import type { Db } from '#platform/db/connect';
import type { Caller } from '#platform/services';

/** Nobody may leave while the other side is counting on them. */
export async function findDeletionBlocker(
  db: Db,
  caller: Caller,
  now: Date,
): Promise<RefusalCode | null> {
  const {
    rows: [owed],
  } = await sql<{ hasBooking: boolean; hasTimesheet: boolean }>`
    select
      exists (select from bookings b where ${isPartyTo('b', caller)} and status = 'booked' and ends_at > ${now}) as has_booking,
      exists (select from timesheets where facility_id = ${caller.facilityId} and status = 'submitted') as has_timesheet
  `.execute(db);

  if (owed?.hasBooking)
    return caller.role === 'facility'
      ? 'deletion_clinician_booked'
      : 'deletion_shift_ahead';
  return owed?.hasTimesheet ? 'deletion_timesheet_waiting' : null;
}
