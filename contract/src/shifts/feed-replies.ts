import { z } from 'zod';
import { applicationStatuses } from '../applications/statuses';
import { id, refusalCode } from '../core';
import { match } from '../matching';
import { savedAddress } from '../places';
import { preferences } from '../preferences';
import { shift } from './shift';

/** A posting as one clinician sees it. */
export const feedShift = shift.extend({
  /** In a straight line. Null when there is nowhere to measure from. */
  distanceMiles: z.number().nullable(),
  match,
  saved: z.boolean(),
  application: z.object({ id, status: z.enum(applicationStatuses) }).nullable(),
});
export type FeedShift = z.infer<typeof feedShift>;

export const shiftDetail = feedShift.extend({
  address: savedAddress,
  /** Every working day. */
  dates: z.array(z.string()),
  /** Her limit, which the distance part of the score is measured against. */
  maxMiles: z.number(),
  /** Her license for the facility's state: good through the last day, ending before it, awaiting review, or missing. */
  license: z.enum(['covers', 'expires', 'pending', 'none']),
  /** Why each action is closed, or null when it is open. The words are at `refusals.<code>`. */
  blocked: z.object({
    apply: refusalCode.nullable(),
    message: refusalCode.nullable(),
  }),
});
export type ShiftDetail = z.infer<typeof shiftDetail>;

/** Counting stops here, and the app shows "1,000+". */
export const feedCountLimit = 1000;

export const feedCount = z.object({ total: z.number() });

export const feedSummary = feedCount.extend({
  /** How many have the tag. */
  fits: z.number(),
  /** Where the date strip starts, in her zone. */
  today: z.string(),
  /** The days on which a tagged posting starts, whatever the date filter. */
  fitDates: z.array(z.string()),
  /** Where distances are measured from. `name` is a searched place's. Null asks for her home address. */
  origin: z
    .object({
      kind: z.enum(['home', 'device', 'place']),
      lat: z.number(),
      lng: z.number(),
      name: z.string().nullable(),
    })
    .nullable(),
  hasHome: z.boolean(),
  hasWindows: z.boolean(),
});
export type FeedSummary = z.infer<typeof feedSummary>;

/** A facility with postings that pass the filters. The pay is that of its best-paid one. */
export const feedPin = shift
  .pick({
    facilityId: true,
    hourlyRate: true,
    salaryMin: true,
    salaryMax: true,
  })
  .extend({
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    count: z.number(),
  });
export type FeedPin = z.infer<typeof feedPin>;

/** `more` postings would get the tag if she saved `preferences`. */
const gain = z.object({ more: z.number(), preferences });

export const suggestion = z.discriminatedUnion('kind', [
  gain.extend({ kind: z.literal('add_day'), weekday: z.number() }),
  gain.extend({ kind: z.literal('start_earlier'), minutes: z.number() }),
  gain.extend({ kind: z.literal('end_later'), minutes: z.number() }),
  gain.extend({ kind: z.literal('more_miles'), miles: z.number() }),
]);
export type Suggestion = z.infer<typeof suggestion>;
