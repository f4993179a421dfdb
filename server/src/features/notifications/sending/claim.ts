import type { Channel } from '@mendshift/contract/notifications';
import { sql, type RawBuilder } from 'kysely';
import { after } from '#platform/clock';
import { transact } from '#platform/db/transact';
import type { Services } from '#platform/services';
import { withEvents, type StoredEvent } from '../stored-events';
import { wishColumns, type Wishes } from '../wishes';

/** Longer than a batch can take. What a dead server held is due again when it ends. */
const lease = { minutes: 1 };

/** A delivery that this server now holds, with all that decides its fate as it stands at this moment. */
export interface Claimed<Address = unknown> extends Wishes {
  notificationId: number;
  userId: string;
  address: Address;
  wasDueAt: Date;
  held: boolean;
  failures: number;
  failingSince: Date | null;
  createdAt: Date;
  read: boolean;
  eventId: number;
  event: StoredEvent;
}

export interface Claim<Address> {
  channel: Channel;
  batchSize: number;
  /** Where `users u` is reached on this channel, as JSON. */
  address: RawBuilder<Address>;
}

/** Leases the most pressing deliveries that are due, and commits, so that no lock is held while they are sent. */
export async function claimDue<Address>(
  { channel, batchSize, address }: Claim<Address>,
  services: Services,
): Promise<Claimed<Address>[]> {
  const { rows } = await transact(services, async (tx) => {
    // Claims take turns, or two servers could each take half of one person's digest.
    await sql`select pg_advisory_xact_lock(hashtext(${`claim_${channel}`}))`.execute(
      tx,
    );
    const isDue = sql`channel = ${channel} and due_at <= ${tx.now}`;
    return sql<Omit<Claimed<Address>, 'event'>>`
      with first as (
        select notification_id, due_at, user_id, held from deliveries
        where ${isDue}
        order by priority, due_at, notification_id
        limit ${batchSize}
        for update skip locked
      ),
      held_with_them as (
        select notification_id, due_at, user_id, held from deliveries
        where ${isDue} and held and user_id = any(array(select user_id from first where held))
          and exists (select from first where held)
        for update skip locked
      ),
      claimed as (
        update deliveries d
        set due_at = ${after(tx.now, lease)}, status = case when failures = 0 then 'queued' else 'retrying' end
        from (table first union table held_with_them) due
        where (d.notification_id, d.channel) = (due.notification_id, ${channel})
        returning d.notification_id, d.user_id, due.due_at as was_due_at, d.held, d.failures, d.failing_since, d.priority
      )
      select c.*, n.event_id, n.created_at, n.read_at is not null as read, ${address} as address, ${wishColumns(channel)}
      from claimed c
      join notifications n on n.id = c.notification_id
      join users u on u.id = c.user_id
      left join notification_settings s on s.user_id = c.user_id
      order by c.priority, c.notification_id`.execute(tx);
  });
  return withEvents(services.db, rows);
}
