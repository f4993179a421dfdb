import type { Posting, Shift } from '@mendshift/contract/shifts';
import type { Tx } from '#platform/db/transact';
import { alertMatches } from './alerts';
import { postingColumns } from './columns';
import { loadShift } from './load-shifts';
import { planDays } from './plan-days';
import { saveDays } from './shift-days';

/** Stores a posting of a verified facility, and alerts the clinicians who match it. It may cover a `gap` in a contract. */
export async function publishShift(
  tx: Tx,
  facility: { id: string; timeZone: string },
  posting: Posting,
  gap?: { contractId: string; bookingId?: string },
): Promise<Shift> {
  const days = planDays(posting, facility.timeZone, tx.now);
  const shift = await tx
    .insertInto('shifts')
    .values({
      ...postingColumns(posting, days),
      facilityId: facility.id,
      createdAt: tx.now,
      updatedAt: tx.now,
    })
    .returning(['id', 'facilityId'])
    .executeTakeFirstOrThrow();
  await saveDays(tx, shift, days);
  if (gap)
    await tx
      .insertInto('reposts')
      .values({ shiftId: shift.id, ...gap })
      .execute();
  await alertMatches(tx, shift.id);
  return loadShift(tx, shift.id);
}
