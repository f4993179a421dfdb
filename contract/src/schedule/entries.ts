import { z } from 'zod';
import {
  defineRoute,
  id,
  idParams,
  localDate,
  pageOf,
  pageQuery,
} from '../core';
import { crowd } from '../matching';
import { shift } from '../shifts';

/** One working day's own hours. They outlast an edit made after the day started. */
export const dayHours = shift.pick({
  date: true,
  startTime: true,
  endTime: true,
  timeZone: true,
  zoneLabel: true,
});

/** A contract's day is `short` while it has empty places that nobody can apply for, and `reposted` once another posting has them. */
const coverages = [
  'open',
  'short',
  'reposted',
  'filled',
  'under_way',
  'completed',
  'unfilled',
  'cancelled',
] as const;
export type Coverage = (typeof coverages)[number];

/** A posting, or one of its working days, with who works it. */
const scheduleEntry = z.object({
  shift,
  /** Null when the entry stands for the whole posting. */
  day: dayHours.nullable(),
  coverage: z.enum(coverages),
  crew: z.array(
    z.object({
      applicationId: id,
      name: z.string(),
      /** For that day, or for her next. */
      answer: z.enum(['confirmed', 'late']).nullable(),
    }),
  ),
  /** Applied, shortlisted or offered. */
  applicantCount: z.number(),
  /** Days dropped from a contract and not yet posted again. */
  daysToCover: z.number(),
});
export type ScheduleEntry = z.infer<typeof scheduleEntry>;

const postingDetail = scheduleEntry.omit({ day: true }).extend({
  arrivalNotes: z.string(),
  hasStarted: z.boolean(),
  /** `opened` means opened in the app. `applied` counts closed applications too. */
  funnel: z.object({ alerted: crowd, opened: crowd, applied: z.number() }),
  timesheetsWaiting: z.number(),
  can: z.object({
    edit: z.boolean(),
    cancel: z.boolean(),
    makeUrgent: z.boolean(),
    repostRest: z.boolean(),
  }),
});
export type PostingDetail = z.infer<typeof postingDetail>;

export const summaryDays = 56;

const scheduleSummary = z.object({
  /** At the facility. */
  today: z.string(),
  timeZone: z.string(),
  openPlaces: z.number(),
  applicants: z.object({
    applied: z.number(),
    shortlisted: z.number(),
    offered: z.number(),
  }),
  timesheetsWaiting: z.number(),
  /** Places on this week's working days, Monday to Sunday. */
  week: z.object({ filled: z.number(), places: z.number() }),
  /** Those of the next `summaryDays` dates that have work. */
  workingDates: z.array(z.string()),
});
export type ScheduleSummary = z.infer<typeof scheduleSummary>;

export const postingViews = ['upcoming', 'open', 'past'] as const;
export type PostingView = (typeof postingViews)[number];

export const scheduleRoutes = {
  summarizeSchedule: defineRoute({
    method: 'GET',
    path: '/schedule/summary',
    summary: "What needs the facility's attention",
    access: ['facility'],
    reply: scheduleSummary,
    reads: ['account', 'shifts', 'applications', 'timesheets'],
  }),
  listWorkingDays: defineRoute({
    method: 'GET',
    path: '/schedule',
    summary: "The facility's working days between two dates",
    access: ['facility'],
    query: pageQuery.extend({ from: localDate, to: localDate }),
    reply: pageOf(scheduleEntry),
    reads: ['shifts', 'applications'],
  }),
  listPostings: defineRoute({
    method: 'GET',
    path: '/postings',
    summary: "The facility's postings, nearest to today first",
    access: ['facility'],
    query: pageQuery.extend({ view: z.enum(postingViews).default('upcoming') }),
    reply: pageOf(scheduleEntry),
    reads: ['shifts', 'applications'],
  }),
  getPosting: defineRoute({
    method: 'GET',
    path: '/postings/:id',
    summary: "One of the facility's postings, with how it is doing",
    access: ['facility'],
    params: idParams,
    reply: postingDetail,
    reads: ['shifts', 'applications', 'timesheets'],
  }),
};
