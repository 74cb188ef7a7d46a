import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  buildScriptedImage,
  buildScriptedPdf,
  buildScriptedScan,
  countStoredFiles,
  registerConsentingUser,
  SCRIPTED_WORKER,
  startImport,
  waitForOutcome,
  waitForProcessExit,
  waitForProcessId,
} from '../../../test/importHelpers.ts';
import { useTestServer } from '../../../test/testServer.ts';

describe('a worker', () => {
  const server = useTestServer(SCRIPTED_WORKER);
  let user;

  beforeEach(async () => {
    user = await registerConsentingUser(server);
  });
  afterEach(() => server.query('DELETE FROM imports'));

  async function runImport(importingUser, ...contents) {
    return waitForOutcome(importingUser, await startImport(importingUser, ...contents));
  }

  async function startHangingImport(importingUser, content = buildScriptedPdf('hang')) {
    const id = await startImport(importingUser, content);
    return { id, processId: await waitForProcessId(importingUser, id) };
  }

  it('extracts the files in upload order', async () => {
    const texts = ['first', 'second', 'third'].map(buildScriptedPdf);

    const { candidates } = await runImport(user, ...texts);

    expect(candidates.map(({ rawText }) => rawText)).toEqual(texts);
  });

  it('stores candidate text that contains U+0000', async () => {
    const text = buildScriptedPdf('a\0b');

    expect((await runImport(user, text)).candidates[0].rawText).toBe(text);
  });

  it('reuses its child process', async () => {
    const firstImport = await runImport(user, buildScriptedPdf('succeed'));
    const secondImport = await runImport(user, buildScriptedPdf('succeed'));

    // The scripted candidate's value is the process id.
    expect(secondImport.candidates[0].value).toBe(firstImport.candidates[0].value);
  });

  it.each(['succeed', 'crash'])('deletes the files after the command %s', async (command) => {
    const { id } = await runImport(user, buildScriptedPdf(command));

    expect(await countStoredFiles(server, id)).toBe(0);
  });

  it('fails the import when the child process crashes', async () => {
    expect(await runImport(user, buildScriptedPdf('crash'))).toMatchObject({
      state: 'failed',
      failureCode: 'extraction_failed',
    });
  });

  it('extracts the next import after a crash', async () => {
    await runImport(user, buildScriptedPdf('crash'));

    expect((await runImport(user, buildScriptedPdf('succeed'))).state).toBe('review');
  });

  it('kills the child process on cancel', async () => {
    const { id, processId } = await startHangingImport(user);

    await user.delete(`/imports/${id}`);

    await waitForProcessExit(processId);
  });

  it('kills the child process on account deletion', async () => {
    const { processId } = await startHangingImport(user);

    await user.delete('/account');

    await waitForProcessExit(processId);
  });

  it("extracts another user's import while one user has filled the queue", async () => {
    await startHangingImport(user);
    await startImport(user, buildScriptedPdf('hang'));
    await startImport(user, buildScriptedPdf('hang'));

    const otherUser = await registerConsentingUser(server);

    expect((await runImport(otherUser, buildScriptedPdf('succeed'))).state).toBe('review');
  });

  it('extracts a scanned PDF', async () => {
    expect((await runImport(user, buildScriptedScan('succeed'))).state).toBe('review');
  });

  it("gives an import its full time after it has waited behind other users' imports", async () => {
    const blockingUsers = [
      await registerConsentingUser(server),
      await registerConsentingUser(server),
    ];
    for (const blockingUser of blockingUsers) await startHangingImport(blockingUser);
    const id = await startImport(user, buildScriptedPdf('hang'));
    const readTimeout = async () =>
      (await server.query('SELECT times_out_at FROM imports WHERE id = $1', [id]))[0].times_out_at;
    const queuedTimeout = await readTimeout();

    await blockingUsers[0].delete('/account');
    await waitForProcessId(user, id);

    expect((await readTimeout()).getTime()).toBeGreaterThan(queuedTimeout.getTime());
  });

  it.each([
    ['photos', buildScriptedImage('hang')],
    ['scanned PDFs', buildScriptedScan('hang')],
  ])('extracts a text PDF while %s occupy every slot', async (_, content) => {
    await startHangingImport(await registerConsentingUser(server), content);
    await startHangingImport(await registerConsentingUser(server), content);

    expect((await runImport(user, buildScriptedPdf('succeed'))).state).toBe('review');
  });
});

describe('the timeout', () => {
  const server = useTestServer({
    ...SCRIPTED_WORKER,
    importTimeoutMs: 4000,
    cleanupIntervalMs: 600_000,
  });

  it('kills the child process, fails the import and deletes its files', async () => {
    const user = await registerConsentingUser(server);
    const id = await startImport(user, buildScriptedPdf('hang'));
    const processId = await waitForProcessId(user, id);

    expect((await waitForOutcome(user, id)).failureCode).toBe('extraction_timeout');
    expect(await countStoredFiles(server, id)).toBe(0);
    await waitForProcessExit(processId);
  });
});
