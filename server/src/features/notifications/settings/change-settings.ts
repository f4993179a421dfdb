import type {
  Channel,
  NotificationSettingsChange,
  Topic,
} from '@mendshift/contract/notifications';
import type { Tx } from '#platform/db/transact';
import { wakeSenders } from '../sending/wake-senders';

function topicsOff(
  before: Topic[],
  channel: Channel,
  choices: NotificationSettingsChange['topics'] = [],
): Topic[] {
  const off = new Set(before);
  for (const choice of choices) {
    if (choice[channel] === true) off.delete(choice.topic);
    if (choice[channel] === false) off.add(choice.topic);
  }
  return [...off];
}

/** Has the senders look again at what the old settings held. */
async function reconsiderHeld(tx: Tx, userId: string): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('deliveries')
    .set({ dueAt: tx.now })
    .where('userId', '=', userId)
    .where('held', '=', true)
    .where('dueAt', '>', tx.now)
    .where('status', 'in', ['held_for_digest', 'held_for_quiet_hours'])
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await wakeSenders(tx);
}

export async function changeSettings(
  tx: Tx,
  userId: string,
  change: NotificationSettingsChange,
): Promise<void> {
  const { topics, quietHours, wakeForUrgent, digestAt, reminderLeadMinutes } =
    change;
  const before = await tx
    .insertInto('notificationSettings')
    .values({ userId })
    .onConflict((row) => row.column('userId').doUpdateSet({ userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const leadChanged =
    reminderLeadMinutes !== undefined &&
    reminderLeadMinutes !== before.reminderLeadMinutes;

  await tx
    .updateTable('notificationSettings')
    .set({
      emailTopicsOff: topicsOff(before.emailTopicsOff, 'email', topics),
      pushTopicsOff: topicsOff(before.pushTopicsOff, 'push', topics),
      wakeForUrgent,
      digestAt,
      ...(quietHours !== undefined && {
        quietFrom: quietHours?.from ?? null,
        quietTo: quietHours?.to ?? null,
      }),
      ...(leadChanged && {
        reminderLeadMinutes,
        reminderLeadSetAt: reminderLeadMinutes === null ? null : tx.now,
      }),
    })
    .where('userId', '=', userId)
    .execute();
  if (
    [quietHours, wakeForUrgent, digestAt].some((value) => value !== undefined)
  )
    await reconsiderHeld(tx, userId);
}
