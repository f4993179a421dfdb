import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type Email = ParsedMail & { recipient: string; raw: string };

const refusal = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** A real SMTP server on loopback that keeps what it is sent. */
export class MailServer {
  url = '';
  received: Email[] = [];
  /** While `down` it answers 451; while `hung` it doesn't answer. */
  state: 'up' | 'down' | 'hung' = 'up';
  /** Addresses that it answers 550. */
  readonly unknownAddresses = new Set<string>();

  private mayAnswer = Promise.resolve();
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => {
      if (this.state === 'hung') return;
      if (this.state === 'down') return done(refusal(451, 'Try again later'));
      done(
        this.unknownAddresses.has(address)
          ? refusal(550, `No such user: ${address}`)
          : undefined,
      );
    },
    onData: (stream, { envelope }, done) => {
      buffer(stream)
        .then(async (raw) => {
          const mail = await simpleParser(raw, { skipTextToHtml: true });
          for (const { address } of envelope.rcptTo)
            this.received.push({
              ...mail,
              recipient: address,
              raw: raw.toString(),
            });
        })
        .then(() => this.mayAnswer)
        .then(() => done(), done);
    },
  }).on('error', () => {
    // A sender that is stopped or killed resets its connection.
  });

  async start() {
    await new Promise<void>((resolve) =>
      this.smtp.listen(0, '127.0.0.1', resolve),
    );
    this.url = `smtp://127.0.0.1:${(this.smtp.server.address() as AddressInfo).port}`;
    return this;
  }

  /** Keeps messages without confirming them, until the returned function is called. */
  withholdAnswers() {
    let resume: () => void;
    this.mayAnswer = new Promise((resolve) => (resume = resolve));
    return () => resume();
  }

  /** Removes and returns an address's emails, oldest first. */
  take(address: string, subject = /./) {
    const taken = this.received.filter(
      (mail) => mail.recipient === address && subject.test(mail.subject ?? ''),
    );
    this.received = this.received.filter((mail) => !taken.includes(mail));
    return taken;
  }

  /** The newest sign-in code mailed to an address. */
  takeCode(address: string) {
    const code = this.take(address, /^\d{6} /)
      .at(-1)
      ?.subject?.slice(0, 6);
    if (!code) throw new Error(`No code was mailed to ${address}`);
    return code;
  }

  close() {
    return new Promise<void>((resolve) => this.smtp.close(resolve));
  }
}
