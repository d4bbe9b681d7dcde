import nodemailer from 'nodemailer';
import type { Settings } from '../settings.ts';

const SMTP_TIMEOUT_MS = 8_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Default: a random one. */
  messageId?: string;
  /** Default: now. */
  date?: Date;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
