import { findLabValuesByPrintedName } from '@venula/catalogue';
import { foldText } from '@venula/domain';
import { isMeasurementCell, type Cell, type Line } from '../cells/cell.ts';
import { isNameCell } from '../cells/lineContent.ts';
import { matchHeadingPhrase } from '../tables/headingVocabulary.ts';
import { findGutterBetweenRows } from './findGutterBetweenRows.ts';
import { getGap, type Span } from './geometry.ts';

/** In font sizes. */
const MIN_PANEL_WIDTH = 15;
const MAX_STAGGER = 5;
const MAX_CODE_LENGTH = 2;
const MAX_CARD_LINE_COUNT = 4;

function areDistinctNames(first: Cell, second: Cell): boolean {
  const firstMatches = findLabValuesByPrintedName(first.text);
  return !findLabValuesByPrintedName(second.text).some((labValue) =>
    firstMatches.includes(labValue),
  );
}

/** Finds the gap before a second name on a line: two results side by side, or a row of cards. */
function findGutterBetweenNames({ cells }: Line): Span | null {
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
    const isCode =
      name.text.length <= MAX_CODE_LENGTH && rightCells.filter(isMeasurementCell).length < 2;
    const isCardRow = !cells.some(isMeasurementCell) && areDistinctNames(firstName, name);
    if (isCardRow || (hasLeftResult && hasRightResult && !isCode)) {
      return { left: cells[index - 1]?.right ?? name.left, right: name.left };
    }
  }
  return null;
}

/** Finds the gap before a name that has another name to its left, a few lines up or down. */
function findStaggeredGutter(lines: Line[], index: number): Span | null {
  const line = lines[index];
  const name = line?.cells.findLast((cell) => cell.startsSegment && isNameCell(cell));
  if (line === undefined || name === undefined || name.text.length <= MAX_CODE_LENGTH) return null;
  const cellsBefore = line.cells.slice(0, line.cells.indexOf(name));
  const otherNames = lines
    .filter((other) => other !== line)
    .flatMap((other) => other.cells.filter((cell) => cell.startsSegment && isNameCell(cell)));
  const hasAlignedName = otherNames.some(
    (other) => Math.abs(other.left - name.left) < line.fontSize / 2,
  );
  const hasNameToLeft = otherNames.some(
    (other) =>
      name.left - other.left > MIN_PANEL_WIDTH * line.fontSize &&
      Math.abs(other.top - name.top) < MAX_STAGGER * line.fontSize,
  );
  if (!hasAlignedName || !hasNameToLeft || cellsBefore.some(isNameCell)) return null;
  return { left: cellsBefore.at(-1)?.right ?? -Infinity, right: name.left };
}

/** Finds the gap between two titles that each have a number beneath them, if one is a known name. */
function findGutterBetweenCards(lines: Line[], index: number): Span | null {
  const cells = lines[index]?.cells ?? [];
  const hasName = cells.some(
    (cell) =>
      isNameCell(cell) && matchHeadingPhrase(foldText(cell.text), 0)?.end !== cell.text.length,
  );
  if (cells.some(isMeasurementCell) || !hasName) return null;
  const numbersBelow = lines
    .slice(index + 1, index + MAX_CARD_LINE_COUNT)
    .flatMap((line) => line.cells.filter((cell) => cell.kind === 'number' && cell.startsSegment));
  const [firstTitle, secondTitle] = cells.filter(
    (cell) =>
      cell.kind === 'text' &&
      cell.startsSegment &&
      numbersBelow.some((other) => getGap(other, cell) < 0),
  );
  if (firstTitle === undefined || secondTitle === undefined) return null;
  return {
    left: cells[cells.indexOf(secondTitle) - 1]?.right ?? firstTitle.right,
    right: secondTitle.left,
  };
}

/** Finds a gap in the line at `index` that divides two panels. */
export function findGutter(lines: Line[], index: number): Span | null {
  const line = lines[index];
  return (
    (line && findGutterBetweenNames(line)) ??
    (line && findGutterBetweenRows(line, lines)) ??
    findGutterBetweenCards(lines, index) ??
    findStaggeredGutter(lines, index)
  );
}
