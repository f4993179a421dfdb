import { z } from 'zod';
import {
  defineRoute,
  idParams,
  instant,
  localMoment,
  pageOf,
  pageQuery,
  refusalCode,
} from '../core';
import { feedShift, shift, shiftBrief } from '../shifts';
import { timesheetStates } from '../timesheets';
import { application, standing } from './application';
import { bookedDay, booking } from './booking';

const offer = z.object({
  expires: localMoment,
  /** There are more offers than places. */
  isFirstToAccept: z.boolean(),
  /** The time or pay changed after it was made. */
  hasNewTerms: z.boolean(),
  /** Her other open applications that accepting would withdraw. */
  overlaps: z.array(shiftBrief),
  /** Why Accept is closed, or null. */
  blocked: refusalCode.nullable(),
});
export type Offer = z.infer<typeof offer>;

/** An application as its clinician sees it. */
const myApplication = application.extend({
  shift,
  distanceMiles: z.number().nullable(),
  /** Whether a verified license covers the facility's state through the last working day. */
  licensed: z.boolean(),
  offer: offer.nullable(),
  /** That of her latest day on it. Null when none is kept or will be. */
  timesheet: z.enum(timesheetStates).nullable(),
});
export type MyApplication = z.infer<typeof myApplication>;

const applicationDetail = myApplication.extend({
  history: z.array(standing.extend({ at: instant })),
  /** What was said by whoever cancelled it. */
  closingNote: z.string().nullable(),
  days: z.array(bookedDay),
  /** After the facility cancels: up to three postings for the day that she lost. */
  replacements: z.array(feedShift),
  can: z.object({
    withdraw: z.boolean(),
    reapply: z.boolean(),
    callOut: z.boolean(),
    review: z.boolean(),
  }),
});
export type ApplicationDetail = z.infer<typeof applicationDetail>;

/** Of days that have ended: by their timesheets where submitted, and otherwise as scheduled. */
const earnings = z.object({
  hours: z.number(),
  pay: z.number(),
  approvedPay: z.number(),
});
export type Earnings = z.infer<typeof earnings>;

const myShiftsSummary = z.object({
  /** Closed applications and cancelled days are listed, but not counted. */
  counts: z.object({
    saved: z.number(),
    applied: z.number(),
    upcoming: z.number(),
    completed: z.number(),
    fullTime: z.number(),
  }),
  /** Soonest to expire first. */
  offers: z.array(myApplication),
  /** Monday to Sunday. */
  week: earnings,
  month: earnings,
});
export type MyShiftsSummary = z.infer<typeof myShiftsSummary>;

const read = {
  method: 'GET',
  access: ['clinician'],
  reads: ['applications', 'account', 'timesheets', 'reviews'],
} as const;

export const myShiftsRoutes = {
  summarizeMyShifts: defineRoute({
    ...read,
    path: '/me/shifts/summary',
    summary:
      'Her counts, waiting offers, and hours and earnings this week and month',
    reply: myShiftsSummary,
    reads: [...read.reads, 'feed'],
  }),
  listMyApplications: defineRoute({
    ...read,
    path: '/me/applications',
    summary:
      'Her applications for shifts, less the accepted ones, or for full-time roles; the closed ones last',
    query: pageQuery.extend({
      group: z.enum(['shifts', 'full_time']).default('shifts'),
    }),
    reply: pageOf(myApplication),
  }),
  getMyApplication: defineRoute({
    ...read,
    path: '/me/applications/:id',
    summary: 'One of her applications, with its history and booked days',
    params: idParams,
    reply: applicationDetail,
  }),
  listMyBookings: defineRoute({
    ...read,
    path: '/me/bookings',
    summary: 'Her booked days, nearest to now first, cancelled ones included',
    query: pageQuery.extend({
      group: z.enum(['upcoming', 'completed']).default('upcoming'),
    }),
    reply: pageOf(booking),
  }),
};
