import {
  addDays,
  findDates,
  inferDateOrder,
  resolveDate,
  type DateOrder,
  type DateReadings,
  type IsoDate,
} from '@venula/domain';
import { ImportFileError } from '../ImportFileError.ts';
import type { Cell } from './sourceRecord.ts';

const SERIAL_EPOCH = '1899-12-30';
/** The serial numbers of 1954 to 2064. */
const SERIAL_DATE = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const MAX_DATE_TEXT_LENGTH = 60;

/** Finds the one date in `text`, which may also hold a weekday, a time or a remark. */
export function findSingleDate(text: string, today: IsoDate): DateReadings | null {
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  const [match, secondMatch] = findDates(text, today);
  return match === undefined || secondMatch !== undefined ? null : match.readings;
}

/** Also reads a spreadsheet's serial number and `YYYYMMDD`, so `cell` must be expected to be a date. */
export function readDateCell(cell: Cell, today: IsoDate): DateReadings | null {
  const text = String(cell);
  if (!SERIAL_DATE.test(text)) return findSingleDate(text.replace(COMPACT_DATE, '$1-$2-$3'), today);
  const date = addDays(SERIAL_EPOCH, parseInt(text, 10));
  return { dayFirst: date, monthFirst: date };
}

function selectDate(text: string, readings: DateReadings, order: DateOrder | null): IsoDate | null {
  const date = resolveDate(readings, order);
  const { dayFirst, monthFirst } = readings;
  if (date !== null || dayFirst === null || monthFirst === null) return date;
  throw new ImportFileError(
    'ambiguous_date_order',
    'Day and month can be swapped. Pass options.dateOrder',
    { option: 'dateOrder', text, readings: { dayFirst, monthFirst } },
  );
}

/** Resolves the dates of one file under one order of day and month. Unreadable cells are absent. */
export function resolveDateCells(
  cells: Cell[],
  orders: { chosen: DateOrder | undefined; conventional: DateOrder | undefined },
  today: IsoDate,
): Map<Cell, IsoDate> {
  const evidence: DateReadings[] = [];
  const readingsByCell = new Map<Cell, DateReadings>();
  for (const cell of new Set(cells)) {
    const readings = readDateCell(cell, today);
    // Points imply day first, unless a date such as "03.25.2024" puts that in doubt.
    const slashReadings = findSingleDate(String(cell).replaceAll('.', '/'), today);
    const strictReadings = readings ?? slashReadings;
    if (strictReadings === null) continue;
    evidence.push(strictReadings);
    readingsByCell.set(cell, slashReadings ?? strictReadings);
  }

  const order = orders.chosen ?? inferDateOrder(evidence) ?? orders.conventional ?? null;
  const dates = new Map<Cell, IsoDate>();
  for (const [cell, readings] of readingsByCell) {
    const date = selectDate(String(cell), readings, order);
    if (date !== null) dates.set(cell, date);
  }
  return dates;
}
