import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type HeaderLines } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  headerLines: HeaderLines;
}

export interface Mailbox {
  smtpUrl: string;
  messages: ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(onMail?: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', headerLines }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { to: address, subject, text, headerLines };
          messages.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function findSignInCode(messages: readonly Pick<ReceivedMail, 'to' | 'subject'>[], email: string): string {
  const mail = messages.findLast(({ to, subject }) => to === email && /^\d{6} /.test(subject));
  if (!mail) throw new Error(`No sign-in code was sent to ${email}`);
  return mail.subject.slice(0, 6);
}
