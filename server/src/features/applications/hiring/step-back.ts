import type { ClosedReason } from '@mendshift/contract/applications';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import type { Tx } from '#platform/db/transact';
import type { Held } from '../locks';
import { tellFacility } from '../notices';
import { closeApplications, stepHandler } from '../steps';

export type Withdrawal = Extract<
  ClosedReason,
  | 'withdrew'
  | 'booked_elsewhere'
  | 'license_expired'
  | 'account_revoked'
  | 'account_deleted'
>;

/** The facility hears that she withdrew, and not why. */
export async function withdrawApplication(
  tx: Tx,
  held: Held,
  reason: Withdrawal,
): Promise<void> {
  await closeApplications(tx, [held.application], reason);
  await tellFacility(
    tx,
    applicationEvents.applicationWithdrawn,
    held,
    {},
    held.shift.start,
  );
}

export const withdraw = stepHandler('withdraw', 'withdrew', (tx, held) =>
  withdrawApplication(tx, held, 'withdrew'),
);

export const decline = stepHandler('decline', 'declined', async (tx, held) => {
  await closeApplications(tx, [held.application], 'declined');
  await tellFacility(
    tx,
    applicationEvents.offerDeclined,
    held,
    {},
    held.shift.start,
  );
});
