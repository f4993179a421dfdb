import type { notificationRoutes } from '@mendshift/contract/notifications';
import { before } from '#platform/clock';
import { transact } from '#platform/db/transact';
import { Refusal } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { settingsEvents } from '../catalogue/settings';
import { notify } from '../notify';

const allowed = { tests: 3, within: { minutes: 10 } };

export const sendTest: Handler<typeof notificationRoutes.sendTest> = (
  { caller },
  services,
) =>
  transact(services, async (tx) => {
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', caller.id)
      .forNoKeyUpdate()
      .execute();
    await notify(tx, settingsEvents.testRequested, {
      to: [caller.id],
      refId: caller.id,
      data: {},
    });
    const { id, recent } = await tx
      .selectFrom('events as e')
      .innerJoin('notifications as n', 'n.eventId', 'e.id')
      .select(({ fn }) => [
        fn.max('n.id').as('id'),
        fn.countAll<number>().as('recent'),
      ])
      .where('e.refId', '=', caller.id)
      .where('e.name', '=', settingsEvents.testRequested.name)
      .where('e.createdAt', '>', before(tx.now, allowed.within))
      .executeTakeFirstOrThrow();
    if (recent > allowed.tests) throw new Refusal(429, 'tests_used');
    return { id: String(id) };
  });
