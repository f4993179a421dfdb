import {
  minutesPerDay,
  timeAfter,
  weekSpans,
  type WeeklyWindow,
  type WeekSpan,
} from '@mendshift/contract/preferences';

export type Hours = Omit<WeeklyWindow, 'days'>;

/** The editor's view of the windows: each weekday's own hours, Sunday first. */
export type Week = Hours[][];

export function toWeek(windows: readonly WeeklyWindow[]): Week {
  return Array.from({ length: 7 }, (_, day) =>
    windows
      .filter(({ days }) => days.includes(day))
      .map(({ hourFrom, hourTo }) => ({ hourFrom, hourTo }))
      .sort((a, b) => a.hourFrom.localeCompare(b.hourFrom)),
  );
}

/** A browser's time input is empty while it is half typed. */
export function isComplete({ hourFrom, hourTo }: Hours): boolean {
  return hourFrom !== '' && hourTo !== '';
}

/** Days with the same hours share a window. */
export function toWindows(week: Week): WeeklyWindow[] {
  const windows = new Map<string, WeeklyWindow>();
  week.forEach((dayHours, day) => {
    for (const hours of dayHours.filter(isComplete)) {
      const key = hours.hourFrom + hours.hourTo;
      const days = new Set(windows.get(key)?.days).add(day);
      windows.set(key, { days: [...days], ...hours });
    }
  });
  return [...windows.values()];
}

/** The minutes of one day that the week covers, with whatever runs over from the night before. */
export function spansOn(week: Week, day: number): WeekSpan[] {
  const midnight = day * minutesPerDay;
  return weekSpans(toWindows(week))
    .map(({ from, to }) => ({
      from: Math.max(0, from - midnight),
      to: Math.min(minutesPerDay, to - midnight),
    }))
    .filter(({ from, to }) => from < to);
}

export function runsPastMidnight(hours: Hours): boolean {
  return (
    isComplete(hours) &&
    hours.hourTo <= hours.hourFrom &&
    hours.hourTo !== '00:00'
  );
}

const dayHours = { hourFrom: '08:00', hourTo: '17:00' };

/** A first guess at hours to add: a working day, or a few hours after the last ones. */
export function nextHours(existing: readonly Hours[]): Hours {
  const last = existing.filter(isComplete).at(-1);
  return last
    ? {
        hourFrom: timeAfter(last.hourTo, 60),
        hourTo: timeAfter(last.hourTo, 240),
      }
    : dayHours;
}

export const presets = [
  { name: 'weekdays', windows: [{ days: [1, 2, 3, 4, 5], ...dayHours }] },
  { name: 'weekends', windows: [{ days: [0, 6], ...dayHours }] },
  {
    name: 'nights',
    windows: [
      { days: [0, 1, 2, 3, 4, 5, 6], hourFrom: '19:00', hourTo: '07:00' },
    ],
  },
] as const satisfies { name: string; windows: WeeklyWindow[] }[];

export function presetOf(week: Week): (typeof presets)[number] | undefined {
  const covered = JSON.stringify(weekSpans(toWindows(week)));
  return presets.find(
    ({ windows }) => JSON.stringify(weekSpans(windows)) === covered,
  );
}
