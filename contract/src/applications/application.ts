import { z } from 'zod';
import {
  defineRoute,
  id,
  idParams,
  instant,
  noBody,
  paragraph,
  wholeNumber,
} from '../core';
import { feedShift, shiftBrief } from '../shifts';
import { applicationStatuses, closedReasons } from './statuses';

export const noteLength = 500;
export const reasonLength = 300;

export const standing = z.object({
  status: z.enum(applicationStatuses),
  closedReason: z.enum(closedReasons).nullable(),
});
export type Standing = z.infer<typeof standing>;

export const application = standing.extend({
  id,
  shiftId: id,
  clinicianId: id,
  note: z.string().nullable(),
  /** Null unless it is `offered`. */
  offerExpiresAt: instant.nullable(),
  updatedAt: instant,
});
export type Application = z.infer<typeof application>;

/** The `details` of an `overlap` refusal: the booked day in the way, and up to three postings that fit. */
export const overlapDetails = z.object({
  clash: shiftBrief.extend({ bookingId: id }),
  alternatives: z.array(feedShift),
});
export type OverlapDetails = z.infer<typeof overlapDetails>;

/** A few optional words for the other side. */
export const reasonBody = z
  .object({ reason: paragraph(reasonLength).nullish() })
  .nullish();

const action = {
  method: 'POST',
  params: idParams,
  body: noBody,
  reply: application,
  changes: ['applications', 'shifts'],
} as const;
const byClinician = { ...action, access: ['clinician'] } as const;
const byFacility = { ...action, access: ['facility'] } as const;

export const applicationRoutes = {
  apply: defineRoute({
    ...byClinician,
    path: '/shifts/:id/apply',
    summary:
      'Apply for a posting, or take up an application that was withdrawn, expired or closed as filled',
    body: z.object({ note: paragraph(noteLength).nullish() }).nullish(),
  }),
  getApplication: defineRoute({
    method: 'GET',
    path: '/applications/:id',
    summary: 'An application, for its clinician or its facility',
    access: ['clinician', 'facility'],
    params: idParams,
    reply: application,
    reads: ['applications'],
  }),
  shortlist: defineRoute({
    ...byFacility,
    path: '/applications/:id/shortlist',
    summary: 'Shortlist an applicant',
  }),
  offer: defineRoute({
    ...byFacility,
    path: '/applications/:id/offer',
    summary: 'Offer a place, for 24 hours or until the start',
  }),
  reject: defineRoute({
    ...byFacility,
    path: '/applications/:id/reject',
    summary: 'Turn down an applicant, or take back an offer',
  }),
  accept: defineRoute({
    ...byClinician,
    path: '/applications/:id/accept',
    summary:
      'Accept an offer, booking every working day and withdrawing the applications that overlap it',
    /** The posting's `revision` as she saw it. Required once its terms have changed since the offer. */
    body: z
      .object({ revision: wholeNumber(1, 1_000_000).optional() })
      .nullish(),
  }),
  decline: defineRoute({
    ...byClinician,
    path: '/applications/:id/decline',
    summary: 'Decline an offer',
  }),
  withdraw: defineRoute({
    ...byClinician,
    path: '/applications/:id/withdraw',
    summary: 'Withdraw an application that has no offer',
  }),
  callOut: defineRoute({
    ...byClinician,
    path: '/applications/:id/call-out',
    summary: 'Give up every booked day that has not started',
    body: reasonBody,
  }),
  release: defineRoute({
    ...byFacility,
    path: '/applications/:id/release',
    summary: 'Release one clinician from every booked day that has not started',
    body: reasonBody,
  }),
};
