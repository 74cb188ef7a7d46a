import { splitSegments, type Cell } from '../cells/cell.ts';
import { removeBrackets } from '../cells/unitText.ts';
import { isPreviousLabel, isRangeLabel } from '../cells/vocabulary.ts';

export function getUnitText(cell: Cell | undefined): string {
  return removeBrackets(cell?.text ?? '');
}

export function findSegment(cells: Cell[], cell: Cell): Cell[] {
  return splitSegments(cells).find((segment) => segment.includes(cell)) ?? [];
}

/** Returns the unit that directly follows `cell`, or follows its flag. */
export function findUnitAfter(cells: Cell[], cell: Cell): Cell | undefined {
  const nextCell = cells.slice(cells.indexOf(cell) + 1).find(({ kind }) => kind !== 'flag');
  return nextCell?.kind === 'unit' ? nextCell : undefined;
}

/** Returns the words that introduce `cell`, such as "Deseable:" or "Vorwert". */
export function findLabel(cells: Cell[], cell: Cell): Cell | undefined {
  const segment = findSegment(cells, cell);
  const label = segment
    .slice(0, segment.indexOf(cell))
    .findLast(({ kind }) => kind === 'text' || kind === 'textResult');
  const cellBefore = cells.slice(0, cells.indexOf(cell)).findLast(({ kind }) => kind !== 'date');
  const isFieldLabel =
    cellBefore?.kind === 'text' &&
    (isRangeLabel(cellBefore.text) || isPreviousLabel(cellBefore.text));
  return label ?? (isFieldLabel ? cellBefore : undefined);
}
