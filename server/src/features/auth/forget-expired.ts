import { sql } from 'kysely';
import { before } from '#platform/clock';
import { transact } from '#platform/db/transact';
import type { Job } from '#platform/jobs/job';
import { limitWindow } from './code-limits';
import { endSessions, idleLimit } from './sessions';

const batchSize = 100;

/** Ends idle sessions, and forgets addresses once their limits no longer need them. */
export const forgetExpired: Job = {
  name: 'forget_expired_sign_ins',
  run: (services) =>
    transact(services, async (tx) => {
      await tx
        .deleteFrom('signInCodes')
        .where(
          sql<boolean>`${before(tx.now, limitWindow)} >= all(sent_at || failed_at)`,
        )
        .execute();
      const idle = await tx
        .selectFrom('sessions')
        .select(['id', 'userId'])
        .where('lastUsedAt', '<=', before(tx.now, idleLimit))
        .limit(batchSize)
        .forUpdate()
        .skipLocked()
        .execute();
      for (const session of idle)
        await endSessions(tx, session.userId, session.id);
      return idle.length === batchSize;
    }),
};
