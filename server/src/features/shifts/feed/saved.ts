import { id, type Page } from '@mendshift/contract/core';
import type { FeedShift } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { z } from 'zod';
import { loadSeeker } from '#features/preferences/seeker';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import { notFound } from '#platform/http/refusal';
import type { Services } from '#platform/services';
import { loadCards } from './cards';

/** Saving again changes nothing. */
export async function saveShift(
  { db, clock }: Services,
  clinicianId: string,
  shiftId: string,
): Promise<void> {
  await db
    .selectFrom('shifts')
    .select('id')
    .where('id', '=', shiftId)
    .executeTakeFirstOrThrow(() => notFound());
  await db
    .insertInto('savedShifts')
    .values({ clinicianId, shiftId, savedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unsaveShift(
  { db }: Services,
  clinicianId: string,
  shiftId: string,
): Promise<void> {
  await db
    .deleteFrom('savedShifts')
    .where('clinicianId', '=', clinicianId)
    .where('shiftId', '=', shiftId)
    .execute();
}

const cursorKey = z.tuple([
  instantKey.transform((savedAt) => new Date(savedAt)),
  id,
]);

export async function listSaved(
  { db, clock }: Services,
  clinicianId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<FeedShift>> {
  const after = readCursor(cursor, cursorKey);
  const saved = await db
    .selectFrom('savedShifts')
    .select(['savedAt', 'shiftId'])
    .where('clinicianId', '=', clinicianId)
    .where(
      after
        ? sql<boolean>`(saved_at, shift_id) < (${sql.join(after)})`
        : sql.lit(true),
    )
    .orderBy('savedAt', 'desc')
    .orderBy('shiftId', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(saved, limit, ({ savedAt, shiftId }) => [
    savedAt,
    shiftId,
  ]);
  const seeker = await loadSeeker(db, clinicianId);
  return {
    items: await loadCards(
      db,
      seeker,
      items.map(({ shiftId }) => shiftId),
      clock.now(),
    ),
    nextCursor,
  };
}
