import { sql, type Expression } from 'kysely';
import type { Tx } from '#platform/db/transact';
import type { EventDefinition } from './define-event';
import { fanOut } from './fan-out';
import { selectRecipients, type Recipients } from './recipients';

interface Occurrence<Data> {
  /** The record that it is about. Retracting and opening find it by this. */
  refId: string;
  data: Data;
  /** When it stops being worth an email or a push. */
  expiresAt?: Date | string | null;
}

/**
 * Tells people of one event, by inbox, socket, email and push. Returns how many were told.
 *
 * Nobody is told twice under one `key`. Using it again tells only those who are new, and gives
 * the event the new data and expiry, so that whatever is still unsent has the current facts.
 */
export function notify<Data>(
  tx: Tx,
  definition: EventDefinition<Data>,
  {
    to,
    refId,
    data,
    key,
    expiresAt,
  }: Occurrence<NoInfer<Data>> & { to: Recipients; key?: string },
): Promise<number> {
  if (Array.isArray(to) && to.length === 0 && !key) return Promise.resolve(0);
  return fanOut(
    tx,
    definition,
    sql`
      happened as (
        insert into events (name, ref_id, key, data, created_at, expires_at)
        values (${definition.name}, ${refId}, ${key ?? null}, ${JSON.stringify(data)}, ${tx.now}, ${expiresAt ?? null})
        on conflict (key) do update set data = excluded.data, expires_at = excluded.expires_at
        where events.name = excluded.name and events.retracted_because is null
        returning id, name, ref_id
      ),
      addressed (event_id, user_id) as (select happened.id, person.* from happened, ${selectRecipients(to)} person)`,
  );
}

type PersonalOccurrence<Data> = Occurrence<Data> & {
  userId: string;
  key: string;
};

/**
 * Tells each of many people of an event of their own, as one statement. A key that has been used is passed over.
 * A select in place of the list has the columns `user_id, ref_id, key, data, expires_at`.
 */
export function notifyEach<Data>(
  tx: Tx,
  definition: EventDefinition<Data>,
  occurrences: PersonalOccurrence<NoInfer<Data>>[] | Expression<unknown>,
): Promise<number> {
  if (Array.isArray(occurrences) && occurrences.length === 0)
    return Promise.resolve(0);
  const given = Array.isArray(occurrences)
    ? sql`
        select "userId" as user_id, "refId" as ref_id, key, data, "expiresAt" as expires_at
        from jsonb_to_recordset(${JSON.stringify(occurrences)})
          as ("userId" uuid, "refId" uuid, key text, data jsonb, "expiresAt" timestamptz)`
    : occurrences;
  return fanOut(
    tx,
    definition,
    sql`
      given as (${given}),
      happened as (
        insert into events (name, ref_id, key, data, created_at, expires_at)
        select ${definition.name}, ref_id, key, data, ${tx.now}, expires_at from given
        on conflict (key) do nothing
        returning id, name, ref_id, key
      ),
      -- A full join is never a nested loop, however few rows the planner expects.
      paired as materialized (select happened.id, given.user_id from happened full join given using (key)),
      addressed (event_id, user_id) as (select * from paired where id is not null)`,
  );
}
