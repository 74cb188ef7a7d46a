import { acceptsUnit, findLabValuesByPrintedName, isLabValueName } from '@venula/catalogue';
import type { Lexeme } from './lineText.ts';
import { measureUnit } from './unitText.ts';
import { isRangeLabel } from './vocabulary.ts';

/** The lexemes between two wide gaps of a line. */
export interface Segment {
  lineText: string;
  lexemes: Lexeme[];
  /** Whether a later segment has a number or a text result. */
  precedesResult: boolean;
}

const OPEN_BRACKET = /\([^)]*$/;
const FINAL_ABBREVIATION = /(?<!\p{L})\p{L}{0,2}\p{Lu}$/u;
const NUMBER_AFTER_GAP = /^\t+([<>] ?)?\d[\d.,]*\s+/;

export function isResultLexeme({ kind }: Lexeme): boolean {
  return kind === 'number' || kind === 'textResult';
}

function getText({ lineText }: Segment, lexeme: Lexeme | undefined): string {
  return lexeme === undefined ? '' : lineText.slice(lexeme.start, lexeme.end);
}

/** Returns the text of the first `count` lexemes. */
function getPrefix({ lineText, lexemes }: Segment, count: number): string {
  return count === 0 ? '' : lineText.slice(lexemes[0]?.start, lexemes[count - 1]?.end);
}

/** Whether a known name includes the lexeme at `index`, and ends with it or with later words. */
function isWithinKnownName(segment: Segment, index: number): boolean {
  return segment.lexemes.some(
    ({ kind }, endIndex) =>
      (endIndex === index || (endIndex > index && kind !== 'number')) &&
      isLabValueName(getPrefix(segment, endIndex + 1)),
  );
}

/** "25 OH Vitamin D", "% Linfocitos" and "High density lipoprotein" do not start with a word. */
function startsName(segment: Segment): boolean {
  const [first, second] = segment.lexemes;
  if (first === undefined || first.kind === 'date') return false;
  if (first.kind === 'text') return true;
  const isFollowedByWord = second?.kind === 'text' && /\p{L}/u.test(getText(segment, second));
  if (isFollowedByWord && /^\p{L}{3}/u.test(getText(segment, first))) return true;
  if (first.kind === 'flag' || (first.kind === 'number' && second?.kind === 'unit')) return false;
  // After a number, "seg" is seconds and not segmented neutrophils.
  const followsNumber = /\d/.test(segment.lineText.slice(0, first.start));
  if (first.kind === 'unit' && followsNumber && !isFollowedByWord) return false;
  return isWithinKnownName(segment, 0);
}

/** A line that is only a name can end like a result: "Proteína C reactiva", "CA 125". */
function endsBareName(segment: Segment, index: number): boolean {
  const { lexemes } = segment;
  const isResult =
    /^\d\d?$/.test(getText(segment, lexemes[index])) && isLabValueName(getPrefix(segment, index));
  const hasUnit = lexemes.slice(index).some(({ kind }) => kind === 'unit');
  return !isResult && !hasUnit && isLabValueName(getPrefix(segment, lexemes.length));
}

/** In "IgG 4   0.5 g/l" and "CA 72-4   <2 U/ml", the result with its unit follows in the next column. */
function isNumberOfAbbreviation(segment: Segment, index: number): boolean {
  const lexeme = segment.lexemes[index];
  const prefix = getPrefix(segment, index);
  if (lexeme === undefined || !FINAL_ABBREVIATION.test(prefix)) return false;
  const rest = segment.lineText.slice(lexeme.end);
  const [numberText, comparator] = NUMBER_AFTER_GAP.exec(rest) ?? [];
  // In "ALT 18   <45 U/l", the second number is the limit of the first.
  if (numberText === undefined || (comparator !== undefined && lexeme.kind === 'number'))
    return false;
  const afterNumber = rest.slice(numberText.length);
  const unit = afterNumber.slice(0, measureUnit(afterNumber));
  if (unit === '') return false;
  // In "LDL 128   135 mg/dl", both numbers are results.
  const canBeResult =
    /^\d{2,}$/.test(getText(segment, lexeme)) &&
    findLabValuesByPrintedName(prefix).some((labValue) => acceptsUnit(labValue, unit));
  return !canBeResult;
}

/** Before the real result, a small integer is part of an unknown name, or the code of a site. */
function isDigitOfName(segment: Segment, index: number): boolean {
  const [lexeme, next] = segment.lexemes.slice(index);
  const text = getText(segment, lexeme);
  // The unit shows the result in "eGFR per 1.73 square metres 71 mL/min".
  const hasLaterUnit = segment.lexemes
    .slice(index + 2)
    .some((later, offset, rest) => later.kind === 'unit' && rest[offset - 1]?.kind === 'number');
  if (
    next?.kind === 'text' &&
    hasLaterUnit &&
    !/[:(,;]/.test(getText(segment, next)) &&
    !isRangeLabel(getText(segment, next))
  )
    return true;
  if (!/^\d{1,3}(?:-\d+)?$/.test(text) || next?.kind === 'unit' || next?.kind === 'flag')
    return false;
  if (/^0\d/.test(text)) return next === undefined;
  if (next?.kind === 'text') return !/^[,;(]/.test(getText(segment, next));
  return !isLabValueName(getPrefix(segment, index)) || isNumberOfAbbreviation(segment, index);
}

/** Whether the lexeme at `index` continues the name before it, as in "CA 125   12 U/ml". */
function continuesName(segment: Segment, index: number): boolean {
  const [lexeme, ...laterLexemes] = segment.lexemes.slice(index);
  if (lexeme === undefined || lexeme.kind === 'date') return false;
  if (lexeme.kind === 'text' || lexeme.kind === 'flag' || lexeme.kind === 'unit') return true;

  const prefix = getPrefix(segment, index);
  if (isRangeLabel(prefix)) return false;
  if (!segment.precedesResult && !laterLexemes.some(isResultLexeme))
    return endsBareName(segment, index);
  if (lexeme.kind === 'number' && laterLexemes[0]?.kind === 'unit' && isLabValueName(prefix))
    return false;
  if (OPEN_BRACKET.test(prefix) || /^\(.*\)$/.test(getText(segment, lexeme))) return true;
  return (
    !prefix.endsWith(':') && (isWithinKnownName(segment, index) || isDigitOfName(segment, index))
  );
}

/** A flag or a unit after a name is a cell of its own, unless the name needs it: "Relación A/G". */
function isTrailingMark(segment: Segment, index: number): boolean {
  const lexeme = segment.lexemes[index];
  if (lexeme?.kind !== 'flag' && lexeme?.kind !== 'unit') return false;
  const text = getText(segment, lexeme);
  const prefix = getPrefix(segment, index);
  if (/^\(?\p{L}{3,}\)?$/u.test(text) || OPEN_BRACKET.test(prefix)) return false;
  if (!isLabValueName(getPrefix(segment, index + 1))) return true;
  const isLetterFlag = lexeme.kind === 'flag' && /\p{L}$/u.test(text);
  return !isLetterFlag && isLabValueName(prefix);
}

/** Returns how many lexemes at the start of `segment` form a name or a label. */
export function findNameEnd(segment: Segment): number {
  if (!startsName(segment)) return 0;
  let count = 1;
  while (continuesName(segment, count)) count += 1;
  while (count > 1 && isTrailingMark(segment, count - 1)) count -= 1;
  return count;
}
