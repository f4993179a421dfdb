import { z } from 'zod';
import {
  id,
  line,
  localDate,
  pageQuery,
  problem,
  shiftTypes,
  specialties,
  wholeNumber,
} from '../core';

export const feedSorts = ['match', 'distance', 'pay', 'date'] as const;
export type FeedSort = (typeof feedSorts)[number];

/** A list in an address, as `type=a&type=b` or `type=a,b`. */
function listOf<Item extends string>(
  item: z.ZodType<Item>,
): z.ZodType<Item[], Item[] | Item> {
  const split = (given: Item[] | Item): string[] =>
    String(given).split(',').filter(Boolean);
  return z.preprocess(split, z.array(item).max(200));
}

/** Kept to six places: PostgreSQL refuses arithmetic on the very smallest numbers. */
function decimal(min: number, max: number): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().min(1)])
    .transform((given) => Math.round(Number(given) * 1e6) / 1e6)
    .pipe(z.number(problem('invalid')).min(min).max(max));
}

/** "Near me": where distances are measured from, for this request only. */
const origin = z
  .object({ lat: decimal(-90, 90), lng: decimal(-180, 180) })
  .partial();

const wholeOrigin = z.refine<z.output<typeof origin>>(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  { path: ['lng'], error: problem('half_a_point') },
);

export const originQuery = origin.check(wholeOrigin);

/** A filter that is left out lets everything through. The app starts them from her preferences. */
const filters = origin
  .extend({
    /** A facility's name, or a city or ZIP code, which moves the origin there. */
    q: line(100, 0),
    facilityId: listOf(id),
    specialty: listOf(z.enum(specialties)),
    type: listOf(z.enum(shiftTypes)),
    /** Ignored when there is nowhere to measure from. */
    maxMiles: wholeNumber(1, 1000),
    minRating: decimal(0, 5),
    /** The earliest and latest first working day. */
    from: localDate,
    to: localDate,
  })
  .partial();
export type FeedFilters = z.output<typeof filters>;

const datesInOrder = z.refine<FeedFilters>(
  ({ from, to }) => !from || !to || from <= to,
  {
    path: ['to'],
    error: problem('dates_reversed'),
  },
);

export const feedFilters = filters.check(wholeOrigin, datesInOrder);

export const feedQuery = filters
  .extend({ ...pageQuery.shape, sort: z.enum(feedSorts).default('match') })
  .check(wholeOrigin, datesInOrder);
export type FeedQuery = z.output<typeof feedQuery>;
