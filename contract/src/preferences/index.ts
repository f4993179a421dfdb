import { z } from 'zod';
import {
  defineRoute,
  localDate,
  localTime,
  problem,
  shiftTypes,
  someOf,
  weekdays,
  wholeNumber,
} from '../core';

export * from './week';

export const preferenceLimits = {
  windows: 28,
  timeOff: 40,
  minMiles: 1,
  maxMiles: 150,
};

const weeklyWindow = z.object({
  days: weekdays,
  hourFrom: localTime,
  hourTo: z
    .string()
    .overwrite((time) => time.replace('24:00', '00:00'))
    .pipe(localTime),
});

/** Both dates are included. */
const timeOff = z
  .object({ from: localDate, to: localDate })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: problem('dates_reversed'),
  });
export type TimeOff = z.infer<typeof timeOff>;

export const preferencesBody = z.object({
  windows: z.array(weeklyWindow).max(preferenceLimits.windows),
  maxMiles: wholeNumber(preferenceLimits.minMiles, preferenceLimits.maxMiles),
  shiftTypes: someOf(shiftTypes),
  /** Left out, her time off stays as it is. */
  timeOff: z.array(timeOff).max(preferenceLimits.timeOff).optional(),
});
export type PreferencesBody = z.output<typeof preferencesBody>;

export const preferences = z.object({
  windows: z.array(
    z.object({
      days: z.array(z.number()),
      hourFrom: z.string(),
      hourTo: z.string(),
    }),
  ),
  maxMiles: z.number(),
  shiftTypes: z.array(z.enum(shiftTypes)),
  /** In order, with touching periods joined and past ones left out. */
  timeOff: z.array(z.object({ from: z.string(), to: z.string() })),
});
export type Preferences = z.infer<typeof preferences>;

export const preferencesRoutes = {
  getPreferences: defineRoute({
    method: 'GET',
    path: '/me/preferences',
    summary: "The clinician's week, time off, distance and shift types",
    access: ['clinician'],
    reply: preferences,
    reads: ['preferences'],
  }),
  savePreferences: defineRoute({
    method: 'PUT',
    path: '/me/preferences',
    summary: 'Save preferences, which every score follows at once',
    access: ['clinician'],
    body: preferencesBody,
    reply: preferences,
    changes: ['preferences', 'feed'],
  }),
};
