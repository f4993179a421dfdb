import { z } from 'zod';
import {
  defineRoute,
  id,
  idParams,
  localDate,
  pageOf,
  pageQuery,
  paragraph,
  problem,
  wholeNumber,
} from '../core';
import { daysBetween } from '../shifts/calendar';
import { clockedTimes, hoursPreview, timesheetEntry } from './entry';
import { timesheet, timesheetPage } from './timesheet';

export * from './entry';
export * from './timesheet';

export const queueStatuses = ['submitted', 'approved', 'rejected'] as const;
export type QueueStatus = (typeof queueStatuses)[number];

export const maxReasonLength = 500;

const bothSides = ['clinician', 'facility'] as const;
const changes = ['timesheets', 'applications'] as const;

/** With it, a decision is refused if the sheet was saved again after it was shown. */
const seen = z.object({ revision: wholeNumber(1, 1_000_000).optional() });

const period = z
  .object({ from: localDate, to: localDate })
  .refine(({ from, to }) => from <= to, {
    error: problem('period_order'),
    path: ['to'],
  })
  .refine(({ from, to }) => daysBetween(from, to) <= 366, {
    error: problem('period_length'),
    path: ['to'],
  });
export type Period = z.infer<typeof period>;

export const timesheetsRoutes = {
  getTimesheet: defineRoute({
    method: 'GET',
    path: '/bookings/:id/timesheet',
    summary: 'A booked day with its timesheet',
    access: bothSides,
    params: idParams,
    reply: timesheetPage,
    reads: ['timesheets', 'applications'],
  }),
  previewHours: defineRoute({
    method: 'GET',
    path: '/bookings/:id/timesheet/preview',
    summary: 'The hours and pay that some times come to',
    access: ['clinician'],
    params: idParams,
    query: clockedTimes,
    reply: hoursPreview,
  }),
  saveTimesheetDraft: defineRoute({
    method: 'PUT',
    path: '/bookings/:id/timesheet',
    summary: 'Save a timesheet without submitting it',
    access: ['clinician'],
    params: idParams,
    body: timesheetEntry,
    reply: timesheet,
    changes,
  }),
  submitTimesheet: defineRoute({
    method: 'POST',
    path: '/timesheets',
    summary: 'Submit a timesheet, or submit a rejected one again',
    access: ['clinician'],
    /** An application names the day if it has only one, or if `clockIn` is an instant. */
    body: timesheetEntry.extend({
      bookingId: id.optional(),
      applicationId: id.optional(),
    }),
    reply: timesheet,
    changes,
  }),
  listTimesheets: defineRoute({
    method: 'GET',
    path: '/timesheets',
    summary:
      "A facility's timesheets: waiting ones oldest first, decided ones newest first",
    access: ['facility'],
    query: pageQuery.extend({
      status: z.enum(queueStatuses).default('submitted'),
      shiftId: id.optional(),
    }),
    reply: pageOf(timesheet),
    reads: ['timesheets'],
  }),
  approveTimesheet: defineRoute({
    method: 'POST',
    path: '/timesheets/:id/approve',
    summary: 'Approve a timesheet, which locks it',
    access: ['facility'],
    params: idParams,
    body: seen.nullish(),
    reply: timesheet,
    changes,
  }),
  rejectTimesheet: defineRoute({
    method: 'POST',
    path: '/timesheets/:id/reject',
    summary: 'Send a timesheet back to be corrected',
    access: ['facility'],
    params: idParams,
    body: seen.extend({ reason: paragraph(maxReasonLength, 1) }),
    reply: timesheet,
    changes,
  }),
  totalApprovedHours: defineRoute({
    method: 'GET',
    path: '/timesheets/totals',
    summary: 'What the approved timesheets of a period add up to',
    access: bothSides,
    query: period,
    reply: z.object({ count: z.number(), hours: z.number(), pay: z.number() }),
    reads: ['timesheets'],
  }),
  exportApprovedHours: defineRoute({
    method: 'GET',
    path: '/timesheets/export',
    summary: 'The approved timesheets of a period, as CSV',
    access: bothSides,
    query: period,
  }),
};

export function exportName({ from, to }: Period): string {
  return `mendshift-${from}-${to}.csv`;
}
