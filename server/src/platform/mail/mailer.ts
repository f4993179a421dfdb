import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mailer {
  /** Sends on a pooled connection, behind whatever is waiting. */
  send: (message: SendMailOptions) => Promise<unknown>;
  /** Sends on a connection of its own, for someone who is waiting. */
  sendAtOnce: (message: SendMailOptions) => Promise<unknown>;
  close: () => void;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const options = {
    url: smtpUrl,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  };
  const pooled = createTransport(
    { ...options, pool: true },
    { from: mailFrom },
  );
  const single = createTransport(options, { from: mailFrom });
  return {
    send: (message) => pooled.sendMail(message),
    sendAtOnce: (message) => single.sendMail(message),
    close: () => pooled.close(),
  };
}
