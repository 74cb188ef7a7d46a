import { expect } from '@playwright/test';
import { MAIL_CODE_LENGTH } from '@venula/domain';
import type { TestAccount } from './testAccount.ts';
import type { TestServer } from './testServer.ts';

/** Returns the code of the mail to `email` at `mailIndex`. The server mails after it has answered. */
export async function waitForMailCode(
  server: TestServer,
  email: string,
  mailIndex = 0,
): Promise<string> {
  function findCode(): string {
    const mail = server.mails.filter(({ to }) => to === email)[mailIndex];
    return mail?.text.match(new RegExp(`\\d{${MAIL_CODE_LENGTH}}`))?.[0] ?? '';
  }
  await expect.poll(findCode).not.toBe('');
  return findCode();
}

export async function verifyEmail(server: TestServer, account: TestAccount): Promise<void> {
  const code = await waitForMailCode(server, account.email);
  await account.sendRequest('POST', '/auth/email-verification/confirm', { code });
}
