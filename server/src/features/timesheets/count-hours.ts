import type { LocalMoment, Problem } from '@mendshift/contract/core';
import { minuteOfDay, minutesPerDay } from '@mendshift/contract/preferences';
import { addDays } from '@mendshift/contract/shifts';
import { isInstant, type ClockedTimes } from '@mendshift/contract/timesheets';
import { before } from '#platform/clock';
import { instantsAt, localMoment } from '#platform/zones';

interface Schedule {
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
}

export interface Worked {
  clockIn: Date;
  clockOut: Date;
  breakMinutes: number;
  paidMinutes: number;
}

type WallClock = Pick<LocalMoment, 'date' | 'time'>;
type Problems = Record<string, Problem>;

interface Count {
  /** What each typed time could mean. */
  readings: { clockIn: Date[]; clockOut: Date[] };
  problems: Problems;
  /** Only when there are no problems. */
  worked?: Worked;
}

const allowedExtraMinutes = 120;
const believableDriftMinutes = 360;

export function minutesBetween(from: Date, to: Date): number {
  return (to.getTime() - from.getTime()) / 60_000;
}

export function roundToQuarterHour(minutes: number): number {
  return Math.round(minutes / 15) * 15;
}

/** On the date that puts it nearest the scheduled start, so 23:55 can begin a shift set for midnight. */
function dateClockIn(
  typed: string,
  { startsAt, timeZone }: Schedule,
): WallClock {
  if (isInstant(typed)) return localMoment(new Date(typed), timeZone);
  const start = localMoment(startsAt, timeZone);
  const daysEarly =
    (minuteOfDay(start.time) - minuteOfDay(typed)) / minutesPerDay;
  return { date: addDays(start.date, Math.round(daysEarly)), time: typed };
}

/** The next date, unless that is so far past the shift's length that AM for PM is the likelier cause. */
function dateOfClockOut(
  time: string,
  clockIn: WallClock,
  { startsAt, endsAt }: Schedule,
): string {
  const minutesIfNextDay =
    minutesPerDay + minuteOfDay(time) - minuteOfDay(clockIn.time);
  const isBelievable =
    minutesIfNextDay <=
    minutesBetween(startsAt, endsAt) + believableDriftMinutes;
  return isBelievable ? addDays(clockIn.date, 1) : clockIn.date;
}

function readTimes(
  { clockIn, clockOut }: ClockedTimes,
  schedule: Schedule,
): Count['readings'] {
  const wallIn = dateClockIn(clockIn, schedule);
  return {
    clockIn: isInstant(clockIn)
      ? [new Date(clockIn)]
      : instantsAt(wallIn.date, clockIn, schedule.timeZone),
    clockOut: isInstant(clockOut)
      ? [new Date(clockOut)]
      : instantsAt(
          dateOfClockOut(clockOut, wallIn, schedule),
          clockOut,
          schedule.timeZone,
        ),
  };
}

function problemsOfReading(field: string, readings: Date[]): Problems {
  if (readings.length === 1) return {};
  return {
    [field]: {
      code: readings.length === 0 ? 'clock_skipped' : 'clock_repeated',
    },
  };
}

function problemsOfWork(
  { clockIn, clockOut, paidMinutes }: Worked,
  { startsAt, endsAt }: Schedule,
  now: Date,
): Problems | undefined {
  const maxMinutes = minutesBetween(startsAt, endsAt) + allowedExtraMinutes;
  const asHours = (minutes: number): string => (minutes / 60).toFixed(2);
  if (
    clockIn < before(startsAt, { minutes: believableDriftMinutes }) ||
    clockIn > endsAt
  )
    return { clockIn: { code: 'clock_in_off_shift' } };
  if (clockOut <= clockIn) return { clockOut: { code: 'clock_out_order' } };
  if (paidMinutes <= 0) return { clockOut: { code: 'hours_none' } };
  if (paidMinutes > maxMinutes)
    return {
      clockOut: {
        code: 'hours_over_limit',
        values: { hours: asHours(paidMinutes), max: asHours(maxMinutes) },
      },
    };
  return clockOut > now
    ? { clockOut: { code: 'clock_out_future' } }
    : undefined;
}

/** Turns typed times into paid time, or says what is wrong with them. Previews and saves both use it. */
export function countHours(
  times: ClockedTimes,
  schedule: Schedule,
  now: Date,
): Count {
  const readings = readTimes(times, schedule);
  const unclear = {
    ...problemsOfReading('clockIn', readings.clockIn),
    ...problemsOfReading('clockOut', readings.clockOut),
  };
  const [clockIn] = readings.clockIn;
  const [clockOut] = readings.clockOut;
  if (!clockIn || !clockOut || Object.keys(unclear).length > 0)
    return { readings, problems: unclear };

  const paidMinutes = roundToQuarterHour(
    minutesBetween(clockIn, clockOut) - times.breakMin,
  );
  const worked = {
    clockIn,
    clockOut,
    breakMinutes: times.breakMin,
    paidMinutes,
  };
  const problems = problemsOfWork(worked, schedule, now);
  return problems ? { readings, problems } : { readings, problems: {}, worked };
}
