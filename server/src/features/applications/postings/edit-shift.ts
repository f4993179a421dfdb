import { isDeepStrictEqual } from 'node:util';
import type { postingChangeRoutes } from '@mendshift/contract/applications';
import {
  briefOf,
  postingHours,
  type PostingEdit,
  type Shift,
} from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { requireVerifiedFacility } from '#features/facilities/require-verified-facility';
import type { Revision } from '#features/notifications/catalogue/applications/changes';
import { retract } from '#features/notifications/retract';
import { alertMatches } from '#features/shifts/alerts';
import { applyEdit } from '#features/shifts/apply-edit';
import { postingColumns } from '#features/shifts/columns';
import { loadShift } from '#features/shifts/load-shifts';
import { replanDays, type WorkingDay } from '#features/shifts/plan-days';
import { loadDays, saveDays } from '#features/shifts/shift-days';
import { transact, type Tx } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { announceChange } from '#platform/realtime/changes';
import { standDown } from '../bookings/end-booking';
import { datesLeftOut } from '../gaps';
import {
  loadFullShift,
  lockApplicants,
  lockCrew,
  lockOwnShift,
  type FullShift,
  type LockedApplication,
} from '../locks';
import { settlePlaces, turnDown } from '../places';
import { tellApplicants, tellBooked } from './announce-edit';
import { checkCrew, crewWho, daysToWork } from './check-crew';
import { rebook } from './rebook';

const timeFields = [
  'date',
  'endDate',
  'weekdays',
  'dayCount',
  'startTime',
  'endTime',
] as const;
const payFields = [
  'hourlyRate',
  'salaryMin',
  'salaryMax',
  'breakMinutes',
] as const;

/** Undefined when neither time nor pay changed. */
function revisionOf(before: Shift, after: Shift): Revision | undefined {
  const differs = (field: keyof Shift): boolean =>
    !isDeepStrictEqual(before[field], after[field]);
  const termsOf = (shift: Shift): Revision['after'] => ({
    ...briefOf(shift),
    breakMinutes: shift.breakMinutes,
  });
  const hasNewTime = timeFields.some(differs);
  return hasNewTime || payFields.some(differs)
    ? { before: termsOf(before), after: termsOf(after), hasNewTime }
    : undefined;
}

async function saveEdit(
  tx: Tx,
  shift: FullShift,
  edit: PostingEdit,
): Promise<FullShift> {
  if (shift.status === 'cancelled') throw conflict('posting_cancelled');
  const current = await loadDays(tx, shift.id);
  if (current.every(({ startsAt }) => startsAt <= tx.now))
    throw conflict('posting_over');
  const posting = applyEdit(shift, edit);
  if (posting.headcount < shift.filled)
    throw conflict('headcount_below_filled', { filled: shift.filled });

  const hasSameHours = isDeepStrictEqual(
    postingHours.parse(posting),
    postingHours.parse(shift),
  );
  const leftOut = await datesLeftOut(tx, shift.id);
  // A first or last day that the recruiter chose stands, even if another posting covers it.
  const isKept = (
    { date }: WorkingDay,
    index: number,
    all: WorkingDay[],
  ): boolean =>
    index === 0 || index === all.length - 1 || !leftOut.includes(date);
  const days = hasSameHours
    ? current
    : replanDays(posting, shift.timeZone, tx.now, current).filter(isKept);
  await tx
    .updateTable('shifts')
    .set(postingColumns(posting, days))
    .where('id', '=', shift.id)
    .execute();
  await saveDays(tx, shift, days);
  return loadFullShift(tx, shift.id);
}

/** Turns down those whose discipline it no longer takes, and returns the others. */
async function keepApplicants(
  tx: Tx,
  shift: FullShift,
): Promise<LockedApplication[]> {
  const applicants = await lockApplicants(tx, shift.id);
  const excluded = applicants.filter(
    ({ discipline }) => !shift.disciplines.includes(discipline),
  );
  await turnDown(tx, shift, excluded, 'not_selected');
  return applicants.filter((applicant) => !excluded.includes(applicant));
}

/** Releases anyone whom the edit leaves with no day, worked or ahead, and returns the others. */
async function keepCrew(
  tx: Tx,
  shift: FullShift,
): Promise<LockedApplication[]> {
  const hasNoDay = sql`
    not exists (select from ${daysToWork(tx.now)})
    and not exists (select from bookings where application_id = a.id and status <> 'cancelled' and starts_at <= ${tx.now})`;
  for (const application of await crewWho(tx, shift.id, hasNoDay))
    await standDown(tx, { shift, application }, 'released', null);
  return lockCrew(tx, shift.id);
}

export const editShift: Handler<typeof postingChangeRoutes.editShift> = (
  { params, body, caller },
  services,
) =>
  transact(services, async (tx) => {
    await requireVerifiedFacility(tx, caller);
    const before = await lockOwnShift(tx, params.id, caller);
    await lockCrew(tx, before.id);
    const shift = await saveEdit(tx, before, body);
    await checkCrew(tx, before, shift);
    const crew = await keepCrew(tx, shift);
    // Before applicants hear of new terms, since a lower headcount may have just closed their applications.
    await settlePlaces(tx, shift);
    const applicants = await keepApplicants(tx, shift);

    const revision = revisionOf(before, shift);
    if (revision) {
      await tx
        .updateTable('shifts')
        .set({ revision: before.revision + 1 })
        .where('id', '=', shift.id)
        .execute();
      const moved = await rebook(
        tx,
        shift,
        crew.map(({ id }) => id),
      );
      for (const application of crew)
        await tellBooked(tx, { shift, application }, revision, moved);
      await tellApplicants(tx, shift, applicants, revision);
    } else {
      await announceChange(
        tx,
        [...crew, ...applicants].map(({ clinicianId }) => clinicianId),
        ['applications'],
      );
    }
    if (shift.start !== before.start)
      await retract(tx, {
        refIds: [shift.id],
        events: ['reminder'],
        because: 'changed',
      });
    await alertMatches(tx, shift.id);
    return loadShift(tx, shift.id);
  });
