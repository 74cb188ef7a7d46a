import { parseDate, type IsoDate } from '@venula/domain';
import { getGap } from '../layout/geometry.ts';
import { isMeasurementCell, splitSegments, type Cell, type Line } from './cell.ts';
import { isResultLine } from './lineContent.ts';
import { isUnitText } from './unitText.ts';

/** In font sizes: the space between two lines of one cell. */
const MAX_WRAP_GAP = 0.7;

function joinCells(upper: Cell, lowerSegment: Cell[], line: Line, today: IsoDate): Cell | null {
  const lowerText = lowerSegment.map((cell) => cell.text).join(' ');
  const followsNumber = line.cells.slice(0, line.cells.indexOf(upper)).some(isMeasurementCell);
  const canBeUnit = upper.kind === 'unit' || (upper.kind === 'text' && followsNumber);
  const isLowerUnit = lowerSegment[0]?.kind === 'unit' && !lowerText.startsWith('/');
  if (canBeUnit && !isLowerUnit && lowerText.length > 1 && isUnitText(upper.text + lowerText)) {
    return { ...upper, kind: 'unit', text: upper.text + lowerText };
  }
  if (upper.kind === 'date' || !/^\d{4}$/.test(lowerText)) return null;
  const separators = /[./-]$/.test(upper.text) ? [''] : ['.', '/', ' '];
  const dateText = separators
    .map((separator) => upper.text + separator + lowerText)
    .find((text) => parseDate(text, today) !== null);
  return dateText === undefined ? null : { ...upper, kind: 'date', text: dateText };
}

/** A column of previous results can print the date of each beneath it. */
function isDateOfResult(
  segment: Cell[],
  line: Line,
  segmentBelow: Cell[],
  lineBelow: Line,
): boolean {
  const dataCells = lineBelow.cells.filter(
    (cell) => cell.kind !== 'text' || cell.text.endsWith(':'),
  );
  const isOnlyDate =
    dataCells.length === 1 && segmentBelow.length === 1 && segmentBelow[0]?.kind === 'date';
  return (
    isOnlyDate &&
    isResultLine(line) &&
    segment.find(({ kind }) => kind !== 'flag')?.kind === 'number' &&
    segment[0] !== line.cells[0]
  );
}

/** Joins a unit or a date that a narrow column wraps: "Thousand" above "/uL", "12.03." above "2024". */
export function joinWrappedCells(lines: Line[], today: IsoDate): Line[] {
  const absorbedCells = new Set<Cell>();
  const joinedLines = lines.map((line, index) => {
    const lineBelow = lines[index + 1];
    const isAdjacent = lineBelow && lineBelow.top - line.bottom <= MAX_WRAP_GAP * line.fontSize;
    const segmentsBelow = isAdjacent ? splitSegments(lineBelow.cells) : [];
    const ownCells = line.cells.filter((cell) => !absorbedCells.has(cell));
    const cells = splitSegments(ownCells).flatMap((segment) => {
      const lastCell = segment.at(-1);
      const segmentBelow = segmentsBelow.find((below) =>
        below.some((cell) => segment.some((other) => getGap(cell, other) < 0)),
      );
      if (segmentBelow && lineBelow && isDateOfResult(segment, line, segmentBelow, lineBelow)) {
        for (const cell of segmentBelow) absorbedCells.add(cell);
        return [...segment, ...segmentBelow.map((cell) => ({ ...cell, startsSegment: false }))];
      }
      const joinedCell = lastCell && segmentBelow && joinCells(lastCell, segmentBelow, line, today);
      // A line with a number of its own is the next row, and "/nl" is its unit.
      const isNextRow = lineBelow?.cells.some(
        (cell) => cell.kind === 'number' && !segmentBelow?.includes(cell),
      );
      if (!joinedCell || (joinedCell.kind === 'unit' && isNextRow)) return segment;
      for (const cell of segmentBelow) absorbedCells.add(cell);
      return [...segment.slice(0, -1), joinedCell];
    });
    return { ...line, cells };
  });
  return joinedLines.filter((line) => line.cells.length > 0);
}
