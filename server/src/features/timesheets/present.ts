import { payCents, toDollars } from '@mendshift/contract/core';
import type { Timesheet, WorkedDay } from '@mendshift/contract/timesheets';
import { dayHoursOf } from '#features/applications/day-hours';
import { localMoment } from '#platform/zones';
import { minutesBetween, roundToQuarterHour } from './count-hours';
import type { DayRow, DayWithSheet } from './worked-days';

export function toWorkedDay(day: DayRow): WorkedDay {
  return {
    bookingId: day.bookingId,
    applicationId: day.applicationId,
    shiftId: day.shiftId,
    facilityId: day.facilityId,
    facilityName: day.facilityName,
    clinicianName: day.clinicianName,
    discipline: day.discipline,
    specialty: day.specialty,
    ...dayHoursOf(day, day.timeZone),
    breakMin: day.scheduledBreakMinutes,
    hours:
      roundToQuarterHour(
        minutesBetween(day.startsAt, day.endsAt) - day.scheduledBreakMinutes,
      ) / 60,
    hourlyRate: toDollars(day.rateCents),
  };
}

export function hoursAndPay(
  paidMinutes: number,
  rateCents: number,
): Pick<Timesheet, 'hours' | 'pay'> {
  return {
    hours: paidMinutes / 60,
    pay: toDollars(payCents(rateCents, paidMinutes)),
  };
}

export function toTimesheet(sheet: DayWithSheet): Timesheet {
  const { timeZone, submittedAt, decidedAt } = sheet;
  return {
    id: sheet.id,
    applicationId: sheet.applicationId,
    day: toWorkedDay(sheet),
    clockIn: sheet.clockIn.toISOString(),
    clockOut: sheet.clockOut.toISOString(),
    localClockIn: localMoment(sheet.clockIn, timeZone),
    localClockOut: localMoment(sheet.clockOut, timeZone),
    breakMin: sheet.breakMinutes,
    ...hoursAndPay(sheet.paidMinutes, sheet.rateCents),
    notes: sheet.notes,
    status: sheet.status,
    reason: sheet.reason,
    revision: sheet.revision,
    submittedAt: submittedAt && localMoment(submittedAt, timeZone),
    decidedAt: decidedAt && localMoment(decidedAt, timeZone),
  };
}
