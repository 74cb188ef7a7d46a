import { readFile } from 'node:fs/promises';
import { PDFDocument } from 'pdf-lib';
import { expect, it, onTestFinished } from 'vitest';
import {
  registerConsentingUser,
  startImport,
  waitForOutcome,
} from '../../../test/importHelpers.ts';
import { useTestServer, waitUntil } from '../../../test/testServer.ts';
import { QUEUE_NAMES } from '../../imports/importQueue.ts';

const REPORT_URL = new URL(
  '../../../../../packages/extraction/fixtures/de-cumulative-landscape.pdf',
  import.meta.url,
);
const SCAN_URL = new URL('de-practice-printout-scan.pdf', REPORT_URL);
const server = useTestServer({ role: 'all', extractionConcurrency: 1 });

async function runImport(content) {
  const user = await registerConsentingUser(server);
  return waitForOutcome(user, await startImport(user, content));
}

async function buildTextPdf(pageTexts) {
  const document = await PDFDocument.create();
  for (const text of pageTexts) document.addPage().drawText(text, { x: 50, y: 700, size: 10 });
  return document.save();
}

it('extracts the candidates of a real report, with several dates', async () => {
  const { candidates } = await runImport(await readFile(REPORT_URL));

  expect(new Set(candidates.map(({ drawDate }) => drawDate)).size).toBeGreaterThan(1);
  expect(candidates.map((candidate) => candidate.proposedLabValueId)).toContain('haemoglobin');
});

it('reports the page progress', async () => {
  const content = await readFile(REPORT_URL);
  const pageCount = (await PDFDocument.load(content)).getPageCount();

  expect((await runImport(content)).progress).toEqual({ readPageCount: pageCount, pageCount });
});

it('moves a scanned PDF to the OCR queue', async () => {
  const user = await registerConsentingUser(server);
  const id = await startImport(user, await readFile(SCAN_URL));
  onTestFinished(() => user.delete(`/imports/${id}`));

  await waitUntil(async () => {
    const jobs = await server.query('SELECT name FROM pgboss.job WHERE id = $1', [id]);
    expect(jobs).toContainEqual({ name: QUEUE_NAMES.ocr });
  });
});

it('fails a corrupt PDF with its cause', async () => {
  expect((await runImport('%PDF-1.7 truncated')).failureCode).toBe('corrupt_file');
});

it('fails a PDF of 51 pages with its cause', async () => {
  const content = await buildTextPdf(Array(51).fill('Ferritin 80 ng/mL'));

  expect((await runImport(content)).failureCode).toBe('too_many_pages');
});
