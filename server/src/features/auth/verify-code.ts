import { timingSafeEqual } from 'node:crypto';
import type { authRoutes } from '@mendshift/contract/auth';
import { transact } from '#platform/db/transact';
import { Refusal } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { allowedPerWindow, withinWindow } from './code-limits';
import { hashSecret, startSession } from './sessions';
import { findOrAddUser, loadUser } from './users';

export const verifyCode: Handler<typeof authRoutes.verifyCode> = async (
  { body: { email, code, timeZone }, language },
  services,
) => {
  const session = await transact(services, async (tx) => {
    const sent = await tx
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .forUpdate()
      .executeTakeFirst();
    if (!sent) return undefined;
    const failures = withinWindow(sent.failedAt, tx.now);
    if (failures.length >= allowedPerWindow)
      throw new Refusal(429, 'code_tries_used');

    const isRight =
      sent.codeHash !== null &&
      sent.expiresAt > tx.now &&
      timingSafeEqual(sent.codeHash, hashSecret(email + code));
    await tx
      .updateTable('signInCodes')
      .set(isRight ? { codeHash: null } : { failedAt: [...failures, tx.now] })
      .where('email', '=', email)
      .execute();
    if (!isRight) return undefined;

    const { id } = await findOrAddUser(tx, {
      email,
      role: sent.role,
      language,
      timeZone,
    });
    return { token: await startSession(tx, id), user: await loadUser(tx, id) };
  });
  // Thrown out here, so that the wrong try is committed.
  if (!session) throw new Refusal(400, 'code_wrong');
  return session;
};
