import { isOpen } from '@mendshift/contract/applications';
import type { FeedShift } from '@mendshift/contract/shifts';

type OwnApplication = NonNullable<FeedShift['application']>;

/** Whether she is booked on a posting, or still in the running for it. */
export function isAlive(
  application: OwnApplication | null,
): application is OwnApplication {
  return (
    application !== null &&
    (application.status === 'accepted' || isOpen(application.status))
  );
}
