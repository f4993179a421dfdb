import { Temporal } from '@js-temporal/polyfill';
import { datesThrough, weekdayOf } from '@mendshift/contract/shifts';
import ical, {
  ICalAlarmType,
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventRepeatingFreq,
  ICalEventStatus,
  ICalWeekday,
  type ICalEventData,
} from 'ical-generator';
import type { Invitation } from '../message';
import { calendarZone } from './calendar-zone';

interface Envelope {
  from: string;
  to: string;
  url: string;
  createdAt: Date;
}

interface Day {
  date: string;
  start: Temporal.ZonedDateTime;
  end: Temporal.ZonedDateTime;
}

const { SU, MO, TU, WE, TH, FR, SA } = ICalWeekday;
const weekdayCodes = [SU, MO, TU, WE, TH, FR, SA];
const alarmSeconds = 2 * 3600;

function daysOf({ days, timeZone }: Invitation): Day[] {
  const zoned = (instant: string): Temporal.ZonedDateTime =>
    Temporal.Instant.from(instant).toZonedDateTimeISO(timeZone);
  return days.map((day) => {
    const start = zoned(day.start);
    return { date: start.toPlainDate().toString(), start, end: zoned(day.end) };
  });
}

/**
 * A contract is one weekly event at its last day's hours, less the days that she doesn't work. A day with other
 * hours, because it came before an edit or the clocks change in it, overrides its place in the series.
 */
function series(days: Day[], first: Day, last: Day): ICalEventData[] {
  const timezone = last.start.timeZoneId;
  const length = last.start.until(last.end);
  const usual = (date: string): Pick<Day, 'start' | 'end'> => {
    const start = Temporal.PlainDate.from(date).toZonedDateTime({
      timeZone: timezone,
      plainTime: last.start.toPlainTime(),
    });
    return { start, end: start.add(length) };
  };
  const worked = new Set(days.map(({ date }) => date));
  const weekdays = new Set([...worked].map(weekdayOf));
  const dates = datesThrough(first.date, last.date).filter((date) =>
    weekdays.has(weekdayOf(date)),
  );
  const exclude = dates
    .filter((date) => !worked.has(date))
    .map((date) => usual(date).start);
  const repeating = {
    freq: ICalEventRepeatingFreq.WEEKLY,
    byDay: weekdayCodes.filter((_, weekday) => weekdays.has(weekday)),
    count: dates.length,
    ...(exclude.length > 0 && { exclude }),
  };
  const overrides = days.flatMap(({ date, start, end }) => {
    const planned = usual(date);
    return start.equals(planned.start) && end.equals(planned.end)
      ? []
      : { recurrenceId: planned.start, start, end, timezone };
  });
  return [{ ...usual(first.date), repeating, timezone }, ...overrides];
}

/** The iCalendar file (RFC 5545, 5546) that adds, updates or removes a booking in her calendar. */
export function toCalendar(
  invitation: Invitation,
  { from, to, url, createdAt }: Envelope,
): string | undefined {
  const days = daysOf(invitation);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return undefined;

  const cancelled = invitation.method === 'CANCEL';
  const times =
    first === last
      ? [{ start: first.start, end: first.end }]
      : series(days, first, last);
  return ical({
    prodId: '//Mendshift//Mendshift//EN',
    method: ICalCalendarMethod[invitation.method],
    timezone: {
      name: null,
      generator: () => calendarZone(first.start, last.end),
    },
    events: times.map((time) => ({
      ...time,
      id: invitation.uid,
      sequence: invitation.sequence,
      stamp: createdAt,
      summary: invitation.summary,
      location: invitation.location,
      description: invitation.description || null,
      url,
      status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      organizer: { name: 'Mendshift', email: from },
      attendees: [
        { email: to, status: ICalAttendeeStatus.ACCEPTED, rsvp: false },
      ],
      alarms: cancelled
        ? []
        : [{ type: ICalAlarmType.display, trigger: alarmSeconds }],
    })),
  }).toString();
}
