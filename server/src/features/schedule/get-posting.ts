import { toCrowd } from '@mendshift/contract/matching';
import type { scheduleRoutes } from '@mendshift/contract/schedule';
import { sql } from 'kysely';
import { placesToRepost } from '#features/applications/gaps';
import { isVerified } from '#features/facilities/is-verified';
import { markOpened } from '#features/notifications/mark-opened';
import { isListed } from '#features/shifts/is-listed';
import { loadShift } from '#features/shifts/load-shifts';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { postingCoverage } from './coverage';
import { postingEntryColumns, type EntryColumns } from './entry-columns';

interface PostingRow extends EntryColumns {
  arrivalNotes: string;
  alerted: number;
  opened: number;
  applied: number;
  timesheetsWaiting: number;
  hasDaysAhead: boolean;
  placesToRepost: number;
}

export const getPosting: Handler<typeof scheduleRoutes.getPosting> = async (
  { params, caller },
  { db, clock },
) => {
  const now = clock.now();
  const { rows } = await sql<PostingRow>`
    select s.arrival_notes, ${postingEntryColumns(now)},
      (select count(distinct n.user_id) from events as e join notifications as n on n.event_id = e.id
        where e.ref_id = s.id and e.name in ('new_shift', 'urgent')) as alerted,
      (select count(*) from shift_views where shift_id = s.id) as opened,
      (select count(*) from applications where shift_id = s.id) as applied,
      (select count(*) from applications as a join timesheets as t on t.application_id = a.id
        where a.shift_id = s.id and t.status = 'submitted') as timesheets_waiting,
      exists (select from shift_days where shift_id = s.id and starts_at > ${now}) as has_days_ahead,
      ${placesToRepost(now)} as places_to_repost
    from shifts as s
    where s.id = ${params.id} and s.facility_id = ${caller.facilityId}`.execute(
    db,
  );
  const [row] = rows;
  if (!row) throw notFound();

  const [shift] = await Promise.all([
    loadShift(db, params.id),
    markOpened(db, caller.id, [params.id], now),
  ]);
  const canPost = await isVerified(db, shift.facilityId);
  const hasStarted = new Date(shift.start) <= now;
  const canChange = row.hasDaysAhead && shift.status !== 'cancelled';
  return {
    ...row,
    shift,
    hasStarted,
    coverage: postingCoverage(shift, row.crew.length, now),
    funnel: {
      alerted: toCrowd(row.alerted),
      opened: toCrowd(row.opened),
      applied: row.applied,
    },
    can: {
      edit: canPost && canChange,
      cancel: canChange,
      makeUrgent: canPost && isListed(shift, now) && !shift.urgent,
      repostRest: canPost && row.placesToRepost > 0,
    },
  };
};
