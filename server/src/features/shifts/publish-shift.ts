import type { Posting, Shift } from '@mendshift/contract/shifts';
import type { Tx } from '#platform/db/transact';
import { alertMatches } from './alerts';
import { postingColumns } from './columns';
import { loadShift } from './load-shifts';
import { planDays } from './plan-days';
import { saveDays } from './shift-days';

/** Stores a posting of a verified facility, and alerts the clinicians who match it. It may cover a `gap` in a contract, or only some `dates` of one. */
export async function publishShift(
  tx: Tx,
  facility: { id: string; timeZone: string },
  posting: Posting,
  gap?: { contractId: string; bookingId?: string; dates?: string[] },
): Promise<Shift> {
  const days = planDays(posting, facility.timeZone, tx.now).filter(
    ({ date }) => gap?.dates?.includes(date) ?? true,
  );
  const shift = await tx
    .insertInto('shifts')
    .values({
      ...postingColumns(posting, days),
      facilityId: facility.id,
      timeZone: facility.timeZone,
      createdAt: tx.now,
      updatedAt: tx.now,
    })
    .returning(['id', 'facilityId'])
    .executeTakeFirstOrThrow();
  await saveDays(tx, shift, days);
  if (gap)
    await tx
      .insertInto('reposts')
      .values({
        shiftId: shift.id,
        contractId: gap.contractId,
        bookingId: gap.bookingId,
      })
      .execute();
  await alertMatches(tx, shift.id);
  return loadShift(tx, shift.id);
}
