import type { Mailer } from '@venula/server';

/** Prints each mail to the terminal, where a developer reads its code. */
export function createConsoleMailer(): Mailer {
  return {
    sendMail({ to, subject, text }) {
      console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
      return Promise.resolve();
    },
  };
}
