import type {
  Discipline,
  LocalMoment,
  Specialty,
} from '@mendshift/contract/core';
import type { WorkingHours } from '@mendshift/contract/format';
import { localMoment } from '#platform/zones';

export interface PostingFacts {
  shiftId: string;
  disciplines: Discipline[];
  specialty: Specialty;
  facilityName: string;
  timeZone: string;
  start: string;
}

export interface DayFacts extends PostingFacts {
  bookingId: string;
  end: string;
}

export function startOf({ start, timeZone }: PostingFacts): LocalMoment {
  return localMoment(new Date(start), timeZone);
}

export function hoursOf(day: DayFacts): WorkingHours & LocalMoment {
  const start = startOf(day);
  return {
    ...start,
    startTime: start.time,
    endTime: localMoment(new Date(day.end), day.timeZone).time,
  };
}
