import { z } from 'zod';
import {
  defineRoute,
  disciplines,
  dollars,
  id,
  line,
  localDate,
  localTime,
  paragraph,
  problem,
  someOf,
  specialties,
  weekdays,
  wholeNumber,
  type ProblemCode,
} from '../core';
import {
  datesThrough,
  daysBetween,
  wallClockMinutes,
  weekdayOf,
} from './calendar';
import { shift } from './shift';

export const postingLimits = {
  contractWeeks: 26,
  headcount: 50,
  requirements: 12,
};

const dailyFields = {
  date: localDate,
  startTime: localTime,
  endTime: localTime,
};
const breakMinutes = wholeNumber(0, 240);
const hourlyRate = dollars(1, 2000);
const salary = dollars(1000, 1_000_000);

const usualDays = weekdays.default([1, 2, 3, 4, 5]);
const hours = z.object({
  ...dailyFields,
  breakMinutes: breakMinutes.default(0),
});
const perDiemHours = hours.extend({ type: z.literal('per_diem') });
const contractHours = hours.extend({
  type: z.literal('short_term'),
  endDate: localDate,
  weekdays: usualDays,
});
const fullTimeHours = hours.extend({
  type: z.literal('full_time'),
  weekdays: usualDays,
});
const anyHours = z.discriminatedUnion(
  'type',
  [perDiemHours, contractHours, fullTimeHours],
  problem('choose'),
);
export type PostingHours = z.infer<typeof anyHours>;

/** The dates worked. A full-time role has one, its first. */
export function workingDates(posting: PostingHours): string[] {
  if (posting.type !== 'short_term') return [posting.date];
  return datesThrough(posting.date, posting.endDate).filter((date) =>
    posting.weekdays.includes(weekdayOf(date)),
  );
}

function hoursProblem(
  posting: PostingHours,
): [field: string, code: ProblemCode] | undefined {
  if (posting.breakMinutes >= wallClockMinutes(posting))
    return ['breakMinutes', 'break_fills_shift'];
  if (posting.type === 'per_diem') return undefined;
  if (posting.type === 'full_time') {
    return posting.weekdays.includes(weekdayOf(posting.date))
      ? undefined
      : ['date', 'first_day_off'];
  }
  const length = daysBetween(posting.date, posting.endDate);
  if (length < 0) return ['endDate', 'ends_before_start'];
  if (length >= postingLimits.contractWeeks * 7)
    return ['endDate', 'contract_too_long'];
  return workingDates(posting).length > 0
    ? undefined
    : ['weekdays', 'no_working_days'];
}

const hoursKeys = new Set<unknown>(Object.keys(contractHours.shape));

const soundHours = z.superRefine(
  (posting: PostingHours, context) => {
    const found = hoursProblem(posting);
    if (found)
      context.addIssue({
        code: 'custom',
        path: [found[0]],
        message: problem(found[1]),
      });
  },
  // Checked beside mistakes in other fields, so that a form shows them all at once.
  {
    when: ({ issues }) =>
      issues.every(({ path }) => path?.length && !hoursKeys.has(path[0])),
  },
);

/** The part of a posting that says when it is worked. */
export const postingHours = anyHours.check(soundHours);

const details = {
  disciplines: someOf(disciplines),
  specialty: z.enum(specialties),
  headcount: wholeNumber(1, postingLimits.headcount),
  urgent: z.boolean(),
  description: paragraph(4000),
  requirements: z.array(line(120)).max(postingLimits.requirements),
  /** Only booked clinicians see these. */
  arrivalNotes: paragraph(1000),
};

const newDetails = {
  ...details,
  headcount: details.headcount.default(1),
  urgent: details.urgent.default(false),
  description: details.description.default(''),
  requirements: details.requirements.default([]),
  arrivalNotes: details.arrivalNotes.default(''),
};

export const postingBody = z
  .discriminatedUnion(
    'type',
    [
      perDiemHours.extend({ ...newDetails, hourlyRate }),
      contractHours.extend({ ...newDetails, hourlyRate }),
      fullTimeHours
        .extend({ ...newDetails, salaryMin: salary, salaryMax: salary })
        .refine(({ salaryMin, salaryMax }) => salaryMin <= salaryMax, {
          path: ['salaryMax'],
          error: problem('salary_reversed'),
        }),
    ],
    problem('choose'),
  )
  .check(soundHours);
export type Posting = z.output<typeof postingBody>;
export type PostingInput = z.input<typeof postingBody>;

/** The fields to change. A posting keeps its type. */
export const postingEdit = z
  .object({
    ...dailyFields,
    ...details,
    endDate: localDate,
    weekdays,
    breakMinutes,
    hourlyRate,
    salaryMin: salary,
    salaryMax: salary,
  })
  .partial();
export type PostingEdit = z.output<typeof postingEdit>;

const daysPreview = z.object({
  dates: z.array(z.string()),
  /** Over all working days, in elapsed time and less unpaid breaks. */
  paidMinutes: z.number(),
  /** The working days that a change of the clocks makes longer or shorter. */
  clockChanges: z.array(
    z.object({ date: z.string(), addedMinutes: z.number() }),
  ),
});
export type DaysPreview = z.infer<typeof daysPreview>;

export const postingRoutes = {
  postShift: defineRoute({
    method: 'POST',
    path: '/shifts',
    summary: 'Publish a posting and alert the clinicians who match it',
    access: ['facility'],
    body: postingBody,
    reply: shift,
    changes: ['shifts'],
  }),
  previewDays: defineRoute({
    method: 'POST',
    path: '/shifts/days-preview',
    summary: 'The working days that a posting would have',
    access: ['facility'],
    /** The posting that is being edited, whose started days stay. */
    query: z.object({ shiftId: id.optional() }),
    body: postingHours,
    reply: daysPreview,
  }),
};
