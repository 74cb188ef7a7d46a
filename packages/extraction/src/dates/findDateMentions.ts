import { findDates, resolveDate, type DateReadings, type IsoDate } from '@venula/domain';
import { joinCellTexts, splitSegments, type Cell, type Line } from '../cells/cell.ts';
import { getGap, uniteBoxes } from '../layout/geometry.ts';
import { findMinimum } from '../statistics.ts';
import { classifyDateLabel, type DateKind } from './dateLabels.ts';
import { inferDocumentDateOrder } from './inferDocumentDateOrder.ts';

export interface DateMention {
  kind: DateKind;
  date: IsoDate;
  /** The date with day and month swapped, if nothing in the document settles their order. */
  alternativeDate: IsoDate | null;
}

/** The dates that can be a draw date. Birth dates and future dates are absent. */
export type DateMentions = Map<Cell, DateMention>;

/** In font sizes. */
const MAX_LABEL_DISTANCE_ABOVE = 1.6;

function classifyLabelAbove(cell: Cell, line: Line, previousLines: Line[]): DateKind | null {
  const labels = previousLines
    .filter((other) => other.pageNumber === line.pageNumber)
    .filter((other) => line.top - other.bottom <= MAX_LABEL_DISTANCE_ABOVE * line.fontSize)
    .flatMap((other) => splitSegments(other.cells))
    .filter((segment) => segment.every(({ kind }) => kind === 'text'))
    .filter((segment) => getGap(uniteBoxes(segment), cell) < 0);
  const nearestLabel = findMinimum(labels, (segment) => -uniteBoxes(segment).bottom);
  if (nearestLabel === undefined) return null;
  // A wrapped label has its keyword in either line: "Fecha de" above "extracción".
  return (
    classifyDateLabel(joinCellTexts(nearestLabel)) ??
    classifyDateLabel(joinCellTexts(labels.flat()))
  );
}

/** Returns the cells between the start of the nearest segment, or an earlier date, and `index`. */
function getCellsBefore(cells: Cell[], index: number): Cell[] {
  const earlierCells = cells.slice(0, index);
  const start = earlierCells.findLastIndex((cell) => cell.kind === 'date') + 1;
  return splitSegments(earlierCells.slice(start)).at(-1) ?? [];
}

function classifyDates(line: Line, previousLines: Line[]): Map<Cell, DateKind> {
  const kinds = new Map<Cell, DateKind>();
  let previousKind: DateKind | null = null;
  for (const [index, cell] of line.cells.entries()) {
    if (cell.kind !== 'date') continue;
    const labelCells = getCellsBefore(line.cells, index);
    const kindBefore = classifyDateLabel(joinCellTexts(labelCells));
    const kindAbove = cell.startsSegment ? classifyLabelAbove(cell, line, previousLines) : null;
    const inheritedKind: DateKind | null = labelCells.length === 0 ? previousKind : null;
    const defaultKind = index === 0 ? 'heading' : 'unlabelled';
    const kind: DateKind = kindBefore ?? kindAbove ?? inheritedKind ?? defaultKind;
    kinds.set(cell, kind);
    previousKind = kind;
  }
  return kinds;
}

function removeFutureReadings(
  { dayFirst, monthFirst }: DateReadings,
  today: IsoDate,
): DateReadings {
  return {
    dayFirst: dayFirst !== null && dayFirst <= today ? dayFirst : null,
    monthFirst: monthFirst !== null && monthFirst <= today ? monthFirst : null,
  };
}

/** Reads and classifies every date of a document. */
export function findDateMentions(lines: Line[], today: IsoDate): DateMentions {
  const dates = lines
    .flatMap((line, index) => [...classifyDates(line, lines.slice(Math.max(0, index - 3), index))])
    .flatMap(([cell, kind]) =>
      findDates(cell.text, today).map(({ readings }) => ({ cell, kind, readings })),
    );
  const order = inferDocumentDateOrder(dates, lines);
  const birthDates = dates
    .filter(({ kind }) => kind === 'birth')
    .flatMap(({ readings }) => [readings.dayFirst, readings.monthFirst]);

  const mentions: DateMentions = new Map();
  for (const { cell, kind, readings } of dates) {
    const pastReadings = removeFutureReadings(readings, today);
    const resolvedDate = resolveDate(order === null ? pastReadings : readings, order);
    const date = resolvedDate ?? pastReadings.dayFirst;
    if (date === null || date > today || birthDates.includes(date)) continue;
    const alternativeDate = resolvedDate === null ? pastReadings.monthFirst : null;
    mentions.set(cell, { kind, date, alternativeDate });
  }
  return removePossibleBirthDate(mentions, birthDates.length > 0);
}

/** Without a labelled birth date, the earliest date may be one if it has no label and stands apart. */
function removePossibleBirthDate(mentions: DateMentions, hasBirthDate: boolean): DateMentions {
  if (hasBirthDate) return mentions;
  const earliestDate = [...mentions.values()].map(({ date }) => date).sort()[0];
  const entries = [...mentions].filter(([cell, { date, kind }]) => {
    const followsText = kind === 'unlabelled' && !cell.startsSegment;
    return date !== earliestDate || !followsText;
  });
  return new Map(entries);
}
