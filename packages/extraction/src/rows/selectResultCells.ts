import { areUnitsEquivalent } from '@venula/domain';
import { splitSegments, type Cell } from '../cells/cell.ts';
import { removeBrackets } from '../cells/unitText.ts';
import { isRangeLabel, isResultLabel } from '../cells/vocabulary.ts';
import type { ColumnRole } from '../tables/headingVocabulary.ts';
import type { Columns } from '../tables/inferColumns.ts';
import type { Row } from './splitRow.ts';

const NON_RESULT_ROLES: (ColumnRole | undefined)[] = ['range', 'low', 'high'];

export function hasComparator(cell: Cell): boolean {
  return cell.kind === 'number' && !/^[-+.,\d(]/.test(cell.text);
}

/** Returns the unit that directly follows `cell`, or follows its flag. */
export function findUnitAfter(cells: Cell[], cell: Cell): Cell | undefined {
  const nextCell = cells.slice(cells.indexOf(cell) + 1).find(({ kind }) => kind !== 'flag');
  return nextCell?.kind === 'unit' ? nextCell : undefined;
}

/** Returns the text that introduces `cell` within its segment, such as "Deseable:". */
export function findLabel(cells: Cell[], cell: Cell): Cell | undefined {
  const segment = splitSegments(cells).find((other) => other.includes(cell)) ?? [];
  const label = segment
    .slice(0, segment.indexOf(cell))
    .findLast(({ kind }) => kind === 'text' || kind === 'textResult');
  const previousCell = cells[cells.indexOf(cell) - 1];
  const isFieldLabel = previousCell?.kind === 'text' && isRangeLabel(previousCell.text);
  return label ?? (isFieldLabel ? previousCell : undefined);
}

function isLabelledAsOther(row: Row, cell: Cell): boolean {
  const label = findLabel(row.cells, cell);
  if (label === undefined || isResultLabel(label.text)) return false;
  return isRangeLabel(label.text) || label.text.length > 2;
}

function hasOwnUnit(cells: Cell[], cell: Cell, firstCell: Cell): boolean {
  const [unit, firstUnit] = [cell, firstCell].map((other) => findUnitAfter(cells, other)?.text);
  if (unit === undefined || firstUnit === undefined) return false;
  return !areUnitsEquivalent(removeBrackets(unit), removeBrackets(firstUnit));
}

/** Without a heading, "<5" is the range if the row has another result, or had one before it. */
function isUnheadedLimit(cell: Cell, numbers: Cell[], row: Row): boolean {
  const cellsBefore = row.cells.slice(0, row.cells.indexOf(cell));
  const followsDash = cellsBefore.at(-1)?.text === '-' && !cell.startsSegment;
  if (followsDash && cell !== numbers[0]) return true;
  if (!hasComparator(cell)) return false;
  if (cellsBefore.some(({ kind }) => kind === 'textResult')) return true;
  if (cell !== numbers[0]) return !hasOwnUnit(row.cells, cell, numbers[0] ?? cell);
  const hasRange = row.cells.some(({ kind }) => kind === 'range');
  return !hasRange && numbers.some((other) => !hasComparator(other));
}

/** Selects the numbers of a row that are results, current or previous, from left to right. */
export function selectResultCells(row: Row, columns: Columns): Cell[] {
  const numbers = row.cells.filter(
    (cell) => cell.kind === 'number' && !isLabelledAsOther(row, cell),
  );
  const hasPrintedRange = row.cells.some((cell) => cell.kind === 'range');
  const hasResultHeading = numbers.some((cell) => {
    const column = columns.get(cell);
    return column?.role === 'result' && column.isInferred !== true;
  });

  return numbers.filter((cell) => {
    const column = columns.get(cell);
    const hasUnit = findUnitAfter(row.cells, cell) !== undefined;
    if (column?.role === 'other') return !hasResultHeading && hasUnit;
    if (NON_RESULT_ROLES.includes(column?.role)) {
      // A result on a gauge lies under the heading of the range.
      const isOnlyNumber = numbers.length === 1 && !hasComparator(cell);
      return isOnlyNumber && hasPrintedRange && column?.role === 'range' && row.name !== '';
    }
    if (column?.role === 'previous') return true;
    if (column?.role === 'result')
      return (
        !column.isInferred ||
        !hasResultHeading ||
        hasUnit ||
        row.cells.some(({ kind }) => kind === 'date')
      );
    return !isUnheadedLimit(cell, numbers, row);
  });
}
