import { isLabValueName, labValues } from '@venula/catalogue';
import { foldText } from '@venula/domain';
import type { TextToken } from '../textToken.ts';
import { isCellBoundary, isNumberToken, listReadings } from './ocrToken.ts';

const WORD = /[\p{L}\d|£]+/gu;
/** Long enough that a look-alike is no coincidence. */
const LONG_WORD = /\p{L}[\p{L}\d|]{4,}/gu;
const NUMBERED_WORD = /^(.*?)(\d+|(?<!\p{L})[IVX]+)\W*$/u;
const MAX_NAME_TOKEN_COUNT = 8;
const MAX_VARIANT_COUNT = 32;

/** Gives one form to the characters that OCR confuses: "HbAlc", "HbA1c" and "HbA1lc" are alike. */
function getSkeleton(word: string): string {
  return foldText(word.replaceAll('ñ', 'fi').replaceAll('£', 'f'))
    .replace(/[i1|]|(?<=...)t(?=...)/g, 'l')
    .replace(/[06]|oe/g, 'o')
    .replace(/e/g, 'c')
    .replace(/5/g, 's')
    .replace(/8/g, 'b')
    .replace(/^[yv]{1,2}$/, 'γ')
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

/** Whether two words differ only in their final number, as "CD3" and "CD8" or "II" and "I" do. */
function differInNumber(first: string, second: string): boolean {
  const [, firstLetters, firstNumber] = NUMBERED_WORD.exec(first) ?? [];
  const [, secondLetters, secondNumber] = NUMBERED_WORD.exec(second) ?? [];
  if (firstLetters === undefined || secondLetters === undefined) return false;
  return foldText(firstLetters) === foldText(secondLetters) && firstNumber !== secondNumber;
}

/** Returns the catalogue's other words that look like `word`. */
function findLookalikes(word: string): string[] {
  if (!/\p{L}/u.test(word)) return [];
  return getCatalogueWords(getSkeleton(word)).filter((other) => foldText(other) !== foldText(word));
}

/** Replaces a word by the one catalogue word that looks the same, which also restores its accents. */
function correctWord(word: string): string {
  const [lookalike, ...others] = getCatalogueWords(getSkeleton(word));
  if (lookalike === undefined || others.length > 0) return word;
  if (word === word.toUpperCase()) return lookalike.toUpperCase();
  const initial = /^\p{Lu}/u.test(word)
    ? lookalike.charAt(0).toUpperCase()
    : lookalike.charAt(0).toLowerCase();
  return initial + lookalike.slice(1);
}

function listVariants(token: TextToken): string[] {
  const readings = listReadings(token);
  const variants = readings.flatMap((reading) =>
    (reading.match(WORD) ?? []).flatMap((word) =>
      findLookalikes(word).map((lookalike) => reading.replace(word, lookalike)),
    ),
  );
  return [...new Set([...readings, ...variants])].filter(
    (variant) => !differInNumber(token.text, variant),
  );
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

/** Restores the letters of a name's last word that was read as a number: "Troponin 1", "Saturación de 02". */
function restoreLastWord(tokens: TextToken[], start: number): TextToken | undefined {
  const nameTokens = takeName(tokens, start);
  const end = start + nameTokens.length;
  const token = tokens[end];
  if (token === undefined || !/^(?:1{1,3}|02)$/.test(token.text)) return undefined;
  const endsNameCell =
    !isCellBoundary(tokens[end - 1], token) && isCellBoundary(token, tokens[end + 1]);
  const hasOtherResult = tokens.some(
    (other) => other !== token && /^[<>]?[\d.,]+$/.test(other.text),
  );
  const text = token.text.replaceAll('1', 'I').replace('0', 'O');
  const name = [...nameTokens.map((nameToken) => nameToken.text), text].join(' ');
  return endsNameCell && hasOtherResult && isLabValueName(name) ? { ...token, text } : undefined;
}

function restoreRomanNumeral(token: TextToken): TextToken {
  return /^(?=.*[IVX])[VX]?[Il|]{2,3}$/.test(token.text)
    ? { ...token, text: token.text.replace(/[l|]/g, 'I') }
    : token;
}

/** Repairs a name where its second reading or a look-alike of its characters is a catalogue name. */
export function repairNameTokens(lineTokens: TextToken[]): TextToken[] {
  const tokens = lineTokens.map(restoreRomanNumeral);
  const repairedTokens = [...tokens];
  for (const [start, token] of tokens.entries()) {
    if (
      !isCellBoundary(tokens[start - 1], token) ||
      isNumberToken(token) ||
      /^[([]/.test(token.text)
    )
      continue;
    const nameTokens = takeName(tokens, start);
    const isSingleCharacter = nameTokens.map(({ text }) => text).join('').length === 1;
    if (nameTokens.length > MAX_NAME_TOKEN_COUNT || isSingleCharacter) continue;
    const lastWord = restoreLastWord(tokens, start);
    if (lastWord !== undefined) repairedTokens[start + nameTokens.length] = lastWord;
    const texts = findNameSpelling(nameTokens);
    for (const [offset, nameToken] of nameTokens.entries()) {
      const text = (texts?.[offset] ?? nameToken.text).replace(LONG_WORD, correctWord);
      const secondReading = listReadings(nameToken).find((reading) => reading !== text);
      repairedTokens[start + offset] = { ...nameToken, text, secondReading };
    }
  }
  return repairedTokens;
}
