import {
  addDays,
  endsNextDay,
  workingDates,
  type PostingHours,
} from '@mendshift/contract/shifts';
import { invalid, type Refusal } from '#platform/http/refusal';
import { instantsAt, localMoment } from '#platform/zones';

export interface WorkingDay {
  date: string;
  startsAt: Date;
  endsAt: Date;
}

const furthestStartInDays = 731;

/** A time that happens twice means the first. */
function instantAt(
  date: string,
  hours: PostingHours,
  field: 'startTime' | 'endTime',
  timeZone: string,
): Date {
  const [first] = instantsAt(date, hours[field], timeZone);
  if (!first) throw invalid({ [field]: { code: 'skipped_by_clocks' } });
  return first;
}

export function elapsedMinutes({ startsAt, endsAt }: WorkingDay): number {
  return (endsAt.getTime() - startsAt.getTime()) / 60_000;
}

function planDay(
  date: string,
  hours: PostingHours,
  timeZone: string,
): WorkingDay {
  const day = {
    date,
    startsAt: instantAt(date, hours, 'startTime', timeZone),
    endsAt: instantAt(
      endsNextDay(hours) ? addDays(date, 1) : date,
      hours,
      'endTime',
      timeZone,
    ),
  };
  if (hours.breakMinutes >= elapsedMinutes(day))
    throw invalid({ breakMinutes: { code: 'break_fills_shift' } });
  return day;
}

function passed(day: WorkingDay, today: string): Refusal {
  return invalid(
    day.date < today
      ? { date: { code: 'date_passed' } }
      : { startTime: { code: 'start_passed' } },
  );
}

/** The working days of a posting that has not started, in order. Refuses hours that can't be worked. */
export function planDays(
  hours: PostingHours,
  timeZone: string,
  now: Date,
): WorkingDay[] {
  const today = localMoment(now, timeZone).date;
  if (hours.date > addDays(today, furthestStartInDays))
    throw invalid({ date: { code: 'date_too_far' } });
  const days = workingDates(hours).map((date) =>
    planDay(date, hours, timeZone),
  );
  const begun = days.find((day) => day.startsAt <= now);
  if (begun) throw passed(begun, today);
  return days;
}

/** The working days after an edit. Those that have started stay as they were, and none is added in the past. */
export function replanDays(
  hours: PostingHours,
  timeZone: string,
  now: Date,
  current: WorkingDay[],
): WorkingDay[] {
  const started = current.filter((day) => day.startsAt <= now);
  const latest = started.at(-1);
  if (!latest) return planDays(hours, timeZone, now);

  const later = workingDates(hours)
    .filter((date) => date > latest.date)
    .map((date) => planDay(date, hours, timeZone));
  const movedIntoPast = later.find(
    (day) =>
      day.startsAt <= now && current.some(({ date }) => date === day.date),
  );
  if (movedIntoPast)
    throw passed(movedIntoPast, localMoment(now, timeZone).date);

  const ahead = later.filter((day) => day.startsAt > now);
  if (ahead.some((day) => day.startsAt < latest.endsAt))
    throw invalid({ startTime: { code: 'start_during_shift' } });
  return [...started, ...ahead];
}
