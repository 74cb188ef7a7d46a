import { startDevServer, type DevServerOptions } from '@venula/dev/server/startDevServer';
import type { Mail } from '@venula/server';
import { createTestDatabase } from '@venula/server/testing';

export interface TestServer {
  url: string;
  databaseUrl: string;
  /** Every mail that the server has sent, oldest first. */
  mails: Mail[];
  close: () => Promise<void>;
}

/** Starts the real API and worker on a database of their own. */
export async function startTestServer(
  options: Partial<DevServerOptions> = {},
): Promise<TestServer> {
  const database = await createTestDatabase();
  const { databaseUrl } = database;
  const mails: Mail[] = [];
  const mailer = { sendMail: (mail: Mail) => Promise.resolve(void mails.push(mail)) };
  const server = await startDevServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    mailer,
    ...options,
  });

  async function closeServer(): Promise<void> {
    await server.close();
    await database.dropDatabase();
  }
  return { url: server.url, databaseUrl, mails, close: closeServer };
}
