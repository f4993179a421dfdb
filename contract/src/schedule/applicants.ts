import { z } from 'zod';
import { openStatuses, standing } from '../applications';
import {
  defineRoute,
  disciplines,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  specialties,
} from '../core';
import { shift } from '../shifts';
import { dayHours } from './entries';

/** A day is `booked` until she is asked to confirm it, and `unconfirmed` from then until she answers. */
const attendances = [
  'booked',
  'unconfirmed',
  'confirmed',
  'late',
  'completed',
  'no_show',
  'called_out',
  'cancelled',
] as const;
export type Attendance = (typeof attendances)[number];

const rosterDay = dayHours.extend({
  bookingId: id,
  attendance: z.enum(attendances),
  lateMinutes: z.number().nullable(),
  /** What the facility can do about this day now. */
  action: z.enum(['mark_no_show', 'undo_no_show', 'repost']).nullable(),
});
export type RosterDay = z.infer<typeof rosterDay>;

const visibleStanding = standing.extend({
  closedReason: standing.shape.closedReason
    .unwrap()
    .exclude(['booked_elsewhere'])
    .nullable(),
});
export type VisibleStanding = z.infer<typeof visibleStanding>;

/** An application as its facility sees it: never her address, distance, score, availability or other bookings. */
const applicant = visibleStanding.extend({
  /** The application's. */
  id,
  shift,
  clinician: z.object({
    id,
    name: z.string(),
    discipline: z.enum(disciplines),
    specialties: z.array(z.enum(specialties)),
    yearsExp: z.number(),
    /** Null unless she is booked. */
    phone: z.string().nullable(),
  }),
  /** Whether a verified license covers the facility's state through the last working day. */
  licensed: z.boolean(),
  note: z.string().nullable(),
  offerExpiresAt: instant.nullable(),
  /** She has not opened a notice that her booking was moved or cancelled. */
  changeUnseen: z.boolean(),
  /** Empty until she accepts. */
  days: z.array(rosterDay),
  can: z.object({
    shortlist: z.boolean(),
    offer: z.boolean(),
    reject: z.boolean(),
    release: z.boolean(),
  }),
});
export type Applicant = z.infer<typeof applicant>;

const applicantProfile = applicant.extend({
  /** The verified ones. */
  licenses: z.array(
    z.object({ state: z.string(), number: z.string(), expiry: z.string() }),
  ),
  history: z.array(visibleStanding.extend({ at: instant })),
});
export type ApplicantProfile = z.infer<typeof applicantProfile>;

export const applicantRoutes = {
  listApplicants: defineRoute({
    method: 'GET',
    path: '/applicants',
    summary:
      "Open applications across the facility's postings, soonest posting first",
    access: ['facility'],
    query: pageQuery.extend({ status: z.enum(openStatuses).optional() }),
    reply: pageOf(applicant),
    reads: ['shifts', 'applications'],
  }),
  listPostingApplicants: defineRoute({
    method: 'GET',
    path: '/postings/:id/applicants',
    summary:
      "One posting's applicants, or those who were booked on it; the closed ones last",
    access: ['facility'],
    params: idParams,
    query: pageQuery.extend({
      group: z.enum(['applicants', 'booked']).default('applicants'),
    }),
    reply: pageOf(applicant),
    reads: ['shifts', 'applications', 'timesheets'],
  }),
  getApplicant: defineRoute({
    method: 'GET',
    path: '/applicants/:id',
    summary: "An applicant's profile, with the application's history",
    access: ['facility'],
    params: idParams,
    reply: applicantProfile,
    reads: ['shifts', 'applications', 'timesheets'],
  }),
};
