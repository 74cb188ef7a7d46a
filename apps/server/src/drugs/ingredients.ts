import type { Language } from '@venula/domain';
import commonIngredients from './data/common-ingredients.json' with { type: 'json' };
import wikidataIngredients from './data/wikidata-ingredients.json' with { type: 'json' };

export interface Ingredient extends Record<Language, string> {
  /** The usual code of the substance, or of its class if it has none. It may have others. */
  atcCode: string;
  brandNames: string[];
  synonyms: string[];
  isCommon: boolean;
}

export const INGREDIENTS: Ingredient[] = [
  ...commonIngredients.map((ingredient) => ({ ...ingredient, isCommon: true })),
  ...wikidataIngredients.map((ingredient) => ({
    ...ingredient,
    brandNames: [],
    synonyms: [],
    isCommon: false,
  })),
];
