import { sql } from 'kysely';
import { isPartyTo } from '#features/applications/visibility';
import { endSessions } from '#features/auth/sessions';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import { catalogue } from '#features/notifications/catalogue/index';
import type { Tx } from '#platform/db/transact';
import type { Caller } from '#platform/services';

const { calledOut, callOutSent } = applicationEvents;

const reminderNames = catalogue
  .filter(({ kind }) => kind === 'reminder')
  .map(({ name }) => name);

/** Her row stays, with her name, only while a facility's records point at it. */
export async function eraseClinician(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('licenses').where('clinicianId', '=', id).execute();
  await tx
    .deleteFrom('timesheets')
    .where('clinicianId', '=', id)
    .where('status', '=', 'draft')
    .execute();
  await tx
    .updateTable('applications')
    .set({
      note: null,
      closingNote: sql`case when closed_reason <> 'called_out' then closing_note end`,
    })
    .where('clinicianId', '=', id)
    .execute();
  await sql`
    update events e set data = data || '{"note": null}' from applications a
    where e.ref_id = a.id and a.clinician_id = ${id} and e.name in (${calledOut.name}, ${callOutSent.name})`.execute(
    tx,
  );
  await tx
    .updateTable('reviews')
    .set({ clinicianId: null, applicationId: null })
    .where('clinicianId', '=', id)
    .execute();
  await sql`
    update clinicians
    set phone = null, street = null, city = null, state = null, zip = null, lat = null, lng = null,
      verification = 'draft', reject_reason = null, has_pending_license = false, deleted_at = ${tx.now}
    where id = ${id}`.execute(tx);
  await sql`
    delete from clinicians where id = ${id}
      and not exists (select from applications where clinician_id = ${id})
      and not exists (select from threads where clinician_id = ${id})`.execute(
    tx,
  );
}

/** Its row stays, with its name and address, only while postings point at it. */
export async function eraseFacility(tx: Tx, id: string): Promise<void> {
  await tx
    .updateTable('shifts')
    .set({ arrivalNotes: '' })
    .where('facilityId', '=', id)
    .where('arrivalNotes', '<>', '')
    .execute();
  await tx
    .updateTable('facilities')
    .set({ phone: null, verification: 'draft', rejectReason: null })
    .where('id', '=', id)
    .execute();
  await sql`
    update events e set data = jsonb_set(data, '{calendar}', (data -> 'calendar') || '{"phone": null, "arrivalNotes": ""}')
    from (
      select id from applications where facility_id = ${id}
      union all
      select id from bookings where facility_id = ${id}
    ) subject
    where e.ref_id = subject.id and jsonb_typeof(data -> 'calendar') = 'object'`.execute(
    tx,
  );
  await sql`delete from facilities where id = ${id} and not exists (select from shifts where facility_id = ${id})`.execute(
    tx,
  );
}

/** Files, preferences, settings and the inbox go with the user's row. */
export async function eraseUser(tx: Tx, caller: Caller): Promise<void> {
  await tx
    .updateTable('messages')
    .set({ body: null })
    .where('senderId', '=', caller.id)
    .execute();
  await tx.deleteFrom('events').where('refId', '=', caller.id).execute();
  // Reminders in the other side's inbox give this one's phone number.
  await sql`
    delete from events e using bookings b, unnest(array[b.id, b.application_id]) subject
    where e.ref_id = subject and ${isPartyTo('b', caller)} and e.name = any(${reminderNames})`.execute(
    tx,
  );
  await sql`delete from sign_in_codes where email = (select email from users where id = ${caller.id})`.execute(
    tx,
  );
  await endSessions(tx, caller.id);
  await tx.deleteFrom('users').where('id', '=', caller.id).execute();
}
