import type { Shift } from '@mendshift/contract/shifts';
import { sql, type RawBuilder } from 'kysely';
import { licenseCovers } from '#features/clinicians/license-covers';
import type { Tx } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import { lockApplications, type LockedApplication } from '../locks';

/** The `shift_days as d` ahead that `applications as a` is to work: all but those that she dropped. */
export function daysToWork(now: Date): RawBuilder<unknown> {
  return sql`
    shift_days d
    where d.shift_id = a.shift_id and d.starts_at > ${now}
      and not exists (select from bookings where application_id = a.id and date = d.date and closed_reason = 'called_out')`;
}

export function crewWho(
  tx: Tx,
  shiftId: string,
  condition: RawBuilder<unknown>,
): Promise<LockedApplication[]> {
  return lockApplications(
    tx,
    sql`a.shift_id = ${shiftId} and a.status = 'accepted' and ${condition}`,
  );
}

/** Refuses a saved edit that someone already booked could not work, which undoes it. */
export async function checkCrew(
  tx: Tx,
  before: Shift,
  after: Shift,
): Promise<void> {
  const [excluded] = await crewWho(
    tx,
    after.id,
    sql`c.discipline::text <> all(${after.disciplines})`,
  );
  if (excluded && before.disciplines.includes(excluded.discipline))
    throw conflict('edit_drops_discipline', {
      name: excluded.name,
      discipline: excluded.discipline,
    });

  const [busy] = await crewWho(
    tx,
    after.id,
    sql`exists (
      select from ${daysToWork(tx.now)} and exists (
        select from bookings b
        where b.clinician_id = a.clinician_id and b.shift_id <> a.shift_id and b.status = 'booked'
          and tstzrange(b.starts_at, b.ends_at) && tstzrange(d.starts_at, d.ends_at)
      ))`,
  );
  if (busy) throw conflict('edit_double_books', { name: busy.name });

  if (after.endDate <= before.endDate) return;
  const [unlicensed] = await crewWho(
    tx,
    after.id,
    sql`not ${licenseCovers(sql`a.clinician_id`, after.facility.state, after.endDate)}`,
  );
  if (unlicensed)
    throw conflict('edit_outruns_license', { name: unlicensed.name });
}
