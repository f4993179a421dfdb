import { sql } from 'kysely';
import { before } from '#platform/clock';
import { transact } from '#platform/db/transact';
import type { Job } from '#platform/jobs/job';

const keptFor = { days: 90 };
const eventsPerBatch = 50;

/** Forgets old events, with their inbox rows and deliveries. One that has not expired stays, since its key still stops a repeat. */
export const pruneNotifications: Job = {
  name: 'prune_notifications',
  run: (services) =>
    transact(services, async (tx) => {
      const cutoff = before(tx.now, keptFor);
      const { numAffectedRows } = await sql`
        delete from events where id = any(array(
          select id from events
          where greatest(created_at, expires_at) < ${cutoff}
          order by greatest(created_at, expires_at)
          limit ${eventsPerBatch}
          for update skip locked))`.execute(tx);
      await sql`
        delete from alert_bursts where (kind, user_id) in (
          select kind, user_id from alert_bursts where ends_at <= ${tx.now} for update skip locked)`.execute(
        tx,
      );
      return Number(numAffectedRows) === eventsPerBatch;
    }),
};
