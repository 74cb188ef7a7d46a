import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { fillAccount } from '../../test/fillAccount.ts';
import {
  buildScriptedPdf,
  SCRIPTED_WORKER,
  startImport,
  waitForOutcome,
} from '../../test/importHelpers.ts';
import {
  createSessionClient,
  startTestServer,
  useTestDatabase,
  useTestServer,
} from '../../test/testServer.ts';

const OPERATIONS_PAGE_URL = new URL('../../../../docs/operations.md', import.meta.url);
const server = useTestServer();
const restoredDatabase = useTestDatabase();
let directory, user, restoredServer, restoredUser;

/** Runs the line of docs/operations.md that starts with `program`. */
async function runDocumentedCommand(program, databaseUrl) {
  const lines = (await readFile(OPERATIONS_PAGE_URL, 'utf8')).split('\n');
  const command = lines.find((line) => line.startsWith(`${program} `));
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  await promisify(exec)(command, { cwd: directory, env });
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'venula-backup-'));
  user = await server.registerUser();
  await fillAccount(server, user);

  await runDocumentedCommand('pg_dump', server.databaseUrl);
  await runDocumentedCommand('pg_restore', restoredDatabase.databaseUrl);

  restoredServer = await startTestServer(restoredDatabase.databaseUrl, SCRIPTED_WORKER);
  restoredUser = createSessionClient(restoredServer.url, user.token);
});
afterAll(async () => {
  await restoredServer?.close();
  await rm(directory, { recursive: true });
});

it('restores the account and its session', async () => {
  expect((await restoredUser.get('/account')).body).toEqual(await user.readAccount());
});

it('excludes uploads and imports', async () => {
  const statement = 'SELECT id FROM imports UNION ALL SELECT import_id FROM import_files';

  expect(await server.query(statement)).toHaveLength(2);
  expect(await restoredServer.query(statement)).toEqual([]);
});

it('restores a database on which imports work', async () => {
  const id = await startImport(restoredUser, buildScriptedPdf('succeed'));

  expect((await waitForOutcome(restoredUser, id)).state).toBe('review');
});
