import { addDays, datesThrough, weekdayOf } from '@mendshift/contract/shifts';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { instantsAt } from '#platform/zones';
import { toCalendar } from '../email/calendar';
import type { Invitation } from '../message';

const oneDay: Invitation = {
  uid: 'booking-1',
  sequence: 2,
  method: 'REQUEST',
  summary: 'PT shift at Cedar Bend Rehab',
  location: '1 Example Road, New York, NY',
  timeZone: 'America/New_York',
  days: [
    { start: '2027-02-10T14:00:00.000Z', end: '2027-02-10T22:00:00.000Z' },
  ],
};

function read(changes: Partial<Invitation> = {}) {
  const file = toCalendar(
    { ...oneDay, ...changes },
    {
      from: 'hello@mendshift.test',
      to: 'pat@example.test',
      url: 'https://mendshift.test/my-shifts',
      createdAt: new Date('2027-02-01T15:00:00Z'),
    },
  );
  const calendar = ICAL.Component.fromString(file ?? '');
  const events = calendar.getAllSubcomponents('vevent');
  return {
    file,
    events,
    event: new ICAL.Event(events[0]),
    method: calendar.getFirstPropertyValue('method'),
  };
}

function occurrencesOf(event: ICAL.Event) {
  const days = [];
  const starts = event.iterator();
  for (let next = starts.next(); next; next = starts.next()) {
    const { startDate, endDate } = event.getOccurrenceDetails(next);
    days.push({
      start: startDate.toJSDate().toISOString(),
      end: endDate.toJSDate().toISOString(),
    });
  }
  return days;
}

function workingDay(
  date: string,
  [from, to]: readonly [string, string],
  timeZone: string,
) {
  const at = (day: string, time: string) =>
    instantsAt(day, time, timeZone)[0]?.toISOString() ?? '';
  return {
    start: at(date, from),
    end: at(to > from ? date : addDays(date, 1), to),
  };
}

test('one day is an invitation that she has accepted, with an alarm', () => {
  const { file, event, method } = read();
  expect(method).toBe('REQUEST');
  expect(event).toMatchObject({
    uid: 'booking-1',
    sequence: 2,
    location: oneDay.location,
    organizer: 'mailto:hello@mendshift.test',
  });
  expect(event.attendees[0]?.getParameter('partstat')).toBe('ACCEPTED');
  expect(occurrencesOf(event)).toEqual(oneDay.days);
  expect(file).toMatch(/DTSTAMP:20270201T150000Z.*TRIGGER:-PT2H/s);
});

test('a cancellation names the same event and has no alarm', () => {
  const { file, event, method } = read({ method: 'CANCEL', sequence: 3 });
  expect([method, event.uid, event.sequence]).toEqual([
    'CANCEL',
    'booking-1',
    3,
  ]);
  expect(file).toContain('STATUS:CANCELLED');
  expect(file).not.toContain('VALARM');
});

test('a name stays text', () => {
  const summary = '<b>A&B</b>; =1+1,\\\nEND:VEVENT\nBEGIN:VEVENT';
  const { event, events } = read({
    summary,
    location: summary,
    description: summary,
  });
  expect(events).toHaveLength(1);
  expect(event).toMatchObject({
    summary,
    location: summary,
    description: summary,
  });
});

test("a contract's series unfolds to exactly its days, through clock changes, dropped days and edited hours", () => {
  const hours = fc.constantFrom(
    ['08:00', '16:30'] as const,
    ['19:00', '07:00'] as const,
    ['23:30', '05:00'] as const,
  );
  const contract = fc.record({
    timeZone: fc.constantFrom(
      'America/New_York',
      'America/Los_Angeles',
      'America/Phoenix',
      'America/Puerto_Rico',
      'Pacific/Honolulu',
    ),
    from: fc.constantFrom(
      '2027-03-01',
      '2027-03-13',
      '2027-10-20',
      '2027-11-06',
    ),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    dropped: fc.array(fc.nat(12), { maxLength: 2 }),
    editedAfter: fc.nat(4),
    before: hours,
    after: hours,
  });
  fc.assert(
    fc.property(
      contract,
      ({ timeZone, from, weekdays, dropped, editedAfter, before, after }) => {
        const days = datesThrough(from, addDays(from, 27))
          .filter((date) => weekdays.includes(weekdayOf(date)))
          .map((date, index) =>
            workingDay(date, index < editedAfter ? before : after, timeZone),
          )
          .filter((_, index) => !dropped.includes(index));
        expect(occurrencesOf(read({ timeZone, days }).event)).toEqual(days);
      },
    ),
    { seed: 5545, numRuns: 80 },
  );
});
