import { Gauge } from 'prom-client';
import type { Services } from '#platform/services';

export function measureLateness({ db, clock, metrics }: Services): void {
  const lateness: Gauge = new Gauge({
    name: 'mendshift_reminder_lateness_seconds',
    help: 'Time since any server last looked for reminders of this kind, which is the most that one is overdue',
    labelNames: ['reminder'],
    registers: [metrics],
    collect: async () => {
      for (const { name, checkedThrough } of await db
        .selectFrom('reminderMarks')
        .selectAll()
        .execute()) {
        lateness.set(
          { reminder: name },
          (clock.now().getTime() - checkedThrough.getTime()) / 1000,
        );
      }
    },
  });
}
