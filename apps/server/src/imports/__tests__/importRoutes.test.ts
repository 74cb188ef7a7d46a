import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { IMPORT_LIMITS } from '@venula/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildScriptedPdf,
  countStoredFiles,
  registerConsentingUser,
  startImport,
  waitForOutcome,
} from '../../../test/importHelpers.ts';
import { buildUpload } from '../../../test/requestBodies.ts';
import { useTestServer, waitUntil } from '../../../test/testServer.ts';

// No worker runs, so an import stays in the queue.
const server = useTestServer({ cleanupIntervalMs: 100 });
const PDF = buildScriptedPdf('succeed');
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
let user;

beforeEach(async () => {
  user = await registerConsentingUser(server);
});

function listImports() {
  return server.query('SELECT id FROM imports WHERE user_id = $1', [user.userId]);
}

function listJobs() {
  return server.query('SELECT id, data FROM pgboss.job WHERE group_id = $1', [user.userId]);
}

function buildPdfOfSize(byteCount) {
  return Buffer.alloc(byteCount, PDF);
}

describe('POST /imports', () => {
  it('starts an import without progress or candidates', async () => {
    const id = await startImport(user, PDF);

    expect((await user.get(`/imports/${id}`)).body).toEqual({
      id,
      state: 'extracting',
      progress: null,
      failureCode: null,
      candidates: [],
      omittedLines: [],
      unreadPageNumbers: [],
    });
  });

  it('enqueues a job without a payload', async () => {
    const id = await startImport(user, PDF);

    expect(await listJobs()).toEqual([{ id, data: null }]);
  });

  it('answers 403 without consent', async () => {
    await user.put('/profile', { aiConsent: false });

    expect(await user.post('/imports', buildUpload(PDF))).toMatchObject({
      status: 403,
      body: { code: 'consent_required' },
    });
  });

  it('accepts a file of exactly the maximum size', async () => {
    const upload = buildUpload(buildPdfOfSize(IMPORT_LIMITS.maxFileBytes));

    expect((await user.post('/imports', upload)).status).toBe(202);
  });

  it.each([
    ['a HEIC photo', [PDF, HEIC], 415, 'unsupported_file_type'],
    ['an empty file', [''], 415, 'unsupported_file_type'],
    ['a large file', [buildPdfOfSize(IMPORT_LIMITS.maxFileBytes + 1)], 413, 'file_too_large'],
    ['too many files', Array(IMPORT_LIMITS.maxFileCount + 1).fill(PDF), 413, 'too_many_files'],
    ['no file', [], 400, 'invalid_input'],
  ])('refuses %s and keeps nothing', async (_title, contents, status, code) => {
    const response = await user.post('/imports', buildUpload(...contents));

    expect(response).toMatchObject({ status, body: { code } });
    expect(await listImports()).toEqual([]);
  });

  it('reads the rest of a refused upload, so that the client gets to read the answer', async () => {
    const largeFile = buildPdfOfSize(IMPORT_LIMITS.maxFileBytes);
    const upload = new Response(buildUpload(HEIC, largeFile));
    const headers = { ...user.headers, 'content-type': upload.headers.get('content-type') };
    const request = createRequest(`${server.url}/imports`, { method: 'POST', headers });

    request.end(await upload.bytes());

    const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);
    expect(response.resume().statusCode).toBe(415);
  });

  /** Sends an upload whose end arrives only after `interrupt` has run. */
  async function uploadWithInterruption(interrupt) {
    const form = new Response(buildUpload(PDF));
    const body = Buffer.from(await form.arrayBuffer());
    const headers = { ...user.headers, 'content-type': form.headers.get('content-type') };
    const request = createRequest(`${server.url}/imports`, { method: 'POST', headers });
    request.write(body.subarray(0, 10));
    await waitUntil(async () => expect(await listImports()).toHaveLength(1));
    await interrupt();
    const [response] = await once(request.end(body.subarray(10)), 'response');
    return response.resume();
  }

  it('keeps nothing of an upload during which consent is withdrawn', async () => {
    await uploadWithInterruption(() => user.put('/profile', { aiConsent: false }));

    expect(await listImports()).toEqual([]);
  });

  it('keeps nothing of an upload that ends after its timeout', async () => {
    const statement = 'UPDATE imports SET times_out_at = now() WHERE user_id = $1';

    await uploadWithInterruption(() => server.query(statement, [user.userId]));

    expect(await listImports()).toEqual([]);
  });

  it('refuses a fourth unfinished import', async () => {
    for (let index = 0; index < 3; index++) await startImport(user, PDF);

    expect((await user.post('/imports', buildUpload(PDF))).status).toBe(429);
  });

  it('keeps nothing of an upload that the client aborts', async () => {
    const controller = new AbortController();
    const partHeader = '--x\r\nContent-Disposition: form-data; name="files"; filename="a"\r\n\r\n';
    const body = new ReadableStream({
      start: (stream) => stream.enqueue(Buffer.from(partHeader + PDF)),
    });
    const headers = { ...user.headers, 'content-type': 'multipart/form-data; boundary=x' };
    const options = { method: 'POST', headers, body, duplex: 'half', signal: controller.signal };
    const request = fetch(`${server.url}/imports`, options);
    await waitUntil(async () => expect(await listImports()).toHaveLength(1));

    controller.abort();

    await expect(request).rejects.toThrow();
    await waitUntil(async () => expect(await listImports()).toEqual([]));
  });
});

it('deletes the files and the job with the import', async () => {
  const id = await startImport(user, PDF);

  await user.delete(`/imports/${id}`);

  expect([await countStoredFiles(server, id), await listJobs()]).toEqual([0, []]);
});

it('fails an import that no worker takes, and deletes its files', async () => {
  const id = await startImport(user, PDF);

  await server.query('UPDATE imports SET times_out_at = now() WHERE id = $1', [id]);

  expect((await waitForOutcome(user, id)).failureCode).toBe('extraction_timeout');
  expect(await countStoredFiles(server, id)).toBe(0);
});

it('logs an import that no worker takes', async () => {
  const id = await startImport(user, PDF);
  server.logLines.length = 0;

  await server.query('UPDATE imports SET times_out_at = now() WHERE id = $1', [id]);

  await waitUntil(() => expect(server.logLines.join()).toContain('Import timed out in the queue'));
});

it('deletes an import after an hour', async () => {
  const id = await startImport(user, PDF);

  await server.query(
    `UPDATE imports SET state = 'review', created_at = now() - interval '1 hour' WHERE id = $1`,
    [id],
  );

  await waitUntil(async () => expect([await listImports(), await listJobs()]).toEqual([[], []]));
});
