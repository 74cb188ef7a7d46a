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

/** Bare dates head draws if at least two different ones are followed by results. */
function selectDrawHeadings(anchors: Anchor[], lines: Line[]): Anchor[] {
  const headings = filterByKind(anchors, 'heading');
  const drawHeadings = headings.filter((anchor, index) =>
    lines.slice(anchor.lineIndex, headings[index + 1]?.lineIndex).some(hasResultPart),
  );
  return new Set(drawHeadings.map(({ mention }) => mention.date)).size > 1 ? drawHeadings : [];
}

/** Of the dates without a label the latest is that of the letter. The earliest may be of birth. */
function selectUnlabelledAnchors(anchors: Anchor[]): Anchor[] {
  return anchors
    .filter(({ mention }) => mention.kind === 'heading' || mention.kind === 'unlabelled')
    .filter(({ mention }) => !mention.canBeBirthDate)
    .sort((first, second) => first.mention.date.localeCompare(second.mention.date))
    .slice(-1);
}

function selectBestAnchors(anchors: Anchor[], lines: Line[]): Anchor[] {
  const drawAnchors = [
    ...filterByKind(anchors, 'collection'),
    ...selectDrawHeadings(anchors, lines),
  ];
  if (drawAnchors.length > 0) return drawAnchors.map((anchor) => ({ ...anchor, isDrawDate: true }));
  const substitutes = SUBSTITUTES_BY_PREFERENCE.map((kind) => filterByKind(anchors, kind));
  return substitutes.find((group) => group.length > 0) ?? selectUnlabelledAnchors(anchors);
}

/**
 * Selects the dates that say when results were drawn. A page without one continues its
 * predecessor, unless all of its dates are new: then it starts another report.
 */
export function selectAnchors(lines: Line[], mentions: DateMentions): Anchor[] {
  const anchors = listAnchors(lines, mentions);
  const bestAnchors = selectBestAnchors(anchors, lines);
  const datedPageNumbers = new Set(bestAnchors.map((anchor) => anchor.pageNumber));
  const knownDates = anchors
    .filter((anchor) => datedPageNumbers.has(anchor.pageNumber) && anchor.mention.kind !== 'print')
    .map(({ mention }) => mention.date);

  const otherReportAnchors = [...Map.groupBy(anchors, (anchor) => anchor.pageNumber)]
    .filter(([pageNumber]) => !datedPageNumbers.has(pageNumber))
    .filter(([, group]) => !group.some(({ mention }) => knownDates.includes(mention.date)))
    .flatMap(([, group]) => selectBestAnchors(group, lines))
    .filter(({ mention }) => REPORT_START_KINDS.includes(mention.kind) && !mention.isInSentence);
  return [...bestAnchors, ...otherReportAnchors].sort(
    (first, second) => first.lineIndex - second.lineIndex,
  );
}
