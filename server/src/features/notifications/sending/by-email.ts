import { sql } from 'kysely';
import type { NodemailerError } from 'nodemailer';
import { isFinalRefusal, pooledConnections } from '#platform/mail/mailer';
import { toEmail, type Mailbox } from '../email/to-email';
import { groupBy } from './group-by';
import type { Parcel } from './parcels';
import type { Carrier, Result } from './sender';

/** A batch starts no email after this long, so that a slow mail server can't keep a cancellation behind it. */
const batchTimeMs = 1000;

export const byEmail: Carrier<Mailbox> = {
  channel: 'email',
  batchSize: 100,
  address: sql`json_build_object('email', u.email, 'unsubscribeToken', u.unsubscribe_token)`,
  send: async (parcels, services) => {
    const results = new Map<Parcel<Mailbox>, Result>();
    const errors: unknown[] = [];
    const timeIsUp = AbortSignal.timeout(batchTimeMs);
    // One person's emails go one after another, so that they arrive in order.
    const waiting = groupBy(parcels, ({ userId }) => userId).values();

    async function send(parcel: Parcel<Mailbox>): Promise<Result> {
      try {
        await services.mail.send(await toEmail(parcel, services));
        return 'sent';
      } catch (error) {
        errors.push(error);
        return isFinalRefusal(error as NodemailerError)
          ? 'failed'
          : 'try_again';
      }
    }

    async function keepSending(): Promise<void> {
      for (const own of waiting) {
        for (const parcel of own) {
          if (timeIsUp.aborted) return;
          results.set(parcel, await send(parcel));
        }
      }
    }

    await Promise.all(Array.from({ length: pooledConnections }, keepSending));
    if (errors.length > 0)
      services.log.warn(
        { err: errors[0], count: errors.length },
        'emails not sent',
      );
    return results;
  },
};
