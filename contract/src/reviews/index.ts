import { z } from 'zod';
import {
  defineRoute,
  disciplines,
  id,
  idParams,
  pageOf,
  pageQuery,
  paragraph,
  problem,
  refusalCode,
  instant,
} from '../core';
import { facilityCard } from '../facilities';
import { savedAddress } from '../places';

export const maxCommentLength = 500;

/** A review as others see it. */
const publicReview = z.object({
  id,
  stars: z.number(),
  comment: z.string().nullable(),
  /** "Dana W." and her discipline. Null once she has deleted her account. */
  author: z
    .object({ name: z.string(), discipline: z.enum(disciplines) })
    .nullable(),
  /** The first day of the month in which it was written. */
  month: z.string(),
});
export type PublicReview = z.infer<typeof publicReview>;

/** A review as its author sees it. */
const review = publicReview.extend({
  facilityId: id,
  clinicianId: id,
  applicationId: id,
  createdAt: instant,
});

const facilityPage = facilityCard.extend({
  address: savedAddress,
  verified: z.boolean(),
  /** How many reviews gave one star, two stars and so on to five. */
  starCounts: z.array(z.number()),
});
export type FacilityPage = z.infer<typeof facilityPage>;

export const reviewEntry = z.object({
  stars: z.literal([1, 2, 3, 4, 5] as number[], problem('stars')),
  comment: paragraph(maxCommentLength).nullish(),
});
export type ReviewEntry = z.infer<typeof reviewEntry>;

export const reviewsRoutes = {
  addReview: defineRoute({
    method: 'POST',
    path: '/reviews',
    summary:
      'Review the facility of an application that has an approved timesheet',
    access: ['clinician'],
    body: reviewEntry.extend({ applicationId: id }),
    reply: review,
    changes: ['reviews', 'timesheets', 'applications', 'feed', 'shifts'],
  }),
  getOwnReview: defineRoute({
    method: 'GET',
    path: '/applications/:id/review',
    summary: "An application's review, or whether one can be written",
    access: ['clinician'],
    params: idParams,
    reply: z.object({
      facility: facilityCard,
      review: publicReview.nullable(),
      blocked: refusalCode.nullable(),
    }),
    reads: ['reviews', 'timesheets'],
  }),
  getFacilityPage: defineRoute({
    method: 'GET',
    path: '/facilities/:id',
    summary: 'A facility with its address and its spread of stars',
    access: ['clinician', 'facility'],
    params: idParams,
    reply: facilityPage,
    reads: ['reviews'],
  }),
  listReviews: defineRoute({
    method: 'GET',
    path: '/facilities/:id/reviews',
    summary: "A facility's reviews, newest first",
    access: ['clinician', 'facility'],
    params: idParams,
    query: pageQuery,
    reply: pageOf(publicReview),
    reads: ['reviews'],
  }),
};
