import { toCents } from '@mendshift/contract/core';
import {
  wallClockMinutes,
  weekdayOf,
  workingDates,
  type Posting,
  type PostingHours,
} from '@mendshift/contract/shifts';
import type { Selectable } from 'kysely';
import type { Shifts } from '#platform/db/schema';
import { elapsedMinutes, type WorkingDay } from './plan-days';

type Columns<Name extends keyof Shifts> = Pick<Selectable<Shifts>, Name>;

export type HoursColumns = Columns<
  | 'type'
  | 'firstDate'
  | 'lastDate'
  | 'weekdays'
  | 'startTime'
  | 'endTime'
  | 'breakMinutes'
  | 'startsAt'
  | 'endsAt'
  | 'dayCount'
  | 'paidMinutes'
  | 'weekMinutes'
  | 'workSpans'
  | 'workDates'
>;

type PostingColumns = HoursColumns &
  Columns<
    | 'disciplines'
    | 'specialty'
    | 'rateCents'
    | 'salaryMinCents'
    | 'salaryMaxCents'
    | 'headcount'
    | 'urgent'
    | 'description'
    | 'requirements'
    | 'arrivalNotes'
  >;

const weekInMinutes = 10_080;

function weekMinutes(weekdays: number[], hours: PostingHours): string {
  const ranges = weekdays.flatMap((weekday) => {
    const from =
      weekday * 1440 +
      Number(hours.startTime.slice(0, 2)) * 60 +
      Number(hours.startTime.slice(3));
    const to = from + wallClockMinutes(hours);
    return to <= weekInMinutes
      ? [`[${from},${to})`]
      : [`[${from},${weekInMinutes})`, `[0,${to - weekInMinutes})`];
  });
  return `{${ranges.join()}}`;
}

export function paidMinutesOf(hours: PostingHours, days: WorkingDay[]): number {
  return days.reduce(
    (sum, day) => sum + elapsedMinutes(day) - hours.breakMinutes,
    0,
  );
}

/** All that a posting's row says of when it is worked. */
export function hoursColumns(
  hours: PostingHours,
  days: WorkingDay[],
): HoursColumns {
  const [first] = days;
  const last = days.at(-1);
  if (!first || !last) throw new Error('A posting needs a working day');
  const weekdays =
    hours.type === 'full_time'
      ? hours.weekdays
      : [...new Set(workingDates(hours).map(weekdayOf))].sort();
  return {
    type: hours.type,
    firstDate: first.date,
    lastDate: last.date,
    weekdays,
    startTime: hours.startTime,
    endTime: hours.endTime,
    breakMinutes: hours.breakMinutes,
    startsAt: first.startsAt,
    endsAt: last.endsAt,
    dayCount: days.length,
    paidMinutes: paidMinutesOf(hours, days),
    weekMinutes: weekMinutes(weekdays, hours),
    workSpans: `{${days.map((day) => `[${day.startsAt.toISOString()},${day.endsAt.toISOString()})`).join()}}`,
    workDates: `{${days.map(({ date }) => `[${date},${date}]`).join()}}`,
  };
}

/** Every column that publishing or editing sets from what the recruiter typed. */
export function postingColumns(
  posting: Posting,
  days: WorkingDay[],
): PostingColumns {
  const {
    disciplines,
    specialty,
    headcount,
    urgent,
    description,
    requirements,
    arrivalNotes,
  } = posting;
  const pay =
    posting.type === 'full_time'
      ? {
          rateCents: null,
          salaryMinCents: toCents(posting.salaryMin),
          salaryMaxCents: toCents(posting.salaryMax),
        }
      : {
          rateCents: toCents(posting.hourlyRate),
          salaryMinCents: null,
          salaryMaxCents: null,
        };
  return {
    ...hoursColumns(posting, days),
    ...pay,
    disciplines,
    specialty,
    headcount,
    urgent,
    description,
    requirements,
    arrivalNotes,
  };
}
