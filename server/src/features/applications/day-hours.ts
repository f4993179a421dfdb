import type { WorkingHours } from '@mendshift/contract/format';
import { localMoment } from '#platform/zones';

/** One working day's own hours, which outlast an edit made after it started. */
export function dayHoursOf(
  day: { startsAt: Date; endsAt: Date },
  timeZone: string,
): Omit<WorkingHours, 'endDate'> {
  const { date, time, zoneLabel } = localMoment(day.startsAt, timeZone);
  return {
    date,
    startTime: time,
    endTime: localMoment(day.endsAt, timeZone).time,
    timeZone,
    zoneLabel,
  };
}
