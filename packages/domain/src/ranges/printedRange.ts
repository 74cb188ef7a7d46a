import type { LabValueDefinition } from '../labValueDefinition.ts';
import { hasOrderedBounds, type PrintedRange, type Range } from '../schemas/range.ts';
import type { Result } from '../schemas/result.ts';
import { areUnitsEquivalent } from '../units/compareUnits.ts';
import { convertPrintedRange } from '../units/convertResult.ts';
import { getVerdict, isAssessed, type RangeVerdict, type Verdict } from './verdict.ts';

export interface PrintedRangeDisagreement {
  printedVerdict: 'low' | 'in_range' | 'high';
  /** The printed range in the unit of the lab value, or null if it cannot serve as an override. */
  override: Range | null;
}

/** Judges the number that the laboratory printed, so that no conversion can move it over a bound. */
function getPrintedVerdict(
  result: Result,
  printedRange: PrintedRange,
  definition: LabValueDefinition,
): RangeVerdict {
  const { comparator, originalValue, originalUnit } = result;
  if (areUnitsEquivalent(result.unit, printedRange.unit)) return getVerdict(result, printedRange);
  if (originalValue !== null && areUnitsEquivalent(originalUnit ?? '', printedRange.unit)) {
    return getVerdict({ value: originalValue, comparator }, printedRange);
  }
  return getVerdict(result, convertPrintedRange(printedRange, definition));
}

/** Describes how the printed range of `result` disagrees with `verdict`, or returns null. */
export function findPrintedRangeDisagreement(
  result: Result,
  definition: LabValueDefinition,
  verdict: Verdict,
): PrintedRangeDisagreement | null {
  if (result.printedRange === null || verdict === 'unit_differs') return null;
  const printedVerdict = getPrintedVerdict(result, result.printedRange, definition);
  if (!isAssessed(printedVerdict) || printedVerdict === verdict) return null;

  const range = convertPrintedRange(result.printedRange, definition);
  const isValidOverride = range !== null && hasOrderedBounds(range);
  return { printedVerdict, override: isValidOverride ? range : null };
}
