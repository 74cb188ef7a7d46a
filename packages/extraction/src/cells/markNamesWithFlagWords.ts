import { isLabValueName } from '@venula/catalogue';
import type { Segment } from './findNameEnd.ts';
import type { Lexeme } from './lineText.ts';

/** Bounds the lookups for one flag word. No catalogue name with such a word is longer. */
const MAX_NAME_LEXEME_COUNT = 7;
/** A shorter flag is ambiguous beside a name: "L Lactate", "Cortisol 8 H". */
const FLAG_WORD = /\p{L}{3}/u;
/** Before these words, "high" or "alta" also belongs to a name that is misspelt or shortened. */
const NAME_CONTINUATION = /^ (?:densi|sensi)/i;

/** Inclusive indices into the lexemes of a segment. */
interface LexemeSpan {
  first: number;
  last: number;
}

function isFlagWord(lineText: string, { kind, start, end }: Lexeme): boolean {
  return kind === 'flag' && FLAG_WORD.test(lineText.slice(start, end));
}

/** Lists the spans that contain the lexeme at `index` and at least one after it, the nearest first. */
function listSpansAround(index: number, lexemeCount: number): LexemeSpan[] {
  const spans: LexemeSpan[] = [];
  for (let first = index; first >= 0; first -= 1) {
    const end = Math.min(lexemeCount, first + MAX_NAME_LEXEME_COUNT);
    for (let last = index + 1; last < end; last += 1) spans.push({ first, last });
  }
  return spans;
}

function spellsName({ lineText, lexemes }: Segment, { first, last }: LexemeSpan): boolean {
  const words = lexemes.slice(first, last + 1);
  const hasNumber = words.some(
    ({ kind }) => kind === 'number' || kind === 'range' || kind === 'date',
  );
  if (hasNumber || words.at(-1)?.kind !== 'text') return false;
  return isLabValueName(lineText.slice(words[0]?.start, words.at(-1)?.end));
}

/** Turns each catalogue name that contains a flag word into text: "colesterol de alta densidad". */
export function markNamesWithFlagWords(segment: Segment): Segment {
  const nameSpans = segment.lexemes.flatMap((lexeme, index) => {
    if (!isFlagWord(segment.lineText, lexeme)) return [];
    const nameSpan = listSpansAround(index, segment.lexemes.length).find((span) =>
      spellsName(segment, span),
    );
    if (nameSpan !== undefined) return [nameSpan];
    const isContinued = NAME_CONTINUATION.test(segment.lineText.slice(lexeme.end));
    return isContinued ? [{ first: index, last: index }] : [];
  });
  const lexemes = segment.lexemes.map((lexeme, index): Lexeme => {
    const isInName = nameSpans.some(({ first, last }) => first <= index && index <= last);
    return isInName ? { ...lexeme, kind: 'text' } : lexeme;
  });
  return { ...segment, lexemes };
}
