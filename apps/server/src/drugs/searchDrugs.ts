import { foldText, languageSchema, type Drug, type Language } from '@venula/domain';
import { INGREDIENTS, type Ingredient } from './ingredients.ts';

const MAX_SUGGESTION_COUNT = 10;

/** Lower is better. */
const MATCH_RANKS = { exact: 0, prefix: 1, wordPrefix: 2, leadingWords: 3 };
/** Ranks a rare ingredient after any common one, unless its name is typed in full. */
const RARE_INGREDIENT_PENALTY = 4;

interface SearchTerm {
  text: string;
  ingredient: Ingredient;
  brandName: string | null;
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

/** Finds ingredients by a name in any language or by a brand name, best match first. */
export function searchDrugs(queryText: string, language: Language): Drug[] {
  const query = normalizeText(queryText);
  if (query === '') return [];

  const matches = SEARCH_TERMS.flatMap((term) => {
    const rank = findMatchRank(term.text, query);
    if (rank === null) return [];
    const hasPenalty = !term.ingredient.isCommon && rank !== MATCH_RANKS.exact;
    const lengthDifference = Math.abs(term.text.length - query.length);
    return [{ ...term, rank: rank + (hasPenalty ? RARE_INGREDIENT_PENALTY : 0), lengthDifference }];
  }).sort(
    (first, second) =>
      first.rank - second.rank ||
      Number(first.brandName !== null) - Number(second.brandName !== null) ||
      first.lengthDifference - second.lengthDifference,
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
