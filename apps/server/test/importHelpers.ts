import { fileURLToPath } from 'node:url';
import { expect } from 'vitest';
import { buildUpload } from './requestBodies.ts';
import { waitUntil } from './testServer.ts';

/** Server options that run the worker with `scriptedExtraction.ts`. */
export const SCRIPTED_WORKER = {
  role: 'all',
  extractionModulePath: fileURLToPath(new URL('./scriptedExtraction.ts', import.meta.url)),
};

/** `command` is `succeed`, `crash`, `hang` (blocks the process) or `wait` (until SIGUSR2). */
export function buildScriptedPdf(command) {
  return `%PDF-1.7 ${command}`;
}

export function buildScriptedScan(command) {
  return buildScriptedPdf(`scan ${command}`);
}

export function buildScriptedImage(command) {
  return Buffer.from(`\xff\xd8\xff ${command}`, 'latin1');
}

export async function registerConsentingUser(server) {
  const user = await server.registerUser();
  await user.put('/profile', { aiConsent: true });
  return user;
}

export async function startImport(user, ...contents) {
  const { status, body } = await user.post('/imports', buildUpload(...contents));
  expect(status).toBe(202);
  return body.id;
}

export function waitForOutcome(user, importId) {
  return waitUntil(async () => {
    const { body } = await user.get(`/imports/${importId}`);
    expect(['review', 'failed']).toContain(body.state);
    return body;
  });
}

/** Waits until a `hang` or `wait` import runs, and returns the id of its child process. */
export function waitForProcessId(user, importId) {
  return waitUntil(async () => {
    const { body } = await user.get(`/imports/${importId}`);
    return body.progress.pageCount;
  });
}

export function waitForProcessExit(processId) {
  return waitUntil(() => expect(() => process.kill(processId, 0)).toThrow());
}

export async function countStoredFiles(server, importId) {
  const rows = await server.query('SELECT 1 FROM import_files WHERE import_id = $1', [importId]);
  return rows.length;
}
