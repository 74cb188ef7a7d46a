import { isLabValueName } from '@venula/catalogue';
import type { Cell, Line } from './cell.ts';
import { isRangeLabel } from './vocabulary.ts';

/** Longer text that names no lab value is a sentence. */
const MAX_LABEL_LENGTH = 40;

/** Most stages ask about the same cells, and a lookup tries many spellings. */
const nameFlags = new WeakMap<Cell, boolean>();

export function isNameCell(cell: Cell): boolean {
  if (cell.kind !== 'text') return false;
  const isName = nameFlags.get(cell) ?? isLabValueName(cell.text);
  nameFlags.set(cell, isName);
  return isName;
}

/** Whether `line` looks like a row of results, before its columns are known. */
export function isResultLine({ cells }: Line): boolean {
  if (!cells.some((cell) => cell.kind === 'number')) return false;
  return cells.some((cell) => cell.kind === 'unit' || isNameCell(cell));
}

/** Whether `line` is a row of results, or the range of a result that spans several lines. */
export function hasResultPart(line: Line): boolean {
  const kinds = new Set(line.cells.map((cell) => cell.kind));
  const hasLongText = line.cells.some(
    (cell) => cell.text.length > MAX_LABEL_LENGTH && !isNameCell(cell),
  );
  const isRange =
    kinds.has('range') && (kinds.has('unit') || line.cells.some((cell) => isRangeLabel(cell.text)));
  return isRange || (isResultLine(line) && (!hasLongText || kinds.has('range')));
}
