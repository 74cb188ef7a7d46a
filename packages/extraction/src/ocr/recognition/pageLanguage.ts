import type { Reading } from './readSegment.ts';

const SPANISH_WORD =
  /^(?:de|del|la|en|y|fecha|resultados?|paciente|valor(?:es)?|referencia|unidad(?:es)?|hasta):?$/i;
const GERMAN_WORD =
  /^(?:der|und|im|am|vom|bis|geb\.|ergebnis|einheit|befund|seite|referenzbereich|normbereich):?$/i;

/** Whether the page is Spanish, which decides between the readings "ü" and "ú". */
export function isSpanishPage(words: Reading[]): boolean {
  const countMatches = (pattern: RegExp): number =>
    words.filter(({ text }) => pattern.test(text)).length;
  return countMatches(SPANISH_WORD) > countMatches(GERMAN_WORD);
}
