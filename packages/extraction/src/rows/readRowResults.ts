import { areUnitsEquivalent } from '@venula/domain';
import type { Cell } from '../cells/cell.ts';
import { isResultLabel, type FlagDirection } from '../cells/vocabulary.ts';
import type { DrawDate } from '../dates/assignDrawDates.ts';
import type { Columns } from '../tables/inferColumns.ts';
import { findFlag } from './findFlag.ts';
import { findRanges, type RangeText } from './findRanges.ts';
import { findResultDate, isPreviousResult, type TableContext } from './findResultDate.ts';
import { findUnitAfter, getUnitText } from './rowCells.ts';
import { selectResultCells } from './selectResultCells.ts';
import type { Row } from './splitRows.ts';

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
  isPrevious: boolean;
  /** Whether the row has other numbers in the same unit, and nothing says which is the result. */
  hasRivalNumber: boolean;
}

const MAX_UNKNOWN_UNIT_LENGTH = 15;

/** Returns the unit that all results of a row share. */
export function findRowUnit(cells: Cell[], columns: Columns): string {
  const unitCells = cells.filter(({ kind }) => kind === 'unit');
  const unitColumnCell = cells.find(
    (cell) =>
      columns.get(cell)?.role === 'unit' &&
      (cell.kind === 'unit' || cell.kind === 'text') &&
      cell.startsSegment &&
      cells.some((other) => other.kind === 'number' && other.startsSegment) &&
      cell.text.length <= MAX_UNKNOWN_UNIT_LENGTH &&
      !/^n\/?a$/i.test(cell.text),
  );
  // The "%" of "Lymph %" is part of the name, and yields to a unit in a cell of its own.
  const separateUnit = unitCells.find((cell) => cell.startsSegment);
  return getUnitText(separateUnit ?? unitCells[0] ?? unitColumnCell);
}

function findUnit({ cells }: Row, cell: Cell, resultCells: Cell[], columns: Columns): string {
  const unitCells = cells.filter(({ kind }) => kind === 'unit');
  const doUnitsPrecede =
    unitCells.length > 1 &&
    unitCells.length === resultCells.length &&
    unitCells.every((unit, index) => unit.left < (resultCells[index]?.left ?? 0));
  if (doUnitsPrecede) return getUnitText(unitCells[resultCells.indexOf(cell)]);

  // In "56 (40-70) % 4,9 (2-7) /nl" each unit is the first after its result.
  const nextResult = resultCells[resultCells.indexOf(cell) + 1];
  const unitBeforeNextResult = unitCells.find(
    (unit) => unit.left > cell.left && unit.left < (nextResult?.left ?? Infinity),
  );
  const ownUnit =
    findUnitAfter(cells, cell) ?? (unitCells.length > 1 ? unitBeforeNextResult : undefined);
  return getUnitText(ownUnit) || (columns.get(cell)?.unit ?? findRowUnit(cells, columns));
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
  const rangeAfter = ranges.find(
    (range) => currentCells.findLast((other) => other.left < range.left) === cell,
  );
  if (rangeAfter === undefined) return null;
  return { ...rangeAfter, isShared: cell === currentCells.at(-1) };
}

/** Reads the results of one row, each with its unit, range, flag and date. */
export function readRowResults(row: Row, table: TableContext): PrintedResult[] {
  const { columns } = table;
  const resultCells = selectResultCells(row, columns);
  const ranges = findRanges(row.cells, resultCells, columns);
  const entries = resultCells.map((cell) => ({
    cell,
    unit: findUnit(row, cell, resultCells, columns),
    ownDate: findResultDate(row, cell, resultCells, table),
    isPrevious: isPreviousResult(row, cell, columns),
  }));
  const undatedEntries = entries.filter(({ ownDate, isPrevious }) => !ownDate && !isPrevious);
  const currentEntries = undatedEntries.filter(
    (entry) => undatedEntries.find(({ unit }) => areUnitsEquivalent(unit, entry.unit)) === entry,
  );
  const currentCells = currentEntries.map(({ cell }) => cell);
  const hasResultLabel = row.cells.some((cell) => cell.kind === 'text' && isResultLabel(cell.text));

  return entries
    .filter((entry) => entry.ownDate !== undefined || currentEntries.includes(entry))
    .map(({ cell, unit, ownDate, isPrevious }) => ({
      valueCell: cell,
      unit,
      range: selectRange(ranges, cell, unit, ownDate ? [cell] : currentCells),
      flag: findFlag(row.cells, cell, resultCells, columns),
      drawDate: ownDate ?? row.line.drawDate,
      isInResultPosition: hasResultLabel || isPrevious || columns.get(cell)?.role === 'result',
      isPrevious,
      hasRivalNumber: ownDate === undefined && undatedEntries.length > currentEntries.length,
    }));
}
