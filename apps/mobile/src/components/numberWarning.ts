import { findLabValue, isPlausibleValue } from '@venula/catalogue';
import { getNumberReadings, splitComparator, type Quantity } from '@venula/domain';
import { quantityTextSchema } from '../design-system';

export type NumberWarning =
  | { code: 'implausible_value' }
  /** The text, such as "6.400", was read as `value` but may be the whole number `grouped`. */
  | { code: 'ambiguous_number'; value: number; grouped: Quantity };

/** Returns the reason to check a typed `text`, or null. A custom value has no plausibility limits. */
export function findNumberWarning(
  { text, unit }: { text: string; unit: string },
  labValueId: string,
): NumberWarning | null {
  const quantity = quantityTextSchema.safeParse(text).data;
  if (!quantity) return null;

  const labValue = findLabValue(labValueId);
  function isPlausible(value: number): boolean {
    return labValue === null || isPlausibleValue(labValue, value, unit);
  }

  const { value, comparator } = quantity;
  const readings = getNumberReadings(splitComparator(text).numberText);
  const groupedValue = readings.find((reading) => reading !== value);
  if (groupedValue !== undefined && isPlausible(groupedValue)) {
    return { code: 'ambiguous_number', value, grouped: { value: groupedValue, comparator } };
  }
  return isPlausible(value) ? null : { code: 'implausible_value' };
}
