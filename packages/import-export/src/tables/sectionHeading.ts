import { findLabValuesByName } from '@venula/catalogue';
import { isResultNumber } from '../records/valueCells.ts';
import type { Row } from './sheet.ts';

/** Returns the text of a row that only opens a section, such as "Urine", or null. */
export function findSectionHeading(row: Row): string | null {
  const [cell, secondCell] = row.filter((cell) => cell !== '');
  if (typeof cell !== 'string' || secondCell !== undefined || isResultNumber(cell)) return null;
  // A lab value that was never measured also stands alone in its row.
  return findLabValuesByName(cell).length > 0 ? null : cell;
}
