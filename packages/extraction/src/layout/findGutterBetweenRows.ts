import { acceptsUnit, matchLabValue } from '@venula/catalogue';
import { convertValue } from '@venula/domain';
import { isLimitCell, isPlainNumber, type Cell, type Line } from '../cells/cell.ts';
import { isNameCell } from '../cells/lineContent.ts';
import { removeBrackets } from '../cells/unitText.ts';
import { isPreviousLabel, isRangeLabel, isResultLabel } from '../cells/vocabulary.ts';
import { getGap, type Span } from './geometry.ts';

/** Shorter text after a result is a code for the specimen or the site. */
const MIN_NAME_LENGTH = 3;
/** The share by which rounding can move a limit that is printed in a second unit. */
const MAX_LIMIT_DEVIATION = 0.05;
const LAST_NUMBER = /\d+(?:[.,]\d+)?(?=\D*$)/;

/** A name, followed by a result and a range in either order. */
interface Row {
  name: Cell;
  cells: Cell[];
  limit: Cell;
  unit: string | undefined;
}

interface RowPair {
  left: Row;
  right: Row;
}

function readRow([name, ...cells]: Cell[]): Row | null {
  if (name?.kind !== 'text' || !name.startsSegment) return null;
  const limit = cells.find(isLimitCell);
  const hasResult = cells.some((cell) => isPlainNumber(cell) || cell.kind === 'textResult');
  if (limit === undefined || !hasResult) return null;
  if ([isResultLabel, isRangeLabel, isPreviousLabel].some((test) => test(name.text))) return null;
  const unitCell = cells.find(({ kind }) => kind === 'unit');
  return { name, cells, limit, unit: unitCell && removeBrackets(unitCell.text) };
}

/** Lists the ways to divide a line into two rows. */
function listRowPairs({ cells }: Line): RowPair[] {
  return cells.flatMap((cell, index) => {
    if (cell.text.length < MIN_NAME_LENGTH) return [];
    const left = readRow(cells.slice(0, index));
    const right = left && readRow(cells.slice(index));
    return left && right ? [{ left, right }] : [];
  });
}

/** Whether the right row can state the left number in a second unit, as it does after a method. */
function canRepeatResult({ left, right }: RowPair): boolean {
  if (!left.cells.some(isPlainNumber)) return false;
  if (right.unit === undefined) return true;
  const match = matchLabValue({ name: left.name.text, unit: right.unit });
  return match !== null && acceptsUnit(match.labValue, right.unit);
}

/** Returns the last number of the row's range in the catalogue unit of `name`, or null. */
function convertLimit({ limit, unit }: Row, name: string): number | null {
  const numberText = LAST_NUMBER.exec(limit.text)?.[0];
  if (numberText === undefined || unit === undefined) return null;
  const match = matchLabValue({ name, unit });
  return match && convertValue(Number(numberText.replace(',', '.')), unit, match.labValue);
}

/** Whether both rows have the same range, as a previous result or one in a second unit does. */
function repeatsRange({ left, right }: RowPair): boolean {
  const hasOtherUnit = right.unit !== undefined && right.unit !== left.unit;
  if (!hasOtherUnit) return left.limit.text === right.limit.text;
  const leftLimit = convertLimit(left, left.name.text);
  const rightLimit = convertLimit(right, left.name.text);
  if (leftLimit === null || rightLimit === null) return false;
  return Math.abs(leftLimit - rightLimit) <= MAX_LIMIT_DEVIATION * leftLimit;
}

/** Whether the column of `cell`, such as a method, lies between two parts of a row on any line. */
function isInnerColumn(cell: Cell, lines: Line[]): boolean {
  return lines
    .flatMap(listRowPairs)
    .some((pair) => getGap(pair.right.name, cell) < 0 && repeatsRange(pair));
}

function hasTwoAnalytes(pair: RowPair, lines: Line[]): boolean {
  const { left, right } = pair;
  if (isNameCell(right.name)) return true;
  return isNameCell(left.name) && !canRepeatResult(pair) && !isInnerColumn(right.name, lines);
}

/** Finds the gap between two rows on `line`, one of `lines`, of which only one has a known name. */
export function findGutterBetweenRows(line: Line, lines: Line[]): Span | null {
  const pair = listRowPairs(line).find((candidate) => hasTwoAnalytes(candidate, lines));
  if (pair === undefined) return null;
  const right = pair.right.name.left;
  return { left: pair.left.cells.at(-1)?.right ?? right, right };
}
