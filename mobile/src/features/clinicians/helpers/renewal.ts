import type { License } from '@mendshift/contract/clinicians';
import { daysBetween } from '@mendshift/contract/shifts';

/** When the first reminder to renew goes out. */
const noticeDays = 60;

/** The others are corrected instead. */
export function isRenewable({ status }: License): boolean {
  return status === 'verified' || status === 'expired';
}

export function isBeingRenewed(license: License, all: License[]): boolean {
  return (
    isRenewable(license) &&
    all.some(
      ({ state, status }) => state === license.state && status === 'pending',
    )
  );
}

/** The days it has left, once that is few enough to warn of. */
export function daysLeft(license: License, today: string): number | undefined {
  const days = Math.max(0, daysBetween(today, license.expiry));
  return license.status === 'verified' && days <= noticeDays ? days : undefined;
}
