import { isOcrCell, isPlainNumber, type Cell, type Line } from '../cells/cell.ts';
import { isResultLine } from '../cells/lineContent.ts';
import type { DatedLine } from '../dates/assignDrawDates.ts';
import type { DateMentions } from '../dates/findDateMentions.ts';
import type { ColumnRole } from './headingVocabulary.ts';
import { findHeadingAbove } from './matchHeadings.ts';
import { mergeStackedHeadings, readHeader } from './readHeader.ts';
import { isResultHeading, type Heading } from './readHeadings.ts';

/** The lines under one header, or without any. */
export interface Table {
  headings: Heading[];
  lines: DatedLine[];
}

/** Sections of a cumulative table repeat the words of the header, but not its dates. */
function inheritDateHeadings(headings: Heading[], previousHeadings: Heading[]): Heading[] {
  if (headings.some(isResultHeading)) return headings;
  return mergeStackedHeadings([previousHeadings.filter((heading) => heading.drawDate), headings]);
}

/** A table continues on the next page of a PDF. Photos differ in scale and position. */
function getContinuedHeadings(table: Table | undefined, panel: Line[]): Heading[] {
  const [firstLine] = panel;
  const lastLine = table?.lines.at(-1);
  if (table === undefined || lastLine === undefined || firstLine === undefined) return [];
  if (lastLine.pageNumber === firstLine.pageNumber) {
    const isBeside = firstLine.top < lastLine.bottom;
    if (!isBeside) return table.headings;
    // The panel beside a table inherits only the headings above itself, and no unit of a column.
    const panelLeft = Math.min(...panel.map((line) => line.left));
    return table.headings.filter(({ right, unit }) => right > panelLeft && unit === undefined);
  }
  const hasOcrCells = [...lastLine.cells, ...firstLine.cells].some(isOcrCell);
  return hasOcrCells ? [] : table.headings;
}

/** A range under "Result" and a number under "Range" show that another table has begun. */
function contradictsHeadings(line: Line | undefined, headings: Heading[]): boolean {
  const cells = line?.cells.filter((cell) => cell.startsSegment) ?? [];
  const hasCellUnder = (role: ColumnRole, test: (cell: Cell) => boolean) =>
    cells.some((cell) => test(cell) && findHeadingAbove(cell, headings)?.role === role);
  const hasResult = hasCellUnder('result', isPlainNumber);
  return (
    !hasResult &&
    hasCellUnder('result', ({ kind }) => kind === 'range') &&
    hasCellUnder('range', isPlainNumber)
  );
}

/** Splits `lines` into runs that each end with a row of results, except possibly the last. */
function splitAtResultLines(lines: DatedLine[]): DatedLine[][] {
  const runs: DatedLine[][] = [[]];
  for (const line of lines) {
    runs.at(-1)?.push(line);
    if (isResultLine(line)) runs.push([]);
  }
  return runs;
}

/** Splits panels into tables. A table starts at a header, and at the start of a panel. */
export function splitTables(panels: DatedLine[][], mentions: DateMentions): Table[] {
  const tables: Table[] = [];
  for (const panel of panels) {
    let table: Table = { headings: getContinuedHeadings(tables.at(-1), panel), lines: [] };
    tables.push(table);
    for (const run of splitAtResultLines(panel)) {
      const header = readHeader(
        run.filter((line) => !isResultLine(line)),
        mentions,
      );
      const bodyStart = header === null ? 0 : run.findIndex((line) => line === header.lastLine) + 1;
      table.lines.push(...run.slice(0, bodyStart));
      if (header !== null) {
        table = { headings: inheritDateHeadings(header.headings, table.headings), lines: [] };
        tables.push(table);
      }
      if (header === null && contradictsHeadings(run.at(-1), table.headings)) {
        table = { headings: [], lines: [] };
        tables.push(table);
      }
      table.lines.push(...run.slice(bodyStart));
    }
  }
  return tables;
}
