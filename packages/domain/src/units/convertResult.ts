import type { LabValueDefinition } from '../labValueDefinition.ts';
import { MAX_DECIMALS, roundToDecimals } from '../numbers/decimals.ts';
import type { Quantity } from '../numbers/parseNumber.ts';
import { getVerdict } from '../ranges/verdict.ts';
import type { PrintedRange, Range } from '../schemas/range.ts';
import type { Result } from '../schemas/result.ts';
import { findScaleExponent } from './compareUnits.ts';
import { convertValue, isDefinitionUnit } from './convertUnit.ts';

/** Rounding to two significant digits moves a number by up to 5 %; one digit would move it more. */
const MAX_RELATIVE_ROUNDING_ERROR = 0.05;

type ConvertibleResult = Pick<
  Result,
  'value' | 'unit' | 'comparator' | 'originalValue' | 'originalUnit'
>;

/** Rounds to `minDecimals` places, or to as many more as keep the magnitude and the verdict. */
function roundQuantity(exact: Quantity, minDecimals: number, range: Range | null): number {
  const exactVerdict = getVerdict(exact, range);
  for (let decimals = minDecimals; decimals <= MAX_DECIMALS; decimals += 1) {
    const value = roundToDecimals(exact.value, decimals);
    const error = Math.abs(value - exact.value);
    const keepsMagnitude = error <= Math.abs(exact.value) * MAX_RELATIVE_ROUNDING_ERROR;
    if (keepsMagnitude && getVerdict({ ...exact, value }, range) === exactVerdict) return value;
  }
  return exact.value;
}

function convertQuantity(
  quantity: Quantity & { unit: string },
  definition: LabValueDefinition,
  range: Range | null,
): number | null {
  const value = convertValue(quantity.value, quantity.unit, definition);
  if (value === null) return null;
  const keepsDigits =
    isDefinitionUnit(quantity.unit, definition) ||
    findScaleExponent(quantity.unit, definition.unit) !== null;
  if (keepsDigits) return value;
  return roundQuantity({ value, comparator: quantity.comparator }, definition.decimals, range);
}

/**
 * Returns `result` in the unit of `definition`, with the entered number and unit kept as its
 * original. Returns null if it is in that unit already or no exact conversion exists. Rounding
 * never changes the verdict against `range`.
 */
export function convertResult<Convertible extends ConvertibleResult>(
  result: Convertible,
  definition: LabValueDefinition,
  range: Range | null,
): Convertible | null {
  if (isDefinitionUnit(result.unit, definition)) return null;
  const value = convertQuantity(result, definition, range);
  if (value === null) return null;
  return {
    ...result,
    value,
    unit: definition.unit,
    originalValue: result.originalValue ?? result.value,
    originalUnit: result.originalUnit ?? result.unit,
  };
}

/** Returns `printedRange` in the unit of `definition`, or null if no exact conversion exists. */
export function convertPrintedRange(
  { low, high, unit }: PrintedRange,
  definition: LabValueDefinition,
): Range | null {
  if (convertValue(1, unit, definition) === null) return null;
  function convertBound(value: number | null): number | null {
    if (value === null) return null;
    return convertQuantity({ value, unit, comparator: null }, definition, null);
  }
  return { low: convertBound(low), high: convertBound(high) };
}
