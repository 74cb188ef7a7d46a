import { convertValue, findRangeRule, type Range, type Sex } from '@venula/domain';
import { labValues } from './data.ts';
import type { LabValue } from './schema.ts';

const labValuesById = new Map(labValues.map((labValue) => [labValue.id, labValue]));

export function findLabValue(labValueId: string): LabValue | null {
  return labValuesById.get(labValueId) ?? null;
}

/** Returns the shipped range for `sex` at `ageYears` (fractional), or null if none applies. */
export function findDefaultRange(labValueId: string, sex: Sex, ageYears: number): Range | null {
  const rule = findRangeRule(findLabValue(labValueId)?.rangeRules ?? [], { sex, ageYears });
  return rule && { low: rule.low, high: rule.high };
}

/** Converts `value` from `unit`, unrounded. Returns null if no exact conversion exists. */
export function convertToCatalogueUnit(
  labValueId: string,
  value: number,
  unit: string,
): number | null {
  const labValue = findLabValue(labValueId);
  return labValue && convertValue(value, unit, labValue);
}

/** Whether `value` in `unit` is physiologically possible. An inconvertible unit counts as possible. */
export function isPlausibleValue(labValue: LabValue, value: number, unit: string): boolean {
  const convertedValue = convertValue(value, unit, labValue);
  const { low, high } = labValue.plausibleRange;
  return convertedValue === null || (low <= convertedValue && convertedValue <= high);
}
