import {
  openStatuses,
  type ApplicationStatus,
} from '@mendshift/contract/applications';
import type {
  Discipline,
  RefusalCode,
  VerificationStatus,
} from '@mendshift/contract/core';
import type { Shift } from '@mendshift/contract/shifts';
import type { Selectable } from 'kysely';
import { after, before } from '#platform/clock';
import type { Bookings, TimesheetStatus } from '#platform/db/schema';

/** The statuses that each step can be taken from. */
const sources = {
  shortlist: ['applied'],
  offer: ['applied', 'shortlisted'],
  reject: openStatuses,
  accept: ['offered'],
  decline: ['offered'],
  withdraw: ['applied', 'shortlisted'],
  cancel: ['accepted'],
} as const satisfies Record<string, readonly ApplicationStatus[]>;
export type Step = keyof typeof sources;

export function canTake(step: Step, status: ApplicationStatus): boolean {
  return sources[step].some((source) => source === status);
}

/** After 24 hours or at the start, whichever is first. */
export function offerExpiry(offeredAt: Date, start: string): Date {
  return new Date(
    Math.min(after(offeredAt, { hours: 24 }).getTime(), Date.parse(start)),
  );
}

export function isFirstToAccept(shift: Shift, offerCount: number): boolean {
  return offerCount > shift.headcount - shift.filled;
}

interface Offered {
  offerExpiresAt: Date | null;
  verification: VerificationStatus;
  discipline: Discipline;
  licensed: boolean;
}

/** Why an offer can't be accepted, or null. An overlap is not among these: it is refused with other postings to try. */
export function whyNotAccept(
  offer: Offered,
  shift: Shift,
  now: Date,
): RefusalCode | null {
  if (!offer.offerExpiresAt || offer.offerExpiresAt <= now)
    return 'offer_expired';
  if (offer.verification !== 'verified') return 'verification_required';
  if (!shift.disciplines.includes(offer.discipline)) return 'other_discipline';
  return offer.licensed ? null : 'license_not_covering';
}

type Day = Pick<Selectable<Bookings>, 'status' | 'startsAt' | 'endsAt'>;

/** From the first reminder on, she is asked whether she is coming. */
export function isNear(day: Day, now: Date): boolean {
  return now >= before(day.startsAt, { hours: 24 });
}

/** Why a day can no longer be confirmed or given up, or null. */
export function whyNotAhead(day: Day, now: Date): RefusalCode | null {
  if (day.status !== 'booked') return 'day_not_booked';
  return day.startsAt <= now ? 'day_started' : null;
}

/** Someone who is late often says so after the start. */
export function whyNotLate(day: Day, now: Date): RefusalCode | null {
  if (day.status !== 'booked') return 'day_not_booked';
  if (day.endsAt <= now) return 'day_over';
  return isNear(day, now) ? null : 'late_too_early';
}

export function whyNotNoShow(
  day: Day,
  timesheet: TimesheetStatus | null,
  now: Date,
): RefusalCode | null {
  if (day.status !== 'booked') return 'day_not_booked';
  if (now < after(day.startsAt, { minutes: 15 })) return 'no_show_too_early';
  return timesheet === 'submitted' || timesheet === 'approved'
    ? 'no_show_has_timesheet'
    : null;
}
