import type { ImportProgress } from '@venula/domain';
import { ExtractionError } from '../ExtractionError.ts';
import { recognizePage } from '../ocr/index.ts';
import type { TextToken, TokenPage } from '../textToken.ts';
import { listPageSources, type PageSource } from './listPageSources.ts';

export interface PageListeners {
  onProgress?: (progress: ImportProgress) => void;
  /** Called before any OCR starts. An error that it throws ends the extraction. */
  onOcrRequired?: () => void;
}

export interface PageFailure {
  pageNumber: number;
  error: ExtractionError;
}

async function readTokens(source: PageSource): Promise<TextToken[]> {
  if (source.kind === 'failed') throw source.error;
  return source.kind === 'text' ? source.tokens : recognizePage(await source.loadImage());
}

function createPageFailure(pageNumber: number, cause: unknown): PageFailure {
  if (cause instanceof ExtractionError) return { pageNumber, error: cause };
  const message = `page ${pageNumber} could not be read`;
  return { pageNumber, error: new ExtractionError('extraction_failed', message, { cause }) };
}

/** Reads all pages concurrently. A page that fails is listed and does not stop the others. */
export async function readPages(
  files: Uint8Array[],
  { onProgress, onOcrRequired }: PageListeners,
): Promise<{ pages: TokenPage[]; failures: PageFailure[] }> {
  const sources = await listPageSources(files);
  if (sources.some((source) => source.kind === 'image')) onOcrRequired?.();
  let readPageCount = 0;
  onProgress?.({ readPageCount, pageCount: sources.length });

  async function readPage(source: PageSource, index: number): Promise<TokenPage | PageFailure> {
    const pageNumber = index + 1;
    try {
      return { pageNumber, tokens: await readTokens(source) };
    } catch (error) {
      return createPageFailure(pageNumber, error);
    } finally {
      readPageCount += 1;
      onProgress?.({ readPageCount, pageCount: sources.length });
    }
  }

  const outcomes = await Promise.all(sources.map(readPage));
  return {
    pages: outcomes.filter((outcome) => 'tokens' in outcome),
    failures: outcomes.filter((outcome) => 'error' in outcome),
  };
}
