import {
  openStatuses,
  type MyApplication,
  type myShiftsRoutes,
  type Offer,
} from '@mendshift/contract/applications';
import { id } from '@mendshift/contract/core';
import { briefOf, type Shift } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { z } from 'zod';
import { licenseCovers } from '#features/clinicians/license-covers';
import { loadShifts } from '#features/shifts/load-shifts';
import type { Db } from '#platform/db/connect';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import type { Handler } from '#platform/http/serve';
import { localMoment } from '#platform/zones';
import type { LockedApplication } from '../locks';
import { isFirstToAccept, whyNotAccept } from '../rules';
import { toApplication } from '../steps';
import {
  canReview,
  daysWithSheets,
  distanceMiles,
  timesheetState,
  type Choice,
} from './fragments';

interface ApplicationRow
  extends
    LockedApplication,
    Pick<MyApplication, 'distanceMiles' | 'licensed' | 'timesheet'> {
  canReview: boolean;
  offerCount: number;
  overlappingShiftIds: string[];
}

type Found = MyApplication &
  Pick<
    ApplicationRow,
    'verification' | 'discipline' | 'closingNote' | 'canReview'
  >;

function offerOf(
  row: ApplicationRow,
  shift: Shift,
  shifts: Map<string, Shift>,
  now: Date,
): Offer | null {
  if (row.status !== 'offered' || !row.offerExpiresAt) return null;
  return {
    expires: localMoment(row.offerExpiresAt, shift.timeZone),
    isFirstToAccept: isFirstToAccept(shift, row.offerCount),
    hasNewTerms: row.offeredRevision !== shift.revision,
    overlaps: row.overlappingShiftIds
      .flatMap((shiftId) => shifts.get(shiftId) ?? [])
      .map(briefOf),
    blocked: whyNotAccept(row, shift, now),
  };
}

/** Of `applications as a`. An accepted shift is listed by its days instead. */
export const inGroup = {
  shifts: sql`not a.is_full_time and a.status <> 'accepted'`,
  full_time: sql`a.is_full_time`,
};

/** Chooses among `applications as a`. */
export async function findMyApplications(
  db: Db,
  { where, order = sql`a.id`, limit = 1 }: Choice,
  now: Date,
): Promise<Found[]> {
  const { rows } = await sql<ApplicationRow>`
    select a.*, c.name, c.discipline, c.verification, ${distanceMiles} as distance_miles, ${canReview} as can_review,
      ${licenseCovers(sql`c.id`, sql`f.state`, sql`s.last_date`)} as licensed,
      case when a.closed_reason is null and a.status <> 'accepted' and s.type <> 'full_time' then 'not_due' else (
        select ${timesheetState(now)} from ${daysWithSheets}
        where b.application_id = a.id and b.status = 'booked'
        order by b.ends_at <= ${now} desc, b.date desc limit 1
      ) end as timesheet,
      (select count(*) from applications where a.status = 'offered' and shift_id = s.id and status = 'offered') as offer_count,
      array(
        select posting.id from applications other join shifts posting on posting.id = other.shift_id
        where a.status = 'offered' and other.clinician_id = c.id and other.id <> a.id
          and other.status = any(${openStatuses}) and posting.work_spans && s.work_spans
        order by posting.starts_at
      ) as overlapping_shift_ids
    from (select * from applications a where ${where} order by ${order} limit ${limit}) a
    join shifts s on s.id = a.shift_id
    join facilities f on f.id = a.facility_id
    join clinicians c on c.id = a.clinician_id
    order by ${order}`.execute(db);
  const shifts = await loadShifts(
    db,
    rows.flatMap((row) => [row.shiftId, ...row.overlappingShiftIds]),
  );
  return rows.flatMap((row) => {
    const shift = shifts.get(row.shiftId);
    return shift
      ? {
          ...row,
          ...toApplication(row),
          shift,
          offer: offerOf(row, shift, shifts, now),
        }
      : [];
  });
}

const cursorKey = z.tuple([z.boolean(), instantKey, id]);

export const listMyApplications: Handler<
  typeof myShiftsRoutes.listMyApplications
> = async ({ query, caller }, { db, clock }) => {
  const last = readCursor(query.cursor, cursorKey);
  const found = await findMyApplications(
    db,
    {
      where: sql`
        a.clinician_id = ${caller.id} and ${inGroup[query.group]}
        ${last ? sql`and (a.closed_reason is null, a.updated_at, a.id) < (${sql.join(last)})` : sql``}`,
      order: sql`a.closed_reason is null desc, a.updated_at desc, a.id desc`,
      limit: query.limit + 1,
    },
    clock.now(),
  );
  return toPage(found, query.limit, (item) => [
    !item.closedReason,
    item.updatedAt,
    item.id,
  ]);
};
