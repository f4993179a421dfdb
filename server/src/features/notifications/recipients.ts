import { isExpression, sql, type Expression, type RawBuilder } from 'kysely';

/** User ids, or a select of one column of them. Nulls and deleted accounts are passed over. */
export type Recipients = readonly (string | null)[] | Expression<unknown>;

export function selectRecipients(recipients: Recipients): RawBuilder<unknown> {
  return isExpression(recipients)
    ? sql`(${recipients})`
    : sql`(select unnest(${recipients}::uuid[]))`;
}
