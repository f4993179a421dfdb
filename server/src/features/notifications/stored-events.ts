import type { StaleReason } from '@mendshift/contract/notifications';
import { sql, type Selectable } from 'kysely';
import type { Db } from '#platform/db/connect';
import type { Events } from '#platform/db/schema';

export type StoredEvent = Selectable<Events>;

/** Gives each row its event. Thousands of rows may share one, so it is read apart from them, once. */
export async function withEvents<Row extends { eventId: number }>(
  db: Db,
  rows: Row[],
): Promise<(Row & { event: StoredEvent })[]> {
  if (rows.length === 0) return [];
  const ids = [...new Set(rows.map(({ eventId }) => eventId))];
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  const byId = new Map(events.map((event) => [event.id, event]));
  return rows.flatMap((row) => {
    const event = byId.get(row.eventId);
    return event ? Object.assign(row, { event }) : [];
  });
}

export function whyStale(
  { retractedBecause, expiresAt }: StoredEvent,
  now: Date,
): StaleReason | null {
  return retractedBecause ?? (expiresAt && expiresAt <= now ? 'expired' : null);
}
