import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Services } from '../services';

/**
 * Work that falls due. It runs each minute and when woken, on any server, so it must read what is due
 * (`for update skip locked`), be safe to run twice, and lose nothing when killed.
 */
export interface Job {
  name: string;
  /** Does one batch. While it returns true, meaning that more may be due, it is run again. */
  run: (services: Services) => Promise<boolean | void>;
}

/** Has some server run these jobs as soon as the transaction commits. */
export async function wake(db: Db, ...names: string[]): Promise<void> {
  await sql`select graphile_worker.add_job('wake', ${JSON.stringify({ names })}::json, max_attempts => 1)`.execute(
    db,
  );
}
