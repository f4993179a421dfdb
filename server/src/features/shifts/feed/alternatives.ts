import { feedShift, type FeedShift } from '@mendshift/contract/shifts';
import { loadSeeker } from '#features/preferences/seeker';
import type { Db } from '#platform/db/connect';
import { findCards } from './cards';

interface Need {
  clinicianId: string;
  now: Date;
  /** A day that she meant to work. She may have taken it outside her usual hours, so a posting then needs no tag. */
  date?: string;
  exceptShiftId?: string;
}

const mostOffered = 3;
const mostConsidered = 40;

/** Her best few postings to offer in place of one she can't have. She has applied to none and is free for each. */
export async function findAlternatives(
  db: Db,
  { clinicianId, now, date, exceptShiftId }: Need,
): Promise<FeedShift[]> {
  const seeker = await loadSeeker(db, clinicianId);
  if (!seeker.origin) return [];
  const filters = {
    types: seeker.shiftTypes,
    maxMiles: seeker.maxMiles,
    from: date,
    to: date,
  };
  const found = await findCards(
    db,
    { seeker, filters, now },
    { sort: 'match', count: mostConsidered },
  );
  const suits = ({ match }: FeedShift): boolean =>
    date
      ? match.reasons.every(
          ({ code }) => code !== 'booked' && code !== 'time_off',
        )
      : match.matches;
  return (
    found
      .filter(
        ({ card }) =>
          card.id !== exceptShiftId && !card.application && suits(card),
      )
      .slice(0, mostOffered)
      // These travel in refusals and events, where no reply's shape trims them.
      .map(({ card }) => feedShift.parse(card))
  );
}
