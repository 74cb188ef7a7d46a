import { distance } from 'fastest-levenshtein';
import { getNameIndex, splitName } from '../nameIndex.ts';
import type { LabValue } from '../schema.ts';

/** Words for the specimen, the method or the kind of count, which leave the analyte the same. */
const NEUTRAL_WORDS = new Set(
  splitName(
    `serum plasma suero serico serica edta vollblut level levels im in en
     eclia clia cmia cia elisa eia hplc ise ifcc jaffe enzymatisch enzymatic enzimatico
     photometrisch turbidimetrisch nephelometrisch berechnet calculated calc calculado
     quantitativ quantitative cuantitativo automated auto maschinell`,
  ),
);
const SPECIMEN_ABBREVIATION = /\bi\. ?[sp]\b\.?|\([sp]\)|^[sp][-.] ?(?=\p{L}{4})/iu;

const MIN_FUZZY_KEY_LENGTH = 5;
const KEY_LENGTH_FOR_TWO_EDITS = 11;

/** The key of a name without its neutral words, in any word order. */
function createLooseKey(words: string[]): string {
  return words
    .filter((word) => !NEUTRAL_WORDS.has(word))
    .sort()
    .join(' ');
}

type LabValuesByKey = Map<string, Set<LabValue>>;

function groupLabValues(createKey: (words: string[]) => string): LabValuesByKey {
  const groups: LabValuesByKey = new Map();
  for (const { words, labValue } of getNameIndex()) {
    const key = createKey(words);
    if (key !== '') groups.set(key, (groups.get(key) ?? new Set<LabValue>()).add(labValue));
  }
  return groups;
}

let tables: { exact: LabValuesByKey; loose: LabValuesByKey } | undefined;

function getTables(): { exact: LabValuesByKey; loose: LabValuesByKey } {
  tables ??= {
    exact: groupLabValues((words) => words.join('')),
    loose: groupLabValues(createLooseKey),
  };
  return tables;
}

/** Returns the lab values with this name or alias, whatever its case, accents and word order. */
export function findLabValuesByName(name: string): LabValue[] {
  const { exact, loose } = getTables();
  const words = splitName(name.replace(SPECIMEN_ABBREVIATION, ' '));
  const matches =
    exact.get(splitName(name).join('')) ??
    exact.get(words.filter((word) => !NEUTRAL_WORDS.has(word)).join('')) ??
    loose.get(createLooseKey(words));
  return [...(matches ?? [])];
}

/** Returns the lab values whose name is nearest to `name`, within one edit or two for a long name. */
export function findLabValuesBySimilarName(name: string): LabValue[] {
  const key = splitName(name).join('');
  if (key.length < MIN_FUZZY_KEY_LENGTH) return [];
  const digits = key.replace(/\D/g, '');
  let bestDistance = key.length >= KEY_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  let nearest = new Set<LabValue>();
  for (const [otherKey, matches] of getTables().exact) {
    if (Math.abs(otherKey.length - key.length) > bestDistance) continue;
    const editCount = distance(key, otherKey);
    // Another digit is another analyte: vitamin B2 is no misspelling of vitamin B12.
    if (editCount > bestDistance || otherKey.replace(/\D/g, '') !== digits) continue;
    nearest = editCount < bestDistance ? matches : new Set([...nearest, ...matches]);
    bestDistance = editCount;
  }
  return [...nearest];
}
