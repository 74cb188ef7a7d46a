import {
  findLabValue,
  isLabValueName,
  labValues,
  matchLabValue,
  type LabValueMatch,
} from '@venula/catalogue';
import type { ImportFormat, ImportRow, MatchHints } from '../parsedImport.ts';

/** A similarity search takes about 1 ms, and a file can hold 50,000 distinct names. */
export const MAX_SIMILARITY_SEARCH_COUNT = 300;

export type Matcher = (row: ImportRow, hints: MatchHints) => LabValueMatch | null;

function findLabValueByCode({ labValueId = '', loinc }: MatchHints): LabValueMatch | null {
  const labValue = findLabValue(labValueId) ?? labValues.find((other) => other.loinc === loinc);
  return labValue ? { labValue, isCertain: true } : null;
}

/** Creates a matcher with a cache, because a file repeats a few names many times. */
export function createMatcher(format: ImportFormat): Matcher {
  const matches = new Map<string, LabValueMatch | null>();
  let unknownNameCount = 0;

  function matchName({ rawName, unit }: ImportRow, hints: MatchHints): LabValueMatch | null {
    // In Venula's CSV, a row without an id is a custom value, whatever its name.
    if (format === 'venula_csv') return null;
    if (!isLabValueName(rawName)) {
      unknownNameCount += 1;
      if (unknownNameCount > MAX_SIMILARITY_SEARCH_COUNT) return null;
    }
    return matchLabValue({ name: rawName, unit, specimen: hints.specimen });
  }

  return (row, hints) => {
    const key = [row.rawName, row.unit, hints.labValueId, hints.loinc, hints.specimen].join('\n');
    if (!matches.has(key)) matches.set(key, findLabValueByCode(hints) ?? matchName(row, hints));
    return matches.get(key) ?? null;
  };
}
