import type { Cell } from '../cells/cell.ts';
import { parseFlag, type FlagDirection } from '../cells/vocabulary.ts';
import { getGap } from '../layout/geometry.ts';
import { findMinimum } from '../statistics.ts';
import type { Columns } from '../tables/inferColumns.ts';

/** A dash also fills an empty cell or starts a range, and "High" also labels a tier. */
function isResultFlag(cells: Cell[], flag: Cell, resultCells: Cell[], columns: Columns): boolean {
  const nextCell = cells[cells.indexOf(flag) + 1];
  const introducesOther =
    nextCell?.startsSegment === false &&
    nextCell.kind !== 'unit' &&
    nextCell.kind !== 'date' &&
    !resultCells.includes(nextCell);
  if (introducesOther && flag.startsSegment) return false;
  if (!/^-+$/.test(flag.text) || !flag.startsSegment) return true;
  const role = columns.get(flag)?.role;
  const isBesideResult = resultCells.some(
    (cell) => Math.abs(cells.indexOf(cell) - cells.indexOf(flag)) === 1,
  );
  return resultCells.length === 1 && isBesideResult && role === undefined;
}

/** A flag belongs to the result that it directly precedes, else to the result before it. */
function findFlaggedResult(cells: Cell[], flag: Cell, resultCells: Cell[]): Cell | undefined {
  const isPrefix = flag.startsSegment && cells[cells.indexOf(flag) + 1]?.startsSegment === false;
  const nearestResult = findMinimum(resultCells, (cell) => getGap(cell, flag));
  if (isPrefix || /^[*#!]+$/.test(flag.text)) return nearestResult;
  return resultCells.findLast((cell) => cell.left < flag.left) ?? nearestResult;
}

/** Returns the direction in which the laboratory flagged the result in `cell`, if it did. */
export function findFlag(
  cells: Cell[],
  cell: Cell,
  resultCells: Cell[],
  columns: Columns,
): FlagDirection | null {
  const directions = cells
    .filter((flag) => flag.kind === 'flag' && isResultFlag(cells, flag, resultCells, columns))
    .filter((flag) => findFlaggedResult(cells, flag, resultCells) === cell)
    .map((flag) => parseFlag(flag.text));
  if (new Set(directions).size > 1) return 'unspecified';
  return directions[0] ?? null;
}
