import type { LabValueDefinition } from '../labValueDefinition.ts';
import { removeFloatError } from '../numbers/decimals.ts';
import { areUnitsEquivalent, findScaleExponent } from './compareUnits.ts';

type UnitDefinition = Pick<LabValueDefinition, 'unit' | 'conversions'>;

/** Whether `unit` is the unit of `definition`. A factor of 1, as for sodium in mEq/L, is a spelling. */
export function isDefinitionUnit(unit: string, definition: UnitDefinition): boolean {
  return (
    areUnitsEquivalent(unit, definition.unit) ||
    definition.conversions.some(
      (conversion) =>
        conversion.factor === 1 &&
        conversion.offset === undefined &&
        areUnitsEquivalent(unit, conversion.unit),
    )
  );
}

/** Converts `value` from `unit` to the unit of `definition`, unrounded. Null if no factor exists. */
export function convertValue(
  value: number,
  unit: string,
  definition: UnitDefinition,
): number | null {
  if (isDefinitionUnit(unit, definition)) return value;
  const identity = { unit: definition.unit, factor: 1, offset: 0 };
  for (const { unit: sourceUnit, factor, offset = 0 } of [identity, ...definition.conversions]) {
    const exponent = findScaleExponent(unit, sourceUnit);
    if (exponent !== null) return removeFloatError(value * 10 ** exponent * factor + offset);
  }
  return null;
}
