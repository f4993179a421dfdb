import {
  summaryDays,
  type scheduleRoutes,
  type ScheduleSummary,
} from '@mendshift/contract/schedule';
import { addDays, weekStartOf } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { isOpenApplication } from '#features/applications/locks';
import { prepared } from '#platform/db/connect';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { localMoment } from '#platform/zones';
import { repostedPlaces } from './entry-columns';

export const summarizeSchedule: Handler<
  typeof scheduleRoutes.summarizeSchedule
> = async ({ caller }, { db, clock }) => {
  const { id, timeZone } = await db
    .selectFrom('facilities')
    .select(['id', 'timeZone'])
    .where('ownerId', '=', caller.id)
    .executeTakeFirstOrThrow(() => notFound());
  const now = clock.now();
  const today = localMoment(now, timeZone).date;
  const monday = weekStartOf(today);

  const {
    rows: [counts],
  } = await prepared(sql<Omit<ScheduleSummary, 'today' | 'timeZone'>>`
    select
      (select coalesce(sum(headcount - filled), 0) from shifts where facility_id = ${id} and status = 'open' and starts_at > ${now}) as open_places,
      (select count(*) from timesheets where facility_id = ${id} and status = 'submitted') as timesheets_waiting,
      (select json_build_object(
          'applied', count(*) filter (where status = 'applied'),
          'shortlisted', count(*) filter (where status = 'shortlisted'),
          'offered', count(*) filter (where status = 'offered'))
        from applications as a where facility_id = ${id} and ${isOpenApplication}) as applicants,
      (select json_build_object(
          'filled', coalesce(sum(crew.size), 0),
          'places', coalesce(sum(greatest(s.headcount - ${repostedPlaces}, crew.size)), 0))
        from shift_days as d
        join shifts as s on s.id = d.shift_id,
        lateral (select count(*) as size from bookings where shift_id = d.shift_id and date = d.date and status = 'booked') as crew
        where d.facility_id = ${id} and d.date between ${monday} and ${addDays(monday, 6)}
          and (s.status <> 'cancelled' or d.starts_at <= s.updated_at)) as week,
      array(select distinct d.date::text
        from shift_days as d join shifts as s on s.id = d.shift_id
        where d.facility_id = ${id} and d.date >= ${today} and d.date < ${addDays(today, summaryDays)} and s.status <> 'cancelled'
        order by 1) as working_dates`).execute(db);
  if (!counts) throw notFound();
  return { today, timeZone, ...counts };
};
