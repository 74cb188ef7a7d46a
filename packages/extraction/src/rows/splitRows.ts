import { isLabValueName } from '@venula/catalogue';
import { isMeasurementCell, isPlainNumber, joinCellTexts, type Cell } from '../cells/cell.ts';
import { isNameCell } from '../cells/lineContent.ts';
import {
  isAnnotation,
  isPreviousLabel,
  isRangeLabel,
  isResultLabel,
  isVerdict,
} from '../cells/vocabulary.ts';
import type { DatedLine } from '../dates/assignDrawDates.ts';
import { computeSum, findMinimum } from '../statistics.ts';
import { parseSpecimenCode } from '../sections/sectionVocabulary.ts';

/** A line, divided into its name and the cells that can describe results. */
export interface Row {
  line: DatedLine;
  /** Empty if the name is on another line. */
  name: string;
  nameCell: Cell | null;
  cells: Cell[];
}

/** In font sizes. */
const MAX_NAME_INDENT = 1.5;
const MAX_LABEL_WORD_COUNT = 3;
const MAX_CODE_LENGTH = 2;
/** The colon of a label, or the code of the performing site. */
const NAME_SUFFIX = /(?: 0\d)?[\s:=]*$/;

function canBeName(cell: Cell): boolean {
  if (cell.kind !== 'text' || !/\p{L}/u.test(cell.text)) return false;
  if (isNameCell(cell)) return true;
  const isLabel = isResultLabel(cell.text) && cell.text.split(' ').length <= MAX_LABEL_WORD_COUNT;
  return (
    !isLabel &&
    ![isAnnotation, isRangeLabel, isPreviousLabel, isVerdict].some((test) => test(cell.text))
  );
}

function isNumericCode(cell: Cell): boolean {
  return /^\d+(?:-\d)?$/.test(cell.text);
}

/** Row numbers and numeric codes can precede the name. */
function isLeadingCode(cells: Cell[], index: number): boolean {
  const textIndex = cells.findIndex((cell, other) => other >= index && !isNumericCode(cell));
  const textCell = cells[textIndex];
  if (textIndex === index || textCell?.kind !== 'text' || cells.slice(0, index).some(isNameCell))
    return false;
  const hasResult = cells
    .slice(textIndex)
    .some((cell) => isPlainNumber(cell) || cell.kind === 'textResult' || cell.kind === 'unit');
  return hasResult && (cells.slice(0, index).every(isNumericCode) || isNameCell(textCell));
}

/** Lists the texts before the first result: a name, and perhaps a code, a specimen or a method. */
function listLeadingTexts({ cells }: DatedLine): Cell[] {
  const dataStart = cells.findIndex(
    (cell, index) => isMeasurementCell(cell) && !isLeadingCode(cells, index),
  );
  return (dataStart === -1 ? cells : cells.slice(0, dataStart)).filter(canBeName);
}

/** Returns the left edge of the column that has the most text of known names. */
function findNameColumn(lines: DatedLine[]): number | undefined {
  const names = lines.flatMap((line) =>
    line.cells.filter(isNameCell).map(({ left, text }) => ({ left, text, line })),
  );
  return findMinimum(names, ({ left, line }) => {
    const alignedNames = names.filter((name) => Math.abs(name.left - left) <= line.fontSize);
    return -computeSum(alignedNames.map((name) => name.text.length));
  })?.left;
}

function isInColumn(cell: Cell, columnLeft: number | undefined, line: DatedLine): boolean {
  return (
    columnLeft !== undefined && Math.abs(cell.left - columnLeft) <= MAX_NAME_INDENT * line.fontSize
  );
}

function selectName(
  line: DatedLine,
  nameColumn: number | undefined,
): { name: string; cells: Cell[] } {
  const textCells = listLeadingTexts(line);
  if (textCells.length <= 1) return { name: joinCellTexts(textCells), cells: textCells };

  const columnCell = textCells.findLast((cell) => isInColumn(cell, nameColumn, line));
  const otherCells = textCells.filter((cell) => parseSpecimenCode(cell.text) === null);
  const cell = columnCell ?? otherCells.find(isNameCell) ?? otherCells[0] ?? textCells[0];
  if (cell === undefined) return { name: '', cells: [] };
  // A wide space can divide one name: "Bilirubin   direkt".
  const pair = [cell, ...otherCells.filter((other) => other.left > cell.left).slice(0, 1)];
  if (isLabValueName(joinCellTexts(pair))) return { name: joinCellTexts(pair), cells: pair };
  const code = otherCells.find((other) => other !== cell && isNameCell(other));
  if (isNameCell(cell) || code === undefined) return { name: cell.text, cells: [cell] };
  return { name: `${cell.text} (${code.text})`, cells: [cell, code] };
}

/** Some tables put the result first and the name after it. */
function findTrailingName(line: DatedLine, nameColumn: number | undefined): Cell | undefined {
  if (listLeadingTexts(line).length > 0) return undefined;
  const textCells = line.cells.filter(canBeName);
  return (
    textCells.find((cell) => cell.startsSegment && isInColumn(cell, nameColumn, line)) ??
    textCells.find((cell) => isNameCell(cell) && cell.text.length > MAX_CODE_LENGTH)
  );
}

/** Divides each line of a table into its name and its other cells. */
export function splitRows(lines: DatedLine[]): Row[] {
  const nameColumn = findNameColumn(lines);
  return lines.map((line) => {
    const trailingName = findTrailingName(line, nameColumn);
    if (trailingName !== undefined) {
      const cells = line.cells.filter((cell) => cell !== trailingName);
      return { line, name: trailingName.text, nameCell: trailingName, cells };
    }
    const { name, cells: nameCells } = selectName(line, nameColumn);
    const nameCell = nameCells[0] ?? null;
    const cells = line.cells.filter((cell) => {
      const precedesName = nameCell !== null && cell.left < nameCell.left;
      return precedesName
        ? cell.kind === 'flag' || cell.kind === 'date'
        : !nameCells.includes(cell);
    });
    return { line, name: name.replace(NAME_SUFFIX, ''), nameCell, cells };
  });
}
