import { foldText, languageSchema } from '@venula/domain';
import { CSV_DIALECTS } from '../export/csvDialects.ts';
import type { RecordSource } from '../records/sourceRecord.ts';
import { isResultNumber } from '../records/valueCells.ts';
import { readLongTable } from './longTable.ts';
import { getCell, type Row, type Sheet } from './sheet.ts';

const BLOODBOY_TITLES = 'test date,name,value,unit,normal range min';

/** Bloodboy never quotes, so each comma in "Cholesterol, Total" adds a field. */
function joinBloodboyName(row: Row, fieldCount: number): Row {
  const valueIndex = 2 + row.length - fieldCount;
  if (valueIndex <= 2) return row;
  const hasOnlyTrailingCommas =
    isResultNumber(getCell(row, 2)) && !isResultNumber(getCell(row, valueIndex));
  if (hasOnlyTrailingCommas) return row.slice(0, fieldCount);
  // The cells are trimmed. A comma between digits, as in "1,25-Dihydroxy", has no space after it.
  const name = row
    .slice(1, valueIndex)
    .join(', ')
    .replace(/(?<=\d), (?=\d)/g, ',');
  return [getCell(row, 0), name, ...row.slice(valueIndex)];
}

function readBloodboy(sheet: Sheet, header: Row): RecordSource {
  const rows = sheet.isCommaDelimited
    ? sheet.rows.map((row) => joinBloodboyName(row, header.length))
    : sheet.rows;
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
