import { isLabValueName } from '@venula/catalogue';
import { isMeasurementCell, type Line } from '../cells/cell.ts';
import { getGap } from '../layout/geometry.ts';
import type { Row } from './splitRow.ts';

/** In font sizes: the space between two lines of one name. */
const MAX_WRAP_GAP = 0.7;
/** In font sizes: how far above its result the name of a card or a paragraph can be. */
const MAX_STACK_GAP = 3;
const MAX_NAME_LINE_COUNT = 3;

function isWithinGap(upper: Line, lower: Line, maxGap: number): boolean {
  if (upper.pageNumber !== lower.pageNumber) return false;
  return lower.top > upper.top && lower.top - upper.bottom <= maxGap * lower.fontSize;
}

function joinNameParts(parts: string[]): string {
  return parts
    .filter((part) => part !== '')
    .join(' ')
    .replace(/(?<=\p{Ll})- (?=\p{Ll})/gu, '');
}

/** Lists the lines next to `index` in `direction` that hold only a piece of a name. */
function listWrappedRows(
  rows: Row[],
  index: number,
  direction: 1 | -1,
  isFree: (row: Row) => boolean,
): Row[] {
  const wrappedRows: Row[] = [];
  let current = rows[index];
  for (let offset = 1; offset < MAX_NAME_LINE_COUNT; offset += 1) {
    const next = rows[index + direction * offset];
    if (current === undefined || next?.nameCell == null || !isFree(next)) break;
    const [upper, lower] = direction === 1 ? [current, next] : [next, current];
    const isAligned = current.nameCell === null || getGap(current.nameCell, next.nameCell) < 0;
    if (!isAligned || !isWithinGap(upper.line, lower.line, MAX_WRAP_GAP)) break;
    wrappedRows.push(next);
    current = next;
  }
  return wrappedRows;
}

/** Returns the longest known name that the line at `index` forms with its neighbours. */
export function findWrappedName(
  rows: Row[],
  index: number,
  isFree: (row: Row) => boolean,
): string | null {
  const ownName = rows[index]?.name ?? '';
  const above = listWrappedRows(rows, index, -1, isFree).map((row) => row.name);
  const below = listWrappedRows(rows, index, 1, isFree).map((row) => row.name);
  const names: string[] = [];
  for (let aboveCount = 0; aboveCount <= above.length; aboveCount += 1) {
    for (let belowCount = 0; belowCount <= below.length; belowCount += 1) {
      // A result without a name on its line never belongs to a name that starts below it.
      if (ownName === '' && aboveCount === 0) continue;
      const partsAbove = above.slice(0, aboveCount).reverse();
      names.push(joinNameParts([...partsAbove, ownName, ...below.slice(0, belowCount)]));
    }
  }
  return names.sort((first, second) => second.length - first.length).find(isLabValueName) ?? null;
}

/** Completes a name that the catalogue lacks with the lines that evidently continue it. */
export function completeUnknownName(
  rows: Row[],
  index: number,
  isFree: (row: Row) => boolean,
): string {
  const ownName = rows[index]?.name ?? '';
  const [rowBelow] = listWrappedRows(rows, index, 1, isFree);
  const isOpen = /\([^)]*$|-$|\s(?:de|del|of|der|im|en)$/i.test(ownName);
  const continues = rowBelow !== undefined && (isOpen || /^\p{Ll}/u.test(rowBelow.name));
  return continues ? joinNameParts([ownName, rowBelow.name]) : ownName;
}

/** Finds the line that names a result which stands beneath its name, as on a card. */
export function findNameRowAbove(
  rows: Row[],
  index: number,
  isFree: (row: Row) => boolean,
): number | null {
  let nearestIndex: number | null = null;
  for (let rowIndex = index - 1; rowIndex >= Math.max(0, index - 4); rowIndex -= 1) {
    const [row, rowBelow] = [rows[rowIndex], rows[rowIndex + 1]];
    if (!row || !rowBelow || !isFree(row) || !isWithinGap(row.line, rowBelow.line, MAX_STACK_GAP))
      break;
    if (row.name === '') continue;
    if (row.cells.some((cell) => isMeasurementCell(cell) && cell.kind === 'textResult')) break;
    if (findWrappedName(rows, rowIndex, isFree) !== null) return rowIndex;
    nearestIndex ??= rowIndex;
  }
  return nearestIndex;
}
