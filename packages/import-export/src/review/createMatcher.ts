import { findLabValue, labValues, matchLabValue, type LabValueMatch } from '@venula/catalogue';
import type { ImportFormat, ImportRow, MatchHints } from '../parsedImport.ts';

export type Matcher = (row: ImportRow, hints: MatchHints) => LabValueMatch | null;

/** A code identifies a lab value better than its name does. */
function matchRow(row: ImportRow, hints: MatchHints, format: ImportFormat): LabValueMatch | null {
  const identifiedValue =
    findLabValue(hints.labValueId ?? '') ?? labValues.find(({ loinc }) => loinc === hints.loinc);
  if (identifiedValue) return { labValue: identifiedValue, isCertain: true };
  // In Venula's CSV, a row without an id is a custom value, whatever its name.
  if (format === 'venula_csv') return null;
  return matchLabValue({ name: row.rawName, unit: row.unit, specimen: hints.specimen });
}

/** Creates a matcher with a cache, because a file repeats a few names many times. */
export function createMatcher(format: ImportFormat): Matcher {
  const matches = new Map<string, LabValueMatch | null>();
  return (row, hints) => {
    const key = [row.rawName, row.unit, hints.labValueId, hints.loinc, hints.specimen].join('\n');
    if (!matches.has(key)) matches.set(key, matchRow(row, hints, format));
    return matches.get(key) ?? null;
  };
}
