import { buildDraw } from '@venula/domain/testing';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  buildScriptedPdf,
  countStoredFiles,
  startImport,
  waitForOutcome,
  waitForProcessExit,
  waitForProcessId,
} from '../../test/importHelpers.ts';
import { buildUpdate } from '../../test/requestBodies.ts';
import { spawnScriptedWorker, spawnServer } from '../../test/serverProcess.ts';
import { useSmtpServer } from '../../test/smtpServer.ts';
import { queryDatabase } from '../../test/testDatabase.ts';
import {
  createClient,
  generateEmail,
  registerUser,
  useTestDatabase,
  waitUntil,
} from '../../test/testServer.ts';
import { addDefaultRole } from '../database/databaseUrl.ts';

// The tests share four processes, and the last ones stop them one by one.
const database = useTestDatabase();
const smtp = useSmtpServer();
const runQuery = (...queryArguments) => queryDatabase(database.databaseUrl, ...queryArguments);
let apis, workers, firstUrl, secondUrl;

beforeAll(async () => {
  const environment = { DATABASE_URL: database.databaseUrl, SMTP_URL: smtp.url };
  // All four start at once on the empty database, so they also race to migrate it.
  apis = [1, 2].map(() => spawnServer({ ...environment, TRUSTED_PROXIES: '127.0.0.1' }));
  workers = [1, 2].map(() => spawnScriptedWorker(database.databaseUrl));
  [firstUrl, secondUrl] = await Promise.all([...apis, ...workers].map((one) => one.waitForUrl()));
});
afterAll(() => Promise.all([...apis, ...workers].map((one) => one.stop('SIGKILL'))));

async function startWaitingImport() {
  const user = await registerUser(firstUrl);
  await user.put('/profile', { aiConsent: true });
  const id = await startImport(user, buildScriptedPdf('wait'));
  return { user, id, processId: await waitForProcessId(user, id) };
}

it('refuses to start on invalid configuration, with one line', async () => {
  const server = spawnServer({ DATABASE_URL: '', SMTP_URL: smtp.url });

  expect(await server.waitForExit()).toBe(1);
  expect(server.output.stderr).toBe(
    'Venula cannot start: DATABASE_URL: must be a postgres:// URL\n',
  );
});

describe('two API processes', () => {
  it('apply exactly one of two concurrent updates', async () => {
    const user = await registerUser(firstUrl);
    const { body: draw } = await user.post('/draws', buildDraw());

    const responses = await Promise.all(
      [firstUrl, secondUrl].map((url) =>
        createClient(url, user.headers).put(`/draws/${draw.id}`, buildUpdate(draw)),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('share a logout', async () => {
    const user = await registerUser(firstUrl);

    await createClient(secondUrl, user.headers).post('/auth/logout');

    expect((await user.get('/profile')).status).toBe(401);
  });

  it('share the login limit, for a client behind a proxy', async () => {
    const credentials = { email: generateEmail(), password: 'wrong password' };
    const headers = { 'x-forwarded-for': '192.0.2.1' };

    const responses = await Promise.all(
      Array.from({ length: 14 }, (_, index) => {
        const client = createClient(index % 2 === 0 ? firstUrl : secondUrl, headers);
        return client.post('/auth/login', credentials);
      }),
    );

    const statuses = responses.map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
  });
});

it('extracts two imports at once on two workers with one slot each', async () => {
  const imports = [await startWaitingImport(), await startWaitingImport()];

  for (const { processId } of imports) process.kill(processId, 'SIGUSR2');

  const outcomes = await Promise.all(imports.map(({ user, id }) => waitForOutcome(user, id)));
  expect(outcomes.map(({ state }) => state)).toEqual(['review', 'review']);
});

describe('SIGTERM', () => {
  it('lets an API process finish its request, and then exit with 0', async () => {
    const user = await registerUser(secondUrl);
    const lockHolder = new pg.Client({ connectionString: addDefaultRole(database.databaseUrl) });
    onTestFinished(() => lockHolder.end());
    await lockHolder.connect();
    await lockHolder.query('BEGIN; LOCK TABLE draws');
    const request = user.post('/draws', buildDraw());
    const waitingLocks = `SELECT 1 FROM pg_locks WHERE NOT granted AND relation = 'draws'::regclass`;
    await waitUntil(async () => expect(await runQuery(waitingLocks)).toHaveLength(1));

    const exit = apis[1].stop('SIGTERM');
    await waitUntil(() => expect(fetch(`${secondUrl}/health`)).rejects.toThrow());
    await lockHolder.query('COMMIT');

    expect([(await request).status, await exit]).toEqual([201, 0]);
  });

  it('lets a worker finish its import, and then exit with 0', async () => {
    await workers[1].stop('SIGTERM');
    const workerUrl = await workers[0].waitForUrl();
    const { user, id, processId } = await startWaitingImport();

    const exit = workers[0].stop('SIGTERM');
    await waitUntil(() => expect(fetch(`${workerUrl}/health`)).rejects.toThrow());
    process.kill(processId, 'SIGUSR2');

    expect([(await waitForOutcome(user, id)).state, await exit]).toEqual(['review', 0]);
  });
});

describe('after a worker is killed', () => {
  let killedImport;

  beforeAll(async () => {
    const worker = spawnScriptedWorker(database.databaseUrl);
    workers.push(worker);
    killedImport = await startWaitingImport();
    await worker.stop('SIGKILL');
    await runQuery('UPDATE imports SET times_out_at = now() WHERE id = $1', [killedImport.id]);
  });

  it('the files are deleted at the timeout, without a polling client', async () => {
    await waitUntil(async () =>
      expect(await countStoredFiles({ query: runQuery }, killedImport.id)).toBe(0),
    );
  });

  it('the import fails', async () => {
    const { user, id } = killedImport;

    expect((await waitForOutcome(user, id)).failureCode).toBe('extraction_timeout');
  });

  it('its child process exits', async () => {
    await waitForProcessExit(killedImport.processId);
  });
});
