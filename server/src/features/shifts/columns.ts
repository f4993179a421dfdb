import { toCents } from '@mendshift/contract/core';
import {
  addDays,
  endsNextDay,
  weekdayOf,
  workingDates,
  type Posting,
  type PostingHours,
} from '@mendshift/contract/shifts';
import type { Selectable } from 'kysely';
import { toWeekMinutes } from '#features/preferences/ranges';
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
  const passesMidnight = endsNextDay(hours) && hours.endTime !== '00:00';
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
    weekMinutes: toWeekMinutes([
      { days: weekdays, hourFrom: hours.startTime, hourTo: hours.endTime },
    ]),
    workSpans: `{${days.map((day) => `[${day.startsAt.toISOString()},${day.endsAt.toISOString()})`).join()}}`,
    workDates: `{${days.map(({ date }) => `[${date},${passesMidnight ? addDays(date, 1) : date}]`).join()}}`,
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
