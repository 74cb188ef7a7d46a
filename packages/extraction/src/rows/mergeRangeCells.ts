import { getNumberReadings } from '@venula/domain';
import type { Cell } from '../cells/cell.ts';
import { listNumberTexts } from '../cells/numberPatterns.ts';
import { getGap, uniteBoxes } from '../layout/geometry.ts';
import { isResultHeading, type Heading } from '../tables/readHeadings.ts';
import type { Row } from './splitRows.ts';

/** In font sizes, from the lower to the upper bound. Draws in columns lie further apart. */
const MAX_ALIGNED_RANGE_GAP = 6;
/** How many lines above the labels of a scale its range can be printed. */
const MAX_SCALE_DISTANCE = 3;

function createRangeCell(low: Cell, high: Cell): Cell | null {
  if (low.kind !== 'number' || high.kind !== 'number') return null;
  const [lowReadings, highReadings] = [getNumberReadings(low.text), getNumberReadings(high.text)];
  if (Math.min(...lowReadings) >= Math.max(...highReadings)) return null;
  const text = `${low.text} - ${high.text}`;
  const tokens = [...low.tokens, ...high.tokens];
  return { ...low, ...uniteBoxes([low, high]), kind: 'range', text, tokens };
}

function isUnderResultHeading(cell: Cell, headings: Heading[]): boolean {
  return headings.some((heading) => isResultHeading(heading) && getGap(heading, cell) < 0);
}

/** Joins "4,0   -   10,0", unless the dash is a flag or an empty cell between two results. */
function mergeAlignedRanges(row: Row, headings: Heading[]): Row {
  const cells: Cell[] = [];
  for (const high of row.cells) {
    const [low, dash] = cells.slice(-2);
    const isBound =
      low !== undefined &&
      /^(?:-|bis|a|to)$/.test(dash?.text ?? '') &&
      getGap(low, high) <= MAX_ALIGNED_RANGE_GAP * row.line.fontSize &&
      !isUnderResultHeading(low, headings);
    const range = isBound ? createRangeCell(low, high) : null;
    if (range === null) cells.push(high);
    else cells.splice(-2, 2, range);
  }
  return { ...row, cells };
}

function hasOnlyNumbers(row: Row | undefined): boolean {
  return row?.name === '' && row.cells.every(({ kind }) => kind === 'number' || kind === 'flag');
}

/** The numbers at the ends of a drawn scale are its range, or repeat a range printed above it. */
function resolveScaleLabels(row: Row, index: number, rows: Row[], headings: Heading[]): Row {
  if (!hasOnlyNumbers(row) || row.cells.some((cell) => isUnderResultHeading(cell, headings)))
    return row;
  const [low, high] = row.cells;
  const range = row.cells.length === 2 && low && high ? createRangeCell(low, high) : null;
  const rangeAbove = rows
    .slice(Math.max(0, index - MAX_SCALE_DISTANCE), index)
    .flatMap((other) => other.cells)
    .findLast((cell) => cell.kind === 'range' || /^[<>≤≥]|below|above/i.test(cell.text));
  const bounds = listNumberTexts(rangeAbove?.text ?? '');
  const otherCells = row.cells.filter((cell) => !bounds.includes(cell.text));
  if (otherCells.length === row.cells.length)
    return range === null ? row : { ...row, cells: [range] };
  const isOnlyNumber = row.cells.length === 1 && !hasOnlyNumbers(rows[index - 1]);
  return isOnlyNumber ? row : { ...row, cells: otherCells };
}

/** Recognises the ranges that are printed as separate numbers. */
export function mergeRangeCells(rows: Row[], headings: Heading[]): Row[] {
  const mergedRows = rows.map((row) => mergeAlignedRanges(row, headings));
  return mergedRows.map((row, index) => resolveScaleLabels(row, index, mergedRows, headings));
}
