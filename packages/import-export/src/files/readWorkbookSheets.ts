import { removeFloatError } from '@venula/domain';
import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { ImportFileError } from '../ImportFileError.ts';
import { assertSheetRowCount } from '../limits.ts';
import type { Cell } from '../records/sourceRecord.ts';
import { cleanText, hasContent, type Sheet } from '../tables/sheet.ts';
import { findPercentageStyles, spellOutPercentages } from './percentageCells.ts';
import { unzipEntries } from './unzipEntries.ts';

const WORKBOOK_PATH = 'xl/workbook.xml';
const STYLES_PATH = 'xl/styles.xml';
const WORKBOOK_PART_PATH = /^xl\/(?:_rels\/|worksheets\/)?[^/]+\.xml(?:\.rels)?$/;
/** The address of a row or a cell. A tag that closes itself has no value. */
const ADDRESSED_TAG = /<(?:\w+:)?(?:c|row)\s[^<>]*?\br\s*=\s*["']([^"'<>]*)["'][^<>]*>/g;
const ADDRESS = /^([A-Z]{0,3})(\d{1,7})$/;
const MAX_CELL_COUNT = 5_000_000;

export function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_PATH in unzipEntries(bytes, (path) => path === WORKBOOK_PATH);
}

function parseColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
  return columnNumber;
}

/** The reader allocates the whole rectangle up to the last filled cell, however sparse it is. */
function assertSheetSize(xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [tag, address = ''] of xml.matchAll(ADDRESSED_TAG)) {
    const [, letters = '', digits] = ADDRESS.exec(address) ?? [];
    if (digits === undefined)
      throw new ImportFileError('corrupt_file', 'A cell address is invalid');
    if (letters === '' || tag.endsWith('/>')) continue;
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  assertSheetRowCount(rowCount);
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    throw new ImportFileError('file_too_large', `A sheet spans more than ${MAX_CELL_COUNT} cells`);
  }
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return removeFloatError(value);
  if (typeof value === 'string') return cleanText(value);
  if (typeof value === 'boolean') return String(value);
  if (!(value instanceof Date)) return '';
  // The reader returns a date cell's calendar date as a UTC date.
  return Number.isNaN(value.getTime()) ? '#DATE' : value.toISOString().slice(0, 10);
}

/** Unzips the XML parts, checks their size and rewrites what the reader would misread. */
function prepareParts(bytes: Uint8Array): Unzipped {
  const parts = unzipEntries(bytes, (path) => WORKBOOK_PART_PATH.test(path));
  const percentageStyles = findPercentageStyles(strFromU8(parts[STYLES_PATH] ?? new Uint8Array()));
  for (const [path, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    assertSheetSize(xml);
    if (percentageStyles.size > 0)
      parts[path] = strToU8(spellOutPercentages(xml, percentageStyles));
  }
  return parts;
}

export async function readWorkbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = prepareParts(bytes);

  // The reader inflates a large entry in a Worker, which Hermes lacks. A stored entry needs none.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 })).catch(() => {
    throw new ImportFileError('corrupt_file', 'The XLSX workbook is damaged');
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(convertCell)).filter(hasContent),
    isCommaDelimited: false,
  }));
}
