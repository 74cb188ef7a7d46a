import { isMeasurementCell, type Line } from '../cells/cell.ts';
import { hasResultPart } from '../cells/lineContent.ts';
import { isSubstituteKind } from './dateLabels.ts';
import type { DateMention, DateMentions } from './findDateMentions.ts';
import { selectAnchors, type Anchor } from './selectAnchors.ts';

export interface DrawDate extends Pick<DateMention, 'date' | 'alternativeDate'> {
  /** False for a substitute, such as the date of the order or of the report. */
  isCertain: boolean;
}

export interface DatedLine extends Line {
  drawDate: DrawDate | null;
}

/** Two collection dates within this many lines are fields of one header. */
const MAX_HEADER_LINE_DISTANCE = 3;

export function createDrawDate(mention: DateMention, isCertain: boolean): DrawDate {
  return { date: mention.date, alternativeDate: mention.alternativeDate, isCertain };
}

/** Whether each date stands below its results, as in the footer of a panel. */
function areAnchorsTrailing(anchors: Anchor[], lines: Line[]): boolean {
  const linesBefore = lines.slice(0, anchors.at(0)?.lineIndex);
  const linesAfter = lines.slice(anchors.at(-1)?.lineIndex);
  return linesBefore.some(hasResultPart) && !linesAfter.some(hasResultPart);
}

/** A header with two collection dates, for blood and for urine, leaves open which applies. */
function hasRivalAnchor(anchor: Anchor, anchors: Anchor[], lines: Line[]): boolean {
  return anchors.some((other) => {
    const [start, end] = [other.lineIndex, anchor.lineIndex].sort(
      (first, second) => first - second,
    );
    const linesBetween = lines.slice((start ?? 0) + 1, end);
    return (
      other.mention.date !== anchor.mention.date &&
      other.pageNumber === anchor.pageNumber &&
      linesBetween.length < MAX_HEADER_LINE_DISTANCE &&
      ![...linesBetween, ...lines.slice(anchor.lineIndex, anchor.lineIndex + 1)].some((line) =>
        line.cells.some(isMeasurementCell),
      )
    );
  });
}

/** In a list of results by date, each line starts with its own. */
function readLeadingDate({ cells }: Line, mentions: DateMentions): DrawDate | null {
  const [firstCell] = cells;
  const mention = firstCell && mentions.get(firstCell);
  const isListRow =
    cells.some((cell) => cell.kind === 'number') &&
    cells.filter((cell) => cell.kind === 'date').length === 1;
  return mention && isListRow ? createDrawDate(mention, !isSubstituteKind(mention.kind)) : null;
}

/** Gives each line the draw date that is in force at its position. */
export function assignDrawDates(lines: Line[], mentions: DateMentions): DatedLine[] {
  const anchors = selectAnchors(lines, mentions);
  const isTrailing = areAnchorsTrailing(anchors, lines);
  const dateCount = new Set(anchors.map(({ mention }) => mention.date)).size;
  const drawDates = new Map(
    anchors.map((anchor) => {
      const isCertain = anchor.isDrawDate && !hasRivalAnchor(anchor, anchors, lines);
      return [anchor, createDrawDate(anchor.mention, isCertain)];
    }),
  );

  return lines.map((line, index) => {
    const anchorBefore = anchors.findLast((anchor) => anchor.lineIndex <= index);
    const anchorAfter = anchors.find((anchor) => anchor.lineIndex >= index);
    const anchor = isTrailing ? (anchorAfter ?? anchorBefore) : (anchorBefore ?? anchorAfter);
    const isUnanchored = !isTrailing && anchorBefore === undefined && dateCount > 1;
    const drawDate = anchor && drawDates.get(anchor);
    const anchorDate = drawDate
      ? { ...drawDate, isCertain: drawDate.isCertain && !isUnanchored }
      : null;
    return { ...line, drawDate: readLeadingDate(line, mentions) ?? anchorDate };
  });
}
