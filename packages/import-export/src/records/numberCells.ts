import {
  getNumberReadings,
  inferDecimalSeparator,
  MAX_ABSOLUTE_VALUE,
  parseNumber,
  type DecimalSeparator,
} from '@venula/domain';
import { ImportFileError } from '../ImportFileError.ts';
import type { Cell } from './sourceRecord.ts';

/** The source of a pattern for a number with any separators. `parseNumber` validates it. */
export const NUMBER_PATTERN = String.raw`[-+−]?[.,]?\d+(?:[.,'’]\d+| \d{3}(?!\d))*`;

/** Returns the separator that all decisive numbers in `cells` use, `mixed`, or null without any. */
export function findSeparatorEvidence(cells: Cell[]): DecimalSeparator | 'mixed' | null {
  let evidence: DecimalSeparator | null = null;
  for (const cell of new Set(cells)) {
    const separator = typeof cell === 'string' ? inferDecimalSeparator([cell]) : null;
    if (separator === null) continue;
    if (evidence !== null && evidence !== separator) return 'mixed';
    evidence = separator;
  }
  return evidence;
}

/** Returns null for a cell that is no number, or has two readings while `separator` is null. */
export function readNumberCell(cell: Cell, separator: DecimalSeparator | null): number | null {
  if (typeof cell === 'string') return parseNumber(cell, separator);
  return Math.abs(cell) <= MAX_ABSOLUTE_VALUE ? cell : null;
}

/** Throws for a number such as "6.400", which only a known decimal separator decides. */
export function assertUnambiguousNumber(cell: Cell): void {
  if (typeof cell === 'number') return;
  const [withPoint, withComma] = getNumberReadings(cell);
  if (withPoint === undefined || withComma === undefined) return;
  throw new ImportFileError(
    'ambiguous_decimal_separator',
    'A separator can be a decimal or a thousands separator. Pass options.decimalSeparator',
    { option: 'decimalSeparator', text: cell, readings: { '.': withPoint, ',': withComma } },
  );
}
