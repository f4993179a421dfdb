import type { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { markOpened } from '#features/notifications/mark-opened';
import type { Handler } from '#platform/http/serve';
import { canReview } from './can-review';
import { toTimesheet, toWorkedDay } from './present';
import { loadDay, whyClosed } from './worked-days';

export const getTimesheet: Handler<
  typeof timesheetsRoutes.getTimesheet
> = async ({ params, caller }, { db, clock }) => {
  const day = await loadDay(db, params.id, caller);
  const isHers = caller.role === 'clinician';
  if (day.status) await markOpened(db, caller.id, [day.id], clock.now());
  return {
    day: toWorkedDay(day),
    timesheet:
      day.status && (isHers || day.status !== 'draft')
        ? toTimesheet(day)
        : null,
    blocked: whyClosed(day, clock.now()),
    canReview: isHers && (await canReview(db, day)),
  };
};
