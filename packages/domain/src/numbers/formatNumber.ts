import type { Comparator, Language } from '../schemas/common.ts';
import type { Range } from '../schemas/range.ts';
import { countDecimals } from './decimals.ts';
import type { Quantity } from './parseNumber.ts';

const DECIMAL_SEPARATORS: Record<Language, string> = { de: ',', en: '.', es: ',' };
const NO_BREAK_SPACE = '\u00a0';
const MIN_GROUPED_VALUE = 10_000;

export const COMPARATOR_SYMBOLS: Record<Comparator, string> = {
  '<': '<',
  '<=': '≤',
  '>': '>',
  '>=': '≥',
};

/** Formats `value` for a number field: no digit groups, so that `parseTypedNumber` reads it back. */
export function formatTypedNumber(value: number, language: Language, minDecimals = 0): string {
  const decimals = Math.max(countDecimals(value), minDecimals);
  return value.toFixed(decimals).replace('.', DECIMAL_SEPARATORS[language]);
}

/**
 * Formats `value` without rounding it. Digits are grouped with spaces, because a reader used to
 * another language would take "6.400" or "6,400" for a fraction.
 */
export function formatNumber(value: number, language: Language, minDecimals = 0): string {
  const text = formatTypedNumber(value, language, minDecimals).replace('-', '−');
  if (Math.abs(value) < MIN_GROUPED_VALUE) return text;
  return text.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE));
}

function formatComparator({ comparator }: Quantity): string {
  return comparator === null ? '' : COMPARATOR_SYMBOLS[comparator];
}

export function formatQuantity(quantity: Quantity, language: Language, minDecimals = 0): string {
  return formatComparator(quantity) + formatNumber(quantity.value, language, minDecimals);
}

/** Formats `quantity` for a number field, as `formatTypedNumber` does. */
export function formatTypedQuantity(quantity: Quantity, language: Language): string {
  return formatComparator(quantity) + formatTypedNumber(quantity.value, language);
}

/** Formats a difference with its sign: "+1.2", "−0.4" or "±0". */
export function formatChange(difference: number, language: Language): string {
  if (difference === 0) return '±0';
  return (difference > 0 ? '+' : '') + formatNumber(difference, language);
}

/** Formats "15–150", "≤ 5" or "≥ 60". A range without bounds gives an empty text. */
export function formatRange({ low, high }: Range, language: Language): string {
  if (low === null) return high === null ? '' : `≤${NO_BREAK_SPACE}${formatNumber(high, language)}`;
  if (high === null) return `≥${NO_BREAK_SPACE}${formatNumber(low, language)}`;
  const dash = low < 0 ? ' … ' : '–';
  return formatNumber(low, language) + dash + formatNumber(high, language);
}
