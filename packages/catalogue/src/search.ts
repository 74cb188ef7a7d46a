import type { Language } from '@venula/domain';
import { getNameIndex, splitName, type IndexedName } from './nameIndex.ts';
import type { LabValue } from './schema.ts';

/** Lower is better. A match in the user's language beats an equal match in an alias. */
const RANKS = { exact: 0, prefix: 2, wordPrefixes: 4, substring: 6, typingError: 8 };
const OTHER_LANGUAGE_PENALTY = 1;

/** Shorter queries would match unrelated names inside a word or with one character changed. */
const MIN_INEXACT_QUERY_LENGTH = 4;
const MAX_QUERY_LENGTH = 100;

interface Query {
  words: string[];
  key: string;
}

/** Counts the characters that agree from the two offsets on. It allocates no substring. */
function countCommonCharacters(
  text: string,
  textOffset: number,
  prefix: string,
  prefixOffset: number,
): number {
  let count = 0;
  while (
    prefixOffset + count < prefix.length &&
    text.charCodeAt(textOffset + count) === prefix.charCodeAt(prefixOffset + count)
  ) {
    count += 1;
  }
  return count;
}

function matchesRest(
  text: string,
  textOffset: number,
  prefix: string,
  prefixOffset: number,
): boolean {
  return (
    prefixOffset + countCommonCharacters(text, textOffset, prefix, prefixOffset) >= prefix.length
  );
}

/** Whether `text` starts with `prefix` but for one missing, extra, wrong or swapped character. */
function startsWithOneError(text: string, prefix: string): boolean {
  if (text.length < prefix.length - 1) return false;
  if (prefix.length < MIN_INEXACT_QUERY_LENGTH) return text.startsWith(prefix);
  const index = countCommonCharacters(text, 0, prefix, 0);
  const isSwap = text[index] === prefix[index + 1] && text[index + 1] === prefix[index];
  return (
    matchesRest(text, index + 1, prefix, index) ||
    matchesRest(text, index, prefix, index + 1) ||
    matchesRest(text, index + 1, prefix, index + 1) ||
    (isSwap && matchesRest(text, index + 2, prefix, index + 2))
  );
}

function rankLiteralMatch({ key, words }: IndexedName, query: Query): number | null {
  if (key === query.key) return RANKS.exact;
  if (key.startsWith(query.key)) return RANKS.prefix;
  if (query.words.every((queryWord) => words.some((word) => word.startsWith(queryWord)))) {
    return RANKS.wordPrefixes;
  }
  const isSubstring = query.key.length >= MIN_INEXACT_QUERY_LENGTH && key.includes(query.key);
  return isSubstring ? RANKS.substring : null;
}

function rankTypingErrorMatch({ key, words }: IndexedName, query: Query): number | null {
  if (startsWithOneError(key, query.key)) {
    const coversName = key.length <= query.key.length + 1;
    return RANKS.typingError + (coversName ? RANKS.exact : RANKS.prefix);
  }
  const matchesWords = query.words.every((queryWord) =>
    words.some((word) => startsWithOneError(word, queryWord)),
  );
  return matchesWords ? RANKS.typingError + RANKS.wordPrefixes : null;
}

/** Returns the lab values that `rankName` accepts, best first, and in catalogue order on a tie. */
function collectMatches(
  rankName: (name: IndexedName) => number | null,
  language: Language,
): LabValue[] {
  const bestRanks = new Map<LabValue, number>();
  for (const name of getNameIndex()) {
    const nameRank = rankName(name);
    if (nameRank === null) continue;
    const rank = nameRank + (name.language === language ? 0 : OTHER_LANGUAGE_PENALTY);
    bestRanks.set(name.labValue, Math.min(rank, bestRanks.get(name.labValue) ?? rank));
  }
  return [...bestRanks].sort((first, second) => first[1] - second[1]).map(([labValue]) => labValue);
}

/**
 * Searches names and aliases in all languages, best first, ignoring case and accents. If nothing
 * matches as typed, one typing error is allowed.
 */
export function searchLabValues(queryText: string, language: Language): LabValue[] {
  const words = splitName(queryText.slice(0, MAX_QUERY_LENGTH));
  if (words.length === 0) return [];
  const query = { words, key: words.join('') };
  const literalMatches = collectMatches((name) => rankLiteralMatch(name, query), language);
  if (literalMatches.length > 0) return literalMatches;
  return collectMatches((name) => rankTypingErrorMatch(name, query), language);
}
