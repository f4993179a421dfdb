import type { chatRoutes } from '@mendshift/contract/chat';
import { sql } from 'kysely';
import { loadShift } from '#features/shifts/load-shifts';
import { before } from '#platform/clock';
import type { Db } from '#platform/db/connect';
import { forbidden, invalid, notFound } from '#platform/http/refusal';
import type { Call, Handler } from '#platform/http/serve';
import type { Job } from '#platform/jobs/job';
import { loadThread } from './load-threads';
import { partyOf } from './sides';

type Opening = Call<typeof chatRoutes.openThread>;

interface Pair {
  facilityId: string;
  clinicianId: string;
}

async function hasApplied(
  db: Db,
  { facilityId, clinicianId }: Pair,
): Promise<boolean> {
  const application = await db
    .selectFrom('applications')
    .select('id')
    .where('clinicianId', '=', clinicianId)
    .where('facilityId', '=', facilityId)
    .limit(1)
    .executeTakeFirst();
  return application !== undefined;
}

async function pairForClinician(
  db: Db,
  { body: { shiftId }, caller }: Opening,
): Promise<Pair> {
  if (!shiftId) throw invalid({ shiftId: { code: 'required' } });
  const pair = {
    facilityId: (await loadShift(db, shiftId)).facilityId,
    clinicianId: caller.id,
  };
  if (!(await hasApplied(db, pair))) throw forbidden('apply_to_message');
  return pair;
}

async function pairForFacility(
  db: Db,
  { body: { shiftId, clinicianId }, caller: { facilityId } }: Opening,
): Promise<Pair> {
  if (!clinicianId) throw invalid({ clinicianId: { code: 'required' } });
  if (!facilityId || !(await hasApplied(db, { facilityId, clinicianId })))
    throw notFound();
  if (shiftId && (await loadShift(db, shiftId)).facilityId !== facilityId)
    throw notFound();

  // One that is under review again keeps the conversations that it has, and starts no others.
  const { rows: allowed } = await sql`
    select from facilities where id = ${facilityId} and verification = 'verified'
    union all
    select from threads where clinician_id = ${clinicianId} and coalesce(shift_id, facility_id) = ${shiftId ?? facilityId}
  `.execute(db);
  if (allowed.length === 0) throw forbidden('chat_needs_verification');
  return { facilityId, clinicianId };
}

export const openThread: Handler<typeof chatRoutes.openThread> = async (
  call,
  { db, clock },
) => {
  const party = partyOf(call.caller);
  const findPair =
    party.side === 'clinician' ? pairForClinician : pairForFacility;
  const { id } = await db
    .insertInto('threads')
    .values({
      ...(await findPair(db, call)),
      shiftId: call.body.shiftId,
      lastMessageAt: clock.now(),
    })
    .onConflict((existing) =>
      existing
        .expression(sql`clinician_id, coalesce(shift_id, facility_id)`)
        .doUpdateSet({
          lastMessageAt: sql`case threads.last_number when 0 then excluded.last_message_at else threads.last_message_at end`,
        }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return loadThread(db, party, id);
};

/**
 * Every application opens a thread, and most are never used. After a week an empty one goes, or gets another week
 * while the posting that she applied to lasts. Either side can open it again.
 */
export const forgetEmptyThreads: Job = {
  name: 'forget_empty_threads',
  run: async ({ db, clock }) => {
    const now = clock.now();
    const isIdle = sql`last_number = 0 and last_message_at < ${before(now, { days: 7 })}`;
    await sql`
      with kept as (
        update threads t set last_message_at = ${now}
        where ${isIdle} and exists (
          select from applications a join shifts s on s.id = a.shift_id
          where (a.shift_id, a.clinician_id) = (t.shift_id, t.clinician_id) and s.ends_at > ${now} and s.status <> 'cancelled'
        )
        returning id
      )
      delete from threads where ${isIdle} and id not in (table kept)`.execute(
      db,
    );
    return false;
  },
};
