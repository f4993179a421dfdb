import type { MissReason } from '@mendshift/contract/matching';
import {
  minuteOfDay,
  minutesPerDay,
  minutesPerWeek,
  weekSpans,
  type WeeklyWindow,
  type WeekSpan,
} from '@mendshift/contract/preferences';
import { wallClockMinutes, type Shift } from '@mendshift/contract/shifts';

type WeeklyHours = Pick<Shift, 'weekdays' | 'startTime' | 'endTime'>;

/** How one weekday of a posting lies against her hours, in minutes. */
interface Overhang {
  weekday: number;
  covered: number;
  missing: number;
  early: number;
  late: number;
}

function overhangOn(
  weekday: number,
  hours: WeeklyHours,
  free: WeekSpan[],
): Overhang {
  const start = weekday * minutesPerDay + minuteOfDay(hours.startTime);
  const end = start + wallClockMinutes(hours);
  const parts = free
    .map(({ from, to }) => ({
      from: Math.max(from, start),
      to: Math.min(to, end),
    }))
    .filter(({ from, to }) => from < to);
  const covered = parts.reduce((sum, { from, to }) => sum + to - from, 0);
  return {
    weekday,
    covered,
    missing: end - start - covered,
    early: (parts[0]?.from ?? start) - start,
    late: end - (parts.at(-1)?.to ?? end),
  };
}

/** The plainest way to say how a posting leaves her windows, given that it does. */
export function explainHours(
  hours: WeeklyHours,
  windows: WeeklyWindow[],
): MissReason {
  if (windows.length === 0) return { code: 'no_windows' };
  // A Saturday night ends in the following week.
  const week = weekSpans(windows);
  const free = [
    ...week,
    ...week.map(({ from, to }) => ({
      from: from + minutesPerWeek,
      to: to + minutesPerWeek,
    })),
  ];
  const missed = hours.weekdays
    .map((weekday) => overhangOn(weekday, hours, free))
    .filter(({ missing }) => missing > 0);

  const notHers = missed.filter(
    ({ weekday, covered }) =>
      covered === 0 && !windows.some(({ days }) => days.includes(weekday)),
  );
  if (notHers.length > 0)
    return {
      code: 'other_days',
      weekdays: notHers.map(({ weekday }) => weekday),
    };

  const minutes = Math.max(...missed.map(({ missing }) => missing));
  if (missed.every(({ missing, early }) => missing === early))
    return { code: 'starts_early', minutes };
  if (missed.every(({ missing, late }) => missing === late))
    return { code: 'ends_late', minutes };
  return {
    code: 'outside_hours',
    weekdays: missed.map(({ weekday }) => weekday),
  };
}
