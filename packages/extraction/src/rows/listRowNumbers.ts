import { joinCellTexts, type Cell } from '../cells/cell.ts';
import { isPreviousLabel, isRangeLabel, isResultLabel } from '../cells/vocabulary.ts';
import { findLabel, findSegment } from './rowCells.ts';
import type { Row } from './splitRows.ts';

const MAX_TRAILING_WORD_COUNT = 2;
/** Shorter text before a number is a flag. */
const MIN_LABEL_LENGTH = 3;

/** A number after words belongs to a comment or a tier, unless the words announce a result. */
function isLabelledAsOther(row: Row, cell: Cell): boolean {
  const label = findLabel(row.cells, cell)?.text;
  if (label === undefined || isResultLabel(label) || isPreviousLabel(label)) return false;
  return isRangeLabel(label) || label.length >= MIN_LABEL_LENGTH;
}

/** Whether the words that follow a number, before any range, make its line a sentence. */
function isInSentence({ cells, line }: Row, cell: Cell): boolean {
  if (cell.startsSegment && cell !== line.cells[0]) return false;
  const segment = findSegment(cells, cell);
  const cellsAfter = segment.slice(segment.indexOf(cell) + 1);
  const rangeIndex = cellsAfter.findIndex(
    (other) => other.kind === 'range' || isRangeLabel(other.text),
  );
  const trailingCells = rangeIndex === -1 ? cellsAfter : cellsAfter.slice(0, rangeIndex);
  const trailingText = joinCellTexts(trailingCells.filter(({ kind }) => kind === 'text'));
  return (trailingText.match(/\p{L}{2,}/gu)?.length ?? 0) > MAX_TRAILING_WORD_COUNT;
}

/** Lists the numbers of a row that stand on their own, and not in a comment or after a label. */
export function listRowNumbers(row: Row): Cell[] {
  return row.cells.filter(
    (cell) => cell.kind === 'number' && !isLabelledAsOther(row, cell) && !isInSentence(row, cell),
  );
}
