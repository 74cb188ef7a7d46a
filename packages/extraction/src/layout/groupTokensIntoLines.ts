import { computeMedian, findMinimum } from '../statistics.ts';
import type { TextToken } from '../textToken.ts';
import { getCenterY, getGap, getHeight } from './geometry.ts';

/** In font sizes. A cell centred beside a name of two lines is offset by more. */
const MAX_CENTER_OFFSET = 0.45;
/** In font sizes: the offset of a superscript or subscript from the word that it touches. */
const MAX_SCRIPT_OFFSET = 0.7;
const FULL_SIZE_SCALE = 0.85;
/** In font sizes. Words that overlap by more are stacked, not adjacent. */
const MAX_WORD_OVERLAP = 0.8;
/** Comparing with the last few words lets a line follow the curve of a photographed page. */
const REFERENCE_WORD_COUNT = 3;

interface OpenLine {
  tokens: TextToken[];
  centerY: number;
  height: number;
}

function appendToken(line: OpenLine, token: TextToken): void {
  line.tokens.push(token);
  const lastTokens = line.tokens.slice(-REFERENCE_WORD_COUNT);
  line.height = Math.max(...lastTokens.map(getHeight));
  // Superscripts and punctuation do not sit on the centre of the line.
  const fullSizeTokens = lastTokens.filter(
    (other) => getHeight(other) >= FULL_SIZE_SCALE * line.height,
  );
  line.centerY = computeMedian(fullSizeTokens.map(getCenterY));
}

function canAppendToken(line: OpenLine, token: TextToken): boolean {
  const height = Math.max(line.height, getHeight(token));
  const lastToken = line.tokens.at(-1) ?? token;
  const isScript =
    getHeight(token) < FULL_SIZE_SCALE * height &&
    Math.abs(token.left - lastToken.right) < height / 2;
  const maxOffset = isScript ? MAX_SCRIPT_OFFSET : MAX_CENTER_OFFSET;
  if (Math.abs(line.centerY - getCenterY(token)) > maxOffset * height) return false;
  const isOnSameBaseline = Math.abs(lastToken.bottom - token.bottom) < 0.2 * height;
  return isOnSameBaseline || getGap(lastToken, token) > -MAX_WORD_OVERLAP * height;
}

/** Groups the tokens of a page into lines, from top to bottom and each from left to right. */
export function groupTokensIntoLines(tokens: TextToken[]): TextToken[][] {
  const lines: OpenLine[] = [];
  for (const token of tokens.toSorted((first, second) => first.left - second.left)) {
    const fittingLines = lines.filter((line) => canAppendToken(line, token));
    const line = findMinimum(fittingLines, ({ centerY }) => Math.abs(centerY - getCenterY(token)));
    if (line !== undefined) appendToken(line, token);
    else lines.push({ tokens: [token], centerY: getCenterY(token), height: getHeight(token) });
  }
  return lines
    .map((line) => ({ ...line, centerY: computeMedian(line.tokens.map(getCenterY)) }))
    .sort((first, second) => first.centerY - second.centerY)
    .map((line) => line.tokens);
}
