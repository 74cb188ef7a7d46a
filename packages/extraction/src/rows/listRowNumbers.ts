import { isPlainNumber, joinCellTexts, type Cell } from '../cells/cell.ts';
import { isPreviousLabel, isRangeLabel, isResultLabel } from '../cells/vocabulary.ts';
import type { Columns } from '../tables/inferColumns.ts';
import { findLabel, findSegment } from './rowCells.ts';
import type { Row } from './splitRows.ts';

const MAX_TRAILING_WORD_COUNT = 2;
/** Shorter text before a number is a flag, such as "(B)" for "bajo". */
const WORD = /\p{L}{3}/u;

/** A number after words belongs to a comment or a tier, unless the words announce a result. */
function isLabelledAsOther(row: Row, cell: Cell, columns: Columns): boolean {
  const label = findLabel(row.cells, cell);
  if (label === undefined || isResultLabel(label.text) || isPreviousLabel(label.text)) return false;
  // Words in a column of their own say nothing about a number under the heading for results.
  const column = columns.get(cell);
  if (
    cell.startsSegment &&
    column?.role === 'result' &&
    !column.isInferred &&
    row.name !== '' &&
    !label.text.endsWith(':')
  )
    return false;
  // A verdict can precede its number: "Positivo 3,2".
  const isVerdict = label.kind === 'textResult' && isPlainNumber(cell) && column?.role === 'result';
  return (
    isRangeLabel(label.text) || (WORD.test(label.text) && !isVerdict) || label.text.endsWith('.')
  );
}

/** Whether the words that follow a number, before any range, make its line a sentence. */
export function isInSentence({ cells, line }: Row, cell: Cell): boolean {
  const segment = findSegment(cells, cell);
  const cellsAfter = segment.slice(segment.indexOf(cell) + 1);
  const rangeIndex = cellsAfter.findIndex(
    (other) => other.kind === 'range' || isRangeLabel(other.text),
  );
  const trailingCells = rangeIndex === -1 ? cellsAfter : cellsAfter.slice(0, rangeIndex);
  const trailingText = joinCellTexts(trailingCells.filter(({ kind }) => kind === 'text'));
  const isInColumn = cell.startsSegment && cell !== line.cells[0];
  if (isInColumn && !trailingText.endsWith('.')) return false;
  return (trailingText.match(/\p{L}{2,}/gu)?.length ?? 0) > MAX_TRAILING_WORD_COUNT;
}

/** Lists the numbers of a row that stand on their own, and not in a comment or after a label. */
export function listRowNumbers(row: Row, columns: Columns): Cell[] {
  return row.cells.filter(
    (cell) =>
      cell.kind === 'number' && !isLabelledAsOther(row, cell, columns) && !isInSentence(row, cell),
  );
}
