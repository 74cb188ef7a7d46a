import {
  getNumberReadings,
  hasOrderedBounds,
  parseNumber,
  type Comparator,
  type DecimalSeparator,
  type Range,
} from '@venula/domain';
import {
  ABOVE,
  AT_LEAST,
  BELOW,
  RANGE_CONNECTOR,
  SIGNED_NUMBER,
  UP_TO,
} from '../cells/numberPatterns.ts';
import { findMinimum } from '../statistics.ts';

const STARTS_BELOW = new RegExp(`^(?:${BELOW}|${UP_TO})`, 'iu');
const STARTS_ABOVE = new RegExp(`^(?:${ABOVE}|${AT_LEAST})`, 'iu');
const INCLUSIVE = /[=≤≥]|igual|equal|gleich/i;
const BOUND_PAIR = new RegExp(
  `(${SIGNED_NUMBER})${RANGE_CONNECTOR}(?:< ?)?(${SIGNED_NUMBER})`,
  'iu',
);

/** Splits the text of a number cell: "menor de 0,5" gives `<` and "0,5". */
export function splitPrintedNumber(text: string): {
  comparator: Comparator | null;
  numberText: string;
} {
  const numberText = /[-+]?(?:\d|(?<!\p{L})[.,]\d)[\d.,'’ ]*/u.exec(text)?.[0].trim() ?? '';
  const isInclusive = INCLUSIVE.test(text);
  if (STARTS_BELOW.test(text)) return { comparator: isInclusive ? '<=' : '<', numberText };
  if (STARTS_ABOVE.test(text)) return { comparator: isInclusive ? '>=' : '>', numberText };
  return { comparator: null, numberText };
}

function parseBounds(text: string, separator: DecimalSeparator): Range | null {
  const [, lowText, highText] = BOUND_PAIR.exec(text) ?? [];
  if (lowText !== undefined && highText !== undefined) {
    const range = { low: parseNumber(lowText, separator), high: parseNumber(highText, separator) };
    return range.low !== null && range.high !== null && hasOrderedBounds(range) ? range : null;
  }
  const { comparator, numberText } = splitPrintedNumber(
    text.replace(/^[([] ?/, '').replace(/^- /, '<'),
  );
  const limit = parseNumber(numberText, separator);
  if (comparator === null || limit === null) return null;
  return comparator.startsWith('<') ? { low: null, high: limit } : { low: limit, high: null };
}

/** Returns by what factor `value` lies outside `range`, or 1 if it lies within. */
export function getExcessFactor(value: number, { low, high }: Range): number {
  if (high !== null && high > 0 && value > high) return value / high;
  return low !== null && value > 0 && value < low ? low / value : 1;
}

/** Parses a range. Of two readings, as in "4.000 - 10.000", it takes the one nearer to `value`. */
export function parsePrintedRange(
  text: string,
  value: number,
  separator: DecimalSeparator | null,
): Range | null {
  const separators: DecimalSeparator[] = separator === '.' ? ['.', ','] : [',', '.'];
  const readings = separators
    .map((other) => parseBounds(text, other))
    .filter((range) => range !== null);
  const nearestReading = findMinimum(readings, (range) => {
    const bound = Math.abs(range.high ?? range.low ?? 0);
    return value > 0 && bound > 0 ? Math.abs(Math.log(bound / value)) : 0;
  });
  return nearestReading ?? null;
}

/**
 * Parses the digits of a result. "1.020" has two readings a factor of 1000 apart: the one that is
 * physiologically possible holds, else the one in the document's format.
 */
export function parsePrintedValue(
  numberText: string,
  separator: DecimalSeparator | null,
  isPlausible: (value: number) => boolean,
): { value: number; isAmbiguous: boolean } | null {
  const readings = getNumberReadings(numberText);
  const plausibleReadings = readings.filter(isPlausible);
  const [firstReading] = plausibleReadings.length > 0 ? plausibleReadings : readings;
  if (firstReading === undefined) return null;
  if (readings.length === 1 || plausibleReadings.length === 1)
    return { value: firstReading, isAmbiguous: false };
  const value = parseNumber(numberText, separator);
  return { value: value ?? firstReading, isAmbiguous: value === null };
}
