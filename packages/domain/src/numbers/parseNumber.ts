import { MAX_ABSOLUTE_VALUE, type Comparator } from '../schemas/common.ts';

export type DecimalSeparator = ',' | '.';

/** A number, or a limit on it such as `<0.01`. */
export interface Quantity {
  value: number;
  comparator: Comparator | null;
}

/** The integer part is plain digits, or groups of three after a first group without a leading 0. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ',': /^([-+]?)(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
  '.': /^([-+]?)(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
};

const COMPARATORS: Record<string, Comparator> = {
  '<': '<',
  '<=': '<=',
  '=<': '<=',
  '≤': '<=',
  '>': '>',
  '>=': '>=',
  '=>': '>=',
  '≥': '>=',
};

function parseWithSeparator(text: string, separator: DecimalSeparator): number | null {
  const match = NUMBER_PATTERNS[separator].exec(text.trim().replace('−', '-'));
  if (match === null) return null;
  const [, sign = '', integerPart = '', fractionDigits = ''] = match;
  if (integerPart === '' && fractionDigits === '') return null;
  const value = Number(`${sign}0${integerPart.replace(/\D/g, '')}.${fractionDigits}`);
  if (Math.abs(value) > MAX_ABSOLUTE_VALUE) return null;
  return value === 0 ? 0 : value;
}

/** Returns the distinct numbers that `text` can denote: none, one, or two for a text like "6.400". */
export function getNumberReadings(text: string): number[] {
  const readings = [parseWithSeparator(text, '.'), parseWithSeparator(text, ',')];
  return [...new Set(readings)].filter((reading) => reading !== null);
}

/**
 * Parses a number from a document. `separator` is the document's decimal separator and decides
 * only between two readings; if it is null, such a text gives null.
 */
export function parseNumber(text: string, separator: DecimalSeparator | null): number | null {
  const readings = getNumberReadings(text);
  if (readings.length < 2) return readings[0] ?? null;
  return separator === null ? null : parseWithSeparator(text, separator);
}

/** Returns the decimal separator that most unambiguous numbers in `texts` use, or null on a tie. */
export function inferDecimalSeparator(texts: string[]): DecimalSeparator | null {
  let commaLead = 0;
  for (const text of texts) {
    if (parseWithSeparator(text, ',') !== null) commaLead += 1;
    if (parseWithSeparator(text, '.') !== null) commaLead -= 1;
  }
  if (commaLead === 0) return null;
  return commaLead > 0 ? ',' : '.';
}

/** Splits a leading comparator from `text`: "< 0,5" gives `<` and "0,5". */
export function splitComparator(text: string): {
  comparator: Comparator | null;
  numberText: string;
} {
  const trimmedText = text.trim();
  const symbol = /^(?:[<>]=?|=[<>]|[≤≥])/.exec(trimmedText)?.[0] ?? '';
  return {
    comparator: COMPARATORS[symbol] ?? null,
    numberText: trimmedText.slice(symbol.length).trim(),
  };
}

/** Parses a number with an optional comparator, as `parseNumber` does. */
export function parseQuantity(text: string, separator: DecimalSeparator | null): Quantity | null {
  const { comparator, numberText } = splitComparator(text);
  const value = parseNumber(numberText, separator);
  return value === null ? null : { value, comparator };
}

/** Parses the text of a number field, where a comma or a point is always the decimal separator. */
export function parseTypedNumber(text: string): number | null {
  const decimalText = text.trim().replace(',', '.').replace(/\.$/, '');
  return /^[-−]?\d*(\.\d+)?$/.test(decimalText) ? parseWithSeparator(decimalText, '.') : null;
}
