import { defineRoute, idParams, noBody } from '../core';
import { postingEdit, shift } from '../shifts';
import { reasonBody } from './application';

const change = {
  method: 'POST',
  access: ['facility'],
  params: idParams,
  body: noBody,
  reply: shift,
  changes: ['shifts', 'applications'],
} as const;

/** Changes to a posting that reach its applicants and bookings. */
export const postingChangeRoutes = {
  editShift: defineRoute({
    ...change,
    method: 'PATCH',
    path: '/shifts/:id',
    summary:
      'Edit a posting, telling its applicants and booked clinicians of a new time or pay',
    body: postingEdit,
  }),
  cancelShift: defineRoute({
    ...change,
    path: '/shifts/:id/cancel',
    summary: "Cancel a posting's days that have not started",
    body: reasonBody,
  }),
  repostRest: defineRoute({
    ...change,
    path: '/shifts/:id/repost',
    summary:
      "Post a started contract's remaining days again, for its empty places",
  }),
  repostDay: defineRoute({
    ...change,
    path: '/bookings/:id/repost',
    summary:
      'Post a day that was dropped from a contract as an urgent per-diem shift',
  }),
};
