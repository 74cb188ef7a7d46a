import { foldText, languageSchema, type Drug, type Language } from '@venula/domain';
import { INGREDIENTS, type Ingredient } from './ingredients.ts';

const MAX_SUGGESTION_COUNT = 10;

/** Lower is better. */
const MATCH_RANKS = { exact: 0, prefix: 1, wordPrefix: 2, leadingWords: 3 };

interface SearchTerm {
  text: string;
  ingredient: Ingredient;
  brandName: string | null;
}

interface TermMatch extends SearchTerm {
  rank: number;
  /** Whether the query also matches the ingredient's name in the requested language. */
  matchesDisplayedName: boolean;
  lengthDifference: number;
}

function normalizeText(text: string): string {
  return foldText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

const SEARCH_TERMS: SearchTerm[] = INGREDIENTS.flatMap((ingredient) => {
  const names = languageSchema.options.map((language) => ingredient[language]);
  const nameTexts = new Set([...names, ...ingredient.synonyms].map(normalizeText));
  return [
    ...[...nameTexts].map((text) => ({ text, ingredient, brandName: null })),
    ...ingredient.brandNames.map((brandName) => ({
      text: normalizeText(brandName),
      ingredient,
      brandName,
    })),
  ];
});

const TERMS_BY_FIRST_WORD = Map.groupBy(SEARCH_TERMS, ({ text }) => text.split(' ')[0]);

function findMatchRank(termText: string, query: string): number | null {
  if (termText === query) return MATCH_RANKS.exact;
  if (termText.startsWith(query)) return MATCH_RANKS.prefix;
  if (termText.includes(` ${query}`)) return MATCH_RANKS.wordPrefix;
  // As on the pack: "Euthyrox 50 µg".
  return query.startsWith(`${termText} `) ? MATCH_RANKS.leadingWords : null;
}

function matchTerm(term: SearchTerm, query: string, language: Language): TermMatch | null {
  const rank = findMatchRank(term.text, query);
  if (rank === null) return null;
  return {
    ...term,
    rank,
    matchesDisplayedName: findMatchRank(normalizeText(term.ingredient[language]), query) !== null,
    lengthDifference: Math.abs(term.text.length - query.length),
  };
}

/** Orders matches best first. Each criterion breaks the ties of the one before it. */
function compareMatches(first: TermMatch, second: TermMatch): number {
  const compareByPredicate = (predicate: (match: TermMatch) => boolean) =>
    Number(predicate(second)) - Number(predicate(first));
  return (
    compareByPredicate(({ rank }) => rank === MATCH_RANKS.exact) ||
    compareByPredicate(({ ingredient }) => ingredient.isCommon) ||
    first.rank - second.rank ||
    compareByPredicate(({ matchesDisplayedName }) => matchesDisplayedName) ||
    compareByPredicate(({ brandName }) => brandName === null) ||
    first.lengthDifference - second.lengthDifference
  );
}

/** Finds ingredients by a name in any language or by a brand name, best match first. */
export function searchDrugs(queryText: string, language: Language): Drug[] {
  const query = normalizeText(queryText);
  if (query === '') return [];

  const matches = SEARCH_TERMS.flatMap((term) => matchTerm(term, query, language) ?? []).sort(
    compareMatches,
  );

  const drugs = new Map<Ingredient, Drug>();
  for (const { ingredient, brandName } of matches) {
    if (drugs.has(ingredient)) continue;
    drugs.set(ingredient, { atcCode: ingredient.atcCode, name: ingredient[language], brandName });
  }
  return [...drugs.values()].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the codes of the ingredients that `text` names in full: "Marcumar nach Plan". */
export function findAtcCodesInText(text: string): string[] {
  const words = normalizeText(text).split(' ');
  const paddedText = ` ${words.join(' ')} `;
  const terms = words
    .flatMap((word) => TERMS_BY_FIRST_WORD.get(word) ?? [])
    .filter((term) => paddedText.includes(` ${term.text} `));
  return [...new Set(terms.map(({ ingredient }) => ingredient.atcCode))];
}
