import type { Tx } from '#platform/db/transact';
import { forbidden } from '#platform/http/refusal';
import type { Caller } from '#platform/services';

/** The caller's facility, held so that it can't be revoked or moved before the transaction ends. */
export function requireVerifiedFacility(
  tx: Tx,
  caller: Caller,
): Promise<{ id: string; name: string; timeZone: string }> {
  return tx
    .selectFrom('facilities')
    .select(['id', 'name', 'timeZone'])
    .where('ownerId', '=', caller.id)
    .where('verification', '=', 'verified')
    .forShare()
    .executeTakeFirstOrThrow(() => forbidden('facility_not_verified'));
}
