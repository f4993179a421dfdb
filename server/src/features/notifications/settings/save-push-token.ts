import type { notificationRoutes } from '@mendshift/contract/notifications';
import { transact } from '#platform/db/transact';
import { Refusal } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';

/** A token belongs to one signed-in device: it replaces that device's last one, and leaves whoever had it before. */
export const savePushToken: Handler<typeof notificationRoutes.savePushToken> = (
  { body: { token, platform }, caller },
  services,
) =>
  transact(services, async (tx) => {
    const { id: userId, sessionId } = caller;
    await tx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal(401, 'signed_out'));
    await tx
      .deleteFrom('pushTokens')
      .where('sessionId', '=', sessionId)
      .execute();
    await tx
      .insertInto('pushTokens')
      .values({ token, platform, userId, sessionId })
      .onConflict((row) =>
        row.column('token').doUpdateSet({ platform, userId, sessionId }),
      )
      .execute();
  });
