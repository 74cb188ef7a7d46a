import type { LabValue } from '@venula/catalogue';
import { convertValue, isAdultRule, type PrintedRange } from '@venula/domain';

/** Laboratories agree on the limits of common values within about this share. */
const MAX_BOUND_DEVIATION = 0.3;
/** A pH is logarithmic, so 8.0 is not near 7.45. */
const MAX_PH_DEVIATION = 0.02;

/** No laboratory's range lies this far outside all the catalogue's ranges for the same value. */
const MAX_RANGE_DISTANCE_FACTOR = 2.2;

/** Whether `range` lies so far from every adult range of `labValue` that it is for something else. */
export function contradictsCatalogueRange(labValue: LabValue, range: PrintedRange): boolean {
  const [low = null, high = null] = [range.low, range.high].map((bound) =>
    bound === null ? null : convertValue(bound, range.unit, labValue),
  );
  const adultRules = labValue.rangeRules.filter(isAdultRule);
  return (
    adultRules.length > 0 &&
    adultRules.every(
      (rule) =>
        (high !== null && rule.low !== null && high * MAX_RANGE_DISTANCE_FACTOR < rule.low) ||
        (low !== null && rule.high !== null && low > rule.high * MAX_RANGE_DISTANCE_FACTOR),
    )
  );
}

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
