import { createHash, randomBytes } from 'node:crypto';
import { signedOutCloseCode } from '@mendshift/contract/realtime';
import { sql } from 'kysely';
import { before } from '#platform/clock';
import { prepared } from '#platform/db/connect';
import type { Tx } from '#platform/db/transact';
import { emit, type Signal } from '#platform/realtime/signals';
import type { Authenticate, Caller } from '#platform/services';

export const idleLimit = { days: 30 };

export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/** Returns the token, which is stored only as its hash. */
export async function startSession(tx: Tx, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ userId, tokenHash: hashSecret(token), lastUsedAt: tx.now })
    .execute();
  return token;
}

export const authenticate: Authenticate = async (token, { db, clock }) => {
  const now = clock.now();
  const { rows } = await prepared(sql<Caller & { lastUsedAt: Date }>`
    select u.id, u.role, u.language, u.time_zone, s.id as session_id, s.last_used_at, f.id as facility_id
    from sessions s
    join users u on u.id = s.user_id
    left join facilities f on f.owner_id = u.id
    where s.token_hash = ${hashSecret(token)}`).execute(db);
  const caller = rows[0];
  if (!caller || caller.lastUsedAt <= before(now, idleLimit)) return undefined;
  // Noting each use would turn every read into a write.
  if (caller.lastUsedAt < before(now, { hours: 1 })) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', caller.sessionId)
      .execute();
  }
  return caller;
};

export const sessionsEnded: Signal<{ userId: string; sessionId?: string }> = {
  name: 'sessions_ended',
  receive: ({ userId, sessionId }, { hub }) => {
    for (const connection of hub.connections([userId])) {
      if (!sessionId || connection.sessionId === sessionId)
        connection.socket.close(signedOutCloseCode);
    }
  },
};

/** Ends one of a user's sessions, or all of them, with their sockets and push tokens. */
export async function endSessions(
  tx: Tx,
  userId: string,
  sessionId?: string,
): Promise<void> {
  const sessions = tx.deleteFrom('sessions').where('userId', '=', userId);
  await (sessionId ? sessions.where('id', '=', sessionId) : sessions).execute();
  await emit(tx, sessionsEnded, { userId, sessionId });
}
