import { distance } from 'fastest-levenshtein';
import { getNameIndex, splitName } from '../nameIndex.ts';
import type { LabValue } from '../schema.ts';
import { findLabValuesByStems } from './findByName.ts';
import { findLabValuesByParts, splitRemarks } from './findByParts.ts';
import { isDistinguishingStem, listStems } from './nameWords.ts';

const MIN_FUZZY_KEY_LENGTH = 5;
const KEY_LENGTH_FOR_TWO_EDITS = 11;
const MIN_TRUNCATED_KEY_LENGTH = 8;
const MAX_EXTRA_WORD_COUNT = 2;

/** Another digit or single letter is another analyte: vitamins B2 and K misspell no other. */
function listIdentifiers(words: string[]): string {
  const letters = words.filter((word) => /^[a-z]$/.test(word));
  return letters.join('') + words.join('').replace(/\D/g, '');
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
    if (editCount > bestDistance || listIdentifiers(other.words) !== listIdentifiers(words))
      continue;
    const otherStems = listStems(other.words.join(' '));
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

/** Returns the lab values that a part of `name` denotes, if the rest implies no other analyte. */
export function findLabValuesByFragment(name: string): LabValue[] {
  const { head, remarks } = splitRemarks(name);
  const stems = listStems(head);
  const remarkMatches = remarks.flatMap(findLabValuesByParts);
  if (remarkMatches.length > 0) {
    const otherStems = stems.filter(
      (stem) => !remarkMatches.some((match) => listStems(match.aliases.join(' ')).includes(stem)),
    );
    return otherStems.some(isDistinguishingStem) ? [] : [...new Set(remarkMatches)];
  }
  if (remarks.flatMap(listStems).some(isDistinguishingStem)) return [];

  for (
    let length = stems.length - 1;
    length >= Math.max(1, stems.length - MAX_EXTRA_WORD_COUNT);
    length -= 1
  ) {
    const [leadingStems, extraStems] = [stems.slice(0, length), stems.slice(length)];
    const changesAnalyte = extraStems.some(
      (stem) =>
        isDistinguishingStem(stem) || stem.length < 3 || findLabValuesByStems([stem]).length > 0,
    );
    const matches = leadingStems.join('').length < 3 ? [] : findLabValuesByStems(leadingStems);
    if (matches.length > 0) return changesAnalyte ? [] : matches;
  }
  return [];
}
