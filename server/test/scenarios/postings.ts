import {
  postingRoutes,
  type PostingInput,
  type Shift,
} from '@mendshift/contract/shifts';
import type { Client } from '../client';

/** Wed 10 Feb 2027, 09:00–17:00, which in New York starts at 14:00Z. */
export const perDiem = {
  type: 'per_diem',
  disciplines: ['PT'],
  specialty: 'orthopedics',
  date: '2027-02-10',
  startTime: '09:00',
  endTime: '17:00',
  hourlyRate: 60,
  headcount: 1,
  urgent: false,
  description: 'Post-surgical caseload of nine patients.',
} satisfies PostingInput;

/** Thirty weekdays, across the spring change of the clocks. */
export const contract = {
  ...perDiem,
  type: 'short_term',
  date: '2027-03-08',
  endDate: '2027-04-16',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '16:30',
  breakMinutes: 30,
} satisfies PostingInput;

export const fullTime = {
  ...perDiem,
  type: 'full_time',
  date: '2027-03-01',
  weekdays: [1, 2, 3, 4, 5],
  salaryMin: 85_000,
  salaryMax: 102_200,
} satisfies PostingInput;

/** Publishes `perDiem` with some fields changed. Start from `contract` or `fullTime` for the other types. */
export function postShift(
  facility: Client,
  overrides: Partial<PostingInput> = {},
): Promise<Shift> {
  return facility.call(postingRoutes.postShift, {
    body: { ...perDiem, ...overrides } as PostingInput,
  });
}
