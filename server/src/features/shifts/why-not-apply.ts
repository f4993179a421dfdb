import type {
  Discipline,
  RefusalCode,
  VerificationStatus,
} from '@mendshift/contract/core';
import type { Shift } from '@mendshift/contract/shifts';
import type { ApplicationStatus, ClosedReason } from '#platform/db/schema';
import { isListed } from './is-listed';

export interface Applicant {
  /** These two are null before her profile is set up. */
  verification: VerificationStatus | null;
  discipline: Discipline | null;
  /** Hers for this posting. */
  earlier?: {
    status: ApplicationStatus;
    closedReason: ClosedReason | null;
  } | null;
}

/** Why Apply is closed to her, or null. An overlap is not among these: it is refused with other postings to try. */
export function whyNotApply(
  shift: Pick<Shift, 'status' | 'start' | 'disciplines'>,
  { verification, discipline, earlier }: Applicant,
  now: Date,
): RefusalCode | null {
  const canBeTakenUp =
    earlier?.status === 'withdrawn' ||
    earlier?.closedReason === 'offer_expired' ||
    earlier?.closedReason === 'position_filled';
  if (earlier && !canBeTakenUp) return 'already_applied';
  if (!isListed(shift, now)) return 'shift_closed';
  if (!discipline || verification !== 'verified')
    return 'verification_required';
  return shift.disciplines.includes(discipline) ? null : 'other_discipline';
}
