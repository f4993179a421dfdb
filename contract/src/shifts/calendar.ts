const dayInMilliseconds = 86_400_000;
const dayInMinutes = 1440;

// Plain dates are read as UTC, where every day has 24 hours, so the device's zone plays no part.

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * dayInMilliseconds)
    .toISOString()
    .slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / dayInMilliseconds;
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

/** The Monday on or before a date. */
export function weekStartOf(date: string): string {
  return addDays(date, -((weekdayOf(date) + 6) % 7));
}

/** Every date from one through another. */
export function datesThrough(from: string, to: string): string[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}

interface DailyHours {
  startTime: string;
  endTime: string;
}

/** An end at or before the start means the next day. */
export function endsNextDay({ startTime, endTime }: DailyHours): boolean {
  return endTime <= startTime;
}

/** A working day's length when the clocks don't change. */
export function wallClockMinutes(hours: DailyHours): number {
  const minuteOf = (time: string): number =>
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return (
    minuteOf(hours.endTime) -
    minuteOf(hours.startTime) +
    (endsNextDay(hours) ? dayInMinutes : 0)
  );
}
