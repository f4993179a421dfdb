import { z } from 'zod';
import {
  disciplines,
  id,
  instant,
  localMoment,
  refusalCode,
  specialties,
} from '../core';

const timesheetStatuses = [
  'draft',
  'submitted',
  'approved',
  'rejected',
] as const;

/** Where a booked day's timesheet stands, also before there is one. */
export const timesheetStates = [
  'not_due',
  'due',
  ...timesheetStatuses,
] as const;
export type TimesheetState = (typeof timesheetStates)[number];

/** The booked day that a timesheet is for, as it was scheduled. */
const workedDay = z.object({
  bookingId: id,
  applicationId: id,
  shiftId: id,
  facilityId: id,
  facilityName: z.string(),
  clinicianName: z.string(),
  discipline: z.enum(disciplines),
  specialty: z.enum(specialties),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  timeZone: z.string(),
  zoneLabel: z.string(),
  breakMin: z.number(),
  /** Less the unpaid break, and rounded as a timesheet is. */
  hours: z.number(),
  hourlyRate: z.number(),
});
export type WorkedDay = z.infer<typeof workedDay>;

export const timesheet = z.object({
  id,
  applicationId: id,
  day: workedDay,
  clockIn: instant,
  clockOut: instant,
  localClockIn: localMoment,
  localClockOut: localMoment,
  breakMin: z.number(),
  hours: z.number(),
  pay: z.number(),
  notes: z.string(),
  status: z.enum(timesheetStatuses),
  /** Why the facility last rejected it. It stays until the sheet is approved. */
  reason: z.string().nullable(),
  /** Goes up each time it is saved. */
  revision: z.number(),
  submittedAt: localMoment.nullable(),
  decidedAt: localMoment.nullable(),
});
export type Timesheet = z.infer<typeof timesheet>;

export const timesheetPage = z.object({
  day: workedDay,
  /** A facility never sees a draft. */
  timesheet: timesheet.nullable(),
  /** Why the clinician can't fill it in now. */
  blocked: refusalCode.nullable(),
  canReview: z.boolean(),
});
export type TimesheetPage = z.infer<typeof timesheetPage>;
