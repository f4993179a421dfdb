import {
  cancelFacilityPostings,
  cancelFutureBookings,
  withdrawOpenApplications,
} from '#features/applications/close-work';
import { settleReminders } from '#features/clinicians/documents';
import { verificationEvents } from '#features/notifications/catalogue/verification';
import { notify } from '#features/notifications/notify';
import { dropUnworkableAlerts } from '#features/shifts/alerts';
import { decide } from './decide';

/** A revoked account stands as a rejected one does, so it may answer the reason and resubmit. */
export const revoke = decide(
  'revoked',
  async (tx, { userId, role, profile, facility }, reason) => {
    await notify(tx, verificationEvents.verificationRevoked, {
      to: [userId],
      refId: userId,
      data: { role, reason },
    });
    if (facility) await cancelFacilityPostings(tx, facility.id);
    if (profile) {
      await tx
        .updateTable('licenses')
        .set({ status: 'rejected', rejectReason: reason })
        .where('clinicianId', '=', userId)
        .where('status', 'in', ['pending', 'verified'])
        .execute();
      await settleReminders(tx, profile.licenses);
      await dropUnworkableAlerts(tx, userId);
      await withdrawOpenApplications(tx, userId, 'account_revoked');
      await cancelFutureBookings(tx, userId, 'account_revoked');
    }
    return { verification: 'rejected', rejectReason: reason };
  },
);
