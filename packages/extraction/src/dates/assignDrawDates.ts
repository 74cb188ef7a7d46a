import type { Line } from '../cells/cell.ts';
import { isResultLine } from '../cells/lineContent.ts';
import type { DateKind } from './dateLabels.ts';
import type { DateMention, DateMentions } from './findDateMentions.ts';

export interface DrawDate extends Omit<DateMention, 'kind'> {
  /** False for a substitute, such as the date of the order or of the report. */
  isCertain: boolean;
}

export interface DatedLine extends Line {
  drawDate: DrawDate | null;
}

interface Anchor {
  lineIndex: number;
  pageNumber: number;
  mention: DateMention;
}

/** The first kind that a document has gives its draw dates. Later kinds lie further from the draw. */
const KINDS_BY_PREFERENCE: DateKind[] = [
  'collection',
  'heading',
  'receipt',
  'generic',
  'order',
  'report',
  'print',
  'unlabelled',
];

export function createDrawDate(mention: DateMention, isCertain: boolean): DrawDate {
  return { date: mention.date, alternativeDate: mention.alternativeDate, isCertain };
}

/** A date in a row of results belongs to that row, and dates in a row to their columns. */
function listAnchors(lines: Line[], mentions: DateMentions): Anchor[] {
  return lines.flatMap((line, lineIndex) => {
    const lineMentions = line.cells.flatMap((cell) => mentions.get(cell) ?? []);
    return lineMentions
      .filter(({ kind }) => kind === 'collection' || kind === 'heading' || !isResultLine(line))
      .filter(({ kind }) => lineMentions.filter((other) => other.kind === kind).length === 1)
      .map((mention) => ({ lineIndex, pageNumber: line.pageNumber, mention }));
  });
}

function countDates(anchors: Anchor[]): number {
  return new Set(anchors.map(({ mention }) => mention.date)).size;
}

/** One bare date is as likely the date of a letter, so it ranks with the unlabelled dates. */
function selectBestAnchors(anchors: Anchor[]): Anchor[] {
  const anchorsByKind = Map.groupBy(anchors, ({ mention }) => mention.kind);
  const headings = anchorsByKind.get('heading') ?? [];
  if (countDates(headings) === 1) anchorsByKind.delete('heading');
  const kind = KINDS_BY_PREFERENCE.find((preferredKind) => anchorsByKind.has(preferredKind));
  return kind === undefined ? headings : (anchorsByKind.get(kind) ?? []);
}

/**
 * Selects the anchors page by page. A page without a collection date continues its predecessor,
 * unless none of its dates occurs on the pages that have one: then it is another report.
 */
function selectAnchors(anchors: Anchor[]): Anchor[] {
  const bestAnchors = selectBestAnchors(anchors);
  const bestPageNumbers = new Set(bestAnchors.map((anchor) => anchor.pageNumber));
  const knownDates = anchors
    .filter((anchor) => bestPageNumbers.has(anchor.pageNumber))
    .map(({ mention }) => mention.date);
  return [...Map.groupBy(anchors, (anchor) => anchor.pageNumber)].flatMap(([pageNumber, group]) => {
    if (bestPageNumbers.has(pageNumber)) return bestAnchors.filter((best) => group.includes(best));
    if (group.some(({ mention }) => knownDates.includes(mention.date))) return [];
    const ownAnchors = selectBestAnchors(group);
    const startsReport = ownAnchors.some(({ mention }) =>
      ['heading', 'receipt', 'generic', 'order'].includes(mention.kind),
    );
    return startsReport ? ownAnchors : [];
  });
}

/** Whether each date stands below its results, as in the footer of a panel. */
function areAnchorsTrailing(anchors: Anchor[], lines: Line[]): boolean {
  const firstAnchorIndex = anchors.at(0)?.lineIndex ?? 0;
  const lastAnchorIndex = anchors.at(-1)?.lineIndex ?? 0;
  return (
    lines.findIndex(isResultLine) < firstAnchorIndex &&
    lines.findLastIndex(isResultLine) < lastAnchorIndex
  );
}

/** Gives each line the draw date that is in force at its position. */
export function assignDrawDates(lines: Line[], mentions: DateMentions): DatedLine[] {
  const anchors = selectAnchors(listAnchors(lines, mentions));
  const isTrailing = areAnchorsTrailing(anchors, lines);
  const hasDateHeadings =
    countDates(anchors.filter(({ mention }) => mention.kind === 'heading')) > 1;

  return lines.map((line, index) => {
    const anchorBefore = anchors.findLast((anchor) => anchor.lineIndex <= index);
    const anchorAfter = anchors.find((anchor) => anchor.lineIndex >= index);
    const anchor = isTrailing ? (anchorAfter ?? anchorBefore) : (anchorBefore ?? anchorAfter);
    if (anchor === undefined) return { ...line, drawDate: null };
    const { kind } = anchor.mention;
    const isCertain = kind === 'collection' || (kind === 'heading' && hasDateHeadings);
    return { ...line, drawDate: createDrawDate(anchor.mention, isCertain) };
  });
}
