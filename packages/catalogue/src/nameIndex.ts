import { foldText, languageSchema, type Language } from '@venula/domain';
import { labValues } from './data.ts';
import type { LabValue } from './schema.ts';

export interface IndexedName {
  labValue: LabValue;
  /** Null for an alias. */
  language: Language | null;
  text: string;
  words: string[];
  /** The words joined without spaces. */
  key: string;
}

const GREEK_LETTER_NAMES: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  κ: 'kappa',
  λ: 'lambda',
};

/** Splits a name into folded words. "Hämoglobin" and "Haemoglobin" give the same word. */
export function splitName(name: string): string[] {
  const foldedName = foldText(name)
    .replace(/[αβγκλ]/g, (letter) => ` ${GREEK_LETTER_NAMES[letter]} `)
    // "Ca++" is ionised calcium and "Ca" total calcium.
    .replace(/\bca ?(?:\+\+|2\+)/g, 'ica')
    .replace(/([aou])e+/g, '$1');
  return foldedName.match(/[a-z0-9]+/g) ?? [];
}

function indexName(labValue: LabValue, name: string, language: Language | null): IndexedName {
  const words = splitName(name);
  return { labValue, language, text: name, words, key: words.join('') };
}

function indexLabValue(labValue: LabValue): IndexedName[] {
  const names = languageSchema.options.flatMap((language) => [
    indexName(labValue, labValue.shortNames[language], language),
    indexName(labValue, labValue.names[language], language),
  ]);
  return [...names, ...labValue.aliases.map((alias) => indexName(labValue, alias, null))];
}

let nameIndex: IndexedName[] | undefined;

/** Returns every name and alias. It is built on first use, so that it does not delay start-up. */
export function getNameIndex(): IndexedName[] {
  nameIndex ??= labValues.flatMap(indexLabValue);
  return nameIndex;
}
