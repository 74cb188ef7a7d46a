import {
  closeOnSignal,
  createSummaryGenerator,
  describeStartupError,
  readLanguageModelSettings,
  type RunningServer,
} from '@venula/server';
import { createDatabaseIfMissing, getDevDatabaseUrl, queryDatabase } from '@venula/server/testing';
import { DEMO_LOGIN } from '../demo/demoLogin.ts';
import { seedDemoAccount } from '../demo/seedDemoAccount.ts';
import { describeDatabaseError } from './describeDatabaseError.ts';
import { startDevServer } from './startDevServer.ts';

/** Every interface, so that a phone on the local network reaches the API. */
const HOST = '0.0.0.0';
const port = Number(process.env.PORT || 3000);
const databaseUrl = getDevDatabaseUrl();

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function reportDatabaseError(error: unknown): never {
  exitWithMessage(describeDatabaseError(error));
}

function reportServerError(error: unknown): never {
  if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
    exitWithMessage(`Port ${port} is in use. Stop the program that uses it, or set PORT.`);
  }
  exitWithMessage(`The server cannot start: ${describeStartupError(error)}`);
}

async function startApi(): Promise<RunningServer> {
  const summaryGenerator = createSummaryGenerator(readLanguageModelSettings(process.env));
  return startDevServer({ databaseUrl, host: HOST, port, summaryGenerator });
}

await createDatabaseIfMissing(databaseUrl).catch(reportDatabaseError);
const server = await startApi().catch(reportServerError);
closeOnSignal(server);

export const apiPort = new URL(server.url).port;
const apiUrl = `http://localhost:${apiPort}`;
await seedDemoAccount(apiUrl);
// The demo address has no mailbox, so its dashboard would always ask for the code.
await queryDatabase(databaseUrl, 'UPDATE users SET is_email_verified = true WHERE email = $1', [
  DEMO_LOGIN.email,
]);
console.log(`API ready at ${apiUrl}`);
