import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

/** A user waits for the verification mail to be accepted. nodemailer's defaults are minutes. */
const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export interface SmtpSettings {
  /** `smtps://user:password@host:465`, or `smtp://...` for STARTTLS. */
  url: string;
  from: string;
}

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    // A reset code gives access to the record, so it never crosses a network in plain text.
    requireTLS: !LOOPBACK_HOSTNAMES.includes(new URL(url).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
