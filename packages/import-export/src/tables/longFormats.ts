import { foldText, languageSchema } from '@venula/domain';
import { CSV_DIALECTS } from '../export/csvDialects.ts';
import type { RecordSource } from '../records/sourceRecord.ts';
import { isResultNumber, looksLikeUnit } from '../records/valueCells.ts';
import { readLongTable } from './longTable.ts';
import { getCell, getText, type Row, type Sheet } from './sheet.ts';

const BLOODBOY_TITLES = 'test date,name,value,unit,normal range min';
const BLOODBOY_FIELD_COUNT = 8;
const BLOODBOY_VALUE_INDEX = 2;

/** A spreadsheet program pads every row to the longest, so the field count alone can mislead. */
function findBloodboyValueIndex(row: Row, header: Row): number {
  const lastIndex = BLOODBOY_VALUE_INDEX + row.length - BLOODBOY_FIELD_COUNT;
  for (let index = BLOODBOY_VALUE_INDEX; index <= lastIndex; index += 1) {
    const unit = getText(row, index + 1);
    if (isResultNumber(getCell(row, index)) && (unit === '' || looksLikeUnit(unit))) return index;
    if (unit === '') break;
  }
  return BLOODBOY_VALUE_INDEX + Math.max(0, row.length - header.length);
}

/** Bloodboy never quotes, so each comma in "Cholesterol, Total" adds a field. */
function joinBloodboyName(row: Row, header: Row): Row {
  if (row.length <= BLOODBOY_FIELD_COUNT) return row;
  const valueIndex = findBloodboyValueIndex(row, header);
  // The cells are trimmed. A comma between digits, as in "1,25-Dihydroxy", has no space after it.
  const name = row
    .slice(1, valueIndex)
    .join(', ')
    .replace(/(?<=\d), (?=\d)/g, ',');
  return [getCell(row, 0), name, ...row.slice(valueIndex)].slice(0, header.length);
}

function readBloodboy(sheet: Sheet, header: Row): RecordSource {
  const rows = sheet.rows.map((row) => joinBloodboyName(row, header));
  const records = readLongTable({ ...sheet, rows });
  return { format: 'bloodboy', records, conventions: { decimalSeparator: '.' } };
}

/** WellnessFX writes "?" for "µ". */
function readWellnessFx(sheet: Sheet, titles: string[]): RecordSource {
  const unitIndex = titles.indexOf('units');
  const rows = sheet.rows.map((row) =>
    row.map((cell, index) => (index === unitIndex ? String(cell).replaceAll('?', 'µ') : cell)),
  );
  return {
    format: 'wellnessfx',
    records: readLongTable({ ...sheet, rows }),
    conventions: { dateOrder: 'monthFirst', decimalSeparator: '.' },
  };
}

/** Reads a long table, with the conventions of the app that its header identifies. */
export function readLongFormat(sheet: Sheet): RecordSource {
  const [header = []] = sheet.rows;
  const titles = header.map((cell) => foldText(String(cell)));
  if (titles.join(',').startsWith(BLOODBOY_TITLES)) return readBloodboy(sheet, header);
  if (titles.includes('draw date') && titles.includes('marker name')) {
    return readWellnessFx(sheet, titles);
  }

  const records = readLongTable(sheet);
  const dialect = languageSchema.options
    .map((language) => CSV_DIALECTS[language])
    .find((dialect) => dialect.titles.every((title) => header.includes(title)));
  if (dialect === undefined) return { format: 'spreadsheet', records };
  const { decimalSeparator } = dialect;
  return { format: 'venula_csv', records, conventions: { decimalSeparator } };
}
