import { areUnitsEquivalent } from '@venula/domain';
import {
  hasComparator,
  isLimitCell,
  isNormalWord,
  isPlainNumber,
  type Cell,
} from '../cells/cell.ts';
import type { ColumnRole } from '../tables/headingVocabulary.ts';
import type { Columns } from '../tables/inferColumns.ts';
import { listRowNumbers } from './listRowNumbers.ts';
import { findUnitAfter, getUnitText } from './rowCells.ts';
import type { Row } from './splitRows.ts';

function isLimitRole(role: ColumnRole | undefined): boolean {
  return role === 'range' || role === 'low' || role === 'high';
}

function hasOtherUnit(cells: Cell[], cell: Cell, otherCell: Cell): boolean {
  const [unit, otherUnit] = [findUnitAfter(cells, cell), findUnitAfter(cells, otherCell)];
  if (unit === undefined || otherUnit === undefined) return false;
  return !areUnitsEquivalent(getUnitText(unit), getUnitText(otherUnit));
}

/** Without a heading, a later "<5", "-5" or "- 5" is the range of the row's first number. */
function isLimitAfterResult({ cells }: Row, cell: Cell, firstNumber: Cell): boolean {
  const followsDash = cells[cells.indexOf(cell) - 1]?.text === '-' && !cell.startsSegment;
  const isNegated = cell.text.startsWith('-') && !firstNumber.text.startsWith('-');
  return (
    followsDash || isNegated || (hasComparator(cell) && !hasOtherUnit(cells, cell, firstNumber))
  );
}

/** Without a heading, a first "<5" is the range if a word or a plain number can be the result. */
function isLimitBeforeResult({ cells }: Row, cell: Cell, numbers: Cell[]): boolean {
  if (!hasComparator(cell)) return false;
  const cellsBefore = cells.slice(0, cells.indexOf(cell));
  if (cellsBefore.some(({ kind }) => kind === 'textResult')) return true;
  if (cells.some(({ kind }) => kind === 'range')) return false;
  const hasWordBeforeUnit = cellsBefore.some(
    (other, index) => other.kind === 'text' && cellsBefore[index + 1]?.kind === 'unit',
  );
  return hasWordBeforeUnit || numbers.some(isPlainNumber);
}

/** A result on a gauge, or in columns headed "Low", "Normal" and "High", lies where limits do. */
function isDisplacedResult({ name, cells }: Row, cell: Cell, numbers: Cell[]): boolean {
  const [onlyNumber, otherNumber] = numbers.filter(isPlainNumber);
  const hasRange = cells.some(isLimitCell);
  const hasTextResult = cells.some((other) => other.kind === 'textResult' && !isNormalWord(other));
  return (
    name !== '' && cell === onlyNumber && otherNumber === undefined && hasRange && !hasTextResult
  );
}

/** Beside a result under its heading, another number needs a unit of its own or a date. */
function isAdditionalResult({ cells }: Row, cell: Cell, headedNumbers: Cell[]): boolean {
  const hasDate = cells.some(({ kind }) => kind === 'date');
  return (
    headedNumbers.every((other) => hasOtherUnit(cells, cell, other)) ||
    (hasDate && isPlainNumber(cell))
  );
}

/** Selects the numbers of a row that are results, current or previous, from left to right. */
export function selectResultCells(row: Row, columns: Columns): Cell[] {
  const numbers = listRowNumbers(row, columns);
  const currentNumbers = numbers.filter((cell) => columns.get(cell)?.role !== 'previous');
  const headedNumbers = numbers.filter((cell) => {
    const column = columns.get(cell);
    return column?.role === 'result' && column.isInferred !== true;
  });

  return numbers.filter((cell) => {
    const role = columns.get(cell)?.role;
    if (role === 'previous' || headedNumbers.includes(cell)) return true;
    if (headedNumbers.length > 0) {
      return !isLimitRole(role) && role !== 'other' && isAdditionalResult(row, cell, headedNumbers);
    }
    if (role === 'result') return true;
    if (role === 'other') return findUnitAfter(row.cells, cell) !== undefined;
    if (isLimitRole(role)) return isDisplacedResult(row, cell, currentNumbers);
    const [firstNumber = cell] = currentNumbers;
    if (cell === firstNumber) return !isLimitBeforeResult(row, cell, currentNumbers);
    return !isLimitAfterResult(row, cell, firstNumber);
  });
}
