import type { IsoDate } from '@venula/domain';
import { ImportFileError } from '../ImportFileError.ts';
import {
  createUnreadableRecord,
  joinCells,
  type RecordSource,
  type SourceRecord,
} from '../records/sourceRecord.ts';
import { isResultNumber } from '../records/valueCells.ts';
import { readDatesInColumns } from './datesInColumns.ts';
import { readDatesInRows } from './datesInRows.ts';
import { findHeader } from './findHeader.ts';
import { readLongFormat } from './longFormats.ts';
import type { Sheet } from './sheet.ts';

function readSheet(sheet: Sheet, today: IsoDate): RecordSource | null {
  const header = findHeader(sheet.rows, today);
  if (header === null) return null;
  const table = { ...sheet, rows: sheet.rows.slice(header.rowIndex) };
  if (header.layout === 'long') return readLongFormat(table);
  const readWideTable = header.layout === 'datesInRows' ? readDatesInRows : readDatesInColumns;
  return { format: 'spreadsheet', records: readWideTable(table, today) };
}

/** Lists the rows with numbers of a sheet in no known layout, so that none is dropped silently. */
function listUnreadRows({ name, rows }: Sheet): SourceRecord[] {
  return rows
    .filter((row) => row.some(isResultNumber))
    .map((row) => createUnreadableRecord(joinCells([name, ...row])));
}

function* chainRecords(groups: Iterable<SourceRecord>[]): Generator<SourceRecord> {
  for (const group of groups) yield* group;
}

/** Reads every sheet in its own layout. */
export function readSheets(sheets: Sheet[], today: IsoDate): RecordSource {
  if (sheets.every((sheet) => sheet.rows.length === 0)) {
    throw new ImportFileError('no_values_found', 'The file is empty');
  }
  const sources = sheets.map((sheet) => readSheet(sheet, today));
  const [firstSource, ...otherSources] = sources.filter((source) => source !== null);
  if (firstSource === undefined) {
    throw new ImportFileError(
      'unknown_layout',
      'No header was found. Give the table the columns Date, Name, Value and Unit',
    );
  }
  const records = chainRecords(
    sheets.map((sheet, index) => sources[index]?.records ?? listUnreadRows(sheet)),
  );
  const hasOneFormat = otherSources.every(({ format }) => format === firstSource.format);
  return hasOneFormat ? { ...firstSource, records } : { format: 'spreadsheet', records };
}
