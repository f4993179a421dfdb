import type { Selectable } from 'kysely';
import type { Clinicians } from '#platform/db/schema';
import type { Tx } from '#platform/db/transact';

const columns = ['name', 'discipline', 'verification', 'isWaiting'] as const;

/** Guards her licenses, certifications and bookings too. Undefined before her profile is set up. */
export function lockClinician(
  tx: Tx,
  id: string,
): Promise<Pick<Selectable<Clinicians>, (typeof columns)[number]> | undefined> {
  return tx
    .selectFrom('clinicians')
    .select(columns)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
