import { isLabValueName } from '@venula/catalogue';
import { areUnitsEquivalent } from '@venula/domain';
import { isLimitCell, splitSegments, type Cell } from '../cells/cell.ts';
import { isRangeLabel } from '../cells/vocabulary.ts';
import type { Columns } from '../tables/inferColumns.ts';
import { findRanges } from './findRanges.ts';
import { findRowUnit } from './findUnit.ts';
import type { PrintedResult } from './readRowResults.ts';
import type { NameContext } from './resolveName.ts';
import { getUnitText } from './rowCells.ts';
import type { Row } from './splitRows.ts';

/** How many lines below a result its unit or range can be. */
const MAX_DETAIL_LINE_COUNT = 3;
const MAX_TIER_LINE_COUNT = 8;

function isCommentWithRange({ name, cells }: Row): boolean {
  return (
    !isLabValueName(name) && cells.some((cell) => cell.startsSegment && isRangeLabel(cell.text))
  );
}

/** Lists the lines around `row` on which cards and paragraphs print its unit and its range. */
export function listDetailRows(
  { rows, freeRows }: NameContext,
  row: Row,
  namePieces: Row[],
): Row[] {
  const index = rows.indexOf(row);
  const firstIndex = Math.min(index, ...namePieces.map((piece) => rows.indexOf(piece)));
  const rowsAbove = row.name === '' ? rows.slice(firstIndex, index) : [];
  const rowsBelow = rows.slice(index + 1, index + 1 + MAX_DETAIL_LINE_COUNT);
  const end = rowsBelow.findIndex(
    (other) =>
      !freeRows.has(other) ||
      (other.name !== '' && !namePieces.includes(other) && !isCommentWithRange(other)),
  );
  return [...rowsAbove, ...(end === -1 ? rowsBelow : rowsBelow.slice(0, end))];
}

/** The numbers and units in the running text of a comment describe no result. */
function listDetailCells(row: Row): Cell[] {
  if (!isCommentWithRange(row) || row.name === '') return row.cells;
  return splitSegments(row.cells)
    .filter(([first]) => first?.startsSegment)
    .flat();
}

/** Takes a missing unit or range from `detailRows`. */
export function completeFromDetails(
  result: PrintedResult,
  detailRows: Row[],
  columns: Columns,
): PrintedResult {
  const details = detailRows.map(listDetailCells);
  const [range = null] = details.flatMap((cells) => findRanges(cells, [], columns));
  const unit = details.map((cells) => findRowUnit(cells, columns)).find((other) => other !== '');
  return { ...result, unit: result.unit || (unit ?? ''), range: result.range ?? range };
}

/** A reference cell of several lines can print the unit only after its last tier. */
export function completeUnitFromTiers(
  result: PrintedResult,
  row: Row,
  { rows }: NameContext,
): PrintedResult {
  if (result.unit !== '' || result.range === null) return result;
  const rowsBelow = rows.slice(rows.indexOf(row) + 1).slice(0, MAX_TIER_LINE_COUNT);
  const end = rowsBelow.findIndex(({ line }) => line.left <= result.valueCell.right);
  const tierCells = (end === -1 ? rowsBelow : rowsBelow.slice(0, end)).flatMap(
    ({ cells }) => cells,
  );
  const unitCell = tierCells.find(
    (cell, index) => cell.kind === 'unit' && tierCells.slice(index - 1, index).some(isLimitCell),
  );
  return { ...result, unit: getUnitText(unitCell) };
}

/** A result for another date shares unit and range with the result that it continues. */
export function completeFromResult(
  result: PrintedResult,
  source: PrintedResult | undefined,
): PrintedResult {
  if (source === undefined) return result;
  if (result.unit !== '' && !areUnitsEquivalent(result.unit, source.unit)) return result;
  return {
    ...result,
    unit: source.unit,
    range: result.range ?? source.range,
    isInResultPosition: true,
  };
}
