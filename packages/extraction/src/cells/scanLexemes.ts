import { findDates, type IsoDate } from '@venula/domain';
import type { CellKind } from './cell.ts';
import type { Lexeme } from './lineText.ts';
import {
  ABOVE,
  AT_LEAST,
  BELOW,
  DIGITS,
  RANGE_CONNECTOR,
  RANGE_START,
  SIGNED_NUMBER,
  UP_TO,
} from './numberPatterns.ts';
import { measureUnit } from './unitText.ts';
import { FLAG, TEXT_RESULT } from './vocabulary.ts';

const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?: ?(?:[ap]\.? ?m\.?|uhr|hr?s?\b\.?))?`;
const TIME_AFTER_DATE = new RegExp(String.raw`(?:[T, /-]{0,3}| um | at | a las )${TIME}`, 'iy');
const TWO_BOUNDS = `${RANGE_START}(?:[<>] ?)?${SIGNED_NUMBER}${RANGE_CONNECTOR}(?:< ?)?${SIGNED_NUMBER}`;
const ONE_BOUND = String.raw`(?:${UP_TO}|${AT_LEAST})\s?${SIGNED_NUMBER}`;
const BRACKETED_BOUND = String.raw`[(\[] ?(?:${BELOW}|${ABOVE}|- ) ?${DIGITS}`;
const RANGE = new RegExp(
  String.raw`(?:(?:[(\[] ?)?(?:${TWO_BOUNDS}|${ONE_BOUND})|${BRACKETED_BOUND})(?: ?[)\]])?`,
  'iuy',
);
const NUMBER = new RegExp(
  String.raw`(?:[<>]\t|(?:${BELOW}|${ABOVE}) ?)?${SIGNED_NUMBER}|\(${DIGITS}\)`,
  'iuy',
);
const TIME_OR_FOOTNOTE =
  /(?:[01]\d|2[0-3]|[2-9]):[0-5]\d\S*|(?:\(\d\)|\[\d\]|(?<!\([^)]*)\d\))(?!\S)/y;
/** An age, a time of day, a period of collection or a temperature: "25 - 29 Jahre", "24 horas". */
const CONDITION =
  /(?:[<>≥≤] ?)?\d+(?: ?(?:-|bis|a|to) ?\d+)? ?(?:jahren?|j\.|monaten?|wochen|tagen?|stunden|minut(?:en|es|os)|[°º] ?c|uhr|ssw|years?|yrs?|months|weeks|days|hours|hrs|a[ñn]os|meses|semanas|d[ií]as|horas)(?!\p{L})\S*/iuy;
/** A word ends after a colon or an equals sign, so that "Glucose:98" gives two lexemes. A bracket before a quantity is a word of its own. */
const WORD = /\((?=[<>]?\d[\d.,]* ?(?:%|\p{L}+\/))|[^\s:=]*[:=]+(?<!\d:)|\S+/uy;

function measurePattern(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.exec(text)?.[0].length ?? 0;
}

/** Digits are a number only before a space, punctuation, a flag or a unit: not in "25-OH". */
function measureNumeric(pattern: RegExp, text: string, start: number): number {
  const length = measurePattern(pattern, text, start);
  if (length === 0) return 0;
  const rest = text.slice(start + length);
  const isTerminated =
    /^(?:$|\s|[,;.)\]]+(?:$|\s)|[([][<>\d]|[AN](?!\S))/.test(rest) ||
    measurePattern(FLAG, rest, 0) > 0 ||
    measureUnit(rest) > 0;
  return isTerminated ? length : 0;
}

/** In "38 - 40 - 60" the first dash is a flag, and the range starts at the second number. */
function measureRange(text: string, start: number): number {
  const length = measureNumeric(RANGE, text, start);
  const continuesAsRange = /^ ?- ?\d/.test(text.slice(start + length));
  return continuesAsRange && text.slice(start, start + length).includes('- ') ? 0 : length;
}

/** "109/nl" is a result and its unit, unless it follows a number or fills a column as "10⁹/l" does. */
function measureUnitAt(text: string, start: number): number {
  const rest = text.slice(start);
  const followsNumber = /\d[^\p{L}]*\s(?:[HL]\s+)?$/u.test(text.slice(0, start));
  const fillsColumn = text.charAt(start - 1) === '\t' && /^\S+\t.*\d/.test(rest);
  const isNumber = /^\d+\//.test(rest)
    ? !followsNumber && !fillsColumn
    : /^\d+ (?![369]\/)/.test(rest);
  const isSerumCode = /^S(?![\p{L}/])/u.test(rest) && !followsNumber;
  return isNumber || isSerumCode ? 0 : measureUnit(rest);
}

/** In order of precedence: "10^3/µl" is a unit before it is a number. */
const SCANNERS: [CellKind, (text: string, start: number) => number][] = [
  ['text', (text, start) => measurePattern(TIME_OR_FOOTNOTE, text, start)],
  ['text', (text, start) => measurePattern(CONDITION, text, start)],
  ['unit', measureUnitAt],
  ['textResult', (text, start) => measurePattern(TEXT_RESULT, text, start)],
  ['range', measureRange],
  ['number', (text, start) => measureNumeric(NUMBER, text, start)],
  ['flag', (text, start) => measurePattern(FLAG, text, start)],
];

function scanLexeme(text: string, start: number): Lexeme {
  for (const [kind, measure] of SCANNERS) {
    const length = measure(text, start);
    if (length > 0) return { kind, start, end: start + length };
  }
  return { kind: 'text', start, end: start + measurePattern(WORD, text, start) };
}

function findDateLexemes(text: string, today: IsoDate): Lexeme[] {
  return findDates(text, today).map(({ start, end }) => ({
    kind: 'date',
    start,
    end: end + measurePattern(TIME_AFTER_DATE, text, end),
  }));
}

/** Classifies each word of a line by its spelling alone. */
export function scanLexemes(text: string, today: IsoDate): Lexeme[] {
  const dates = findDateLexemes(text, today);
  const lexemes: Lexeme[] = [];
  let position = 0;
  while (position < text.length) {
    if (/\s/.test(text.charAt(position))) {
      position += 1;
      continue;
    }
    const nextDate = dates.find((date) => date.start >= position);
    const lexeme =
      nextDate?.start === position
        ? nextDate
        : scanLexeme(text.slice(0, nextDate?.start), position);
    lexemes.push(lexeme);
    position = lexeme.end;
  }
  return lexemes;
}
