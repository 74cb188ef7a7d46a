import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll } from 'vitest';

export const REFUSED_RECIPIENT = 'refused@example.org';

/** Gives the test file a local SMTP server. `url` exists once the tests run. */
export function useSmtpServer() {
  const smtp = { messages: [] };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === 'venula' && password === 'smtp-secret';
      callback(isValid ? null : new Error('Invalid login'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith(REFUSED_RECIPIENT) ? new Error(`No mailbox ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      smtp.messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  beforeAll(async () => {
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    smtp.url = `smtp://venula:smtp-secret@127.0.0.1:${listener.address().port}`;
  });
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return smtp;
}
