import { findLabValue } from '@venula/catalogue';
import { formatUnit, type Language, type SummaryValue } from '@venula/domain';

/** Keeps a user's text on one line, so that it cannot start a heading or a list item. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns the name that the app shows beside the result. */
export function getValueLabel(value: SummaryValue, language: Language): string {
  const catalogueName = findLabValue(value.labValueId ?? '')?.shortNames[language];
  return collapseWhitespace(catalogueName ?? value.customName ?? value.labValueId ?? '');
}

export function appendUnit(numberText: string, unit: string): string {
  const unitText = collapseWhitespace(formatUnit(unit));
  if (unitText === '') return numberText;
  // Without the sign, "5.1 10⁹/L" reads as one number.
  const multiplicationSign = /^\d/.test(unitText) ? '×' : '';
  return `${numberText}\u00a0${multiplicationSign}${unitText}`;
}

/** Whether the user set the range of `value`, as an override or on a custom value. */
export function hasOwnRange({ range }: SummaryValue): boolean {
  return range !== null && range.origin !== 'catalogue';
}
