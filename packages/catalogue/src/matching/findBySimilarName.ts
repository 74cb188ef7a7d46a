import { distance } from 'fastest-levenshtein';
import { labValues } from '../data.ts';
import { getNameIndex, splitName } from '../nameIndex.ts';
import type { LabValue } from '../schema.ts';
import { isInVocabulary, listVocabulary } from './findByName.ts';
import { isDistinguishingStem, isOptionalStem, isTimeStem, listStems } from './nameWords.ts';

const MIN_FUZZY_KEY_LENGTH = 5;
const KEY_LENGTH_FOR_TWO_EDITS = 11;
const MIN_TRUNCATED_KEY_LENGTH = 8;
const MIN_VARIANT_STEM_LENGTH = 10;

/** Another digit or single letter is another analyte: vitamins B2 and K misspell no other. */
function joinIdentifiers(words: string[]): string {
  const letters = words.filter((word) => /^[a-z]$/.test(word));
  return letters.join('') + words.join('').replace(/\D/g, '');
}

/** One letter tells abbreviations apart: IDL is no misspelling of LDL. */
function keepsShortWords(words: string[], otherKey: string): boolean {
  return words.every((word) => word.length > 3 || otherKey.includes(word));
}

/** Returns the lab values whose name is nearest, within one edit or two for a long name. */
export function findLabValuesByMisspelling(name: string): LabValue[] {
  const words = splitName(name);
  const key = words.join('');
  if (key.length < MIN_FUZZY_KEY_LENGTH) return [];
  const qualifiers = listStems(name).filter(isDistinguishingStem);
  let bestDistance = key.length >= KEY_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  let nearest: LabValue[] = [];
  for (const other of getNameIndex()) {
    if (Math.abs(other.key.length - key.length) > bestDistance) continue;
    const editCount = distance(key, other.key);
    if (editCount > bestDistance || joinIdentifiers(other.words) !== joinIdentifiers(words))
      continue;
    if (!keepsShortWords(other.words, key) || !keepsShortWords(words, other.key)) continue;
    const otherStems = listStems(other.text);
    if (!qualifiers.every((stem) => otherStems.includes(stem))) continue;
    nearest = editCount < bestDistance ? [other.labValue] : [...nearest, other.labValue];
    bestDistance = editCount;
  }
  return [...new Set(nearest)];
}

function isAbbreviationOf(word: string, fullWord: string | undefined): boolean {
  return /\d/.test(word) ? word === fullWord : fullWord?.startsWith(word) === true;
}

/** Returns the lab values whose name `name` shortens word by word, or cuts off at its end. */
export function findLabValuesByAbbreviation(name: string): LabValue[] {
  const words = splitName(name);
  const key = words.join('');
  const isTooShort =
    key.length < (name.includes('.') ? MIN_FUZZY_KEY_LENGTH : MIN_TRUNCATED_KEY_LENGTH);
  const endsWithIdentifier = /\s\p{Lu}$/u.test(name.trim()) && name.length < 16;
  if (isTooShort || endsWithIdentifier) return [];
  const matches = getNameIndex().filter(
    (other) =>
      (other.words.length === words.length || key.length >= 2 * MIN_TRUNCATED_KEY_LENGTH) &&
      words.every((word, index) => isAbbreviationOf(word, other.words[index])),
  );
  return [...new Set(matches.map((match) => match.labValue))];
}

/** Whether a name of `labValue` has the word `stem`, its long form, or a spelling one edit away. */
function isOwnWord(labValue: LabValue, stem: string, isAbbreviated: boolean): boolean {
  // A qualifier must be part of what the value is, not of one alias such as "TSH reflex to free T4".
  if (isDistinguishingStem(stem) && !isTimeStem(stem)) {
    return Object.values(labValue.names).some((name) => listStems(name).includes(stem));
  }
  if (isInVocabulary(labValue, stem)) return true;
  return listVocabulary(labValue).some(
    (other) =>
      (isAbbreviated && other.startsWith(stem)) ||
      (stem.length >= MIN_VARIANT_STEM_LENGTH &&
        other.length >= MIN_VARIANT_STEM_LENGTH &&
        distance(stem, other) === 1),
  );
}

/** Returns the lab values whose names, taken together, contain every word of `name`. */
export function findLabValuesByVocabulary(name: string): LabValue[] {
  const stems = listStems(name).filter((stem) => !isOptionalStem(stem));
  if (new Set(stems).size < 2 || name.includes('/')) return [];
  const abbreviations = (name.match(/\p{L}{3,}(?=\.)/gu) ?? []).flatMap(listStems);
  return labValues.filter((labValue) =>
    stems.every((stem) => isOwnWord(labValue, stem, abbreviations.includes(stem))),
  );
}
