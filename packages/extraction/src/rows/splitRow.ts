import { isLabValueName } from '@venula/catalogue';
import { isMeasurementCell, joinCellTexts, type Cell } from '../cells/cell.ts';
import { isNameCell } from '../cells/lineContent.ts';
import { isAnnotation, isPreviousLabel, isRangeLabel, isResultLabel } from '../cells/vocabulary.ts';
import type { DatedLine } from '../dates/assignDrawDates.ts';

/** A line, divided into its name and the cells that can describe results. */
export interface Row {
  line: DatedLine;
  /** Empty if the name is on another line. */
  name: string;
  nameCell: Cell | null;
  cells: Cell[];
}

function canBeName(cell: Cell): boolean {
  if (cell.kind !== 'text' || !/\p{L}/u.test(cell.text)) return false;
  if (isNameCell(cell)) return true;
  const isLabel = isResultLabel(cell.text) && cell.text.split(' ').length <= 3;
  return (
    !isAnnotation(cell.text) && !isLabel && !isRangeLabel(cell.text) && !isPreviousLabel(cell.text)
  );
}

/** Returns the index at which the results start. A row number or a code can precede the name. */
function findDataStart(cells: Cell[]): number {
  const index = cells.findIndex((cell, cellIndex) => {
    const isCode = /^\d[\d.-]*$/.test(cell.text) && cells[cellIndex + 1]?.kind === 'text';
    const hasTextBefore = cells.slice(0, cellIndex).some(isNameCell);
    const hasLaterResult = cells.slice(cellIndex + 1).some(isMeasurementCell);
    const precedesName =
      cellIndex === 0 || cells.slice(cellIndex + 1, cellIndex + 2).some(isNameCell);
    return isMeasurementCell(cell) && !(isCode && precedesName && hasLaterResult && !hasTextBefore);
  });
  return index === -1 ? cells.length : index;
}

/** Of a code, a name, a specimen and a method, selects the cells that spell the name. */
function selectNameCells(textCells: Cell[]): Cell[] {
  const pairs = textCells.slice(1).map((_, index) => textCells.slice(index, index + 2));
  const knownCells = textCells.filter(isNameCell).sort((a, b) => b.text.length - a.text.length);
  const knownPair = pairs.find((pair) => isLabValueName(joinCellTexts(pair)));
  const [firstCell, secondCell] = textCells;
  const isCode =
    /^[A-Z\d_-]{1,8}$/.test(firstCell?.text ?? '') && /\p{Ll}{3}/u.test(secondCell?.text ?? '');
  if (knownPair !== undefined) return knownPair;
  if (knownCells.length > 0) return knownCells.slice(0, 1);
  return isCode ? textCells.slice(1, 2) : textCells.slice(0, 1);
}

export function splitRow(line: DatedLine): Row {
  const dataStart = findDataStart(line.cells);
  const leadingCells = line.cells.slice(0, dataStart);
  const nameCells = selectNameCells(leadingCells.filter(canBeName));
  const nameIndex = nameCells[0] === undefined ? -1 : line.cells.indexOf(nameCells[0]);
  const cells = line.cells.filter((cell, index) =>
    index < nameIndex ? cell.kind === 'flag' || cell.kind === 'date' : !nameCells.includes(cell),
  );
  const name = joinCellTexts(nameCells).replace(/[\s:=]+$/, '');
  return { line, name, nameCell: nameCells[0] ?? null, cells };
}
