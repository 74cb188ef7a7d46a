import { parseUnit } from './parseUnit.ts';

/**
 * Returns `n` such that one `fromUnit` is `10^n` of `toUnit`. Returns null if the dimensions
 * differ, or if the readings of an ambiguous spelling disagree and none of them is `toUnit`.
 */
export function findScaleExponent(fromUnit: string, toUnit: string): number | null {
  const exponents = new Set<number>();
  for (const from of parseUnit(fromUnit)) {
    for (const to of parseUnit(toUnit)) {
      if (from.dimension === to.dimension) exponents.add(from.exponent - to.exponent);
    }
  }
  if (exponents.has(0)) return 0;
  const [exponent = null] = exponents;
  return exponents.size === 1 ? exponent : null;
}

/** Whether both are spellings of one unit, under any reading of an ambiguous spelling. */
export function areUnitsEquivalent(firstUnit: string, secondUnit: string): boolean {
  return firstUnit === secondUnit || findScaleExponent(firstUnit, secondUnit) === 0;
}

export function isDimensionless(unit: string): boolean {
  return areUnitsEquivalent(unit, '');
}
