import type { LocalMoment } from '@mendshift/contract/core';
import { fewestShown, toCrowd } from '@mendshift/contract/matching';
import {
  minuteOfDay,
  minutesPerDay,
  timeAfter,
} from '@mendshift/contract/preferences';
import type {
  PostingHours,
  Reach,
  ReachBody,
} from '@mendshift/contract/shifts';
import { countRecipients, type Timing } from '#features/matching/audience';
import { after, before } from '#platform/clock';
import { notFound } from '#platform/http/refusal';
import type { Services } from '#platform/services';
import { localMoment } from '#platform/zones';
import { hoursColumns, type HoursColumns } from './columns';
import { isListed } from './is-listed';
import { loadShift } from './load-shifts';
import { planDays, type WorkingDay } from './plan-days';

const furthestMoveInMinutes = 120;

/** Moves that put the start on a whole or half hour of the same day, smallest first. */
function possibleMoves(startTime: string): number[] {
  return Array.from(
    { length: minutesPerDay / 30 },
    (_, index) => index * 30 - minuteOfDay(startTime),
  )
    .filter(
      (minutes) => minutes !== 0 && Math.abs(minutes) <= furthestMoveInMinutes,
    )
    .sort((a, b) => Math.abs(a) - Math.abs(b));
}

function moveDay(day: WorkingDay, minutes: number): WorkingDay {
  return {
    date: day.date,
    startsAt: after(day.startsAt, { minutes }),
    endsAt: after(day.endsAt, { minutes }),
  };
}

/** The same days at other starts, except those that have passed or that a change of the clocks would distort. */
function otherStarts(
  hours: PostingHours,
  days: WorkingDay[],
  timeZone: string,
  now: Date,
): HoursColumns[] {
  const shown = (instant: Date): LocalMoment => localMoment(instant, timeZone);
  const reach = { minutes: furthestMoveInMinutes };
  const nearChange = days.filter(
    ({ startsAt, endsAt }) =>
      shown(before(startsAt, reach)).zoneLabel !==
      shown(after(endsAt, reach)).zoneLabel,
  );
  return possibleMoves(hours.startTime).flatMap((minutes) => {
    const startTime = timeAfter(hours.startTime, minutes);
    const endTime = timeAfter(hours.endTime, minutes);
    const moved = hoursColumns(
      { ...hours, startTime, endTime },
      days.map((day) => moveDay(day, minutes)),
    );
    const keepsItsHours = nearChange
      .map((day) => moveDay(day, minutes))
      .every(
        (day) =>
          shown(day.startsAt).time === startTime &&
          shown(day.endsAt).time === endTime,
      );
    return moved.startsAt > now && keepsItsHours ? [moved] : [];
  });
}

/** A gain among numbers too small to show would still tell of one person's week. */
function isVisiblyMore(count: number, than: number): boolean {
  return count > than && (than === 0 || count >= fewestShown);
}

export async function previewReach(
  { db, clock }: Services,
  facility: { id: string; timeZone: string },
  { hours, disciplines, urgent, shiftId }: ReachBody,
): Promise<Reach> {
  const now = clock.now();
  const edited = shiftId ? await loadShift(db, shiftId) : undefined;
  if (edited && edited.facilityId !== facility.id) throw notFound();
  if (edited && !isListed(edited, now))
    return { alerted: 0, inRange: 0, ifUrgent: null, betterStart: null };

  const days = planDays(hours, facility.timeZone, now);
  const typed = hoursColumns(hours, days);
  const others = otherStarts(hours, days, facility.timeZone, now);
  const timings: Timing[] = [
    { ...typed, urgent },
    { ...typed, urgent: true },
    ...others.map((other) => ({ ...other, urgent })),
  ];
  const counts = await countRecipients(
    db,
    { ...typed, id: shiftId ?? null, facilityId: facility.id, disciplines },
    timings,
    now,
  );

  const [alerted = 0, ifUrgent = 0, ...ifMoved] = counts.map(
    (count) => count.alerted,
  );
  const most = Math.max(0, ...ifMoved);
  const best =
    others[ifMoved.findIndex((count) => toCrowd(count) === toCrowd(most))];
  return {
    alerted: toCrowd(alerted),
    inRange: toCrowd(counts[0]?.inRange ?? 0),
    ifUrgent: isVisiblyMore(ifUrgent, alerted) ? toCrowd(ifUrgent) : null,
    betterStart:
      best && isVisiblyMore(most, alerted)
        ? {
            startTime: best.startTime,
            endTime: best.endTime,
            alerted: toCrowd(most),
          }
        : null,
  };
}
