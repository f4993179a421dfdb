import { z } from 'zod';
import { id } from '../core';

/** One of her booked days, with enough to name it. */
const clash = z.object({
  shiftId: id,
  facilityName: z.string(),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  timeZone: z.string(),
  zoneLabel: z.string(),
});

const minutes = z.number();
const weekdays = z.array(z.number());

/** Why a posting lacks the tag "Matches your availability". */
const missReason = z.discriminatedUnion('code', [
  z.object({ code: z.literal('booked'), clash }),
  z.object({ code: z.literal('time_off'), date: z.string() }),
  z.object({ code: z.literal('no_windows') }),
  /** She has no hours at all on these days. */
  z.object({ code: z.literal('other_days'), weekdays }),
  z.object({ code: z.literal('starts_early'), minutes }),
  z.object({ code: z.literal('ends_late'), minutes }),
  /** She has hours on these days, but not the posting's. */
  z.object({ code: z.literal('outside_hours'), weekdays }),
  z.object({ code: z.literal('no_home') }),
  z.object({ code: z.literal('too_far'), miles: z.number() }),
]);
export type MissReason = z.infer<typeof missReason>;

/** What each part of the score is worth, out of 100. */
export const fullPoints = { availability: 50, distance: 30, rating: 20 };

/** The stars that an unrated facility counts as, in the score alone. */
export const unratedStars = 3;

export const match = z.object({
  /** From 0 to 1. */
  score: z.number(),
  /** The share of the posting's weekly hours that she is free for. */
  fit: z.number(),
  /** Whether it has the tag. */
  matches: z.boolean(),
  /** Whole numbers to show. The three parts add up to `total`. */
  points: z.object({
    total: z.number(),
    availability: z.number(),
    distance: z.number(),
    rating: z.number(),
  }),
  /** Empty when it has the tag. A card shows the first. */
  reasons: z.array(missReason),
});
export type Match = z.infer<typeof match>;

export const fewestShown = 5;

/** A number of clinicians as a facility may see it: 1 to 4 is `few`, so that nobody's week can be worked out from it. */
export const crowd = z.union([z.number(), z.literal('few')]);
export type Crowd = z.infer<typeof crowd>;

export function toCrowd(count: number): Crowd {
  return count > 0 && count < fewestShown ? 'few' : count;
}
