import {
  areUnitsEquivalent,
  isKnownUnit,
  parseTypedNumber,
  splitComparator,
  type Comparator,
} from '@venula/domain';
import { NUMBER_PATTERN, readNumberCell } from './numberCells.ts';
import type { Cell } from './sourceRecord.ts';

const NOT_MEASURED = /^(?:[-–—.]*|n\/a|#n\/a|null|nan)$/i;
const LEADING_NUMBER = new RegExp(String.raw`^(${NUMBER_PATTERN})(e[-+]?\d{1,2}$)? ?(.*)$`, 'i');
/** A plus sign is no flag: "2+" is a dipstick grade. */
const TRAILING_FLAG = /(?: ?[*!↑↓]+|(?: |(?<=\d))\(?(?:H{1,2}|L{1,2}|[Hh]igh|[Ll]ow)\)?)$/;
const MAX_VALUE_TEXT_LENGTH = 80;

export interface ValueParts {
  comparator: Comparator | null;
  number: Cell;
  unit: string;
}

export function isNotMeasured(cell: Cell): boolean {
  return typeof cell === 'string' && NOT_MEASURED.test(cell);
}

/** Whether `text` is a known unit or has the form of one, such as "AU/mL". */
export function looksLikeUnit(text: string): boolean {
  if (!/[a-zµμ%‰]/i.test(text)) return false;
  return isKnownUnit(text) || /^[a-zµμ]{1,5}\/[dmµμu]?l$/i.test(text);
}

/** Returns a number where the spelling decides it, and otherwise `digits` for the file to decide. */
function readLeadingNumber(digits: string, exponent: string | undefined, suffix: string): Cell {
  if (exponent !== undefined) return Number(digits.replace(',', '.') + exponent);
  // A percentage has no thousands separator. From a workbook it has a point in every language.
  return suffix === '%' ? (parseTypedNumber(digits) ?? digits) : digits;
}

/**
 * Splits a result such as "< 0,5 mg/l" or "5.4 H". A unit in the cell overrides a different
 * `columnUnit`. Returns null for anything else, such as "negative", "1:160" or "2-5".
 */
export function splitValueCell(cell: Cell, columnUnit: string): ValueParts | null {
  if (typeof cell === 'number') return { comparator: null, number: cell, unit: columnUnit };
  if (cell.length > MAX_VALUE_TEXT_LENGTH) return null;
  const { comparator, numberText } = splitComparator(cell.replace(TRAILING_FLAG, ''));
  const match = LEADING_NUMBER.exec(numberText.replace(/^–(?=\d)/, '-'));
  if (match === null) return null;

  const [, digits = '', exponent, suffix = ''] = match;
  const number = readLeadingNumber(digits, exponent, suffix);
  const repeatsUnit = columnUnit !== '' && areUnitsEquivalent(suffix, columnUnit);
  if (suffix === '' || repeatsUnit) return { comparator, number, unit: columnUnit };
  // "5k" and "2 Mio" are multiples of the column's unit, not results in a unit of their own.
  const isUnit = looksLikeUnit(suffix) && (columnUnit === '' || /[/%]/.test(suffix));
  return isUnit ? { comparator, number, unit: suffix } : null;
}

export function isResultNumber(cell: Cell): boolean {
  const parts = splitValueCell(cell, '');
  return parts !== null && readNumberCell(parts.number, '.') !== null;
}
