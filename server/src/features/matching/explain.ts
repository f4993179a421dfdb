import {
  fullPoints,
  unratedStars,
  type Match,
  type MissReason,
} from '@mendshift/contract/matching';
import type { Shift } from '@mendshift/contract/shifts';
import type { Seeker } from '#features/preferences/seeker';
import { localMoment } from '#platform/zones';
import { explainHours } from './explain-hours';
import type { Facts } from './facts';

/** Without the noise of floating point, which would round 19.9999999 down. */
const exact = (points: number): number => Math.round(points * 1e6) / 1e6;

/** Whole points that add up to the rounded score: each part is rounded down, and the largest remainders get the rest. */
function toPoints({ score, fit }: Facts, stars: number): Match['points'] {
  const total = Math.round(exact(score * 100));
  const availability = exact(fullPoints.availability * fit);
  const rating = exact((fullPoints.rating * stars) / 5);
  const parts = {
    availability,
    distance: Math.max(0, exact(score * 100 - availability - rating)),
    rating,
  };

  const points = {
    total,
    availability: Math.floor(availability),
    distance: Math.floor(parts.distance),
    rating: Math.floor(rating),
  };
  const spare = total - points.availability - points.distance - points.rating;
  const names: (keyof typeof parts)[] = ['availability', 'distance', 'rating'];
  for (const name of names
    .sort((a, b) => (parts[b] % 1) - (parts[a] % 1))
    .slice(0, spare))
    points[name] += 1;
  return points;
}

function explainClash({
  startsAt,
  endsAt,
  ...booking
}: NonNullable<Facts['clash']>): MissReason {
  const { date, time, zoneLabel } = localMoment(
    new Date(startsAt),
    booking.timeZone,
  );
  const endTime = localMoment(new Date(endsAt), booking.timeZone).time;
  return {
    code: 'booked',
    clash: { ...booking, date, startTime: time, endTime, zoneLabel },
  };
}

/** What she can least work around comes first. */
function toReasons(
  facts: Facts,
  shift: Shift,
  { windows, maxMiles }: Seeker,
): MissReason[] {
  const reasons: MissReason[] = [];
  if (facts.clash) reasons.push(explainClash(facts.clash));
  if (facts.dayOff) reasons.push({ code: 'time_off', date: facts.dayOff });
  if (!facts.insideWindows) reasons.push(explainHours(shift, windows));
  if (facts.miles === null) reasons.push({ code: 'no_home' });
  else if (facts.miles > maxMiles)
    reasons.push({
      code: 'too_far',
      miles: Math.max(1, Math.round(facts.miles - maxMiles)),
    });
  return reasons;
}

/** Puts what the rules decided into a form that can be shown. It decides nothing itself. */
export function explainMatch(
  facts: Facts,
  shift: Shift,
  seeker: Seeker,
): Match {
  return {
    score: facts.score,
    fit: facts.fit,
    matches: facts.matches,
    points: toPoints(facts, shift.facility.ratingAvg ?? unratedStars),
    reasons: toReasons(facts, shift, seeker),
  };
}
