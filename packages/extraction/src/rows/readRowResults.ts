import { areUnitsEquivalent, getEpochDay } from '@venula/domain';
import type { Cell } from '../cells/cell.ts';
import { removeBrackets } from '../cells/unitText.ts';
import { isResultLabel, parseFlag, type FlagDirection } from '../cells/vocabulary.ts';
import { createDrawDate, type DrawDate } from '../dates/assignDrawDates.ts';
import type { DateMentions } from '../dates/findDateMentions.ts';
import { getGap } from '../layout/geometry.ts';
import { findMinimum } from '../statistics.ts';
import type { Columns } from '../tables/inferColumns.ts';
import { findRanges, type RangeText } from './findRanges.ts';
import { findUnitAfter, selectResultCells } from './selectResultCells.ts';
import type { Row } from './splitRow.ts';

/** One result as the report prints it, before its number is parsed and its name matched. */
export interface PrintedResult {
  valueCell: Cell;
  /** Empty if none is printed or recognised. */
  unit: string;
  range: RangeText | null;
  flag: FlagDirection | null;
  drawDate: DrawDate | null;
  /** Whether a column of results or a label such as "Result:" marks the number as a result. */
  isInResultPosition: boolean;
  /** Whether the row has other numbers in the same unit, and nothing says which is the result. */
  hasRivalNumber: boolean;
}

/** A date that is at most this much later than the collection is that of the analysis. */
const MAX_ANALYSIS_DELAY_DAYS = 14;

function findUnit(row: Row, cell: Cell, resultCells: Cell[], columns: Columns): string {
  const unitCells = row.cells.filter(({ kind }) => kind === 'unit');
  const unitsPrecede =
    unitCells.length > 1 &&
    resultCells.length === unitCells.length &&
    unitCells.every((unit, index) => unit.left < (resultCells[index]?.left ?? 0));
  const ownUnit = unitsPrecede
    ? unitCells[resultCells.indexOf(cell)]
    : findUnitAfter(row.cells, cell);
  // The "%" of "Lymph %" is part of the name and yields to a unit column.
  const rowUnit = unitCells.find((unit) => unit.startsSegment) ?? unitCells[0];
  return removeBrackets(ownUnit?.text ?? columns.get(cell)?.unit ?? rowUnit?.text ?? '');
}

/** A flag belongs to the nearest result. A dash in a column of its own is an empty cell. */
function findFlag(
  row: Row,
  cell: Cell,
  resultCells: Cell[],
  columns: Columns,
): FlagDirection | null {
  const flags = row.cells.filter((flag, index) => {
    if (flag.kind !== 'flag') return false;
    const role = columns.get(flag)?.role;
    const isEmptyCell = /^-+$/.test(flag.text) && flag.startsSegment && role !== 'other';
    const isRangeDash =
      flag.text === '-' &&
      row.cells[index + 1]?.kind === 'number' &&
      !resultCells.includes(row.cells[index + 1] ?? cell);
    const isTierLabel =
      /\p{L}{3}/u.test(flag.text) && row.cells[index + 1]?.startsSegment === false;
    if (
      (isEmptyCell && (resultCells.length > 1 || role !== undefined)) ||
      isRangeDash ||
      isTierLabel
    )
      return false;
    const resultBefore = resultCells.findLast((other) => other.left < flag.left);
    const isPrefix = flag.startsSegment && row.cells[index + 1]?.startsSegment === false;
    const nearestResult = findMinimum(resultCells, (other) => getGap(other, flag));
    return (isPrefix ? nearestResult : (resultBefore ?? nearestResult)) === cell;
  });
  const directions = flags.map((flag) => parseFlag(flag.text));
  return directions.find((direction) => direction !== 'unspecified') ?? directions[0] ?? null;
}

