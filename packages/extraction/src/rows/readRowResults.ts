import { areUnitsEquivalent } from '@venula/domain';
import { hasComparator, isPlainNumber, type Cell } from '../cells/cell.ts';
import { isResultLabel, type FlagDirection } from '../cells/vocabulary.ts';
import type { DrawDate } from '../dates/assignDrawDates.ts';
import { findFlag } from './findFlag.ts';
import { findRanges, type RangeText } from './findRanges.ts';
import { findResultDate, isPreviousResult, type TableContext } from './findResultDate.ts';
import { findUnit } from './findUnit.ts';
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

/** With several results a row has a range for each, or one for all that are in its unit. */
function selectRange(
  ranges: RangeText[],
  cell: Cell,
  unit: string,
  cells: Cell[],
): RangeText | null {
  if (ranges.length === cells.length && cells.length > 1)
    return ranges[cells.indexOf(cell)] ?? null;
  return (
    ranges.find((range) => range.unit !== '' && areUnitsEquivalent(range.unit, unit)) ??
    ranges[0] ??
    null
  );
}

/** Reads the `resultCells` of a row, each with its unit, range, flag and date. */
export function readRowResults(
  row: Row,
  resultCells: Cell[],
  table: TableContext,
): PrintedResult[] {
  const { columns } = table;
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
  const hasSeveralUnits = new Set(entries.map(({ unit }) => unit)).size > 1;
  const hasResultLabel = row.cells.some((cell) => cell.kind === 'text' && isResultLabel(cell.text));
  const hasNumberAsRange = row.cells.some(
    (cell) =>
      isPlainNumber(cell) && columns.get(cell)?.role === 'range' && !cell.text.startsWith('-'),
  );

  return entries
    .filter((entry) => entry.ownDate !== undefined || currentEntries.includes(entry))
    .map(({ cell, unit, ownDate, isPrevious }) => {
      const range = selectRange(ranges, cell, unit, resultCells);
      const hasRival = ownDate === undefined && undatedEntries.length > currentEntries.length;
      // "<5" under "Result" and a bare "2,1" under "Range" suggest that the headings do not apply.
      const isSwapped = hasComparator(cell) && hasNumberAsRange && range === null;
      return {
        valueCell: cell,
        unit,
        range: range && {
          ...range,
          isShared: hasSeveralUnits && ranges.length !== resultCells.length,
        },
        flag: findFlag(row.cells, cell, resultCells, columns),
        drawDate: ownDate ?? row.line.drawDate,
        isInResultPosition: hasResultLabel || isPrevious || columns.get(cell)?.role === 'result',
        isPrevious,
        hasRivalNumber: hasRival || isSwapped,
      };
    });
}
