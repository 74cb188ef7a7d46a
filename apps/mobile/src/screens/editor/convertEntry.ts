import { convertResult, findEffectiveRange, type Language, type RangeInputs } from '@venula/domain';
import { findEntryWarning } from './entryWarning';
import { createEntry, readEntry, type ValueEntry } from './valueEntry';

/**
 * Returns `entry` in the unit of its lab value, or null if there is nothing to convert. A number
 * with a warning is not converted, because the converted entry would lose the warning.
 */
export function convertEntry(
  entry: ValueEntry,
  rangeInputs: RangeInputs | null,
  language: Language,
): ValueEntry | null {
  const result = readEntry(entry);
  if (result === null || rangeInputs === null || findEntryWarning(entry) !== null) return null;
  const convertedResult = convertResult(
    result,
    rangeInputs.definition,
    findEffectiveRange(rangeInputs),
  );
  return convertedResult && createEntry(convertedResult, language);
}
