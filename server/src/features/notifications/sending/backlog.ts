import { channels } from '@mendshift/contract/notifications';
import { Gauge } from 'prom-client';
import type { Services } from '#platform/services';

export function measureBacklog({ db, clock, metrics }: Services): void {
  metrics.registerMetric(
    new Gauge({
      name: 'mendshift_delivery_backlog',
      help: 'Emails and pushes that are due, being sent or waiting for a retry',
      labelNames: ['channel'],
      registers: [],
      async collect() {
        for (const channel of channels) {
          const { count } = await db
            .selectFrom('deliveries')
            .select((row) => row.fn.countAll<number>().as('count'))
            .where('channel', '=', channel)
            .where('dueAt', 'is not', null)
            .where((row) =>
              row('dueAt', '<=', clock.now()).or('status', 'in', [
                'queued',
                'retrying',
              ]),
            )
            .executeTakeFirstOrThrow();
          this.set({ channel }, count);
        }
      },
    }),
  );
}
