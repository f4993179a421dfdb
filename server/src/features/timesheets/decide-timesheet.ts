import type { Timesheet } from '@mendshift/contract/timesheets';
import { transact } from '#platform/db/transact';
import { conflict, notFound } from '#platform/http/refusal';
import type { Caller, Services } from '#platform/services';
import { announceStatus } from './announce';
import { toTimesheet } from './present';
import { lockDay, type DayWithSheet } from './worked-days';

interface Decision {
  timesheetId: string;
  status: 'approved' | 'rejected';
  reason?: string;
  revision?: number;
}

function requireUndecided(
  sheet: DayWithSheet,
  { status, revision = sheet.revision }: Decision,
): void {
  if (sheet.status === 'approved') throw conflict('timesheet_locked');
  if (sheet.status !== 'submitted') throw conflict('timesheet_sent_back');
  if (revision !== sheet.revision) throw conflict('timesheet_changed');
  if (status === 'approved' && sheet.bookingStatus === 'no_show')
    throw conflict('timesheet_no_show');
}

/** Repeating a decision changes nothing. */
export function decideTimesheet(
  decision: Decision,
  caller: Caller,
  services: Services,
): Promise<Timesheet> {
  const { timesheetId, status, reason = null } = decision;
  return transact(services, async (tx) => {
    const { bookingId } = await tx
      .selectFrom('timesheets')
      .select('bookingId')
      .where('id', '=', timesheetId)
      .executeTakeFirstOrThrow(notFound);
    const sheet = await lockDay<DayWithSheet>(tx, bookingId, caller);
    if (sheet.status === status) return toTimesheet(sheet);
    requireUndecided(sheet, decision);

    const outcome = { status, reason, decidedAt: tx.now };
    await tx
      .updateTable('timesheets')
      .set(outcome)
      .where('id', '=', timesheetId)
      .execute();
    const decided = { ...sheet, ...outcome };
    await announceStatus(tx, decided, caller.id);
    return toTimesheet(decided);
  });
}
