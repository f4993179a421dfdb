import type { LocalMoment } from '@mendshift/contract/core';
import type { timesheetsRoutes } from '@mendshift/contract/timesheets';
import type { Handler } from '#platform/http/serve';
import { instantsAt, localMoment } from '#platform/zones';
import { countHours } from './count-hours';
import { hoursAndPay } from './present';
import { loadDay } from './worked-days';

/** Both of a repeated time, even after she has chosen one, so that she can change her mind. */
function everyShowing([reading]: Date[], timeZone: string): LocalMoment[] {
  if (!reading) return [];
  const { date, time } = localMoment(reading, timeZone);
  return instantsAt(date, time, timeZone).map((instant) =>
    localMoment(instant, timeZone),
  );
}

export const previewHours: Handler<
  typeof timesheetsRoutes.previewHours
> = async ({ params, query, caller }, { db, clock }) => {
  const day = await loadDay(db, params.id, caller);
  const { worked, readings, problems } = countHours(query, day, clock.now());
  return {
    ...(worked
      ? hoursAndPay(worked.paidMinutes, day.rateCents)
      : { hours: null, pay: null }),
    readings: {
      clockIn: everyShowing(readings.clockIn, day.timeZone),
      clockOut: everyShowing(readings.clockOut, day.timeZone),
    },
    problems,
  };
};
