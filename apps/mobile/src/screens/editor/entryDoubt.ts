import { findLabValue, isPlausibleValue } from '@venula/catalogue';
import { formatNumber, getNumberReadings, splitComparator, type Quantity } from '@venula/domain';
import type { Localization } from '../../i18n';
import { getEntryLabValueId, isEntryUntouched, readEntry, type ValueEntry } from './valueEntry';

export type EntryDoubt =
  | { kind: 'implausible' }
  /** The text, such as "6.400", was read as `value` but may be the whole number `grouped`. */
  | { kind: 'digitGroup'; value: number; grouped: Quantity };

/** Returns the reason to ask about a typed number, or null. An untouched entry gives none. */
export function findEntryDoubt(entry: ValueEntry): EntryDoubt | null {
  const result = readEntry(entry);
  if (result === null || isEntryUntouched(entry)) return null;

  const labValue = findLabValue(getEntryLabValueId(entry));
  function isPlausible(value: number): boolean {
    return labValue === null || isPlausibleValue(labValue, value, entry.unit);
  }

  const { value, comparator } = result;
  const readings = getNumberReadings(splitComparator(entry.text).numberText);
  const groupedValue = readings.find((reading) => reading !== value);
  if (groupedValue !== undefined && isPlausible(groupedValue)) {
    return { kind: 'digitGroup', value, grouped: { value: groupedValue, comparator } };
  }
  return isPlausible(value) ? null : { kind: 'implausible' };
}

export function describeDoubt(doubt: EntryDoubt, { t, language }: Localization): string {
  if (doubt.kind === 'implausible') return t('editor.doubt.implausible');
  return t('editor.doubt.digitGroup', {
    decimal: formatNumber(doubt.value, language),
    grouped: formatNumber(doubt.grouped.value, language),
  });
}
