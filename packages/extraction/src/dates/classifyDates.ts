import { joinCellTexts, splitSegments, type Cell, type Line } from '../cells/cell.ts';
import { isResultLine } from '../cells/lineContent.ts';
import { getGap, uniteBoxes, type Span } from '../layout/geometry.ts';
import { classifyDateLabel, type DateKind } from './dateLabels.ts';

export interface ClassifiedDate {
  cell: Cell;
  kind: DateKind;
  isInSentence: boolean;
}

/** In font sizes. */
const MAX_LABEL_DISTANCE_ABOVE = 1.6;
const MAX_LABEL_LINE_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 9;

function classifyLabelAbove(span: Span, line: Line, linesAbove: Line[]): DateKind | null {
  const segments = linesAbove
    .filter((other) => other.pageNumber === line.pageNumber)
    .filter((other) => line.top - other.bottom <= MAX_LABEL_DISTANCE_ABOVE * line.fontSize)
    .flatMap((other) => splitSegments(other.cells))
    .filter((segment) => getGap(uniteBoxes(segment), span) < 0);
  // A field with its own value lies between the date and any label further up.
  const labels = segments.slice(
    segments.findLastIndex((segment) =>
      segment.some(({ kind }) => kind === 'date' || kind === 'number'),
    ) + 1,
  );
  const text = joinCellTexts(labels.flat());
  return /: \S/.test(text) || text.split(' ').length >= MIN_SENTENCE_WORD_COUNT
    ? null
    : classifyDateLabel(text);
}

/** Returns the words before `cell` in its segment, or else the segment before, up to another date. */
function getLabelBefore(segments: Cell[][], cell: Cell): string {
  const index = segments.findIndex((segment) => segment.includes(cell));
  const segment = segments[index] ?? [];
  const ownCells = segment.slice(0, segment.indexOf(cell));
  if (ownCells.length > 0)
    return joinCellTexts(ownCells.slice(ownCells.findLastIndex(({ kind }) => kind === 'date') + 1));
  const cellsBefore = segments[index - 1] ?? [];
  const lastDateIndex = cellsBefore.findLastIndex(({ kind }) => kind === 'date');
  const label = joinCellTexts(cellsBefore.slice(lastDateIndex + 1));
  return lastDateIndex === -1 || label.endsWith(':') ? label : '';
}

/** A label follows its date in "am 05.03.2024 entnommen", and in "05.03.2024 Entnahme". */
function classifyLabelAfter(segment: Cell[], cell: Cell): DateKind | null {
  const [firstWord = ''] = (segment[segment.indexOf(cell) + 1]?.text ?? '').split(' ');
  if (/^(?:entnommen|abgenommen)/.test(firstWord)) return 'collection';
  const isField = segment[0] === cell && segment.length === 2 && !firstWord.endsWith(':');
  const kind = isField ? classifyDateLabel(firstWord) : null;
  return kind === 'collection' || kind === 'receipt' ? kind : null;
}

function classifyLineDates(line: Line, linesAbove: Line[]): ClassifiedDate[] {
  const segments = splitSegments(line.cells);
  const dates: ClassifiedDate[] = [];
  for (const segment of segments) {
    for (const cell of segment.filter(({ kind }) => kind === 'date')) {
      const label = getLabelBefore(segments, cell);
      const wordCount = joinCellTexts(segment).split(' ').length;
      const isInSentence = wordCount >= MIN_SENTENCE_WORD_COUNT && !label.endsWith(':');
      const kind =
        (label.endsWith(':') ? null : classifyLabelAfter(segment, cell)) ??
        classifyDateLabel(label) ??
        (isInSentence ? null : classifyLabelAbove(uniteBoxes(segment), line, linesAbove)) ??
        (label === '' ? dates.at(-1)?.kind : null) ??
        'unlabelled';
      // The first date of a list stands beneath the heading "Date", and the others beneath it.
      const isBare = kind === 'unlabelled' || (kind === 'generic' && isResultLine(line));
      const isHeading = isBare && cell === line.cells[0];
      dates.push(
        isHeading ? { cell, kind: 'heading', isInSentence: false } : { cell, kind, isInSentence },
      );
    }
  }
  return dates;
}

/** Classifies each date of a document by the label before or above it. */
export function classifyDates(lines: Line[]): ClassifiedDate[] {
  return lines.flatMap((line, index) =>
    classifyLineDates(line, lines.slice(Math.max(0, index - MAX_LABEL_LINE_COUNT), index)),
  );
}
