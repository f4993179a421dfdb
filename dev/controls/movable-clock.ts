import { sql } from 'kysely';
import type { Clock } from '../../server/src/platform/clock';
import type { Db } from '../../server/src/platform/db/connect';

/** Real time plus an offset. The offset is kept in the dev database, so it survives a restart and goes with a reset. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async restore(db: Db): Promise<void> {
    await sql`create table if not exists dev_clock as select 0::bigint as offset_ms`.execute(
      db,
    );
    const { rows } = await sql<{
      offsetMs: number;
    }>`select offset_ms from dev_clock`.execute(db);
    this.offsetMs = rows[0]?.offsetMs ?? 0;
  }

  /** It only goes forward, since what has been sent can't be unsent. */
  async moveTo(instant: Date, db: Db): Promise<void> {
    this.offsetMs = Math.max(this.offsetMs, instant.getTime() - Date.now());
    await sql`update dev_clock set offset_ms = ${this.offsetMs}`.execute(db);
  }
}
