import { timesheet } from '@mendshift/contract/timesheets';
import { timesheetEvents } from '#features/notifications/catalogue/timesheets';
import { markOpened } from '#features/notifications/mark-opened';
import { notify } from '#features/notifications/notify';
import { retract } from '#features/notifications/retract';
import type { Tx } from '#platform/db/transact';
import { canReview } from './can-review';
import { toTimesheet } from './present';
import type { DayWithSheet } from './worked-days';

const { timesheetSubmitted, timesheetApproved, timesheetRejected } =
  timesheetEvents;
const withoutNotes = timesheet.omit({ notes: true });

/** Tells the other side of a sheet's new status, and settles whatever asked for this step. */
export async function announceStatus(
  tx: Tx,
  row: DayWithSheet,
  actorId: string,
): Promise<void> {
  await markOpened(tx, actorId, [row.id], tx.now);
  await retract(tx, {
    refIds: [row.id, row.bookingId],
    events: ['reminder', timesheetSubmitted, timesheetRejected],
    because: 'settled',
  });

  const refId = row.id;
  const sheet = withoutNotes.parse(toTimesheet(row));
  if (row.status === 'approved')
    await notify(tx, timesheetApproved, {
      to: [row.clinicianId],
      refId,
      data: { sheet, canReview: await canReview(tx, row) },
    });
  else if (row.status === 'rejected')
    await notify(tx, timesheetRejected, {
      to: [row.clinicianId],
      refId,
      data: { sheet },
    });
  else if (row.ownerId)
    await notify(tx, timesheetSubmitted, {
      to: [row.ownerId],
      refId,
      data: { sheet },
    });
}
