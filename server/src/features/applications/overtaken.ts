import { applicationEvents } from '#features/notifications/catalogue/applications';
import { reminderEvents } from '#features/notifications/catalogue/reminders';
import { retract } from '#features/notifications/retract';
import type { Tx } from '#platform/db/transact';

const {
  applicationClosed,
  applicationReceived,
  applicationWithdrawn,
  attendanceConfirmed,
  bookingChanged,
  bookingConfirmed,
  noShowMarked,
  offerAccepted,
  offerLapsed,
  runningLate,
  shortlisted,
  termsChanged,
} = applicationEvents;

const overtaken = {
  applying: [applicationClosed, applicationWithdrawn, offerLapsed],
  closing: [applicationReceived, offerAccepted],
  new_plans: [attendanceConfirmed, runningLate],
  new_time: [
    shortlisted,
    termsChanged,
    bookingConfirmed,
    bookingChanged,
    reminderEvents.changeUnseen,
  ],
  undoing_no_show: [noShowMarked],
};

/**
 * Drops the unsent notices that a later turn has overtaken. Otherwise "Dana will be there", held by quiet hours,
 * would arrive after "Dana can't make it".
 */
export function dropOvertaken(
  tx: Tx,
  applicationIds: string[],
  turn: keyof typeof overtaken,
): Promise<void> {
  return retract(tx, {
    refIds: applicationIds,
    events: overtaken[turn],
    because: turn === 'new_time' ? 'changed' : 'settled',
  });
}
