import { uniteBoxes } from '../layout/geometry.ts';
import type { Box, TextToken } from '../textToken.ts';
import type { Cell, CellKind } from './cell.ts';

/** In font sizes. The space of a monospaced font is 0.6 wide. */
const MIN_SEGMENT_GAP = 0.8;
/** List numbers, dot leaders, rules and column bars. Three points between digits are a range. */
const SEPARATOR =
  /^\d{1,2}[.)](?= (?![Ss]tunde|[Ss]td|[Hh]ora)\p{L}{3})|(?<=\S);(?=\S)|(?<!\d)(?:[.·…_] ?){3,}|\.{4,}|…+(?!\d)|[|│¦•]|[-=_─]{4,}/gu;
/** The label of a field that holds the name, in reports without tables. */
const NAME_LABEL =
  /^(?:analy[st]e?|analito|an[aá]lisis|test(?: name)?|parameter|par[aá]metro|prueba|examen|estudio|determinaci[oó]n|untersuchung) ?:(?=\s)/i;
/** A scale drawn in characters, such as "..[--*--]..", whose signs would read as flags. */
const DRAWN_SCALE =
  /(?<!\S)(?=\S*[-.=_·]\S*[-.=_·]\S*[-.=_·])[-.=_·*|()[\]<>+xXoOI#:●•■▪]{5,}(?!\S)/g;

/** A line as one string, in which a tab stands for a wide gap, and the source of each character. */
export interface LineText {
  text: string;
  sources: { box: Box; token: TextToken | null }[];
}

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[‐‑‒–—−]/g, '-')
    .replace(/[ﬀ-ﬆ]/g, (ligature) => ligature.normalize('NFKC'))
    .replaceAll('μ', 'µ')
    .replace(/[\p{Cc}\p{Cf}]/gu, '');
}

export function createLineText(tokens: TextToken[], fontSize: number): LineText {
  let text = '';
  const sources: LineText['sources'] = [];
  for (const [index, token] of tokens.entries()) {
    const previousToken = tokens[index - 1];
    if (previousToken !== undefined) {
      text += token.left - previousToken.right > MIN_SEGMENT_GAP * fontSize ? '\t' : ' ';
      sources.push({ box: { ...token, right: token.left }, token: null });
    }
    const word = normalizeCharacters(token.text);
    const characterWidth = (token.right - token.left) / word.length;
    for (let offset = 0; offset < word.length; offset += 1) {
      const left = token.left + offset * characterWidth;
      const box = { left, right: left + characterWidth, top: token.top, bottom: token.bottom };
      sources.push({ box, token });
    }
    text += word;
  }
  const replaceWithTabs = (match: string) => '\t'.repeat(match.length);
  return {
    text: text
      .replace(NAME_LABEL, replaceWithTabs)
      .replace(DRAWN_SCALE, replaceWithTabs)
      .replace(SEPARATOR, replaceWithTabs),
    sources,
  };
}

/** A cell as offsets into a `LineText`; `end` is exclusive. */
export interface Lexeme {
  kind: CellKind;
  start: number;
  end: number;
}

export function createCell({ text, sources }: LineText, { kind, start, end }: Lexeme): Cell {
  const cellSources = sources.slice(start, end);
  const tokens = cellSources.map((source) => source.token).filter((token) => token !== null);
  return {
    ...uniteBoxes(cellSources.map((source) => source.box)),
    kind,
    text: text.slice(start, end).replace(/\s+/g, ' '),
    startsSegment: /(?:^|\t) *$/.test(text.slice(0, start)),
    tokens: [...new Set(tokens)],
  };
}
