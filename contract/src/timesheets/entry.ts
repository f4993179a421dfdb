import { z } from 'zod';
import {
  localMoment,
  localTime,
  paragraph,
  problem,
  wholeNumber,
  type ProblemCode,
} from '../core';

export const maxNotesLength = 1000;

/** `HH:mm` on the facility's wall clock, or an instant. Only an instant can name a time that happened twice. */
const clockTime = z.union(
  [
    localTime,
    z.iso
      .datetime({ offset: true, error: problem('time') })
      .startsWith('20', problem('time')),
  ],
  problem('time'),
);

export const clockedTimes = z.object({
  clockIn: clockTime,
  clockOut: clockTime,
  breakMin: wholeNumber(0, 720),
});
export type ClockedTimes = z.output<typeof clockedTimes>;

export const timesheetEntry = clockedTimes.extend({
  notes: paragraph(maxNotesLength).default(''),
});
export type TimesheetEntry = z.output<typeof timesheetEntry>;

/** What the times come to. While there are problems, `hours` and `pay` are null. */
export const hoursPreview = z.object({
  hours: z.number().nullable(),
  pay: z.number().nullable(),
  /** When the wall clock showed each time: once, or twice in the hour that the clocks repeat. */
  readings: z.object({
    clockIn: z.array(localMoment),
    clockOut: z.array(localMoment),
  }),
  problems: z.record(
    z.string(),
    z.object({
      code: z.string() as z.ZodType<ProblemCode, ProblemCode>,
      values: z
        .record(z.string(), z.union([z.string(), z.number()]))
        .optional(),
    }),
  ),
});
export type HoursPreview = z.infer<typeof hoursPreview>;

export function isInstant(clockTime: string): boolean {
  return clockTime.includes('T');
}
