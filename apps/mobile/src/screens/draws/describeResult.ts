import {
  findPrintedRangeDisagreement,
  formatQuantity,
  formatRange,
  formatUnit,
  type Measurement,
  type Range,
  type Result,
} from '@venula/domain';
import type { Localization } from '../../i18n';

type TextLocalization = Pick<Localization, 't' | 'language'>;

/** Formats a unit that follows a number, so that "1 ×10⁹/L" does not read as two numbers. */
export function formatUnitSuffix(unit: string): string {
  return formatUnit(unit).replace(/^10/, '×10');
}

/** A dimensionless unit adds nothing. */
export function appendUnit(text: string, unit: string): string {
  return `${text} ${formatUnitSuffix(unit)}`.trimEnd();
}

/** Words the number and unit that a converted result had before, or returns null. */
export function describeOriginal(
  {
    originalValue,
    originalUnit,
    comparator,
  }: Pick<Result, 'originalValue' | 'originalUnit' | 'comparator'>,
  { t, language }: TextLocalization,
): string | null {
  if (originalValue === null || originalUnit === null) return null;
  const numberText = formatQuantity({ value: originalValue, comparator }, language);
  return t('draws.result.original', { quantity: appendUnit(numberText, originalUnit) });
}

interface PrintedRangeDescription {
  text: string;
  /** Whether the printed range gives another verdict. `text` then says which. */
  isDisagreeing: boolean;
  /** The range to offer as the user's own. A custom value has no override. */
  override: Range | null;
}

export function describePrintedRange(
  { result, definition, verdict }: Measurement,
  { t, language }: TextLocalization,
): PrintedRangeDescription | null {
  const { printedRange } = result;
  if (printedRange === null) return null;
  const range = appendUnit(formatRange(printedRange, language), printedRange.unit);
  const disagreement = findPrintedRangeDisagreement(result, definition, verdict);
  if (disagreement === null) {
    return {
      text: t('draws.result.printedRange', { range }),
      isDisagreeing: false,
      override: null,
    };
  }
  return {
    text: t(`draws.result.printedVerdict.${disagreement.printedVerdict}`, { range }),
    isDisagreeing: true,
    override: result.labValueId === null ? null : disagreement.override,
  };
}

/** Words the effective range in the unit of the lab value, or returns null without one. */
export function describeRange(
  { range, definition }: Measurement,
  { t, language }: TextLocalization,
): string | null {
  if (range === null) return null;
  const key = range.origin === 'override' ? 'draws.result.ownRange' : 'draws.result.range';
  return t(key, { range: appendUnit(formatRange(range, language), definition.unit) });
}
