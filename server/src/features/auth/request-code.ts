import { randomInt } from 'node:crypto';
import type { authRoutes } from '@mendshift/contract/auth';
import { after } from '#platform/clock';
import { transact } from '#platform/db/transact';
import { Refusal } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { codeEmail } from './code-email';
import { allowedPerWindow, codeLife, withinWindow } from './code-limits';
import { hashSecret } from './sessions';

/** Never reads `users`, so neither the reply nor its timing tells whether the address has an account. */
export const requestCode: Handler<typeof authRoutes.requestCode> = async (
  { body: { email, role }, language },
  services,
) => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  await transact(services, async (tx) => {
    const fresh = {
      role,
      codeHash: hashSecret(email + code),
      expiresAt: after(tx.now, codeLife),
    };
    const { sentAt } = await tx
      .insertInto('signInCodes')
      .values({ email, ...fresh })
      .onConflict((row) => row.column('email').doUpdateSet(fresh))
      .returning('sentAt')
      .executeTakeFirstOrThrow();
    const recent = withinWindow(sentAt, tx.now);
    if (recent.length >= allowedPerWindow)
      throw new Refusal(429, 'code_sends_used');
    await tx
      .updateTable('signInCodes')
      .set({ sentAt: [...recent, tx.now] })
      .where('email', '=', email)
      .execute();
  });

  const message = await codeEmail(code, language);
  await services.mail
    .sendAtOnce({ to: email, ...message })
    .catch((err: unknown) => {
      services.log.warn({ err }, 'sign-in code not sent');
      throw new Refusal(503, 'code_not_sent');
    });
  return { expiresInMinutes: codeLife.minutes };
};
