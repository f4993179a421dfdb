import type { Transaction } from 'kysely';
import pg from 'pg';
import type { Services } from '../services';
import type { DB } from './schema';

/** A transaction, with the one time at which all of it happens. */
export type Tx = Transaction<DB> & { readonly now: Date };

const deadlock = '40P01';
const attemptsAllowed = 5;

/** Runs `work` in a transaction, and again if PostgreSQL picks it to break a deadlock. */
export async function transact<Result>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db
        .transaction()
        .execute((tx) => work(Object.assign(tx, { now: clock.now() })));
    } catch (error) {
      const deadlocked =
        error instanceof pg.DatabaseError && error.code === deadlock;
      if (!deadlocked || attempt === attemptsAllowed) throw error;
    }
  }
}
