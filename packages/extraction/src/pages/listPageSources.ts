import { IMPORT_LIMITS } from '@venula/domain';
import { detectFileType } from '../detectFileType.ts';
import { ExtractionError } from '../ExtractionError.ts';
import { withPdf } from '../pdf/openPdf.ts';
import { hasRasterContent, rasterizePage } from '../pdf/rasterizePage.ts';
import { readTextLayer } from '../pdf/readTextLayer.ts';
import type { TextToken } from '../textToken.ts';

export type PageSource =
  | { kind: 'text'; tokens: TextToken[] }
  | { kind: 'image'; loadImage: () => Promise<Uint8Array> }
  | { kind: 'failed'; error: ExtractionError };

/** A scan can carry a stamped header or footer as text; a page of results has more words. */
const MAX_SCAN_STAMP_WORD_COUNT = 40;
const MAX_UNDECODABLE_WORD_SHARE = 0.3;
/** Control and private-use characters, which a font without a Unicode mapping yields. */
const UNDECODABLE_CHARACTER = /[\p{Cc}\p{Co}\ufffd]/u;

const MAX_FRAGMENT_LENGTH = 2;
const MAX_FRAGMENT_SHARE = 0.9;

/** Letters that are positioned singly, and spaced or overprinted, do not join into the true words. */
function isFragmented(tokens: TextToken[]): boolean {
  const fragments = tokens.filter((token) => token.text.length <= MAX_FRAGMENT_LENGTH);
  return (
    tokens.length > MAX_SCAN_STAMP_WORD_COUNT &&
    fragments.length > tokens.length * MAX_FRAGMENT_SHARE
  );
}

function assertAtMost(count: number, limit: number, code: ExtractionError['code']): void {
  if (count > limit) throw new ExtractionError(code, `${code}: limit ${limit}, received ${count}`);
}

async function needsOcr(file: Uint8Array, pageNumber: number, tokens: TextToken[]) {
  const undecodableTokens = tokens.filter((token) => UNDECODABLE_CHARACTER.test(token.text));
  if (undecodableTokens.length > tokens.length * MAX_UNDECODABLE_WORD_SHARE) return true;
  if (isFragmented(tokens)) return true;
  return tokens.length <= MAX_SCAN_STAMP_WORD_COUNT && hasRasterContent(file, pageNumber);
}

async function listPdfPageSources(file: Uint8Array): Promise<PageSource[]> {
  return withPdf(file, 'text', async (pdf) => {
    assertAtMost(pdf.numPages, IMPORT_LIMITS.maxPdfPageCount, 'too_many_pages');
    const sources: PageSource[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      try {
        const tokens = await readTextLayer(await pdf.getPage(pageNumber));
        const loadImage = () => rasterizePage(file, pageNumber);
        const isScan = await needsOcr(file, pageNumber, tokens);
        sources.push(isScan ? { kind: 'image', loadImage } : { kind: 'text', tokens });
      } catch (cause) {
        const error = new ExtractionError('corrupt_file', 'PDF page is corrupt', { cause });
        sources.push({ kind: 'failed', error });
      }
    }
    return sources;
  });
}

async function listFilePageSources(file: Uint8Array): Promise<PageSource[]> {
  assertAtMost(file.length, IMPORT_LIMITS.maxFileBytes, 'file_too_large');
  const fileType = detectFileType(file);
  if (fileType === null) throw new ExtractionError('unsupported_file_type');
  if (fileType === 'pdf') return listPdfPageSources(file);
  return [{ kind: 'image', loadImage: () => Promise.resolve(file) }];
}

/** Opens the files and applies the import limits, before any slow OCR starts. */
export async function listPageSources(files: Uint8Array[]): Promise<PageSource[]> {
  assertAtMost(files.length, IMPORT_LIMITS.maxFileCount, 'too_many_files');
  const sources: PageSource[] = [];
  for (const file of files) {
    sources.push(...(await listFilePageSources(file)));
    assertAtMost(sources.length, IMPORT_LIMITS.maxPdfPageCount, 'too_many_pages');
  }
  const imageSources = sources.filter((source) => source.kind === 'image');
  assertAtMost(imageSources.length, IMPORT_LIMITS.maxOcrPageCount, 'too_many_scanned_pages');
  return sources;
}
