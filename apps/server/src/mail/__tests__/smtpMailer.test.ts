import { describe, expect, it } from 'vitest';
import { REFUSED_RECIPIENT, useSmtpServer } from '../../../test/smtpServer.ts';
import { generateEmail, useTestServer, waitUntil } from '../../../test/testServer.ts';
import { createSmtpMailer } from '../smtpMailer.ts';

const smtp = useSmtpServer();
const from = 'Venula <venula@example.org>';
const server = useTestServer({
  mailer: { sendMail: (mail) => createSmtpMailer({ url: smtp.url, from }).sendMail(mail) },
});

/** Returns the source of the mail with index `mailIndex` among those to `email`. */
function waitForMail(email, mailIndex = 0) {
  return waitUntil(
    () => smtp.messages.filter(({ recipients }) => recipients[0] === email)[mailIndex].source,
  );
}

function findCode(source) {
  return source.match(/^\d{8}(?=\r$)/m)[0];
}

describe('mail over SMTP', () => {
  it.each([
    ['de', 'Geben Sie diesen Code'],
    ['en', 'Enter this code'],
    ['es', 'Introduzca este c'],
  ])('is written in the language %s', async (language, expectedText) => {
    const { email } = await server.registerUser({ language });

    expect(await waitForMail(email)).toContain(expectedText);
  });

  it('names the configured sender', async () => {
    const { email } = await server.registerUser();

    expect(await waitForMail(email)).toContain(`From: ${from}`);
  });

  it('carries the codes that verify an address and then reset its password', async () => {
    const { email, post } = await server.registerUser({ language: 'de' });
    await post('/auth/email-verification/confirm', { code: findCode(await waitForMail(email)) });
    await server.visitor.post('/auth/password-reset', { email });

    const reset = {
      email,
      code: findCode(await waitForMail(email, 1)),
      password: 'a new password',
    };

    expect((await server.visitor.post('/auth/password-reset/confirm', reset)).status).toBe(204);
  });
});

describe('a mail that the SMTP server refuses', () => {
  it('answers 503 and keeps the previous address', async () => {
    const user = await server.registerUser();

    const response = await user.post('/auth/email-verification', { email: REFUSED_RECIPIENT });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    expect((await user.get('/profile')).body.email).toBe(user.email);
  });

  it('does not fail a registration', async () => {
    const user = await server.registerUser({ email: `new.${REFUSED_RECIPIENT}` });

    await waitUntil(() => expect(server.logLines.join()).toContain('Background task failed'));
    expect((await user.get('/profile')).status).toBe(200);
  });

  it('is logged without the address', async () => {
    const user = await server.registerUser();

    await user.post('/auth/email-verification', { email: REFUSED_RECIPIENT });

    expect(server.logLines.join()).toContain('EENVELOPE');
    expect(server.logLines.join()).not.toContain(REFUSED_RECIPIENT);
  });
});

it('rejects when the SMTP login is wrong', async () => {
  const mailer = createSmtpMailer({ url: smtp.url.replace('smtp-secret', 'wrong'), from });

  await expect(mailer.sendMail({ to: generateEmail() })).rejects.toMatchObject({ code: 'EAUTH' });
});
