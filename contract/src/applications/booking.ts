import { z } from 'zod';
import {
  defineRoute,
  id,
  idParams,
  localMoment,
  noBody,
  problem,
  wholeNumber,
} from '../core';
import { savedAddress } from '../places';
import { shift } from '../shifts';
import { timesheetStates } from '../timesheets';
import { reasonBody } from './application';
import { closedReasons } from './statuses';

const bookingPhases = [
  'upcoming',
  'under_way',
  'worked',
  'no_show',
  'cancelled',
] as const;
export type BookingPhase = (typeof bookingPhases)[number];

/** One working day of an accepted application, with the hours and rate that hold for it. */
export const bookedDay = shift
  .pick({
    date: true,
    startTime: true,
    endTime: true,
    timeZone: true,
    zoneLabel: true,
    start: true,
    end: true,
    breakMinutes: true,
    hourlyRate: true,
  })
  .extend({
    id,
    applicationId: id,
    phase: z.enum(bookingPhases),
    closedReason: z.enum(closedReasons).nullable(),
    /** From its timesheet once that is submitted, and from the schedule until then. */
    paidMinutes: z.number(),
    /** Null for a full-time role. */
    pay: z.number().nullable(),
    answer: z.enum(['confirmed', 'late']).nullable(),
    lateMinutes: z.number().nullable(),
    /** It is near, and she has not said whether she is coming. */
    awaitsAnswer: z.boolean(),
    /** Null when none is kept: for a full-time role, or a day that was not worked. */
    timesheet: z.enum(timesheetStates).nullable(),
    can: z.object({
      confirm: z.boolean(),
      reportLate: z.boolean(),
      callOut: z.boolean(),
    }),
  });
export type BookedDay = z.infer<typeof bookedDay>;

export const booking = bookedDay.extend({
  shift,
  distanceMiles: z.number().nullable(),
  address: savedAddress,
  /** These two are withheld once the day is cancelled. */
  facilityPhone: z.string().nullable(),
  arrivalNotes: z.string(),
  /** Those still to come, soonest first. */
  reminders: z.array(localMoment),
  /** How many days were cancelled along with it, itself included. Lists show only the first of them. */
  daysCancelled: z.number(),
  canReview: z.boolean(),
});
export type Booking = z.infer<typeof booking>;

const answerBody = z.discriminatedUnion(
  'answer',
  [
    z.object({ answer: z.literal('confirmed') }),
    z.object({ answer: z.literal('late'), lateMinutes: wholeNumber(1, 240) }),
  ],
  problem('choose'),
);
export type BookingAnswer = z.output<typeof answerBody>;

const change = {
  params: idParams,
  changes: ['applications', 'shifts', 'timesheets'],
} as const;

export const bookingRoutes = {
  getBooking: defineRoute({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One of her booked days',
    access: ['clinician'],
    params: idParams,
    reply: booking,
    reads: ['applications', 'timesheets', 'reviews'],
  }),
  answer: defineRoute({
    ...change,
    method: 'POST',
    path: '/bookings/:id/answer',
    summary: 'Tell the facility that she will be there, or how late',
    access: ['clinician'],
    body: answerBody,
    reply: booking,
  }),
  callOutDay: defineRoute({
    ...change,
    method: 'POST',
    path: '/bookings/:id/call-out',
    summary:
      'Give up one day. When she holds no other on that posting, the application is cancelled',
    access: ['clinician'],
    body: reasonBody,
    reply: booking,
  }),
  markNoShow: defineRoute({
    ...change,
    method: 'POST',
    path: '/bookings/:id/no-show',
    summary: 'Record that she did not come, from 15 minutes after the start',
    access: ['facility'],
    body: noBody,
  }),
  undoNoShow: defineRoute({
    ...change,
    method: 'DELETE',
    path: '/bookings/:id/no-show',
    summary: 'Take back a no-show',
    access: ['facility'],
  }),
};
