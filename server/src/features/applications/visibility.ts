import type { VisibleStanding } from '@mendshift/contract/schedule';
import { sql, type RawBuilder } from 'kysely';
import type { ClosedReason } from '#platform/db/schema';
import type { Caller } from '#platform/services';

/** The rows that name the caller as their clinician or their facility. `table` is a name or an alias. */
export function isPartyTo(table: string, caller: Caller): RawBuilder<boolean> {
  return caller.role === 'clinician'
    ? sql`${sql.ref(`${table}.clinicianId`)} = ${caller.id}`
    : sql`${sql.ref(`${table}.facilityId`)} = ${caller.facilityId}`;
}

/** That she took other work is hers to tell, so the facility sees only that she withdrew. */
export const reasonForFacility = sql<VisibleStanding['closedReason']>`
  case closed_reason when 'booked_elsewhere' then 'withdrew' else closed_reason end`;

export function reasonFor({ role }: Caller): RawBuilder<ClosedReason | null> {
  return role === 'clinician' ? sql`closed_reason` : reasonForFacility;
}