/** Pairs results with the dates in their row. Dates follow their results if a date comes last. */
function findDateCell(row: Row, cell: Cell, resultCells: Cell[]): Cell | undefined {
  const sequence = row.cells.filter(
    (other) => other.kind === 'date' || other.kind === 'textResult' || resultCells.includes(other),
  );
  const datesFollow = sequence.at(-1)?.kind === 'date' && sequence[0]?.kind !== 'date';
  const neighbour = sequence[sequence.indexOf(cell) + (datesFollow ? 1 : -1)];
  return neighbour?.kind === 'date' ? neighbour : undefined;
}

function findOwnDate(
  row: Row,
  cell: Cell,
  resultCells: Cell[],
  columns: Columns,
  mentions: DateMentions,
): DrawDate | undefined {
  const column = columns.get(cell);
  if (column?.drawDate !== undefined) return column.drawDate;
  const dateCell = findDateCell(row, cell, resultCells);
  const mention = dateCell && mentions.get(dateCell);
  if (dateCell === undefined || mention === undefined) return undefined;
  const isCurrent = cell === resultCells.find((other) => columns.get(other)?.role !== 'previous');
  if (!isCurrent) return createDrawDate(mention, true);

  const dateRole = columns.get(dateCell)?.role;
  if (dateRole === 'previous' || dateRole === 'other' || mention.kind === 'unrelated')
    return undefined;
  const lineDate = row.line.drawDate;
  if (lineDate?.isCertain === true) {
    const delayDays = getEpochDay(mention.date) - getEpochDay(lineDate.date);
    if (delayDays >= 0 && delayDays <= MAX_ANALYSIS_DELAY_DAYS) return undefined;
  }
  return createDrawDate(mention, !['report', 'print', 'order', 'receipt'].includes(mention.kind));
}

/** With several units a row has a range for each, or one that lies after the result it is for. */
function selectRange(
  ranges: RangeText[],
  cell: Cell,
  unit: string,
  currentCells: Cell[],
): RangeText | null {
  const rangeInUnit = ranges.find(
    (range) => range.unit !== '' && areUnitsEquivalent(range.unit, unit),
  );
  if (rangeInUnit !== undefined || currentCells.length <= 1)
    return rangeInUnit ?? ranges[0] ?? null;
  if (ranges.length === currentCells.length) return ranges[currentCells.indexOf(cell)] ?? null;
  return (
    ranges.find((range) => currentCells.findLast((other) => other.left < range.left) === cell) ??
    null
  );
}

/** Reads the results of one row, each with its unit, range, flag and date. */
export function readRowResults(
  row: Row,
  columns: Columns,
  mentions: DateMentions,
): PrintedResult[] {
  const resultCells = selectResultCells(row, columns);
  const ranges = findRanges(row.cells, resultCells, columns);
  const entries = resultCells.map((cell) => ({
    cell,
    unit: findUnit(row, cell, resultCells, columns),
    ownDate: findOwnDate(row, cell, resultCells, columns, mentions),
    column: columns.get(cell),
  }));
  const undatedEntries = entries.filter(
    ({ ownDate, column }) => !ownDate && column?.role !== 'previous',
  );
  const currentEntries = undatedEntries.filter(
    (entry) => undatedEntries.find(({ unit }) => areUnitsEquivalent(unit, entry.unit)) === entry,
  );
  const currentCells = currentEntries.map(({ cell }) => cell);
  const hasResultLabel = row.cells.some((cell) => cell.kind === 'text' && isResultLabel(cell.text));

  return entries
    .filter((entry) => entry.ownDate !== undefined || currentEntries.includes(entry))
    .map(({ cell, unit, ownDate, column }) => ({
      valueCell: cell,
      unit,
      range: selectRange(ranges, cell, unit, ownDate ? [cell] : currentCells),
      flag: findFlag(row, cell, resultCells, columns),
      drawDate: ownDate ?? row.line.drawDate,
      isInResultPosition:
        hasResultLabel || column?.role === 'result' || column?.role === 'previous',
      hasRivalNumber: ownDate === undefined && undatedEntries.length > currentEntries.length,
    }));
}
