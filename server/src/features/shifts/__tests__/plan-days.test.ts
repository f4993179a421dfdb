import {
  addDays,
  endsNextDay,
  postingHours,
  workingDates,
} from '@mendshift/contract/shifts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Refusal } from '#platform/http/refusal';
import { localMoment } from '#platform/zones';
import { contract } from '#test/scenarios/postings';
import { planDays, replanDays } from '../plan-days';

const newYork = 'America/New_York';
const february = new Date('2027-02-01T15:00:00Z');

function refusedFields(plan: () => unknown) {
  try {
    plan();
  } catch (error) {
    if (error instanceof Refusal) return error.toBody('en').fields;
    throw error;
  }
  return undefined;
}

test('every planned day shows the typed hours on the wall clock, and only the skipped hour is refused', () => {
  const time = fc
    .tuple(fc.nat(23), fc.constantFrom('00', '30'))
    .map(([hour, minute]) => `${hour}:${minute}`);
  const zone = fc.constantFrom(
    newYork,
    'America/Los_Angeles',
    'America/Phoenix',
  );
  const date = fc.constantFrom('2027-03-10', '2027-06-09', '2027-11-03');
  fc.assert(
    fc.property(
      zone,
      date,
      time,
      time,
      (timeZone, date, startTime, endTime) => {
        const hours = postingHours.parse({
          type: 'short_term',
          date,
          endDate: addDays(date, 6),
          weekdays: [0, 5, 6],
          startTime,
          endTime,
        });
        const skipped =
          date === '2027-03-10' &&
          timeZone !== 'America/Phoenix' &&
          [startTime, endTime].some((typed) => typed.startsWith('2:'));
        if (skipped) {
          expect(() => planDays(hours, timeZone, february)).toThrow(Refusal);
          return;
        }
        const shown = planDays(hours, timeZone, february).map((day) => [
          localMoment(day.startsAt, timeZone),
          localMoment(day.endsAt, timeZone),
        ]);
        expect(shown).toMatchObject(
          workingDates(hours).map((day) => [
            { date: day, time: hours.startTime },
            {
              date: endsNextDay(hours) ? addDays(day, 1) : day,
              time: hours.endTime,
            },
          ]),
        );
      },
    ),
    { seed: 20270314, numRuns: 400 },
  );
});

describe('replanning a contract that has started', () => {
  const week = { ...contract, endDate: '2027-03-12' };

  function replan(before: object, after: object, now: string) {
    const current = planDays(
      postingHours.parse({ ...week, ...before }),
      newYork,
      february,
    );
    const days = replanDays(
      postingHours.parse({ ...week, ...before, ...after }),
      newYork,
      new Date(now),
      current,
    );
    return days.map(
      (day) => `${day.date} ${localMoment(day.startsAt, newYork).time}`,
    );
  }

  test('keeps the days that have started and moves the rest', () => {
    expect(
      replan(
        {},
        { startTime: '11:00', weekdays: [2, 4] },
        '2027-03-09T15:00:00Z',
      ),
    ).toEqual(['2027-03-08 08:00', '2027-03-09 08:00', '2027-03-11 11:00']);
  });

  test('adds no day in the past', () => {
    expect(
      replan(
        { weekdays: [1, 5] },
        { weekdays: [1, 2, 4] },
        '2027-03-10T15:00:00Z',
      ),
    ).toEqual(['2027-03-08 08:00', '2027-03-11 08:00']);
  });

  test("refuses to move today's start to a time that has passed", () => {
    expect(
      refusedFields(() =>
        replan(
          { startTime: '13:00' },
          { startTime: '08:00' },
          '2027-03-09T15:00:00Z',
        ),
      ),
    ).toEqual({
      startTime: 'That time has already passed at your facility.',
    });
  });

  test('refuses a day that would start during the night under way', () => {
    const nights = { startTime: '19:00', endTime: '07:00' };
    expect(
      refusedFields(() =>
        replan(
          nights,
          { startTime: '06:00', endTime: '14:00' },
          '2027-03-09T03:00:00Z',
        ),
      ),
    ).toEqual({
      startTime: 'The day under way would still be running at that time.',
    });
  });
});
