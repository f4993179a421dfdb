import { Temporal } from '@js-temporal/polyfill';
import type { LocalMoment } from '@mendshift/contract/core';

// Making a formatter costs far more than using one, and lists convert many instants.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZoneName: 'short',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

function readWallClock(instant: Date, timeZone: string): LocalMoment {
  const parts = formatterFor(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute, timeZoneName } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return {
    at: instant.toISOString(),
    date: `${year}-${month}-${day}`,
    time: `${hour}:${minute}`,
    timeZone,
    zoneLabel: timeZoneName ?? timeZone,
  };
}

// Postings start at few distinct instants, so most of a list's conversions have been made before.
const moments = new Map<string, Readonly<LocalMoment>>();
const mostMomentsKept = 20_000;

/** What the wall clock in a zone shows at an instant. */
export function localMoment(
  instant: Date,
  timeZone: string,
): Readonly<LocalMoment> {
  const key = `${instant.getTime()} ${timeZone}`;
  let moment = moments.get(key);
  if (!moment) {
    if (moments.size === mostMomentsKept) moments.clear();
    moment = readWallClock(instant, timeZone);
    moments.set(key, moment);
  }
  return moment;
}

/** When a zone's wall clock shows a date and time: never in the hour that the clocks skip, and twice in the hour that they repeat. */
export function instantsAt(
  date: string,
  time: string,
  timeZone: string,
): Date[] {
  const wallClock = Temporal.PlainDateTime.from(`${date}T${time}`);
  const earlier = wallClock.toZonedDateTime(timeZone, {
    disambiguation: 'earlier',
  });
  const later = wallClock.toZonedDateTime(timeZone, {
    disambiguation: 'later',
  });
  if (earlier.epochMilliseconds === later.epochMilliseconds)
    return [new Date(earlier.epochMilliseconds)];
  const repeated = earlier.toPlainDateTime().equals(wallClock);
  return repeated
    ? [new Date(earlier.epochMilliseconds), new Date(later.epochMilliseconds)]
    : [];
}
