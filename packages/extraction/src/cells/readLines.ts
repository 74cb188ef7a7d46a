import type { IsoDate } from '@venula/domain';
import { getHeight } from '../layout/geometry.ts';
import { groupTokensIntoLines } from '../layout/groupTokensIntoLines.ts';
import { joinFragments } from '../layout/joinFragments.ts';
import { mergeOffsetLines } from '../layout/mergeOffsetLines.ts';
import { splitEnumerations } from '../layout/splitEnumerations.ts';
import { repairTokens } from '../ocrRepair/repairTokens.ts';
import { computeMedian } from '../statistics.ts';
import type { TextToken, TokenPage } from '../textToken.ts';
import type { Cell, Line } from './cell.ts';
import { joinWrappedCells } from './joinWrappedCells.ts';
import { createCell, createLineText } from './lineText.ts';
import { mergeLexemes } from './mergeLexemes.ts';
import { scanLexemes } from './scanLexemes.ts';

/** No report has longer lines. The limit bounds the work that a malformed file can cause. */
const MAX_LINE_TOKEN_COUNT = 120;
const MAX_TOKEN_LENGTH = 200;

/** Punctuation on its own, such as the ":" after an aligned label, and bars drawn in characters. */
function isDecoration(cell: Cell): boolean {
  return cell.kind === 'text' && !/[\p{L}\d]/u.test(cell.text);
}

function readCells(tokens: TextToken[], fontSize: number, today: IsoDate): Cell[] {
  const lineText = createLineText(tokens, fontSize);
  const lexemes = mergeLexemes(lineText.text, scanLexemes(lineText.text, today));
  const cells = lexemes.map((lexeme) => createCell(lineText, lexeme));
  return cells.flatMap((cell, index) => {
    if (isDecoration(cell)) return [];
    const previous = cells[index - 1];
    const followsDecoration = previous?.startsSegment === true && isDecoration(previous);
    return [followsDecoration ? { ...cell, startsSegment: true } : cell];
  });
}

export function createLine(cells: Cell[], page: Pick<Line, 'pageNumber' | 'fontSize'>): Line {
  return {
    pageNumber: page.pageNumber,
    fontSize: page.fontSize,
    cells,
    left: Math.min(...cells.map((cell) => cell.left)),
    right: Math.max(...cells.map((cell) => cell.right)),
    top: computeMedian(cells.map((cell) => cell.top)),
    bottom: computeMedian(cells.map((cell) => cell.bottom)),
  };
}

/** Groups the tokens of a page into lines of classified cells. */
export function readLines({ pageNumber, tokens }: TokenPage, today: IsoDate): Line[] {
  const words = tokens.filter(({ text }) => text !== '' && text.length <= MAX_TOKEN_LENGTH);
  const wordLines = mergeOffsetLines(
    groupTokensIntoLines(words).map(joinFragments).map(repairTokens),
  );
  const lines = splitEnumerations(wordLines).flatMap((lineTokens) => {
    const lineWords = lineTokens.slice(0, MAX_LINE_TOKEN_COUNT);
    const fontSize = computeMedian(lineWords.map(getHeight));
    const cells = readCells(lineWords, fontSize, today);
    return cells.length === 0 ? [] : [createLine(cells, { pageNumber, fontSize })];
  });
  return joinWrappedCells(lines, today);
}
