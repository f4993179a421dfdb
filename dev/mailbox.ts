import { MailDev } from 'maildev';
import { ports } from './ports';

interface ReceivedEmail {
  subject: string;
  to: { address: string }[];
}

/** An SMTP server with a web page. Prints each sign-in code as it arrives. */
export async function startMailbox(): Promise<MailDev> {
  const mailbox = new MailDev({
    ip: '127.0.0.1',
    smtp: ports.smtp,
    webIp: '127.0.0.1',
    web: ports.mailbox,
    silent: true,
  });
  const { smtp } = await mailbox.start();
  smtp.on('new', ({ subject, to }: ReceivedEmail) => {
    const code = /^\d{6}(?= )/.exec(subject)?.[0];
    if (code) console.log(`Sign-in code for ${to[0]?.address}: ${code}`);
  });
  return mailbox;
}
