import { sql } from 'kysely';
import type { Services } from '../../server/src/platform/services';
import { demoLogins } from '../demo/logins';

export interface Moment {
  what: string;
  who: string;
  at: Date;
}

/** For the demo logins, the next of each thing that is worth watching happen. */
export async function upcomingMoments({
  db,
  clock,
}: Services): Promise<Moment[]> {
  const { rows } = await sql<Moment>`
    select distinct on (what) what, email as who, at
    from (
      select 'A shift reminder is sent', clinician_id, due_at from bookings b, booking_reminders(b.id)
      union all
      select 'An offer expires', clinician_id, offer_expires_at from applications where status = 'offered'
      union all
      select 'A timesheet is asked for', clinician_id, ends_at + interval '1 hour'
      from bookings where status = 'booked' and rate_cents is not null
    ) moments (what, user_id, at)
    join users on users.id = user_id
    where at > ${clock.now()} and email = any(${demoLogins.map(({ email }) => email)})
    order by what, at`.execute(db);
  return rows.sort((a, b) => a.at.getTime() - b.at.getTime());
}
