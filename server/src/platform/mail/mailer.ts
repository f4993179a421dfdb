import {
  createTransport,
  type NodemailerError,
  type SendMailOptions,
} from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings';

export const pooledConnections = 8;

export interface Mailer {
  /** The sender's address, without a name. */
  address: string;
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
    { ...options, pool: true, maxConnections: pooledConnections },
    { from: mailFrom },
  );
  const single = createTransport(options, { from: mailFrom });
  return {
    address: parseAddresses(mailFrom)[0]?.address ?? mailFrom,
    send: (message) => pooled.sendMail(message),
    sendAtOnce: (message) => single.sendMail(message),
    close: () => pooled.close(),
  };
}

/** Whether the mail server turned down this address or message for good. Refusing our login or sender is the operator's to mend, and may pass. */
export function isFinalRefusal({
  command,
  responseCode = 0,
}: NodemailerError): boolean {
  return responseCode >= 550 && (command === 'RCPT TO' || command === 'DATA');
}
