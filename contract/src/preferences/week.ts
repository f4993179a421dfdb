import { wallClockMinutes } from '../shifts/calendar';

export const minutesPerDay = 1440;
export const minutesPerWeek = 7 * minutesPerDay;

/** Hours that repeat each week. They belong to the day they start on, and an end at or before the start is on the next. */
export interface WeeklyWindow {
  /** 0 is Sunday. */
  days: number[];
  hourFrom: string;
  hourTo: string;
}

/** Minutes of the week, counted from Sunday 00:00. `to` is not included. */
export interface WeekSpan {
  from: number;
  to: number;
}

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** The wall clock some minutes later, or earlier if they are negative. */
export function timeAfter(time: string, minutes: number): string {
  const minute = (minuteOfDay(time) + minutes + minutesPerDay) % minutesPerDay;
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function spansOf({ days, hourFrom, hourTo }: WeeklyWindow): WeekSpan[] {
  const length = wallClockMinutes({ startTime: hourFrom, endTime: hourTo });
  return days.flatMap((day) => {
    const from = day * minutesPerDay + minuteOfDay(hourFrom);
    const to = from + length;
    return to <= minutesPerWeek
      ? [{ from, to }]
      : [
          { from, to: minutesPerWeek },
          { from: 0, to: to - minutesPerWeek },
        ];
  });
}

/** The minutes that windows cover, in order. Touching windows join, and Saturday night runs on into Sunday. */
export function weekSpans(windows: readonly WeeklyWindow[]): WeekSpan[] {
  const joined: WeekSpan[] = [];
  for (const span of windows.flatMap(spansOf).sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && span.from <= last.to) last.to = Math.max(last.to, span.to);
    else joined.push(span);
  }
  return joined;
}
