import type { Cell } from '../cells/cell.ts';
import type { Columns } from '../tables/inferColumns.ts';
import { findUnitAfter, getUnitText } from './rowCells.ts';
import type { Row } from './splitRows.ts';

const MAX_UNKNOWN_UNIT_LENGTH = 15;

/** Returns the unit that all results of a row share. */
export function findRowUnit(cells: Cell[], columns: Columns): string {
  const unitCells = cells.filter(({ kind }) => kind === 'unit');
  const unitColumnCell = cells.find(
    (cell) =>
      columns.get(cell)?.role === 'unit' &&
      (cell.kind === 'unit' || cell.kind === 'text') &&
      cell.startsSegment &&
      cells.some((other) => other.kind === 'number' && other.startsSegment) &&
      cell.text.length <= MAX_UNKNOWN_UNIT_LENGTH &&
      !/^n\/?a$/i.test(cell.text),
  );
  // The "%" of "Lymph %" is part of the name, and yields to a unit in a cell of its own.
  const separateUnit = unitCells.find((cell) => cell.startsSegment);
  return getUnitText(separateUnit ?? unitCells[0] ?? unitColumnCell);
}

/** Returns the unit of the result in `cell`: its own, that of its column, or that of its row. */
export function findUnit(
  { cells }: Row,
  cell: Cell,
  resultCells: Cell[],
  columns: Columns,
): string {
  const unitCells = cells.filter(({ kind }) => kind === 'unit');
  const doUnitsPrecede =
    unitCells.length > 1 &&
    unitCells.length === resultCells.length &&
    unitCells.every((unit, index) => unit.left < (resultCells[index]?.left ?? 0));
  if (doUnitsPrecede) return getUnitText(unitCells[resultCells.indexOf(cell)]);

  // In "56 (40-70) % 4,9 (2-7) /nl" each unit is the first after its result.
  const nextResult = resultCells[resultCells.indexOf(cell) + 1];
  const unitBeforeNextResult = unitCells.find(
    (unit) => unit.left > cell.left && unit.left < (nextResult?.left ?? Infinity),
  );
  const ownUnit =
    findUnitAfter(cells, cell) ?? (unitCells.length > 1 ? unitBeforeNextResult : undefined);
  return getUnitText(ownUnit) || (columns.get(cell)?.unit ?? findRowUnit(cells, columns));
}
