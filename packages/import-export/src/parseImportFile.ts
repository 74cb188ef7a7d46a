import { getLocalDate, type IsoDate } from '@venula/domain';
import { readFhir } from './json/fhir.ts';
import { readAppExport } from './json/readAppExport.ts';
import { isAccountExport, readAccountExport } from './export/readAccountExport.ts';
import { decodeText, parseJson } from './files/decodeText.ts';
import { readCsvSheet } from './files/readCsvSheet.ts';
import { isWorkbook, readWorkbookSheets } from './files/readWorkbookSheets.ts';
import { isZipArchive, unzipEntries } from './files/unzipEntries.ts';
import { ImportFileError } from './ImportFileError.ts';
import { IMPORT_FILE_LIMITS } from './limits.ts';
import type { ImportOptions, ParsedImport } from './parsedImport.ts';
import { resolveRecords } from './records/resolveRecords.ts';
import type { RecordSource } from './records/sourceRecord.ts';
import { readSheets } from './tables/readSheets.ts';

const UNSUPPORTED_FILE_NAME = /\.(?:pdf|jpe?g|png|heic|webp|xls|ods|numbers|docx?|xml|html?)$/i;
const JSON_START = /^\s*(?:\{|\[\s*[{\]])/;
/** macOS adds a `._` twin of each file to an archive. */
const CLINICAL_RECORD_PATH = /(?:^|\/)clinical-records\/[^./][^/]*\.json$/i;

function createUnsupportedTypeError(): ImportFileError {
  const message = 'The file type is not supported. Save the file as XLSX or as CSV UTF-8';
  return new ImportFileError('unsupported_file_type', message);
}

async function readArchive(bytes: Uint8Array, today: IsoDate): Promise<RecordSource> {
  if (isWorkbook(bytes)) return readSheets(await readWorkbookSheets(bytes), today);
  const entries = Object.values(unzipEntries(bytes, (path) => CLINICAL_RECORD_PATH.test(path)));
  if (entries.length === 0) throw createUnsupportedTypeError();
  return readFhir(entries.map((entry) => parseJson(decodeText(entry))));
}

async function parseByFileType(
  bytes: Uint8Array,
  fileName: string,
  options: ImportOptions,
): Promise<ParsedImport> {
  const today = options.today ?? getLocalDate(new Date());
  if (isZipArchive(bytes)) return resolveRecords(await readArchive(bytes, today), options, today);
  if (UNSUPPORTED_FILE_NAME.test(fileName)) throw createUnsupportedTypeError();
  if (/\.(?:xlsx|zip)$/i.test(fileName)) {
    throw new ImportFileError('corrupt_file', 'The archive is damaged or password-protected');
  }

  const text = decodeText(bytes);
  if (!JSON_START.test(text)) {
    return resolveRecords(readSheets([readCsvSheet(text, today)], today), options, today);
  }
  const json = parseJson(text);
  if (isAccountExport(json)) return readAccountExport(json);
  return resolveRecords(readAppExport(json), options, today);
}

/**
 * Parses the export of a previous app, a spreadsheet or Venula's own export. It rejects only with
 * an `ImportFileError`. If that has an `ambiguity`, call again with the user's choice in `options`.
 */
export async function parseImportFile(
  bytes: Uint8Array,
  fileName: string,
  options: ImportOptions = {},
): Promise<ParsedImport> {
  const { maxFileBytes } = IMPORT_FILE_LIMITS;
  if (bytes.length > maxFileBytes) {
    const message = `bytes.length must be at most ${maxFileBytes}, received ${bytes.length}`;
    throw new ImportFileError('file_too_large', message);
  }
  const parsed = await parseByFileType(bytes, fileName, options);
  const isEmpty = parsed.rows.length === 0 && parsed.omittedLines.length === 0;
  if (isEmpty && parsed.backup === null) {
    throw new ImportFileError('no_values_found', 'The file contains no lab results');
  }
  return parsed;
}
