import {
  topicsByRole,
  type NotificationSettings,
} from '@mendshift/contract/notifications';
import type { Db } from '#platform/db/connect';
import type { Caller } from '#platform/services';
import { localMoment } from '#platform/zones';

export async function loadSettings(
  db: Db,
  { id, role, timeZone }: Caller,
  now: Date,
): Promise<NotificationSettings> {
  const row = await db
    .selectFrom('notificationSettings')
    .selectAll()
    .where('userId', '=', id)
    .executeTakeFirst();
  return {
    topics: topicsByRole[role].map((topic) => ({
      topic,
      email: !row?.emailTopicsOff.includes(topic),
      push: !row?.pushTopicsOff.includes(topic),
    })),
    quietHours:
      row?.quietFrom && row.quietTo
        ? { from: row.quietFrom, to: row.quietTo }
        : null,
    wakeForUrgent: row?.wakeForUrgent ?? true,
    digestAt: row?.digestAt ?? null,
    reminderLeadMinutes: row?.reminderLeadMinutes ?? null,
    timeZone,
    zoneLabel: localMoment(now, timeZone).zoneLabel,
  };
}
