import { isOcrCell, splitSegments, type Cell, type Line } from '../cells/cell.ts';
import { isResultLine } from '../cells/lineContent.ts';
import type { DatedLine } from '../dates/assignDrawDates.ts';
import type { DateMentions } from '../dates/findDateMentions.ts';
import { getGap } from '../layout/geometry.ts';
import type { ColumnRole } from './headingVocabulary.ts';
import { readDateHeadings, readWordHeadings, type Heading } from './readHeadings.ts';

/** The lines under one header, or without any. */
export interface Table {
  headings: Heading[];
  lines: DatedLine[];
}

/** In font sizes: the space between the lines of one header. */
const MAX_HEADER_LINE_GAP = 1.2;
/** Of stacked headings the earlier role holds: "Valores de" above "referencia" is a range. */
const ROLES_BY_PRECEDENCE: ColumnRole[] = ['low', 'high', 'previous', 'range', 'unit', 'result'];

function isResultHeading({ role }: Heading): boolean {
  return role === 'result' || role === 'previous';
}

function isMainHeaderLine(line: Line): boolean {
  const roles = readWordHeadings(line)
    .filter((heading) => heading.unit === undefined || heading.role !== 'result')
    .map((heading) => heading.role);
  const hasDataRole = roles.some((role) => role !== 'other' && role !== 'date' && role !== 'name');
  const hasSegments = splitSegments(line.cells).length > 1 || roles.length > 2;
  return hasDataRole && hasSegments && new Set(roles).size > 1;
}

/** Dates head columns if they stand in a row, apart from sentences and from other fields. */
function hasDateColumns({ cells }: Line): boolean {
  const firstIndex = cells.findIndex((cell) => cell.kind === 'date');
  const lastIndex = cells.findLastIndex((cell) => cell.kind === 'date');
  const separators = cells.slice(firstIndex, lastIndex).filter((cell) => cell.kind !== 'date');
  return (
    lastIndex > firstIndex &&
    separators.every(
      (cell: Cell) => cell.startsSegment && cell.kind !== 'flag' && !cell.text.endsWith(':'),
    )
  );
}

function isAdjacent(first: Line, second: Line): boolean {
  const gap = Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
  return gap <= MAX_HEADER_LINE_GAP * first.fontSize;
}

function getRank(heading: Heading): number {
  if (heading.drawDate !== undefined) return heading.drawDate.isCertain ? -2 : -1;
  const index = ROLES_BY_PRECEDENCE.indexOf(heading.role);
  return index === -1 ? ROLES_BY_PRECEDENCE.length : index;
}

/** Keeps one heading of each stack. `lineHeadings` has the headings of each line, from the top. */
function mergeStackedHeadings(lineHeadings: Heading[][]): Heading[] {
  const headings = lineHeadings.flatMap((group, lineIndex) =>
    group.map((heading) => ({ heading, lineIndex })),
  );
  const kept: typeof headings = [];
  for (const entry of headings.sort((a, b) => getRank(a.heading) - getRank(b.heading))) {
    const stackedEntry = kept.find(
      (other) => other.lineIndex !== entry.lineIndex && getGap(other.heading, entry.heading) < 0,
    );
    if (stackedEntry === undefined) kept.push(entry);
    else stackedEntry.heading.unit ??= entry.heading.unit;
  }
  return kept.map(({ heading }) => heading).sort((first, second) => first.left - second.left);
}

/** Reads the header among `lines`, which lie between two rows of results. */
function readHeader(lines: Line[], mentions: DateMentions): Heading[] {
  const mainLine = lines.findLast(isMainHeaderLine);
  const headerLines = lines.filter((line) => mainLine !== undefined && isAdjacent(line, mainLine));
  const wordHeadings = headerLines.map((line) =>
    // Beside the main line, a heading at the left margin is a section title.
    readWordHeadings(line).filter((heading) => line === mainLine || heading.role !== 'name'),
  );
  const resultHeadings = wordHeadings.flat().filter(isResultHeading);

  const dateHeadings = lines.map((line) => {
    const headings = readDateHeadings(line, mentions);
    if (line === mainLine || hasDateColumns(line)) return headings;
    const hasFieldLabel = line.cells.some((cell) => cell.text.endsWith(':'));
    if (!headerLines.includes(line) || hasFieldLabel) return [];
    return headings.filter((date) => resultHeadings.some((other) => getGap(date, other) < 0));
  });
  return mergeStackedHeadings([...dateHeadings, ...wordHeadings.map(extendToDates(mainLine))]);
}

/** In "Ergebnis vom 05.03.24" the word and the date are one heading, so the word is dropped. */
function extendToDates(mainLine: Line | undefined): (headings: Heading[]) => Heading[] {
  const datedSegments = splitSegments(mainLine?.cells ?? []).filter((segment) =>
    segment.some((cell) => cell.kind === 'date'),
  );
  const wordCells = datedSegments.flat();
  return (headings) =>
    headings.filter(
      (heading) =>
        !isResultHeading(heading) || !wordCells.some((cell) => getGap(cell, heading) < 0),
    );
}

/** Sections of a cumulative table repeat the words of the header, but not its dates. */
function inheritDateHeadings(headings: Heading[], previousHeadings: Heading[]): Heading[] {
  if (headings.some(isResultHeading)) return headings;
  return mergeStackedHeadings([previousHeadings.filter((heading) => heading.drawDate), headings]);
}

/** A table continues on the next page of a PDF. Photos differ in scale and position. */
function continuesTable(table: Table | undefined, line: Line): boolean {
  const lastLine = table?.lines.at(-1);
  if (lastLine === undefined) return false;
  return lastLine.pageNumber === line.pageNumber || ![lastLine, line].some(hasOcrCells);
}

function hasOcrCells(line: Line): boolean {
  return line.cells.some(isOcrCell);
}

/** Splits panels into tables. A table starts at a header, and at the start of a panel. */
export function splitTables(panels: DatedLine[][], mentions: DateMentions): Table[] {
  const tables: Table[] = [];
  for (const panel of panels) {
    const previousTable = tables.at(-1);
    const isContinued = panel[0] !== undefined && continuesTable(previousTable, panel[0]);
    let table: Table = { headings: isContinued ? (previousTable?.headings ?? []) : [], lines: [] };
    tables.push(table);

    let gapLines: DatedLine[] = [];
    for (const line of panel) {
      if (!isResultLine(line)) {
        gapLines.push(line);
        continue;
      }
      const headings = readHeader(gapLines, mentions);
      const headerIndex = gapLines.findLastIndex(
        (gapLine) => isMainHeaderLine(gapLine) || hasDateColumns(gapLine),
      );
      if (headings.length > 0) {
        table.lines.push(...gapLines.splice(0, headerIndex + 1));
        table = { headings: inheritDateHeadings(headings, table.headings), lines: [] };
        tables.push(table);
      }
      table.lines.push(...gapLines, line);
      gapLines = [];
    }
    table.lines.push(...gapLines);
  }
  return tables;
}
