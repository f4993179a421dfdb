import type { Shift } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { prepared, type Db } from '#platform/db/connect';
import { notFound } from '#platform/http/refusal';
import { shiftColumns, toShift, type ShiftRow } from './present-shift';

/** Postings by id, in one query. */
export async function loadShifts(
  db: Db,
  ids: readonly string[],
): Promise<Map<string, Shift>> {
  if (ids.length === 0) return new Map();
  const { rows } = await prepared(sql<ShiftRow>`
    select ${shiftColumns}
    from shifts as s join facilities as f on f.id = s.facility_id
    where s.id = any(${ids}::uuid[])`).execute(db);
  return new Map(rows.map((row) => [row.id, toShift(row)]));
}

export async function loadShift(db: Db, id: string): Promise<Shift> {
  const shift = (await loadShifts(db, [id])).get(id);
  if (!shift) throw notFound();
  return shift;
}

/** Adds to each row the posting that it names. */
export async function withShifts<Row extends { shiftId: string }>(
  db: Db,
  rows: Row[],
): Promise<(Row & { shift: Shift })[]> {
  const shifts = await loadShifts(
    db,
    rows.map((row) => row.shiftId),
  );
  return rows.flatMap((row) => {
    const shift = shifts.get(row.shiftId);
    return shift ? [{ ...row, shift }] : [];
  });
}
