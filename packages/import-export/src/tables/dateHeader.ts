import { findLabValuesByName } from '@venula/catalogue';
import type { IsoDate } from '@venula/domain';
import { findSingleDate, readDateCell } from '../records/dateCells.ts';
import { isResultNumber, looksLikeUnit } from '../records/valueCells.ts';
import { findColumnRole, type ColumnRole } from './columnRoles.ts';
import type { Row } from './sheet.ts';
import { splitNameAndUnit } from './splitNameAndUnit.ts';

export interface DateHeader {
  row: Row;
  roles: (ColumnRole | null)[];
  dateIndexes: number[];
  /** Whether the row also has a title such as "Parameter" or "Unit". */
  hasColumnTitles: boolean;
}

/** Roles that a title keeps when it also has a date, as in "Unit 04.03.2024". */
const NON_RESULT_ROLES = new Set<ColumnRole | null>(['unit', 'range', 'low', 'high', 'ignored']);

/** A spreadsheet program turns a typed "4.5" into a date, so a row of results can hold dates too. */
function isResultRow(row: Row, dateCount: number): boolean {
  const label = String(row.find((cell) => cell !== ''));
  const { name, unit } = splitNameAndUnit(label);
  if (unit !== '' || row.some((cell) => looksLikeUnit(String(cell)))) return true;
  // "Iron" before several dates is more likely the heading of a block.
  return dateCount === 1 && findLabValuesByName(name).length > 0;
}

/** Returns the header if `row` has dates to the right of the column of names. */
export function findDateHeader(row: Row, today: IsoDate): DateHeader | null {
  const roles = row.map(findColumnRole);
  const hasColumnTitles = roles.includes('name') || roles.includes('unit');
  // Without a title, a five-digit number is a result and not the serial number of a date.
  const acceptsSerial = hasColumnTitles || roles.includes('date');
  const dateIndexes = row.flatMap((cell, index) => {
    if (index === 0 || cell === '' || NON_RESULT_ROLES.has(roles[index] ?? null)) return [];
    const readings = acceptsSerial
      ? readDateCell(cell, today)
      : findSingleDate(String(cell), today);
    return readings === null ? [] : [index];
  });
  if (dateIndexes.length === 0) return null;

  const header = { row, roles, dateIndexes, hasColumnTitles };
  if (hasColumnTitles) return header;
  const labelRole = roles[row.findIndex((cell) => cell !== '')];
  const isOtherDate = labelRole === 'ignored' || labelRole === 'reportDate';
  const hasResults = !acceptsSerial && row.some(isResultNumber);
  return isOtherDate || hasResults || isResultRow(row, dateIndexes.length) ? null : header;
}
