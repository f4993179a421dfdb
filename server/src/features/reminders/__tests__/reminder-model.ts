const minute = 60_000;

/** New York's wall clock in 2027 as an instant, for times that happen exactly once. */
export function inNewYork(date: string, time: string) {
  const wallClock = `${date}T${time}`;
  const isSummer =
    wallClock >= '2027-03-14T03:00' && wallClock < '2027-11-07T02:00';
  return Date.parse(wallClock + (isSummer ? '-04:00' : '-05:00'));
}

export interface HeldDay {
  id: string;
  shiftId: string;
  clinicianId: string;
  date: string;
  start: number;
  /** When she accepted, or the time last changed. */
  fixedAt: number;
}

/** The rules for shift reminders, in plain loops that share nothing with the server. */
export class ReminderModel {
  days: HeldDay[] = [];
  readonly ownLeads = new Map<string, { minutes: number; chosenAt: number }>();

  private timesOf(day: HeldDay) {
    const worksEve = this.days.some(
      (other) =>
        other.shiftId === day.shiftId &&
        other.clinicianId === day.clinicianId &&
        Date.parse(day.date) - Date.parse(other.date) === 1440 * minute,
    );
    const times = [day.start - 120 * minute];
    if (!worksEve) times.push(day.start - 1440 * minute);
    const own = this.ownLeads.get(day.clinicianId);
    if (own && day.start - own.minutes * minute > own.chosenAt)
      times.push(day.start - own.minutes * minute);
    return times.filter((time) => time > day.fixedAt);
  }

  nextTimeAfter(now: number) {
    return Math.min(
      ...this.days
        .flatMap((day) => this.timesOf(day))
        .filter((time) => time > now),
    );
  }

  /** The days that must get exactly one reminder from a tick at `now`, when the last was at `last`. */
  dueBetween(last: number, now: number) {
    return this.days.filter(
      (day) =>
        day.start > now &&
        this.timesOf(day).some((time) => time > last && time <= now),
    );
  }
}
