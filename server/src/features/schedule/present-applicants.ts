import { isOpen } from '@mendshift/contract/applications';
import type { Applicant } from '@mendshift/contract/schedule';
import { canTake, whyNotAhead } from '#features/applications/rules';
import { isListed } from '#features/shifts/is-listed';
import { withShifts } from '#features/shifts/load-shifts';
import type { Db } from '#platform/db/connect';
import type { ApplicantRow } from './find-applicants';
import { loadRoster, toRosterDay } from './roster';

export async function presentApplicants(
  db: Db,
  rows: ApplicantRow[],
  now: Date,
): Promise<Applicant[]> {
  const settledIds = rows
    .filter(({ status }) => !isOpen(status))
    .map(({ id }) => id);
  const [applicants, roster] = await Promise.all([
    withShifts(db, rows),
    loadRoster(db, settledIds, now),
  ]);

  return applicants.map((applicant) => {
    const { id, status, shift, offerExpiresAt } = applicant;
    const days = roster.filter((day) => day.applicationId === id);
    const isHiring = isListed(shift, now);
    return {
      ...applicant,
      offerExpiresAt: offerExpiresAt?.toISOString() ?? null,
      days: days.map((day) => toRosterDay(day, shift.timeZone, now)),
      can: {
        shortlist: isHiring && canTake('shortlist', status),
        offer: isHiring && canTake('offer', status),
        reject: canTake('reject', status),
        release:
          canTake('cancel', status) &&
          days.some((day) => !whyNotAhead(day, now)),
      },
    };
  });
}
