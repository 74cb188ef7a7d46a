import { isDimensionless } from './compareUnits.ts';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Formats a unit for display: "10^9/L" becomes "10⁹/L", and a dimensionless unit is omitted. */
export function formatUnit(unit: string): string {
  if (isDimensionless(unit)) return '';
  return unit.replace(/\^(\d+)/g, (_power, digits: string) =>
    digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit))),
  );
}
