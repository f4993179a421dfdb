import type {
  Discipline,
  ShiftType,
  Specialty,
} from '@mendshift/contract/core';
import {
  addDays,
  daysBetween,
  postingBody,
  type Posting,
  type PostingEdit,
  type Shift,
} from '@mendshift/contract/shifts';
import { z } from 'zod';

/** The fields of all three types at once, so that switching type loses nothing typed. */
export interface PostingValues {
  type: ShiftType;
  disciplines: Discipline[];
  specialty: Specialty | undefined;
  date: string;
  endDate: string;
  weekdays: number[];
  startTime: string;
  endTime: string;
  breakMinutes: number | string;
  hourlyRate: string;
  salaryMin: string;
  salaryMax: string;
  headcount: number;
  urgent: boolean;
  description: string;
  requirements: string[];
  arrivalNotes: string;
}

export const postingForm: z.ZodType<Posting, PostingValues> = z
  .custom<PostingValues>()
  .transform((values): unknown => ({
    ...values,
    requirements: values.requirements.filter((line) => line.trim()),
  }))
  .pipe(postingBody);

export function blankValues(date: string): PostingValues {
  return {
    type: 'per_diem',
    disciplines: [],
    specialty: undefined,
    date,
    endDate: '',
    weekdays: [1, 2, 3, 4, 5],
    startTime: '08:00',
    endTime: '16:00',
    breakMinutes: 0,
    hourlyRate: '',
    salaryMin: '',
    salaryMax: '',
    headcount: 1,
    urgent: false,
    description: '',
    requirements: [],
    arrivalNotes: '',
  };
}

interface Published {
  shift: Shift;
  arrivalNotes: string;
}

export function valuesOf({ shift, arrivalNotes }: Published): PostingValues {
  const {
    type,
    disciplines,
    specialty,
    startTime,
    endTime,
    breakMinutes,
    headcount,
    urgent,
    description,
    requirements,
  } = shift;
  return {
    ...blankValues(shift.date),
    ...(type === 'short_term' && { endDate: shift.endDate }),
    ...(type !== 'per_diem' && { weekdays: shift.weekdays }),
    type,
    disciplines,
    specialty,
    startTime,
    endTime,
    breakMinutes,
    headcount,
    urgent,
    description,
    requirements,
    arrivalNotes,
    hourlyRate: shift.hourlyRate?.toFixed(2) ?? '',
    salaryMin: shift.salaryMin?.toLocaleString('en-US') ?? '',
    salaryMax: shift.salaryMax?.toLocaleString('en-US') ?? '',
  };
}

/** The same posting again: whole weeks later, so on the same weekdays, and after both the original and today. */
export function copyOf(original: Published, today: string): PostingValues {
  const values = valuesOf(original);
  const { date, endDate } = original.shift;
  const weeks =
    Math.floor(daysBetween(date, endDate > today ? endDate : today) / 7) + 1;
  return {
    ...values,
    urgent: false,
    date: addDays(date, weeks * 7),
    endDate: values.endDate && addDays(endDate, weeks * 7),
  };
}

/** Only what the recruiter changed, so that saving undoes no edit made meanwhile on another device. */
export function editFrom(before: PostingValues, after: Posting): PostingEdit {
  const was: Record<string, unknown> = postingForm.safeParse(before).data ?? {};
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(was[field]),
    ),
  );
}

export function movesHours(
  before: PostingValues,
  after: PostingValues,
): boolean {
  const posting = postingForm.safeParse(after).data;
  const edit = posting ? editFrom(before, posting) : {};
  return ['date', 'endDate', 'weekdays', 'startTime', 'endTime'].some(
    (field) => field in edit,
  );
}
