/** Random small markets. Times fall on a coarse grid, give or take a minute, so that edges often meet. */
import { shiftTypes } from '@mendshift/contract/core';
import { timeAfter } from '@mendshift/contract/preferences';
import { addDays, weekdayOf } from '@mendshift/contract/shifts';
import fc from 'fast-check';

const everyDay = [0, 1, 2, 3, 4, 5, 6];
const someDays = fc.subarray(everyDay, { minLength: 1 });
const time = fc
  .tuple(
    fc.constantFrom('00:00', '06:00', '09:00', '13:00', '17:00', '22:00'),
    fc.constantFrom(0, 0, 0, 0, -1, 1),
  )
  .map(([mark, minutes]) => timeAfter(mark, minutes));

/** Everything ends before the clocks change on 14 March. */
const date = fc
  .integer({ min: 0, max: 12 })
  .map((days) => addDays('2027-02-04', days));

const degrees = (middle: number) =>
  fc.integer({ min: -300, max: 300 }).map((offset) => middle + offset / 1000);
const point = fc.record({ lat: degrees(40.75), lng: degrees(-74) });

const site = fc.record({
  point,
  stars: fc.constantFrom(null, 1, 3, 4.5, 5),
  state: fc.constantFrom('NY', 'NY', 'NY', 'NJ'),
  hoursBehindUtc: fc.constantFrom(5, 5, 6),
});

const clinician = fc.record({
  discipline: fc.constantFrom('PT', 'PT', 'PT', 'OT'),
  verified: fc.constantFrom(true, true, true, true, false),
  home: fc.option(point, { freq: 8 }),
  license: fc.record({
    state: fc.constant('NY'),
    expiry: fc.option(date, { freq: 2, nil: '2029-06-30' }),
  }),
  windows: fc.array(
    fc.record({
      days: fc.oneof(someDays, fc.constant(everyDay)),
      hourFrom: time,
      hourTo: time,
    }),
    { maxLength: 5 },
  ),
  timeOff: fc.array(
    fc
      .tuple(date, fc.nat(2))
      .map(([from, days]) => ({ from, to: addDays(from, days) })),
    { maxLength: 2 },
  ),
  maxMiles: fc.constantFrom(1, 15, 25, 50, 150),
  shiftTypes: fc.oneof(
    fc.subarray([...shiftTypes], { minLength: 1 }),
    fc.constant([...shiftTypes]),
  ),
});

const posting = fc
  .record({
    site: fc.nat(3),
    type: fc.constantFrom('per_diem', 'per_diem', 'short_term', 'full_time'),
    disciplines: fc.constantFrom(['PT'], ['PT'], ['OT'], ['PT', 'OT']),
    urgent: fc.constantFrom(false, false, true),
    date,
    length: fc.integer({ min: 0, max: 14 }),
    weekdays: someDays,
    startTime: time,
    endTime: time,
  })
  .map(({ length, ...drawn }) => ({
    ...drawn,
    endDate: addDays(drawn.date, length),
    weekdays: [...new Set([...drawn.weekdays, weekdayOf(drawn.date)])],
  }));

const exactly = <Item>(count: number, item: fc.Arbitrary<Item>) =>
  fc.array(item, { minLength: count, maxLength: count });

export const marketSize = { sites: 4, clinicians: 8 };

export const market = fc.noBias(
  fc.record({
    sites: exactly(marketSize.sites, site),
    clinicians: exactly(marketSize.clinicians, clinician),
    /** The first few clinicians each hold one of these. */
    held: exactly(3, posting),
    postings: exactly(16, posting),
  }),
);
