import { findNameEnd, isResultLexeme, type Segment } from './findNameEnd.ts';
import type { Lexeme } from './lineText.ts';
import { markNamesWithFlagWords } from './markNamesWithFlagWords.ts';

function splitAtWideGaps(lineText: string, lexemes: Lexeme[]): Segment[] {
  const groups: Lexeme[][] = [];
  for (const [index, lexeme] of lexemes.entries()) {
    const separator = lineText.slice(lexemes[index - 1]?.end, lexeme.start);
    if (index === 0 || separator.includes('\t')) groups.push([]);
    groups.at(-1)?.push(lexeme);
  }
  return groups.map((group, index) => ({
    lineText,
    lexemes: group,
    precedesResult: groups
      .slice(index + 1)
      .flat()
      .some(isResultLexeme),
  }));
}

/** Merges the name that starts `segment`, or that follows its leading flag or date. */
function mergeName(segment: Segment): Lexeme[] {
  const { lexemes } = segment;
  const [first, ...others] = lexemes;
  const count = findNameEnd(segment);
  const last = lexemes[count - 1];
  if (first && last)
    return [{ kind: 'text', start: first.start, end: last.end }, ...lexemes.slice(count)];
  if (first?.kind !== 'flag' && first?.kind !== 'date') return lexemes;
  return [first, ...mergeName({ ...segment, lexemes: others })];
}

function mergeAdjacentWords(lexemes: Lexeme[]): Lexeme[] {
  const merged: Lexeme[] = [];
  for (const lexeme of lexemes) {
    const previous = merged.at(-1);
    if (previous?.kind === 'text' && lexeme.kind === 'text') previous.end = lexeme.end;
    else merged.push({ ...lexeme });
  }
  return merged;
}

/** Merges the lexemes that belong to one name or phrase. */
export function mergeLexemes(lineText: string, lexemes: Lexeme[]): Lexeme[] {
  return splitAtWideGaps(lineText, lexemes).flatMap((segment) =>
    mergeAdjacentWords(mergeName(markNamesWithFlagWords(segment))),
  );
}
