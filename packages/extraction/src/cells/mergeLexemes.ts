import { isLabValueName } from '@venula/catalogue';
import type { Lexeme } from './lineText.ts';
import { isRangeLabel } from './vocabulary.ts';

function getText(text: string, first: Lexeme, last: Lexeme = first): string {
  return text.slice(first.start, last.end);
}

function splitLexemeSegments(text: string, lexemes: Lexeme[]): Lexeme[][] {
  const segments: Lexeme[][] = [];
  for (const [index, lexeme] of lexemes.entries()) {
    const separator = text.slice(lexemes[index - 1]?.end, lexeme.start);
    if (index === 0 || separator.includes('\t')) segments.push([]);
    segments.at(-1)?.push(lexeme);
  }
  return segments;
}

/** A line that is only a name can end like a result: "Proteína C reactiva", "CA 125". */
function endsBareName(text: string, segment: Lexeme[], lexeme: Lexeme): boolean {
  const [first = lexeme] = segment;
  const isResult =
    /^\d\d?$/.test(getText(text, lexeme)) && isLabValueName(text.slice(first.start, lexeme.start));
  const hasUnit = segment.some(({ kind, start }) => kind === 'unit' && start > lexeme.start);
  return !isResult && !hasUnit && isLabValueName(getText(text, first, segment.at(-1)));
}

/** Whether the lexeme at `index` continues the name that starts its segment, as in "CA 125". */
function continuesName(text: string, segment: Lexeme[], index: number, rest: Lexeme[]): boolean {
  const [first, lexeme, next] = [segment[0], segment[index], segment[index + 1]];
  if (first === undefined || lexeme === undefined || lexeme.kind === 'date') return false;
  if (lexeme.kind === 'text' || lexeme.kind === 'flag' || lexeme.kind === 'unit') return true;

  const prefix = text.slice(first.start, lexeme.start);
  const laterLexemes = [...segment.slice(index + 1), ...rest];
  const hasLaterResult = laterLexemes.some(
    ({ kind }) => kind === 'number' || kind === 'textResult',
  );
  if (isRangeLabel(prefix.trim())) return false;
  if (!hasLaterResult) return endsBareName(text, segment, lexeme);
  if (lexeme.kind === 'number' && next?.kind === 'unit' && isLabValueName(prefix)) return false;
  if (/\([^)]*$/.test(prefix) || /^\(.*\)$/.test(getText(text, lexeme))) return true;
  if (prefix.trim().endsWith(':')) return false;
  const nameEnds = segment.slice(index).filter((end) => end === lexeme || end.kind !== 'number');
  if (nameEnds.some((end) => isLabValueName(getText(text, first, end)))) return true;

  const isSmallInteger = /^\d{1,3}(?:-\d+)?$/.test(getText(text, lexeme));
  if (!isSmallInteger || next?.kind === 'unit' || next?.kind === 'flag') return false;
  if (/^0\d/.test(getText(text, lexeme))) return next === undefined;
  return next?.kind === 'text' ? !/^[,;(]/.test(getText(text, next)) : !isLabValueName(prefix);
}

/** Returns how many lexemes at the start of `segment` form a name or a label. */
function countNameLexemes(text: string, segment: Lexeme[], rest: Lexeme[]): number {
  const [first, second] = segment;
  if (first === undefined || first.kind === 'date') return 0;
  if (first.kind !== 'text') {
    // "25 OH Vitamin D", "% Linfocitos" and "High density lipoprotein" start with another kind.
    const nameEnd = segment.findLastIndex(
      (end) => end.kind !== 'number' && isLabValueName(getText(text, first, end)),
    );
    const isWord =
      /^\p{L}{3}/u.test(getText(text, first)) &&
      second?.kind === 'text' &&
      /\p{L}/u.test(getText(text, second));
    const isSymbolFlag = first.kind === 'flag' && !isWord;
    if (isSymbolFlag || (nameEnd === -1 && !isWord)) return 0;
    if (first.kind === 'number' && second?.kind === 'unit') return 0;
    // After a number, "seg" is seconds and not segmented neutrophils.
    if (first.kind === 'unit' && nameEnd === 0 && /\d/.test(text.slice(0, first.start))) return 0;
  }
  let count = 1;
  while (continuesName(text, segment, count, rest)) count += 1;
  return count;
}

/** A flag or a unit between a name and its result is a cell of its own, unless it is in the name. */
function countTrailingMarks(text: string, name: Lexeme[]): number {
  const [first] = name;
  let count = 0;
  for (const lexeme of name.slice(1).reverse()) {
    const isMark = lexeme.kind === 'flag' || lexeme.kind === 'unit';
    const prefix = text.slice(first?.start, lexeme.end);
    const isWordOfName = /^\(?\p{L}{3,}\)?$/u.test(getText(text, lexeme));
    if (!isMark || isWordOfName || /\([^)]*$/.test(text.slice(first?.start, lexeme.start))) break;
    if (lexeme.kind === 'flag' && /\p{L}$/u.test(prefix) && isLabValueName(prefix)) break;
    if (isLabValueName(prefix) && !isLabValueName(text.slice(first?.start, lexeme.start))) break;
    count += 1;
  }
  return count;
}

function mergeName(text: string, segment: Lexeme[], rest: Lexeme[]): Lexeme[] {
  const [first, ...others] = segment;
  if (first === undefined) return [];
  const name = segment.slice(0, countNameLexemes(text, segment, rest));
  if (name.length === 0 && (first.kind === 'flag' || first.kind === 'date')) {
    return [first, ...mergeName(text, others, rest)];
  }
  const count = name.length - countTrailingMarks(text, name);
  const end = segment[count - 1]?.end;
  if (end === undefined) return segment;
  return [{ kind: 'text', start: first.start, end }, ...segment.slice(count)];
}

function mergeAdjacentWords(segment: Lexeme[]): Lexeme[] {
  const merged: Lexeme[] = [];
  for (const lexeme of segment) {
    const previous = merged.at(-1);
    if (previous?.kind === 'text' && lexeme.kind === 'text') previous.end = lexeme.end;
    else merged.push({ ...lexeme });
  }
  return merged;
}

/** Merges the lexemes that belong to one name or phrase. */
export function mergeLexemes(text: string, lexemes: Lexeme[]): Lexeme[] {
  const segments = splitLexemeSegments(text, lexemes);
  return segments.flatMap((segment, index) =>
    mergeAdjacentWords(mergeName(text, segment, segments.slice(index + 1).flat())),
  );
}
