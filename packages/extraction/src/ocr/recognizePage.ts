import type { TextToken } from '../textToken.ts';
import { buildToken } from './buildToken.ts';
import { alignRows } from './geometry/alignRows.ts';
import { decodeImage } from './image/decodeImage.ts';
import {
  assertConfidence,
  getMeanConfidence,
  MIN_PAGE_CONFIDENCE,
  MIN_SAMPLE_CONFIDENCE,
} from './imageQuality.ts';
import { enqueuePage } from './pageQueue.ts';
import { preparePage } from './preparePage.ts';
import { orientPage } from './recognition/orientPage.ts';
import { FIRST_READER, SECOND_READER } from './recognition/readers.ts';
import { readPageWords } from './recognition/readPageWords.ts';

import { startWorkers } from './recognition/workerPool.ts';

/** Starts the workers that every page needs. Optional: `recognizePage` starts them on demand. */
export async function warmUpOcr(): Promise<void> {
  await Promise.all([startWorkers(FIRST_READER.model), startWorkers(SECOND_READER.model)]);
}

async function readImage(bytes: Uint8Array): Promise<TextToken[]> {
  const preparedPage = await preparePage(await decodeImage(bytes));
  if (preparedPage === null) return [];

  const page = await orientPage(preparedPage);
  assertConfidence(page.sampleConfidence, MIN_SAMPLE_CONFIDENCE, preparedPage.fileTextHeight);
  const words = await readPageWords(page);
  assertConfidence(getMeanConfidence(words), MIN_PAGE_CONFIDENCE, preparedPage.fileTextHeight);

  const rowField = alignRows(page.segments, page.textHeight);
  return words.map((word) => buildToken(word, rowField));
}

/**
 * Reads the words of a JPEG, PNG or WebP image, positioned on the upright, straightened page.
 * Throws an `ExtractionError` for an image that cannot be read. docs/ocr.md lists the stages.
 */
export function recognizePage(bytes: Uint8Array): Promise<TextToken[]> {
  return enqueuePage(() => readImage(bytes));
}
