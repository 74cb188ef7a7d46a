import { isLabValueName } from '@venula/catalogue';
import type { ExtractedReport, IsoDate } from '@venula/domain';
import { ExtractionError } from './ExtractionError.ts';
import { warmUpOcr } from './ocr/index.ts';
import { readPages, type PageListeners } from './pages/readPages.ts';
import { parseReport } from './parseReport.ts';
import { warmUpPdf } from './pdf/openPdf.ts';

export interface ExtractionOptions extends PageListeners {
  /** The latest possible draw date. It also resolves two-digit years. */
  today: IsoDate;
}

/** Reads `files` as the pages of one report. Throws an `ExtractionError` to refuse them. */
export async function extractReport(
  files: Uint8Array[],
  { today, ...listeners }: ExtractionOptions,
): Promise<ExtractedReport> {
  const { pages, failures } = await readPages(files, listeners);
  const { candidates, omittedLines } = parseReport(pages, today);
  if (candidates.length === 0) {
    throw failures[0]?.error ?? new ExtractionError('no_values_found');
  }
  const unreadPageNumbers = failures.map((failure) => failure.pageNumber);
  return { candidates, omittedLines, unreadPageNumbers };
}

/** Loads the PDF and OCR engines, so that the first import does not wait for them. */
export async function warmUpExtraction(): Promise<void> {
  // The first lookup builds the index of names.
  isLabValueName('Ferritin');
  await Promise.all([warmUpPdf(), warmUpOcr()]);
}
