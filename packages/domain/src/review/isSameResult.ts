import type { LabValueDefinition } from '../labValueDefinition.ts';
import type { Range } from '../schemas/range.ts';
import { areUnitsEquivalent } from '../units/compareUnits.ts';
import { convertResult } from '../units/convertResult.ts';
import { isDefinitionUnit } from '../units/convertUnit.ts';
import type { ReviewedResult } from './review.ts';

/** Returns `result` as it was before a conversion. */
export function getOriginalResult(result: ReviewedResult): ReviewedResult {
  return {
    ...result,
    value: result.originalValue ?? result.value,
    unit: result.originalUnit ?? result.unit,
    originalValue: null,
    originalUnit: null,
  };
}

/** Whether both have the same comparator, number and unit, before or after a conversion. */
export function isSameResult(
  first: ReviewedResult,
  second: ReviewedResult,
  definition: LabValueDefinition,
  range: Range | null,
): boolean {
  if (first.comparator !== second.comparator) return false;

  // The originals decide where they can, because rounding may make two different numbers equal.
  const firstOriginal = getOriginalResult(first);
  const secondOriginal = getOriginalResult(second);
  if (areUnitsEquivalent(firstOriginal.unit, secondOriginal.unit)) {
    return firstOriginal.value === secondOriginal.value;
  }

  const firstConverted = convertResult(first, definition, range) ?? first;
  const secondConverted = convertResult(second, definition, range) ?? second;
  return (
    firstConverted.value === secondConverted.value &&
    isDefinitionUnit(firstConverted.unit, definition) &&
    isDefinitionUnit(secondConverted.unit, definition)
  );
}
