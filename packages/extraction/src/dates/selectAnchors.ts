import { getEpochDay } from '@venula/domain';
import type { Line } from '../cells/cell.ts';
import { hasResultPart, isResultLine } from '../cells/lineContent.ts';
import { hasDateColumns, type DateKind } from './dateLabels.ts';
import type { DateMention, DateMentions } from './findDateMentions.ts';

/** A date that applies to the results after it, or in a footer to those before it. */
export interface Anchor {
  lineIndex: number;
  pageNumber: number;
  mention: DateMention;
  /** False for a substitute, such as the date of the order or of the report. */
  isDrawDate: boolean;
}

/** Later kinds lie further from the draw. */
const SUBSTITUTES_BY_PREFERENCE: DateKind[] = ['receipt', 'generic', 'order', 'report', 'print'];
const REPORT_START_KINDS: DateKind[] = ['heading', 'receipt', 'generic', 'order'];
/** The dates of one report, from order to validation, mostly lie within this many days. */
const MAX_PROCESSING_DAY_COUNT = 7;

/** A date in a row of results belongs to that row, and dates in a row to their columns. */
function listAnchors(lines: Line[], mentions: DateMentions): Anchor[] {
  return lines.flatMap((line, lineIndex) => {
    const lineMentions = line.cells.flatMap((cell) => mentions.get(cell) ?? []);
    if (
      lineMentions.length > 1 &&
      hasDateColumns(line) &&
      new Set(lineMentions.map(({ kind }) => kind)).size === 1
    )
      return [];
    return lineMentions
      .filter(({ kind }) => kind === 'collection' || kind === 'heading' || !isResultLine(line))
      .filter((mention) => lineMentions.find(({ kind }) => kind === mention.kind) === mention)
      .map((mention) => ({ lineIndex, pageNumber: line.pageNumber, mention, isDrawDate: false }));
  });
}

function filterByKind(anchors: Anchor[], kind: DateKind): Anchor[] {
  const matches = anchors.filter(({ mention }) => mention.kind === kind);
  // A comment can mention another sample, so a sentence counts only if no field has the date.
  const fields = matches.filter(({ mention }) => !mention.isInSentence);
  return fields.length > 0 ? fields : matches;
}

/** Returns `dates` if they head draws: at least two different ones are followed by results. */
function selectDrawHeadings(dates: Anchor[], lines: Line[]): Anchor[] {
  const headings = dates.filter((anchor, index) =>
    lines.slice(anchor.lineIndex, dates[index + 1]?.lineIndex).some(hasResultPart),
  );
  return new Set(headings.map(({ mention }) => mention.date)).size > 1 ? headings : [];
}

/** Of the dates without a label the latest is that of the letter. The earliest may be of birth. */
function selectUnlabelledAnchors(anchors: Anchor[]): Anchor[] {
  return anchors
    .filter(({ mention }) => mention.kind === 'heading' || mention.kind === 'unlabelled')
    .filter(({ mention }) => !mention.canBeBirthDate)
    .sort((first, second) => first.mention.date.localeCompare(second.mention.date))
    .slice(-1);
}

function selectSubstitutes(anchors: Anchor[], lines: Line[]): Anchor[] {
  const groups = SUBSTITUTES_BY_PREFERENCE.map((kind) => filterByKind(anchors, kind));
  const titleDates = anchors.filter(
    ({ mention }) => mention.kind === 'unlabelled' && !mention.isInSentence,
  );
  const series = [...groups, titleDates].map((group) => selectDrawHeadings(group, lines));
  return (
    [...series, ...groups].find((group) => group.length > 0) ?? selectUnlabelledAnchors(anchors)
  );
}

function selectBestAnchors(anchors: Anchor[], lines: Line[]): Anchor[] {
  const headings = filterByKind(anchors, 'heading');
  const rowDates = headings.filter(({ lineIndex }) =>
    lines.slice(lineIndex, lineIndex + 1).some(isResultLine),
  );
  const drawAnchors = new Set([
    ...filterByKind(anchors, 'collection'),
    ...selectDrawHeadings(headings, lines),
    ...rowDates,
  ]);
  if (drawAnchors.size === 0) return selectSubstitutes(anchors, lines);
  return [...drawAnchors].map((anchor) => ({ ...anchor, isDrawDate: true }));
}

/** Groups anchors by the header that they stand in: no result and no page break lies between them. */
function groupByHeader(anchors: Anchor[], lines: Line[]): Anchor[][] {
  const groups = Map.groupBy(
    anchors,
    ({ lineIndex, pageNumber }) =>
      `${pageNumber} ${lines.slice(0, lineIndex).findLastIndex(hasResultPart)}`,
  );
  return [...groups.values()];
}

/** A header that starts a report has results after it. A report date counts only atop a page. */
function canStartReport({ lineIndex, pageNumber, mention }: Anchor, lines: Line[]): boolean {
  const hasPageResults = (pageLines: Line[]) =>
    pageLines.some((line) => line.pageNumber === pageNumber && hasResultPart(line));
  if (mention.isInSentence || !hasPageResults(lines.slice(lineIndex))) return false;
  if (mention.kind === 'report') return !hasPageResults(lines.slice(0, lineIndex));
  return REPORT_START_KINDS.includes(mention.kind);
}

function isFarFromAll(anchor: Anchor, otherAnchors: Anchor[]): boolean {
  const day = getEpochDay(anchor.mention.date);
  return otherAnchors.every(
    ({ mention }) => Math.abs(getEpochDay(mention.date) - day) > MAX_PROCESSING_DAY_COUNT,
  );
}

/**
 * Selects the dates that say when results were drawn. A header without a draw date continues the
 * report before it, unless its dates lie far from those of that report: then it starts another.
 */
export function selectAnchors(lines: Line[], mentions: DateMentions): Anchor[] {
  const anchors = listAnchors(lines, mentions);
  const bestAnchors = selectBestAnchors(anchors, lines);
  const bestMentions = new Set(bestAnchors.map(({ mention }) => mention));
  const headers = groupByHeader(anchors, lines);
  const datedHeaders = headers.filter((header) =>
    header.some(({ mention }) => bestMentions.has(mention)),
  );
  const knownAnchors = datedHeaders.flat().filter(({ mention }) => mention.kind !== 'print');

  const otherReportAnchors = headers
    .filter((header) => !datedHeaders.includes(header))
    .flatMap((header) => selectBestAnchors(header, lines))
    .filter((anchor) => isFarFromAll(anchor, knownAnchors) && canStartReport(anchor, lines));
  return [...bestAnchors, ...otherReportAnchors].sort(
    (first, second) => first.lineIndex - second.lineIndex,
  );
}
