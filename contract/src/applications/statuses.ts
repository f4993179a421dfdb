/** The statuses that wait on somebody's answer. */
export const openStatuses = ['applied', 'shortlisted', 'offered'] as const;

export const applicationStatuses = [
  ...openStatuses,
  'accepted',
  'declined',
  'rejected',
  'withdrawn',
  'cancelled',
] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

/** Why an application or a booked day ended. It gives the words on screen. */
export const closedReasons = [
  'withdrew',
  'declined',
  'not_selected',
  'position_filled',
  'offer_expired',
  'shift_started',
  'shift_cancelled',
  'booked_elsewhere',
  'called_out',
  'released',
  'license_expired',
  'account_revoked',
  'account_deleted',
] as const;
export type ClosedReason = (typeof closedReasons)[number];

export function isOpen(status: ApplicationStatus): boolean {
  return openStatuses.some((open) => open === status);
}
