import { Temporal } from '@js-temporal/polyfill';

const compact = (text: string): string => text.replace(/:|(?<=\d)-/g, '');

function observance(onset: Temporal.ZonedDateTime): string[] {
  const before = onset.subtract({ seconds: 1 });
  const january = onset.with({ month: 1, day: 1 }, { offset: 'ignore' });
  const name =
    onset.offsetNanoseconds > january.offsetNanoseconds
      ? 'DAYLIGHT'
      : 'STANDARD';
  return [
    `BEGIN:${name}`,
    `DTSTART:${compact(before.toPlainDateTime().add({ seconds: 1 }).toString())}`,
    `TZOFFSETFROM:${compact(before.offset)}`,
    `TZOFFSETTO:${compact(onset.offset)}`,
    `END:${name}`,
  ];
}

/** The VTIMEZONE that covers two moments in one zone. A repeating event needs it to keep its local hours when the clocks change. */
export function calendarZone(
  first: Temporal.ZonedDateTime,
  last: Temporal.ZonedDateTime,
): string {
  const lines = ['BEGIN:VTIMEZONE', `TZID:${first.timeZoneId}`];
  // Outlook makes a yearly rule of what it is given, so it must see both of a year's changes.
  const end = last.add({ years: 1 });
  let onset: Temporal.ZonedDateTime | null =
    first.getTimeZoneTransition('previous') ?? first;
  while (onset && Temporal.ZonedDateTime.compare(onset, end) < 0) {
    lines.push(...observance(onset));
    onset = onset.getTimeZoneTransition('next');
  }
  return [...lines, 'END:VTIMEZONE'].join('\n');
}
