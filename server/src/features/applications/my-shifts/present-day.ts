import type { BookedDay, BookingPhase } from '@mendshift/contract/applications';
import { payCents, toDollars } from '@mendshift/contract/core';
import { sql, type RawBuilder } from 'kysely';
import { termsOf, type DayRow } from '../bookings/days';
import { isNear, whyNotAhead, whyNotLate } from '../rules';
import { paidMinutes, timesheetState } from './fragments';

export type BookedDayRow = DayRow &
  Pick<BookedDay, 'paidMinutes' | 'timesheet'>;

/** What `toBookedDay` needs, from `daysWithSheets`. */
export function bookedDayColumns(now: Date): RawBuilder<unknown> {
  return sql`b.*, ${paidMinutes} as paid_minutes, ${timesheetState(now)} as timesheet`;
}

function phaseOf(
  { status, startsAt, endsAt }: DayRow,
  now: Date,
): BookingPhase {
  if (status !== 'booked') return status;
  if (now < startsAt) return 'upcoming';
  return now < endsAt ? 'under_way' : 'worked';
}

export function toBookedDay(
  row: BookedDayRow,
  timeZone: string,
  now: Date,
): BookedDay {
  const { rateCents } = row;
  const isAhead = !whyNotAhead(row, now);
  return {
    ...row,
    ...termsOf(row, timeZone),
    start: row.startsAt.toISOString(),
    end: row.endsAt.toISOString(),
    phase: phaseOf(row, now),
    pay: rateCents && toDollars(payCents(rateCents, row.paidMinutes)),
    awaitsAnswer: isAhead && !row.answer && isNear(row, now),
    can: {
      confirm: isAhead && row.answer !== 'confirmed',
      reportLate: !whyNotLate(row, now),
      callOut: isAhead,
    },
  };
}
