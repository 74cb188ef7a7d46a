import { isLabValueName } from '@venula/catalogue';
import type { Cell, Line } from './cell.ts';

export function isNameCell(cell: Cell): boolean {
  return cell.kind === 'text' && isLabValueName(cell.text);
}

/** Whether `line` looks like a row of results, before its columns are known. */
export function isResultLine({ cells }: Line): boolean {
  if (!cells.some((cell) => cell.kind === 'number')) return false;
  return cells.some((cell) => cell.kind === 'unit' || isNameCell(cell));
}
