import {
  minutesPerDay,
  preferenceLimits,
  timeAfter,
  type Preferences,
  type WeeklyWindow,
} from '@mendshift/contract/preferences';
import { wallClockMinutes, type Suggestion } from '@mendshift/contract/shifts';
import { preferencesOf, type Seeker } from '#features/preferences/seeker';
import type { Db } from '#platform/db/connect';
import { countFits, countFitsUnder } from './counts';

/** With this many fits she needs no advice. */
const enoughFits = 10;
const mostSuggestions = 3;
const minuteSteps = [30, 60, 120];
const mileSteps = [10, 25, 50];

/** The window whose hours she keeps on most days. */
function usualWindow(windows: WeeklyWindow[]): WeeklyWindow | undefined {
  const daysKept = ({ hourFrom, hourTo }: WeeklyWindow): number =>
    windows
      .filter((other) => other.hourFrom === hourFrom && other.hourTo === hourTo)
      .flatMap(({ days }) => days).length;
  return [...windows].sort((a, b) => daysKept(b) - daysKept(a))[0];
}

function withDay(windows: WeeklyWindow[], weekday: number): WeeklyWindow[] {
  const usual = usualWindow(windows);
  return windows.map((window) =>
    window === usual
      ? { ...window, days: [...window.days, weekday].sort() }
      : window,
  );
}

function stretch(
  window: WeeklyWindow,
  kind: 'start_earlier' | 'end_later',
  minutes: number,
): WeeklyWindow {
  const added = Math.min(
    minutes,
    minutesPerDay -
      wallClockMinutes({ startTime: window.hourFrom, endTime: window.hourTo }),
  );
  return kind === 'start_earlier'
    ? { ...window, hourFrom: timeAfter(window.hourFrom, -added) }
    : { ...window, hourTo: timeAfter(window.hourTo, added) };
}

/** Each inner list is one kind of change, from its smallest step to its largest. */
function possibleChanges(current: Preferences): Suggestion[][] {
  const { windows, maxMiles } = current;
  const changed = (part: Partial<Preferences>) => ({
    more: 0,
    preferences: { ...current, ...part },
  });
  const daysOff = [0, 1, 2, 3, 4, 5, 6].filter(
    (weekday) => !windows.some(({ days }) => days.includes(weekday)),
  );
  return [
    ...daysOff.map((weekday): Suggestion[] => [
      {
        kind: 'add_day',
        weekday,
        ...changed({ windows: withDay(windows, weekday) }),
      },
    ]),
    ...(['start_earlier', 'end_later'] as const).map((kind) =>
      minuteSteps.map((minutes) => ({
        kind,
        minutes,
        ...changed({
          windows: windows.map((window) => stretch(window, kind, minutes)),
        }),
      })),
    ),
    mileSteps
      .map((step) => Math.min(step, preferenceLimits.maxMiles - maxMiles))
      .map((miles) => ({
        kind: 'more_miles',
        miles,
        ...changed({ maxMiles: maxMiles + miles }),
      })),
  ];
}

/** The smallest step that gains more than half of what the largest would. */
function worthwhileStep(steps: Suggestion[]): Suggestion[] {
  const most = Math.max(...steps.map(({ more }) => more));
  return steps.filter(({ more }) => more > 0 && more > most / 2).slice(0, 1);
}

/** When few postings fit, the changes of preference that would add most. */
export async function suggestChanges(
  db: Db,
  seeker: Seeker,
  now: Date,
  today: string,
): Promise<Suggestion[]> {
  if (!seeker.origin || seeker.windows.length === 0) return [];
  const fits = await countFits(db, seeker, now);
  if (fits >= enoughFits) return [];

  const kinds = possibleChanges(preferencesOf(seeker, today));
  const changes = kinds.flat();
  const counts = await countFitsUnder(
    db,
    seeker,
    now,
    changes.map(({ preferences }) => preferences),
  );
  const counted = (change: Suggestion): Suggestion => ({
    ...change,
    more: (counts[changes.indexOf(change)] ?? fits) - fits,
  });
  return kinds
    .flatMap((steps) => worthwhileStep(steps.map(counted)))
    .sort((a, b) => b.more - a.more)
    .slice(0, mostSuggestions);
}
