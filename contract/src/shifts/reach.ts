import { z } from 'zod';
import { defineRoute, disciplines, id, someOf } from '../core';
import { crowd } from '../matching';
import { postingHours } from './posting';

export const reachBody = z.object({
  hours: postingHours,
  disciplines: someOf(disciplines),
  urgent: z.boolean().default(false),
  /** The posting that is being edited. Those who already know of it are not counted. */
  shiftId: id.optional(),
});
export type ReachBody = z.output<typeof reachBody>;

const reach = z.object({
  /** Who would be alerted now. */
  alerted: crowd,
  /** Licensed clinicians of these disciplines who travel this far, free or not. */
  inRange: crowd,
  /** Who would be alerted if it were urgent. Null unless that is more. */
  ifUrgent: crowd.nullable(),
  /** The start within two hours that reaches most, at the same length. Null unless that is more. */
  betterStart: z
    .object({ startTime: z.string(), endTime: z.string(), alerted: crowd })
    .nullable(),
});
export type Reach = z.infer<typeof reach>;

export const reachRoutes = {
  previewReach: defineRoute({
    method: 'POST',
    path: '/shifts/reach-preview',
    summary:
      'How many clinicians a posting would alert, and what would reach more',
    access: ['facility'],
    body: reachBody,
    reply: reach,
  }),
};
