import { isLabValueName } from '@venula/catalogue';
import { isUnitText } from '../cells/unitText.ts';
import { computeMedian } from '../statistics.ts';
import type { TextToken } from '../textToken.ts';
import { getHeight } from './geometry.ts';

/** In font sizes. Justified text stretches its spaces, but less than a table does. */
const MAX_WORD_GAP = 1.2;
const MAX_LINE_GAP = 0.9;
const SPACE_WIDTH = 0.3;
const MIN_RESULT_COUNT = 2;
const MAX_ITEM_START_WORD_COUNT = 6;
const CONNECTIVE = /^(?:[·/–-]|und|sowie|ein(?:e[mnr]?)?|and|y|una?)$/;
const RESULT_ITEM = /^(.+?):? [<>]? ?\d[\d.,]*(?![\d.,]* ?[-–] ?\d)(?:\s|$|[%;/])/;

function joinTexts(tokens: TextToken[]): string {
  return tokens.map((token) => token.text).join(' ');
}

function getFontSize(tokens: TextToken[]): number {
  return computeMedian(tokens.map(getHeight));
}

function isRunningText(line: TextToken[]): boolean {
  const maxGap = MAX_WORD_GAP * getFontSize(line);
  return line.every(
    (token, index) => token.left - (line[index - 1]?.right ?? token.left) <= maxGap,
  );
}

/** A line continues a paragraph if the one above has several items or ends in a separator. */
function continuesParagraph(upper: TextToken[], lower: TextToken[]): boolean {
  const gap = (lower[0]?.top ?? 0) - (upper[0]?.bottom ?? 0);
  const isEnumeration = /\d.*[,;](?: |$)/.test(joinTexts(upper));
  return (
    isEnumeration && gap <= MAX_LINE_GAP * getFontSize(upper) && [upper, lower].every(isRunningText)
  );
}

function endsItem(item: TextToken[]): boolean {
  const text = joinTexts(item);
  if (/\([^)]*$/.test(text)) return false;
  if (text.endsWith(':')) return !isLabValueName(text);
  const endsSentence = /(?:[\d%)]|\/\S+|\b(?:fl|pg))\.$/i.test(text) && / \d/.test(text);
  return endsSentence || (/[,;]$/.test(text) && / \S*\d|\p{Ll}{4} \p{Ll}/u.test(text));
}

/** Whether `tokens` start with a known name and its number, as "Leukozyten 6,2" does. */
function startsResult(tokens: TextToken[]): boolean {
  const name = RESULT_ITEM.exec(joinTexts(tokens.slice(0, MAX_ITEM_START_WORD_COUNT)))?.[1];
  return (
    name !== undefined &&
    /^\p{L}/u.test(name) &&
    !/^(?:[HL]|ab|bis|a)$/.test(name) &&
    isLabValueName(name)
  );
}

/** Splits at punctuation, at conjunctions, and where a known name follows a complete result. */
function splitItems(tokens: TextToken[]): TextToken[][] {
  const items: TextToken[][] = [[]];
  for (const [index, token] of tokens.entries()) {
    const hasResult =
      startsResult(items.at(-1) ?? []) && !/\([^)]*$/.test(joinTexts(items.at(-1) ?? []));
    if (
      CONNECTIVE.test(token.text) &&
      startsResult(tokens.slice(index + 1)) &&
      (hasResult || /\p{L}{2}|y/u.test(token.text))
    ) {
      items.push([]);
      continue;
    }
    if (hasResult && !isUnitText(token.text) && startsResult(tokens.slice(index))) items.push([]);
    const item = items.at(-1) ?? [];
    item.push(token);
    if (endsItem(item)) items.push([]);
  }
  return items.filter((item) => item.length > 0);
}

/** Sets an item as a line of its own at the height of its first word, without its separator. */
function layOutItem(item: TextToken[], margin: number): TextToken[] {
  const [{ top, bottom } = { top: 0, bottom: 0 }] = item;
  let left = margin;
  return item.map((token, index) => {
    const text = index === item.length - 1 ? token.text.replace(/[,;.]$/, '') : token.text;
    const placedToken = {
      ...token,
      text,
      top,
      bottom,
      left,
      right: left + token.right - token.left,
    };
    left = placedToken.right + SPACE_WIDTH * (bottom - top);
    return placedToken;
  });
}

/** Turns a paragraph of a doctor's letter, "Hb 13,5 g/dl, CRP 4 mg/l, …", into one line a result. */
export function splitEnumerations(lines: TextToken[][]): TextToken[][] {
  const paragraphs: TextToken[][][] = [];
  for (const [index, line] of lines.entries()) {
    const lineAbove = lines[index - 1];
    if (lineAbove === undefined || !continuesParagraph(lineAbove, line)) paragraphs.push([]);
    paragraphs.at(-1)?.push(line);
  }
  return paragraphs.flatMap((paragraph) => {
    if (!paragraph.every(isRunningText)) return paragraph;
    const tokens = paragraph.flat();
    const items = splitItems(tokens);
    const names = items.flatMap((item) => RESULT_ITEM.exec(joinTexts(item))?.[1] ?? []);
    if (names.length < MIN_RESULT_COUNT) return paragraph;
    if (names.filter(isLabValueName).length < MIN_RESULT_COUNT) return paragraph;
    return items.map((item) => layOutItem(item, tokens[0]?.left ?? 0));
  });
}
