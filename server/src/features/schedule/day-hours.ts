import type { WorkingHours } from '@mendshift/contract/format';
import { localMoment } from '#platform/zones';

export function dayHoursOf(
  day: { startsAt: Date; endsAt: Date },
  timeZone: string,
): WorkingHours {
  const { date, time, zoneLabel } = localMoment(day.startsAt, timeZone);
  return {
    date,
    startTime: time,
    endTime: localMoment(day.endsAt, timeZone).time,
    timeZone,
    zoneLabel,
  };
}
