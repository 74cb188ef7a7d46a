import { foldText } from '@venula/domain';
import { distance } from 'fastest-levenshtein';
import type { TextToken } from '../textToken.ts';

/** One misread letter in these words would give every result of the report a wrong date or none. */
const LABEL_WORDS =
  `entnahme abnahme blutentnahme probenentnahme probenabnahme entnahmedatum abnahmedatum
  eingang geburtsdatum ergebnis vorwert vorbefund extraccion muestra obtencion recoleccion recepcion
  nacimiento resultado anterior collected collection received reported previous`.split(/\s+/);
const LONG_WORD = /\p{L}[\p{L}\d]{5,}\p{L}/gu;
const NUMERIC_DATE = /^(\d\d)[.,](\d\d)[.,](\d\d|\d{4})([,;:)]?)$/;
const DATE_BEFORE_TIME = /^(\d\d?[./-]\d\d?[./-](?:20)?\d\d)(?=\d\d:\d\d)/;
const ZERO_IN_MONTH_NAME = /(?<=ag|n)0o?(?=v?[/.-]\d)|(?<=[/-])0(?=[ck]t)/i;

function correctLabelWord(word: string): string {
  const foldedWord = foldText(word);
  const label = LABEL_WORDS.find(
    (other) => other.length === foldedWord.length && distance(other, foldedWord) === 1,
  );
  return label ?? word;
}

function correctDate(text: string): string {
  return text
    .replace(DATE_BEFORE_TIME, '$1 ')
    .replace(NUMERIC_DATE, '$1.$2.$3$4')
    .replace(ZERO_IN_MONTH_NAME, 'o');
}

/** Repairs dates, as in "24,10.2025" and "04/ag0/2025", and the labels that say which date is which. */
export function repairDateTokens(tokens: TextToken[]): TextToken[] {
  return tokens.map((token) => ({
    ...token,
    text: correctDate(token.text).replace(LONG_WORD, correctLabelWord),
  }));
}
