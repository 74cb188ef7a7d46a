import { computeMedian } from '../statistics.ts';
import type { TextToken } from '../textToken.ts';
import { getCenterY, getGap, getHeight } from './geometry.ts';

/** In font sizes. A cell centred beside two lines is offset by 0.6, the next line by 1.1 or more. */
const MAX_CENTER_OFFSET = 0.8;
const MIN_COLUMN_GAP = 0.5;

function measureOffset(upper: TextToken[] | undefined, lower: TextToken[] | undefined): number {
  if (upper === undefined || lower === undefined) return Infinity;
  const fontSize = Math.max(...[upper, lower].map((line) => computeMedian(line.map(getHeight))));
  const collides = upper.some((token) =>
    lower.some((other) => getGap(token, other) < MIN_COLUMN_GAP * fontSize),
  );
  const offset = computeMedian(lower.map(getCenterY)) - computeMedian(upper.map(getCenterY));
  return collides ? Infinity : offset / fontSize;
}

/**
 * Merges neighbouring lines that are cells of one row on different baselines. This holds for a PDF
 * only: on a photo, such an offset comes from the curve of the paper.
 */
export function mergeOffsetLines(lines: TextToken[][]): TextToken[][] {
  if (lines.some(([token]) => token?.confidence !== undefined)) return lines;
  const mergedLines: TextToken[][] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const [line = [], nextLine = []] = [lines[index], lines[index + 1]];
    const offset = measureOffset(line, lines[index + 1]);
    const nextOffset = measureOffset(lines[index + 1], lines[index + 2]);
    // The tolerance gives a cell that is centred between two lines to the upper one.
    const isOneRow = offset <= MAX_CENTER_OFFSET && offset <= nextOffset + 0.15;
    if (isOneRow) index += 1;
    const tokens = isOneRow ? [...line, ...nextLine] : line;
    mergedLines.push(tokens.toSorted((first, second) => first.left - second.left));
  }
  return mergedLines;
}
