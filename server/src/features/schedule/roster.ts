import type { Attendance, RosterDay } from '@mendshift/contract/schedule';
import type { Selectable } from 'kysely';
import { dayHoursOf } from '#features/applications/day-hours';
import { canRepostDay } from '#features/applications/gaps';
import { isNear, whyNotNoShow } from '#features/applications/rules';
import type { Db } from '#platform/db/connect';
import type { Bookings, TimesheetStatus } from '#platform/db/schema';

interface RosterRow extends Selectable<Bookings> {
  timesheet: TimesheetStatus | null;
  needsCover: boolean;
}

/** The days ever booked under some applications, in order. */
export async function loadRoster(
  db: Db,
  applicationIds: string[],
  now: Date,
): Promise<RosterRow[]> {
  if (applicationIds.length === 0) return [];
  return db
    .selectFrom('bookings as b')
    .leftJoin('timesheets as t', 't.bookingId', 'b.id')
    .selectAll('b')
    .select(['t.status as timesheet', canRepostDay(now).as('needsCover')])
    .where('b.applicationId', 'in', applicationIds)
    .orderBy('b.startsAt')
    .execute();
}

function attendanceOf(day: RosterRow, now: Date): Attendance {
  if (day.status === 'no_show') return 'no_show';
  if (day.status === 'cancelled')
    return day.closedReason === 'called_out' ? 'called_out' : 'cancelled';
  if (day.endsAt <= now) return 'completed';
  return day.answer ?? (isNear(day, now) ? 'unconfirmed' : 'booked');
}

function actionFor(day: RosterRow, now: Date): RosterDay['action'] {
  if (day.status === 'no_show') return 'undo_no_show';
  if (day.needsCover) return 'repost';
  return whyNotNoShow(day, day.timesheet, now) ? null : 'mark_no_show';
}

export function toRosterDay(
  day: RosterRow,
  timeZone: string,
  now: Date,
): RosterDay {
  return {
    ...dayHoursOf(day, timeZone),
    bookingId: day.id,
    attendance: attendanceOf(day, now),
    lateMinutes: day.lateMinutes,
    action: actionFor(day, now),
  };
}
