import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import type { DemoCalendar } from './calendar';
import { caseload, hours } from './caseloads';
import type { Cast } from './cast';
import { fill, submitHours } from './steps';
import type { Story } from './timeline';

/** The last few days' shifts: a timesheet due, some waiting, one sent back, and one approved that Dana can review. */
export async function* timesheets(
  { cedar, juniper, stride, pecan, dana, maya, amara }: Cast,
  calendar: DemoCalendar,
): Story {
  yield { days: -8 };
  const approved = await fill(stride, dana, {
    ...caseload('PT', 4),
    ...hours.short,
    date: calendar.day(-4),
  });
  const sentBack = await fill(pecan, dana, {
    ...caseload('PT', 1),
    ...hours.morning,
    date: calendar.day(-3),
  });
  const waiting = await fill(cedar, dana, {
    ...caseload('PT', 0),
    ...hours.day,
    date: calendar.day(-2),
  });
  const mayas = await fill(cedar, maya, {
    ...caseload('PT', 2),
    ...hours.day,
    date: calendar.day(-3),
  });
  const amaras = await fill(cedar, amara, {
    ...caseload('SLP', 0),
    ...hours.morning,
    date: calendar.day(-2),
  });
  await fill(juniper, dana, {
    ...caseload('PT', 1),
    ...hours.day,
    date: calendar.day(-1),
  });

  yield { hours: -26 };
  await stride.call(timesheetsRoutes.approveTimesheet, {
    params: await submitHours(dana, approved),
  });
  await pecan.call(timesheetsRoutes.rejectTimesheet, {
    params: await submitHours(dana, sentBack, '14:00'),
    body: {
      reason:
        'Our front desk log has you leaving at 1:00 PM. Could you check the clock-out?',
    },
  });
  await submitHours(dana, waiting);
  await submitHours(maya, mayas, '17:00');
  await submitHours(amara, amaras);
}
