import { splitSegments, type Cell, type Line } from '../cells/cell.ts';
import { isNameCell } from '../cells/lineContent.ts';
import { createLine } from '../cells/readLines.ts';
import { findGutter } from './findGutter.ts';
import { uniteBoxes, type Span } from './geometry.ts';

/** In font sizes. */
const MIN_GUTTER_WIDTH = 0.4;
const MAX_NAME_INDENT = 3;

/** Whether a name lies before `splitX`, and its number, unit or range beyond it. */
function cutsRow({ cells }: Line, splitX: number): boolean {
  const leftCells = cells.filter((cell) => cell.left < splitX);
  const rightCells = cells.slice(leftCells.length);
  const startsWithData = rightCells.length > 0 && rightCells[0]?.kind !== 'text';
  return leftCells.some(isNameCell) && startsWithData && !rightCells.some(isNameCell);
}

/** Returns the part of `gutter` that `line` leaves free, or null if the line runs across it. */
function narrowGutter(gutter: Span, line: Line): Span | null {
  const segments = splitSegments(line.cells).map(uniteBoxes);
  const edge = gutter.right - line.fontSize * MAX_NAME_INDENT;
  const leftSegments = segments.filter((segment) => segment.left < edge);
  const left = Math.max(gutter.left, ...leftSegments.map((segment) => segment.right));
  const startsInGutter = segments.filter((segment) => segment.right > left);
  const right = Math.min(gutter.right, ...startsInGutter.map((segment) => segment.left));
  if (right - left < MIN_GUTTER_WIDTH * line.fontSize) return null;

  // On a card, the number starts where the name does.
  const isCardAligned = line.cells.some(
    (cell) => Math.abs(cell.left - gutter.right) <= line.fontSize,
  );
  return cutsRow(line, right) && !isCardAligned ? null : { left, right };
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

/** A gutter is false if it cuts more rows than there are names beyond it. */
function separatesPanels(block: Line[], splitX: number): boolean {
  const leftLines = selectCells(block, (cell) => cell.left < splitX);
  const rightNames = block.flatMap(({ cells }) =>
    cells.filter((cell) => cell.left >= splitX && isNameCell(cell)),
  );
  const cutLines = block.filter((line) => cutsRow(line, splitX));
  return leftLines.length > 0 && cutLines.length <= rightNames.length;
}

/** Splits the lines of a page into panels, so that tables or cards side by side are read in turn. */
export function splitPanels<PageLine extends Line>(lines: PageLine[]): PageLine[][] {
  for (const index of lines.keys()) {
    const seedGutter = findGutter(lines, index);
    if (seedGutter === null) continue;
    const below = followGutter(seedGutter, lines.slice(index + 1));
    const above = followGutter(below.gutter, lines.slice(0, index).reverse());
    const start = index - above.lineCount;
    const end = index + 1 + below.lineCount;
    const block = lines.slice(start, end);
    const splitX = above.gutter.right;
    if (!separatesPanels(block, splitX)) continue;
    return [
      lines.slice(0, start),
      ...splitPanels(selectCells(block, (cell) => cell.left < splitX)),
      ...splitPanels(selectCells(block, (cell) => cell.left >= splitX)),
      ...splitPanels(lines.slice(end)),
    ].filter((panel) => panel.length > 0);
  }
  return [lines];
}
