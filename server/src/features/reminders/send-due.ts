import { sql, type RawBuilder } from 'kysely';
import { notifyEach } from '#features/notifications/notify';
import { before } from '#platform/clock';
import { transact, type Tx } from '#platform/db/transact';
import type { Job } from '#platform/jobs/job';
import type { Reminder } from './reminder';

/** Each look goes back this far into the last, for writes that committed late and servers whose clocks differ. */
const overlap = { minutes: 2 };

/**
 * For each deadline, the latest of its reminders that fell due in the period, unless the deadline has passed.
 * Each lead is one range of an index, so the cost follows what is due and not what is stored.
 */
function selectDue(
  { event, leads, pending, data, ...columns }: Reminder,
  from: Date,
  now: Date,
): RawBuilder<unknown> {
  const subject = sql.raw(columns.subject);
  const deadline = sql.raw(`(${columns.deadline})`);
  return sql`
    select distinct on (ref_id, deadline) user_id, ref_id, data,
      concat_ws(':', ${event.name}::text, ref_id, extract(epoch from deadline)::bigint, lead.minutes) as key,
      case when lead.minutes > 0 then deadline end as expires_at
    from (${Array.isArray(leads) ? sql`select unnest(${leads}::int[])` : leads}) lead (minutes),
    make_interval(mins => lead.minutes) ahead,
    lateral (
      select greatest(${from}::timestamptz + ahead, case when lead.minutes > 0 then ${now}::timestamptz end), ${now}::timestamptz + ahead
    ) sought (after, through),
    lateral (
      select ${subject}.id as ref_id, ${sql.raw(columns.recipient)} as user_id, ${deadline} as deadline, ${data} as data
      ${pending}
        and ${deadline} > sought.after and ${deadline} <= sought.through
        and ${deadline} - ahead > ${sql.raw(columns.since ?? "'-infinity'")}
      -- Whatever is settling it either commits first, or waits and then finds this reminder to retract.
      for share of ${subject}
    ) due
    order by ref_id, deadline, lead.minutes`;
}

/** Moves a reminder's mark to now, and returns where it was. Another server's look waits for this one's. */
async function advanceMark(tx: Tx, name: string): Promise<Date> {
  const { checkedThrough } = await tx
    .insertInto('reminderMarks')
    .values({ name, checkedThrough: new Date(0) })
    .onConflict((row) => row.column('name').doUpdateSet({ name }))
    .returning('checkedThrough')
    .executeTakeFirstOrThrow();
  await tx
    .updateTable('reminderMarks')
    .set({ checkedThrough: tx.now })
    .where('name', '=', name)
    .execute();
  return checkedThrough;
}

/** Each kind is a job of its own, so a fault in one delays no other. */
export function sendDue(reminder: Reminder): Job {
  const { name } = reminder.event;
  return {
    name: `remind_${name}`,
    run: (services) =>
      transact(services, async (tx) => {
        const from = before(await advanceMark(tx, name), overlap);
        await notifyEach(tx, reminder.event, selectDue(reminder, from, tx.now));
      }),
  };
}
