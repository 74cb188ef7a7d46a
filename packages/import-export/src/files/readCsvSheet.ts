import type { IsoDate } from '@venula/domain';
import Papa from 'papaparse';
import { unescapeFormula } from '../export/formulaEscape.ts';
import { ImportFileError } from '../ImportFileError.ts';
import { assertSheetRowCount, MAX_HEADER_ROW_COUNT } from '../limits.ts';
import { findHeader } from '../tables/findHeader.ts';
import { cleanText, hasContent, type Row, type Sheet } from '../tables/sheet.ts';

const DELIMITERS = [';', '\t', ',', '|'];
/** Excel's way to name the delimiter. */
const DELIMITER_LINE = /^"?sep=([;\t,|])"?[;\t,|]*\n/i;
/** Spreadsheet programs save up to a million formatted but empty rows. */
const EMPTY_LINES = /^[;\t,| \n]*\n/gm;
/** The width of an Excel sheet. */
const MAX_COLUMN_COUNT = 16_384;
const PREVIEW_LENGTH = 64 * 1024;

function splitRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { rows: Row[]; hasQuoteError: boolean } {
  const rows: Row[] = [];
  let hasQuoteError = false;
  // papaparse recognises a quote only directly after the delimiter.
  const unpaddedText = text.replace(new RegExp(`([${delimiter}\n]) +"(?!")`, 'g'), '$1"');
  Papa.parse<string[]>(unpaddedText, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      if (data.length > MAX_COLUMN_COUNT) {
        throw new ImportFileError(
          'file_too_large',
          `A row has more than ${MAX_COLUMN_COUNT} fields`,
        );
      }
      hasQuoteError ||= errors.length > 0;
      const row = data.map((field) => cleanText(unescapeFormula(field)));
      if (hasContent(row)) rows.push(row);
      assertSheetRowCount(rows.length);
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return { rows, hasQuoteError };
}

/**
 * Returns the delimiter that yields the header with the most cells. papaparse's own detection
 * counts fields per row, which title rows and decimal commas mislead.
 */
function detectDelimiter(text: string, today: IsoDate): string {
  const preview = text.slice(0, PREVIEW_LENGTH);
  const cellCounts = DELIMITERS.map((delimiter) => {
    const { rows } = splitRows(preview, delimiter, MAX_HEADER_ROW_COUNT);
    const header = findHeader(rows, today);
    return header === null ? 0 : (rows[header.rowIndex]?.length ?? 0);
  });
  return DELIMITERS[cellCounts.indexOf(Math.max(...cellCounts))] ?? ',';
}

export function readCsvSheet(fileText: string, today: IsoDate): Sheet {
  const text = fileText.replace(/\r\n?/g, '\n').replace(EMPTY_LINES, '');
  const delimiterLine = DELIMITER_LINE.exec(text);
  const body = text.slice(delimiterLine?.[0].length ?? 0);
  const delimiter = delimiterLine?.[1] ?? detectDelimiter(body, today);
  const { rows, hasQuoteError } = splitRows(body, delimiter, Infinity);
  // An unclosed quote swallows the rows after it, which would then be neither read nor listed.
  if (hasQuoteError && findHeader(rows, today) !== null) {
    throw new ImportFileError('corrupt_file', 'A quoted CSV field is not closed');
  }
  return { name: '', rows, isCommaDelimited: delimiter === ',' };
}
