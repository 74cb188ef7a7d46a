import { splitSegments, type Line } from '../cells/cell.ts';
import { hasDateColumns } from '../dates/dateLabels.ts';
import type { DateMentions } from '../dates/findDateMentions.ts';
import { getGap } from '../layout/geometry.ts';
import type { ColumnRole } from './headingVocabulary.ts';
import {
  isResultHeading,
  readDateHeadings,
  readWordHeadings,
  type Heading,
} from './readHeadings.ts';

export interface Header {
  headings: Heading[];
  /** The last line of the header. */
  lastLine: Line;
}

/** In font sizes: the space between the lines of one header. */
const MAX_HEADER_LINE_GAP = 1.2;
/** In font sizes: rows of order numbers and times can lie between the dates and the words. */
const MAX_DATE_LINE_GAP = 6;
/** Of stacked headings the earlier role holds: "Valores de" above "referencia" is a range. */
const ROLES_BY_PRECEDENCE: ColumnRole[] = ['low', 'high', 'previous', 'range', 'unit', 'result'];

function isMainLine(line: Line): boolean {
  const headings = readWordHeadings(line);
  const unitHeadings = headings.filter(({ role, unit }) => role === 'result' && unit !== undefined);
  const wordHeadings =
    unitHeadings.length === 1 && headings.length === 2 && line.cells[0]?.text.endsWith(':')
      ? []
      : headings;
  const roles = wordHeadings.map((heading) => heading.role);
  const hasDataRole = roles.some((role) => role !== 'other' && role !== 'date' && role !== 'name');
  const hasColumns = splitSegments(line.cells).length > 1 || roles.length > 2;
  return hasDataRole && hasColumns && (new Set(roles).size > 1 || unitHeadings.length > 1);
}

function isNear(first: Line, second: Line, maxGap: number): boolean {
  const gap = Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
  return gap <= maxGap * first.fontSize;
}

function getRank(heading: Heading): number {
  if (heading.drawDate !== undefined) return heading.drawDate.isCertain ? -2 : -1;
  const index = ROLES_BY_PRECEDENCE.indexOf(heading.role);
  return index === -1 ? ROLES_BY_PRECEDENCE.length : index;
}

function absorbHeading(heading: Heading, stackedHeading: Heading): void {
  heading.unit ??= stackedHeading.unit;
  if (heading.drawDate !== undefined && stackedHeading.role === 'previous')
    heading.role = 'previous';
}

/** Keeps one heading of each stack. `lineHeadings` has the headings of each line. */
export function mergeStackedHeadings(lineHeadings: Heading[][]): Heading[] {
  const entries = lineHeadings.flatMap((headings, lineIndex) =>
    headings.map((heading) => ({ heading: { ...heading }, lineIndex })),
  );
  const keptEntries: typeof entries = [];
  for (const entry of entries.sort(
    (first, second) => getRank(first.heading) - getRank(second.heading),
  )) {
    const stackedEntry = keptEntries.find(
      (other) => other.lineIndex !== entry.lineIndex && getGap(other.heading, entry.heading) < 0,
    );
    if (stackedEntry === undefined) keptEntries.push(entry);
    else absorbHeading(stackedEntry.heading, entry.heading);
  }
  return keptEntries
    .map(({ heading }) => heading)
    .sort((first, second) => first.left - second.left);
}

/** Beside the main line, a single date heads a column only if it is stacked on a result heading. */
function readStackedDates(line: Line, wordHeadings: Heading[], mentions: DateMentions): Heading[] {
  if (line.cells.some((cell) => cell.text.endsWith(':'))) return [];
  return readDateHeadings(line, mentions).filter((date) =>
    wordHeadings.some((heading) => isResultHeading(heading) && getGap(date, heading) < 0),
  );
}

/** Reads the header among `lines`, which lie between two rows of results. */
export function readHeader(lines: Line[], mentions: DateMentions): Header | null {
  const mainLine = lines.findLast(isMainLine);
  const wordLines = lines.filter((line) => mainLine && isNear(line, mainLine, MAX_HEADER_LINE_GAP));
  const wordHeadings = wordLines.map(readWordHeadings);
  const hasResultHeading = wordHeadings.flat().some(isResultHeading);
  const dateLines = lines.filter(
    (line) =>
      hasDateColumns(line) &&
      (!mainLine || !hasResultHeading || isNear(line, mainLine, MAX_DATE_LINE_GAP)),
  );
  const dateHeadings = lines.map((line) => {
    if (line === mainLine || dateLines.includes(line)) return readDateHeadings(line, mentions);
    return wordLines.includes(line) ? readStackedDates(line, wordHeadings.flat(), mentions) : [];
  });

  const headings = mergeStackedHeadings([...dateHeadings, ...wordHeadings]);
  const lastLine = lines.findLast((line) => line === mainLine || dateLines.includes(line));
  return lastLine === undefined || headings.length === 0 ? null : { headings, lastLine };
}
