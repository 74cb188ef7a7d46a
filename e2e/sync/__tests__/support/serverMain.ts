import { mock } from 'node:test';
import { startDevServer } from '@venula/dev/server/startDevServer';
import { createLogger } from '@venula/server';

const { databaseUrl, port, now } = JSON.parse(process.argv[2]);
if (now !== undefined) mock.timers.enable({ apis: ['Date'], now: Date.parse(now) });

const server = await startDevServer({
  databaseUrl,
  port,
  role: 'api',
  logger: createLogger('error'),
  mailer: { sendMail: async () => {} },
});
process.on('disconnect', () => process.exit());
process.send(server.url);
