import { areUnitsEquivalent } from '@venula/domain';
import {
  hasComparator,
  isNormalWord,
  joinCellTexts,
  splitSegments,
  type Cell,
} from '../cells/cell.ts';
import { isPreviousLabel, isRangeLabel, isResultLabel } from '../cells/vocabulary.ts';
import type { Columns } from '../tables/inferColumns.ts';
import { findLabel, findUnitAfter, getUnitText } from './rowCells.ts';
import type { Row } from './splitRows.ts';

const MAX_TRAILING_WORD_COUNT = 2;

/** A number after words belongs to a comment or a tier, unless the words announce a result. */
function isLabelledAsOther(row: Row, cell: Cell): boolean {
  const label = findLabel(row.cells, cell)?.text;
  if (label === undefined || isResultLabel(label) || isPreviousLabel(label)) return false;
  return isRangeLabel(label) || label.length > 2;
}

/** Whether the words that follow a number, before any range, make its line a sentence. */
function isInSentence({ cells, line }: Row, cell: Cell): boolean {
  const segment = splitSegments(cells).find((other) => other.includes(cell)) ?? [];
  const cellsAfter = segment.slice(segment.indexOf(cell) + 1);
  const rangeIndex = cellsAfter.findIndex(
    (other) => other.kind === 'range' || isRangeLabel(other.text),
  );
  const texts = (rangeIndex === -1 ? cellsAfter : cellsAfter.slice(0, rangeIndex)).filter(
    ({ kind }) => kind === 'text',
  );
  const wordCount = joinCellTexts(texts).match(/\p{L}{2,}/gu)?.length ?? 0;
  const isInColumn = cell.startsSegment && cell !== line.cells[0];
  return wordCount > MAX_TRAILING_WORD_COUNT && !isInColumn;
}

function hasOwnUnit(cells: Cell[], cell: Cell, otherCell: Cell): boolean {
  const [unit, otherUnit] = [findUnitAfter(cells, cell), findUnitAfter(cells, otherCell)];
  if (unit === undefined || otherUnit === undefined) return false;
  return !areUnitsEquivalent(getUnitText(unit), getUnitText(otherUnit));
}

/** Without a heading, "<5" and "- 5" are the range if the row has another result. */
function isUnheadedLimit(row: Row, cell: Cell, numbers: Cell[]): boolean {
  const [firstNumber = cell] = numbers;
  const cellsBefore = row.cells.slice(0, row.cells.indexOf(cell));
  const followsDash = cellsBefore.at(-1)?.text === '-' && !cell.startsSegment;
  const isNegated = cell.text.startsWith('-') && !firstNumber.text.startsWith('-');
  if ((followsDash || isNegated) && cell !== firstNumber) return true;
  if (!hasComparator(cell)) return false;
  if (cellsBefore.some(({ kind }) => kind === 'textResult')) return true;
  // A word stands where the result would: "Kalium   geronnen   mmol/l   < 5".
  const unitIndex = cellsBefore.findIndex(({ kind }) => kind === 'unit');
  if (
    cell === firstNumber &&
    unitIndex > 0 &&
    cellsBefore[unitIndex - 1]?.kind === 'text' &&
    !row.cells.some(({ kind }) => kind === 'range')
  )
    return true;
  if (cell !== firstNumber) return !hasOwnUnit(row.cells, cell, firstNumber);
  const hasRange = row.cells.some(({ kind }) => kind === 'range');
  return !hasRange && numbers.some((other) => !hasComparator(other));
}

/** A result on a gauge, or in columns headed "Low", "Normal" and "High", lies where limits do. */
function isDisplacedResult(row: Row, cell: Cell, numbers: Cell[]): boolean {
  const plainNumbers = numbers.filter((other) => !hasComparator(other));
  const hasRange = row.cells.some((other) => other.kind === 'range' || hasComparator(other));
  const hasTextResult = row.cells.some(
    (other) => other.kind === 'textResult' && !isNormalWord(other),
  );
  const isOnlyNumber = plainNumbers.length === 1 && plainNumbers[0] === cell;
  return isOnlyNumber && hasRange && !hasTextResult && row.name !== '';
}

/** Selects the numbers of a row that are results, current or previous, from left to right. */
export function selectResultCells(row: Row, columns: Columns): Cell[] {
  const numbers = row.cells.filter(
    (cell) => cell.kind === 'number' && !isLabelledAsOther(row, cell) && !isInSentence(row, cell),
  );
  const headedNumbers = numbers.filter((cell) => {
    const column = columns.get(cell);
    return column?.role === 'result' && column.isInferred !== true;
  });
  const currentNumbers = numbers.filter((cell) => columns.get(cell)?.role !== 'previous');
  const hasDate = row.cells.some(({ kind }) => kind === 'date');

  return numbers.filter((cell) => {
    const role = columns.get(cell)?.role;
    if (role === 'previous' || headedNumbers.includes(cell)) return true;
    const hasUnit = findUnitAfter(row.cells, cell) !== undefined;
    const isLimit = role === 'range' || role === 'low' || role === 'high';
    if (headedNumbers.length > 0) {
      const isSecondResult = headedNumbers.every((other) => hasOwnUnit(row.cells, cell, other));
      return !isLimit && role !== 'other' && (isSecondResult || (hasDate && !hasComparator(cell)));
    }
    if (isLimit) return isDisplacedResult(row, cell, currentNumbers);
    if (role === 'other') return hasUnit;
    return role === 'result' || !isUnheadedLimit(row, cell, currentNumbers);
  });
}
