import { findLabValuesByName } from '@venula/catalogue';
import type { IsoDate } from '@venula/domain';
import { findSingleDate, readDateCell } from '../records/dateCells.ts';
import { findSpecimen } from '../records/findSpecimen.ts';
import {
  createUnreadableRecord,
  joinCells,
  type Cell,
  type SourceRecord,
} from '../records/sourceRecord.ts';
import { isResultNumber, looksLikeUnit } from '../records/valueCells.ts';
import { findColumnRole } from './columnRoles.ts';
import { getCell, hasShiftedCells, type Row, type Sheet } from './sheet.ts';
import { splitNameAndUnit } from './splitNameAndUnit.ts';

/** Rows of units and ranges may stand between the header and the first draw. */
const MAX_ROWS_TO_FIRST_DATE = 3;

interface ValueColumn {
  name: string;
  unit: string;
  rangeText: string;
}

function namesLabValue(cell: Cell): boolean {
  if (cell === '' || findColumnRole(cell) !== null || isResultNumber(cell)) return false;
  const { name, unit } = splitNameAndUnit(String(cell));
  return unit !== '' || findLabValuesByName(name).length > 0;
}

/** Returns the index of the date column if `rows[rowIndex]` names lab values above dated rows, or -1. */
export function findDateColumnBelow(rows: Row[], rowIndex: number, today: IsoDate): number {
  const header = rows[rowIndex] ?? [];
  const hasData = header.some(
    (cell) => isResultNumber(cell) || findSingleDate(String(cell), today),
  );
  if (hasData) return -1;
  const titledIndex = header.map(findColumnRole).indexOf('date');
  const rowsBelow = rows.slice(rowIndex + 1, rowIndex + 1 + MAX_ROWS_TO_FIRST_DATE);
  const firstFilledIndex = rowsBelow[0]?.findIndex((cell) => cell !== '') ?? 0;
  const dateIndex = titledIndex === -1 ? firstFilledIndex : titledIndex;
  if (!header.some((cell, index) => index !== dateIndex && namesLabValue(cell))) return -1;
  const hasDateBelow = rowsBelow.some(
    (row) => readDateCell(getCell(row, dateIndex), today) !== null,
  );
  return hasDateBelow ? dateIndex : -1;
}

/** A column with a role, such as notes, holds no results and is null. */
function readValueColumns(header: Row): (ValueColumn | null)[] {
  return header.map((cell) =>
    findColumnRole(cell) === null ? { ...splitNameAndUnit(String(cell)), rangeText: '' } : null,
  );
}

/** Applies a row of units or ranges to `columns`, and returns whether `row` is one. */
function applyDescriptionRow(
  row: Row,
  dateIndex: number,
  columns: (ValueColumn | null)[],
): boolean {
  const role = findColumnRole(getCell(row, dateIndex));
  const isUntitledUnitRow =
    getCell(row, dateIndex) === '' &&
    !row.some(isResultNumber) &&
    row.some((cell) => looksLikeUnit(String(cell)));
  if (role !== 'unit' && role !== 'range' && !isUntitledUnitRow) return false;
  row.forEach((cell, index) => {
    const column = columns[index];
    if (column && cell !== '') column[role === 'range' ? 'rangeText' : 'unit'] = String(cell);
  });
  return true;
}

/** Reads one draw per row. The first row is the header, and a later header replaces it. */
export function* readDatesInRows(sheet: Sheet, today: IsoDate): Generator<SourceRecord> {
  const hints = { specimen: findSpecimen(sheet.name) };
  let header: Row = [];
  let columns: (ValueColumn | null)[] = [];
  let dateIndex = 0;

  for (const [rowIndex, row] of sheet.rows.entries()) {
    const nextDateIndex = findDateColumnBelow(sheet.rows, rowIndex, today);
    if (nextDateIndex !== -1) {
      header = row;
      columns = readValueColumns(row);
      dateIndex = nextDateIndex;
      continue;
    }
    if (applyDescriptionRow(row, dateIndex, columns)) continue;
    if (hasShiftedCells(row, header, sheet)) {
      yield createUnreadableRecord(joinCells(row));
      continue;
    }
    const date = getCell(row, dateIndex);
    for (const [index, value] of row.entries()) {
      const column = columns[index];
      if (index === dateIndex || column === null || value === '') continue;
      const { name = '', unit = '', rangeText = '' } = column ?? {};
      const rawText = joinCells([date, name, value, unit]);
      yield { date, name, value, unit, rawText, range: { text: rangeText }, hints };
    }
  }
}
