import { channels, type Channel } from '@mendshift/contract/notifications';
import type { Db } from '#platform/db/connect';
import { wake } from '#platform/jobs/job';

export function senderName(channel: Channel): string {
  return `send_${channel}`;
}

export function wakeSenders(db: Db): Promise<void> {
  return wake(db, ...channels.map(senderName));
}
