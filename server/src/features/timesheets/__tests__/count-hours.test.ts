import { addDays } from '@mendshift/contract/shifts';
import { describe, expect, test } from 'vitest';
import { instantsAt } from '#platform/zones';
import { countHours } from '../count-hours';

const timeZone = 'America/New_York';
const longAfter = new Date('2028-01-01');

/** `scheduled` is like "02-05 19:00 07:00", in 2027. */
function count(
  scheduled: string,
  clockIn: string,
  clockOut: string,
  now = longAfter,
) {
  const [day, from = '', to = ''] = scheduled.split(' ');
  const date = `2027-${day}`;
  const [startsAt = now] = instantsAt(date, from, timeZone);
  const [endsAt = now] = instantsAt(
    to > from ? date : addDays(date, 1),
    to,
    timeZone,
  );
  return countHours(
    { clockIn, clockOut, breakMin: 30 },
    { startsAt, endsAt, timeZone },
    now,
  );
}

describe('with a 30-minute break', () => {
  test.for([
    ['02-10 08:00 16:00', '08:00', '16:30', 8],
    ['02-10 08:00 16:00', '08:00', '16:37', 8],
    ['02-10 08:00 16:00', '08:00', '16:38', 8.25],
    ['02-10 08:00 16:00', '08:00', '18:37', 10],
    ['02-05 19:00 07:00', '19:00', '07:10', 11.75],
    ['03-13 19:00 07:00', '19:00', '07:00', 10.5],
    ['11-06 19:00 07:00', '19:00', '07:00', 12.5],
    ['02-05 19:00 07:00', '19:00', '23:00', 3.5],
    ['02-10 00:00 08:00', '23:45', '08:00', 7.75],
    ['02-10 23:00 07:00', '00:15', '07:00', 6.25],
    ['02-10 15:00 23:30', '15:00', '00:30', 9],
    ['02-10 07:00 23:00', '07:00', '10:00', 2.5],
    ['02-10 07:00 07:00', '07:00', '07:45', 24.25],
    [
      '02-10 08:00 16:00',
      '2027-02-10T13:00:00Z',
      '2027-02-10T16:30:00-05:00',
      8,
    ],
  ] as const)(
    'scheduled %s, %s to %s is %d hours',
    ([scheduled, clockIn, clockOut, hours]) => {
      expect(count(scheduled, clockIn, clockOut).worked?.paidMinutes).toBe(
        hours * 60,
      );
    },
  );

  test.for([
    [
      '02-10 08:00 16:00',
      '08:00',
      '18:38',
      {
        clockOut: {
          code: 'hours_over_limit',
          values: { hours: '10.25', max: '10.00' },
        },
      },
    ],
    [
      '02-10 08:00 16:00',
      '08:00',
      '08:20',
      { clockOut: { code: 'hours_none' } },
    ],
    [
      '02-10 08:00 16:00',
      '08:00',
      '08:00',
      { clockOut: { code: 'clock_out_order' } },
    ],
    [
      '02-10 08:00 16:00',
      '08:00',
      '04:30',
      { clockOut: { code: 'clock_out_order' } },
    ],
    [
      '02-10 08:00 16:00',
      '20:00',
      '16:00',
      { clockIn: { code: 'clock_in_off_shift' } },
    ],
    [
      '02-10 08:00 16:00',
      '2027-02-09T13:00:00Z',
      '16:00',
      { clockIn: { code: 'clock_in_off_shift' } },
    ],
    [
      '03-13 19:00 07:00',
      '19:00',
      '02:30',
      { clockOut: { code: 'clock_skipped' } },
    ],
  ] as const)(
    'scheduled %s, %s to %s is refused',
    ([scheduled, clockIn, clockOut, problems]) => {
      const counted = count(scheduled, clockIn, clockOut);
      expect(counted.problems).toEqual(problems);
      expect(counted.worked).toBeUndefined();
    },
  );
});

test('a clock-out in the future is refused', () => {
  const { problems } = count(
    '02-10 08:00 16:00',
    '08:00',
    '16:30',
    new Date('2027-02-10T21:10Z'),
  );
  expect(problems).toEqual({ clockOut: { code: 'clock_out_future' } });
});

test('a time that happened twice is asked about, and an instant settles it', () => {
  const { problems, readings } = count('11-06 19:00 07:00', '19:00', '01:30');
  expect(problems).toEqual({ clockOut: { code: 'clock_repeated' } });

  const minutes = readings.clockOut.map(
    (chosen) =>
      count('11-06 19:00 07:00', '19:00', chosen.toISOString()).worked
        ?.paidMinutes,
  );
  expect(minutes).toEqual([360, 420]);
});
