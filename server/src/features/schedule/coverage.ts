import type { Coverage } from '@mendshift/contract/schedule';
import type { Shift } from '@mendshift/contract/shifts';
import { isListed } from '#features/shifts/is-listed';

interface Stretch {
  startsAt: Date;
  endsAt: Date;
  repostedPlaces: number;
}

/** How well one working day is staffed. */
export function dayCoverage(
  shift: Shift,
  day: Stretch,
  booked: number,
  now: Date,
): Coverage {
  // Cancelling is a posting's last change, and it spares the days that had started.
  if (shift.status === 'cancelled' && day.startsAt > new Date(shift.updatedAt))
    return 'cancelled';
  const isReposted = booked + day.repostedPlaces >= shift.headcount;
  if (day.startsAt <= now) {
    if (booked === 0) return isReposted ? 'reposted' : 'unfilled';
    return day.endsAt <= now ? 'completed' : 'under_way';
  }
  if (booked >= shift.headcount) return 'filled';
  if (isListed(shift, now)) return 'open';
  return isReposted ? 'reposted' : 'short';
}

export function postingCoverage(
  shift: Shift,
  booked: number,
  now: Date,
): Coverage {
  if (shift.status === 'cancelled') return 'cancelled';
  return dayCoverage(
    shift,
    {
      startsAt: new Date(shift.start),
      endsAt: new Date(shift.end),
      repostedPlaces: 0,
    },
    booked,
    now,
  );
}
