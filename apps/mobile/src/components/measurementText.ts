import {
  formatChange,
  formatQuantity,
  formatRange,
  formatResultValue,
  formatUnit,
  type Change,
  type EffectiveRange,
  type LabValueDefinition,
  type Language,
  type Measurement,
  type Result,
} from '@venula/domain';
import type { Localization } from '../i18n';

export type DisplayedResult = Pick<
  Result,
  'value' | 'unit' | 'comparator' | 'originalValue' | 'originalUnit'
>;

/** Formats a unit that follows a number, so that "1 ×10⁹/L" does not read as two numbers. */
export function formatUnitSuffix(unit: string): string {
  return formatUnit(unit).replace(/^10/, '×10');
}

/** Formats a unit that a sentence names, where a dimensionless unit cannot be omitted. */
export function formatUnitName(unit: string): string {
  return formatUnit(unit) || unit;
}

/** A dimensionless unit adds nothing. */
export function appendUnit(text: string, unit: string): string {
  return `${text} ${formatUnitSuffix(unit)}`.trimEnd();
}

/** Formats the comparator and the number. `definition` is null for a result without a match. */
export function formatValue(
  result: DisplayedResult,
  definition: LabValueDefinition | null,
  language: Language,
): string {
  if (definition === null) return formatQuantity(result, language);
  return formatResultValue(result, definition, language);
}

/** Formats the comparator, the number and the unit. */
export function formatResult(
  result: DisplayedResult,
  definition: LabValueDefinition | null,
  language: Language,
): string {
  return appendUnit(formatValue(result, definition, language), result.unit);
}

/** Returns the label "11 ng/mL, Low, 18 Nov 2026". Voice control needs the visible text in this order. */
export function describeMeasurement(
  { result, definition, verdict, draw }: Measurement,
  { t, language, formatDate }: Localization,
): string {
  return [
    formatResult(result, definition, language),
    t(`common.verdict.${verdict}`),
    formatDate(draw.date, 'medium'),
  ].join(', ');
}

/** Returns "Converted from 75 nmol/L", or null if `result` was not converted. */
export function describeOriginal(
  { originalValue, originalUnit, comparator }: DisplayedResult,
  { t, language }: Localization,
): string | null {
  if (originalValue === null || originalUnit === null) return null;
  const numberText = formatQuantity({ value: originalValue, comparator }, language);
  return t('result.original', { quantity: appendUnit(numberText, originalUnit) });
}

/** Returns "Range 15–150", or for an override "Your own range 30–200", followed by any `unit`. */
export function describeRange(
  range: EffectiveRange,
  { t, language }: Localization,
  unit = '',
): string {
  const key = range.origin === 'override' ? 'result.ownRange' : 'result.range';
  return t(key, { range: appendUnit(formatRange(range, language), unit) });
}

/** Returns "−2 since May 2022". */
export function describeChange(
  { difference, previous }: Change,
  { t, language, formatDate }: Localization,
): string {
  return t('result.change', {
    change: formatChange(difference, language),
    date: formatDate(previous.draw.date, 'monthYear'),
  });
}
