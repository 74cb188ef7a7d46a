import { createRequire } from 'node:module';
import path from 'node:path';
import { IMPORT_LIMITS } from '@venula/domain';
import {
  getDocument,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { ExtractionError } from '../ExtractionError.ts';

const PDFJS_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** pdf.js skips larger images. Reading text needs none, and decoding a letterhead is slow. */
const MAX_IMAGE_PIXEL_COUNTS = { text: 1, raster: IMPORT_LIMITS.maxImagePixelCount };

function convertOpenError(cause: unknown): never {
  const isEncrypted = cause instanceof Error && cause.name === 'PasswordException';
  const code = isEncrypted ? 'password_protected' : 'corrupt_file';
  throw new ExtractionError(code, `PDF could not be opened: ${code}`, { cause });
}

/** Opens `file`, passes it to `readPdf` and releases it afterwards. */
export async function withPdf<Result>(
  file: Uint8Array,
  purpose: 'text' | 'raster',
  readPdf: (pdf: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const loadingTask = getDocument({
    // pdf.js takes ownership of the buffer, so it gets a copy.
    data: new Uint8Array(file),
    // Without these directories, CCITT and JPEG 2000 scans render blank and nothing is thrown.
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    maxImageSize: MAX_IMAGE_PIXEL_COUNTS[purpose],
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await readPdf(await loadingTask.promise.catch(convertOpenError));
  } finally {
    await loadingTask.destroy();
  }
}

/** Loads the parser module, which pdf.js otherwise imports for the first document. */
export async function warmUpPdf(): Promise<void> {
  const worker = new PDFWorker();
  await worker.promise;
  worker.destroy();
}
