import type { LabValue } from '@venula/catalogue';
import { convertValue, type PrintedRange } from '@venula/domain';

/** Laboratories agree on the limits of common values within about this share. */
const MAX_BOUND_DEVIATION = 0.3;
/** A pH is logarithmic, so 8.0 is not near 7.45. */
const MAX_PH_DEVIATION = 0.02;

/** Whether `range` is close to a reference range that the catalogue has for `labValue`. */
export function resemblesCatalogueRange(labValue: LabValue, range: PrintedRange): boolean {
  const maxDeviation = labValue.id === 'blood-ph' ? MAX_PH_DEVIATION : MAX_BOUND_DEVIATION;
  function isNear(printedBound: number | null, ruleBound: number | null): boolean {
    if (printedBound === null || printedBound === 0 || ruleBound === null) return true;
    const bound = convertValue(printedBound, range.unit, labValue);
    return bound !== null && Math.abs(bound - ruleBound) <= maxDeviation * Math.abs(ruleBound);
  }
  return labValue.rangeRules.some(
    (rule) =>
      (range.high === null) === (rule.high === null) &&
      isNear(range.low, rule.low) &&
      isNear(range.high, rule.high),
  );
}
