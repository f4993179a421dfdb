import { sql, type RawBuilder } from 'kysely';
import { after, before } from '#platform/clock';
import type { Tx } from '#platform/db/transact';
import { emit } from '#platform/realtime/signals';
import { isAlert, priorities, type AnyEvent } from './define-event';
import { notificationsWritten } from './inbox/relay';
import { wakeSenders } from './sending/wake-senders';

const burst = { span: { minutes: 10 }, sentAtOnce: 3 };
const eventsPerSignal = 500;
/** The server that is woken to send may have a clock that runs behind this one's. */
const clockSkew = { seconds: 5 };

/** The new inbox rows, each with the end of its person's burst if it must wait for that. */
function paced(definition: AnyEvent, now: Date): RawBuilder<unknown> {
  if (!isAlert(definition))
    return sql`paced as (select *, null::timestamptz as held_until from inbox)`;
  return sql`
    counted as (
      insert into alert_bursts as b (user_id, kind, ends_at, alerts)
      select user_id, ${definition.kind}, ${after(now, burst.span)}, 1 from inbox order by user_id
      on conflict (kind, user_id) do update set
        alerts = case when b.ends_at > ${now} then b.alerts + 1 else 1 end,
        ends_at = case when b.ends_at > ${now} then b.ends_at else excluded.ends_at end
      returning user_id, ends_at, alerts
    ),
    paced as (
      -- Every counted row has its inbox row. The join is full because that kind is never a nested loop.
      select inbox.*, case when alerts > ${burst.sentAtOnce} then ends_at end as held_until
      from inbox full join counted on counted.user_id = inbox.user_id
    )`;
}

/** The status and due time that a row of `paced` starts with on each channel. */
function starts(
  { emailIfUnreadAfter }: AnyEvent,
  now: Date,
): Record<'email' | 'push', RawBuilder<unknown>> {
  const usual = sql`case when held_until is null then 'queued' else 'held_for_burst' end, coalesce(held_until, ${before(now, clockSkew)})`;
  if (!emailIfUnreadAfter) return { email: usual, push: usual };
  const email = sql`
    case when count(*) = 0 then 'held_while_unread' else 'already_emailed' end,
    case when count(*) = 0 then ${after(now, emailIfUnreadAfter)}::timestamptz end
    from notifications earlier
    join events e on e.id = earlier.event_id
    join happened on (happened.id, happened.name, happened.ref_id) = (paced.event_id, e.name, e.ref_id)
    where earlier.user_id = paced.user_id and earlier.read_at is null
      and (select status from deliveries where notification_id = earlier.id and channel = 'email') <> 'already_emailed'`;
  return { email, push: usual };
}

/**
 * Writes inbox rows and their deliveries as one statement, then has the sockets and the senders told on commit.
 * `source` defines `happened`, the events, and `addressed (event_id, user_id)`. Returns how many rows are new.
 */
export async function fanOut(
  tx: Tx,
  definition: AnyEvent,
  source: RawBuilder<unknown>,
): Promise<number> {
  const { email, push } = starts(definition, tx.now);
  const { rows } = await sql<{
    count: number;
    eventIds: number[];
    firstId: number;
    lastId: number;
  }>`
    with ${source},
    inbox as (
      insert into notifications (event_id, user_id, created_at)
      select addressed.event_id, u.id, ${tx.now}
      from addressed join users u on u.id = addressed.user_id
      order by u.id
      -- An account that is being deleted is waited for and left out, rather than failing everyone.
      for key share of u
      on conflict do nothing
      returning id, event_id, user_id
    ),
    ${paced(definition, tx.now)},
    queued as (
      insert into deliveries (notification_id, user_id, priority, held, channel, status, due_at)
      select id, user_id, ${priorities.indexOf(definition.priority)}, held_until is not null, start.*
      from paced, lateral (select 'email'::channel, ${email} union all select 'push', ${push}) start
    )
    select count(*), json_agg(distinct event_id) as event_ids, min(id) as first_id, max(id) as last_id from inbox`.execute(
    tx,
  );

  const [written] = rows;
  if (!written?.count) return 0;
  const { count, eventIds, firstId, lastId } = written;
  for (let start = 0; start < eventIds.length; start += eventsPerSignal) {
    await emit(tx, notificationsWritten, {
      eventIds: eventIds.slice(start, start + eventsPerSignal),
      firstId,
      lastId,
      at: tx.now.toISOString(),
    });
  }
  await wakeSenders(tx);
  return count;
}
