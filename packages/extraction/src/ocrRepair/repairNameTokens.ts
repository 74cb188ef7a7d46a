import { isLabValueName, labValues } from '@venula/catalogue';
import { foldText } from '@venula/domain';
import type { TextToken } from '../textToken.ts';
import { isCellBoundary, isNumberToken, listReadings } from './ocrToken.ts';

const WORD = /[\p{L}\d|]+/gu;
const MAX_NAME_TOKEN_COUNT = 8;
const MAX_VARIANT_COUNT = 32;

/** Gives one form to the characters that OCR confuses: "HbAlc", "HbA1c" and "HbA1lc" are alike. */
function getSkeleton(word: string): string {
  return foldText(word.replaceAll('ñ', 'fi'))
    .replace(/[i1|]/g, 'l')
    .replace(/[06]|oe/g, 'o')
    .replace(/e/g, 'c')
    .replace(/5/g, 's')
    .replace(/8/g, 'b')
    .replace(/^[yv]$/, 'γ')
    .replace(/rn/g, 'm')
    .replace(/(?<=...)(\p{L})\1+|(l)l+/gu, '$1$2');
}

let wordsBySkeleton: Map<string, string[]> | undefined;

function getCatalogueWords(skeleton: string): string[] {
  if (wordsBySkeleton === undefined) {
    const names = labValues.flatMap(({ names, shortNames, aliases }) => [
      ...Object.values(names),
      ...Object.values(shortNames),
      ...aliases,
    ]);
    const words = new Map(
      names.flatMap((name) => name.match(WORD) ?? []).map((word) => [foldText(word), word]),
    );
    wordsBySkeleton = Map.groupBy(words.values(), getSkeleton);
  }
  return wordsBySkeleton.get(skeleton) ?? [];
}

/** Replaces a word that the catalogue lacks by the one catalogue word that looks the same. */
function correctWord(word: string): string {
  const [lookalike, ...others] = getCatalogueWords(getSkeleton(word));
  const isOtherWord = lookalike !== undefined && foldText(lookalike) !== foldText(word);
  return isOtherWord && others.length === 0 && /\p{L}/u.test(word) ? lookalike : word;
}

function listVariants(token: TextToken): string[] {
  const readings = listReadings(token);
  return [...new Set(readings.flatMap((reading) => [reading, reading.replace(WORD, correctWord)]))];
}

/** Returns the texts with which `tokens` spell a catalogue name, or undefined if none do. */
function findNameSpelling(tokens: TextToken[]): string[] | undefined {
  let spellings: string[][] = [[]];
  for (const variants of tokens.map(listVariants)) {
    spellings = spellings
      .flatMap((texts) => variants.map((variant) => [...texts, variant]))
      .slice(0, MAX_VARIANT_COUNT);
  }
  return spellings.find((texts) => isLabValueName(texts.join(' ')));
}

/** Returns the tokens from `start` up to the end of the cell or to a number after the first word. */
function takeName(tokens: TextToken[], start: number): TextToken[] {
  const end = tokens.findIndex(
    (token, index) =>
      index > start && (isCellBoundary(tokens[index - 1], token) || isNumberToken(token)),
  );
  return tokens.slice(start, end === -1 ? undefined : end);
}

/** Repairs a name where its second reading or a look-alike of its characters is a catalogue name. */
export function repairNameTokens(tokens: TextToken[]): TextToken[] {
  const repairedTokens = [...tokens];
  for (const [start, token] of tokens.entries()) {
    if (
      !isCellBoundary(tokens[start - 1], token) ||
      isNumberToken(token) ||
      /^[([]/.test(token.text)
    )
      continue;
    const nameTokens = takeName(tokens, start);
    if (nameTokens.length > MAX_NAME_TOKEN_COUNT) continue;
    const texts = findNameSpelling(nameTokens);
    for (const [offset, nameToken] of nameTokens.entries()) {
      const text = texts?.[offset] ?? nameToken.text.replace(/[\p{L}\d|]{4,}/gu, correctWord);
      repairedTokens[start + offset] = { ...nameToken, text };
    }
  }
  return repairedTokens;
}
