import { findLabValuesByPrintedName } from '@venula/catalogue';
import { isMeasurementCell, splitSegments, type Cell, type Line } from '../cells/cell.ts';
import { isNameCell } from '../cells/lineContent.ts';
import { createLine } from '../cells/readLines.ts';
import { uniteBoxes, type Span } from './geometry.ts';

/** In font sizes. */
const MIN_GUTTER_WIDTH = 0.4;
const MAX_NAME_INDENT = 3;

function areDistinctNames(first: Cell, second: Cell): boolean {
  const firstMatches = findLabValuesByPrintedName(first.text);
  return !findLabValuesByPrintedName(second.text).some((labValue) =>
    firstMatches.includes(labValue),
  );
}

/** Finds the gap before a second name on a line: two results side by side, or a row of cards. */
function findGutter({ cells }: Line): Span | null {
  const [firstName, ...otherNames] = cells.filter((cell) => cell.startsSegment && isNameCell(cell));
  if (firstName === undefined) return null;
  for (const name of otherNames) {
    const index = cells.indexOf(name);
    const hasLeftResult = cells.slice(cells.indexOf(firstName), index).some(isMeasurementCell);
    const rightCells = cells.slice(index);
    const hasRightResult = rightCells.some(
      ({ kind }) => kind === 'number' || kind === 'textResult',
    );
    // A single letter after a result is a code for the specimen or the site, not potassium.
    const isCode = name.text.length <= 2 && rightCells.filter(isMeasurementCell).length < 2;
    const isCardRow = !cells.some(isMeasurementCell) && areDistinctNames(firstName, name);
    if (isCardRow || (hasLeftResult && hasRightResult && !isCode)) {
      return { left: cells[index - 1]?.right ?? name.left, right: name.left };
    }
  }
  return null;
}

/** Returns the part of `gutter` that `line` leaves free, or null if the line runs across it. */
function narrowGutter(gutter: Span, line: Line): Span | null {
  const segments = splitSegments(line.cells).map(uniteBoxes);
  const edge = gutter.right - line.fontSize * MAX_NAME_INDENT;
  const left = Math.max(gutter.left, ...segments.filter((s) => s.left < edge).map((s) => s.right));
  const startsInGutter = segments.filter((segment) => segment.right > left);
  const right = Math.min(gutter.right, ...startsInGutter.map((segment) => segment.left));
  if (right - left < MIN_GUTTER_WIDTH * line.fontSize) return null;

  const leftCells = line.cells.filter((cell) => cell.left < right);
  const firstRightCell = line.cells[leftCells.length];
  const continuesRow =
    leftCells.some(isNameCell) &&
    firstRightCell !== undefined &&
    firstRightCell.kind !== 'text' &&
    Math.abs(firstRightCell.left - gutter.right) > line.fontSize &&
    !line.cells.slice(leftCells.length).some(isNameCell);
  return continuesRow ? null : { left, right };
}

/** Returns how many of `lines` in a row leave the gutter free, and what remains of it. */
function followGutter(gutter: Span, lines: Line[]): { lineCount: number; gutter: Span } {
  let remainingGutter = gutter;
  for (const [index, line] of lines.entries()) {
    const narrowedGutter = narrowGutter(remainingGutter, line);
    if (narrowedGutter === null) return { lineCount: index, gutter: remainingGutter };
    remainingGutter = narrowedGutter;
  }
  return { lineCount: lines.length, gutter: remainingGutter };
}

function selectCells<PageLine extends Line>(lines: PageLine[], test: (cell: Cell) => boolean) {
  return lines.flatMap((line) => {
    const cells = line.cells.filter(test);
    return cells.length === 0 ? [] : [{ ...line, ...createLine(cells, line) }];
  });
}

/** Splits the lines of a page into panels, so that tables or cards side by side are read in turn. */
export function splitPanels<PageLine extends Line>(lines: PageLine[]): PageLine[][] {
  for (const [index, line] of lines.entries()) {
    const seedGutter = findGutter(line);
    if (seedGutter === null) continue;
    const below = followGutter(seedGutter, lines.slice(index + 1));
    const above = followGutter(below.gutter, lines.slice(0, index).reverse());
    const start = index - above.lineCount;
    const end = index + 1 + below.lineCount;
    const block = lines.slice(start, end);
    const splitX = above.gutter.right;
    return [
      lines.slice(0, start),
      ...splitPanels(selectCells(block, (cell) => cell.left < splitX)),
      ...splitPanels(selectCells(block, (cell) => cell.left >= splitX)),
      ...splitPanels(lines.slice(end)),
    ].filter((panel) => panel.length > 0);
  }
  return [lines];
}
