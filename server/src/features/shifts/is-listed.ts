import type { Shift } from '@mendshift/contract/shifts';

/** A posting is in the feed, and takes applications, while it is open and its first day has not started. */
export function isListed(
  { status, start }: Pick<Shift, 'status' | 'start'>,
  now: Date,
): boolean {
  return status === 'open' && new Date(start) > now;
}
