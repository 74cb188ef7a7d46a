import { getEpochDay } from '@venula/domain';
import { isNormalWord, type Cell } from '../cells/cell.ts';
import { isPreviousLabel } from '../cells/vocabulary.ts';
import { createDrawDate, type DrawDate } from '../dates/assignDrawDates.ts';
import { isSubstituteKind } from '../dates/dateLabels.ts';
import type { DateMention, DateMentions } from '../dates/findDateMentions.ts';
import { getGap } from '../layout/geometry.ts';
import { findMinimum } from '../statistics.ts';
import type { Columns } from '../tables/inferColumns.ts';
import type { Heading } from '../tables/readHeadings.ts';
import { findLabel, findSegment } from './rowCells.ts';
import type { Row } from './splitRows.ts';

/** What a row needs to know of its table and its document. */
export interface TableContext {
  headings: Heading[];
  columns: Columns;
  mentions: DateMentions;
}

/** A date that is at most this much later than the collection is that of the analysis. */
const MAX_ANALYSIS_DELAY_DAYS = 14;

export function isPreviousResult(row: Row, cell: Cell, columns: Columns): boolean {
  return (
    columns.get(cell)?.role === 'previous' ||
    isPreviousLabel(findLabel(row.cells, cell)?.text ?? '')
  );
}

/**
 * Returns the neighbour that a date in a row belongs to: the one in its segment, else a previous
 * result, else the one before it if a date ends the row, else the one after it.
 */
function findDatedResult(
  row: Row,
  date: Cell,
  sequence: Cell[],
  columns: Columns,
): Cell | undefined {
  const index = sequence.indexOf(date);
  const datesFollow = sequence.at(-1)?.kind === 'date' && sequence[0]?.kind !== 'date';
  const [before, after] = [sequence[index - 1], sequence[index + 1]];
  const neighbours = (datesFollow ? [before, after] : [after, before]).filter(
    (cell) => cell !== undefined,
  );
  const segment = findSegment(row.cells, date);
  return (
    neighbours.find((cell) => segment.includes(cell)) ??
    neighbours.find((cell) => isPreviousResult(row, cell, columns)) ??
    neighbours[0]
  );
}

function findDateCell(
  row: Row,
  cell: Cell,
  resultCells: Cell[],
  columns: Columns,
): Cell | undefined {
  const sequence = row.cells.filter(
    (other) =>
      other.kind === 'date' ||
      resultCells.includes(other) ||
      (other.kind === 'textResult' && !isNormalWord(other)),
  );
  return sequence.find(
    (date) => date.kind === 'date' && findDatedResult(row, date, sequence, columns) === cell,
  );
}

/** The header of some reports dates the whole column of previous results: "Vorbefund vom …". */
function findPreviousReportDate(mentions: DateMentions): DateMention | undefined {
  const previousMentions = [...mentions.values()].filter(({ kind }) => kind === 'previous');
  return new Set(previousMentions.map(({ date }) => date)).size === 1
    ? previousMentions[0]
    : undefined;
}

function isAnalysisDate(mention: DateMention, lineDate: DrawDate | null): boolean {
  if (lineDate?.isCertain !== true) return false;
  const delayDays = getEpochDay(mention.date) - getEpochDay(lineDate.date);
  return delayDays >= 0 && delayDays <= MAX_ANALYSIS_DELAY_DAYS;
}

/** In a table of dated columns, a number between two of them takes the nearer date, with doubt. */
function findNearestColumnDate(
  cell: Cell,
  { headings, columns }: TableContext,
): DrawDate | undefined {
  const column = columns.get(cell);
  const datedHeadings = headings.filter(
    ({ drawDate, role }) => drawDate !== undefined && role === 'result',
  );
  if (datedHeadings.length < 2 || (column?.role === 'result' && !column.isInferred))
    return undefined;
  const drawDate = findMinimum(datedHeadings, (heading) => getGap(heading, cell))?.drawDate;
  return drawDate && { ...drawDate, isCertain: false };
}

/** Returns the date that the result in `cell` has from its column or its row, if any. */
export function findResultDate(
  row: Row,
  cell: Cell,
  resultCells: Cell[],
  table: TableContext,
): DrawDate | undefined {
  const { columns, mentions } = table;
  const columnDate = columns.get(cell)?.drawDate;
  if (columnDate !== undefined) return columnDate;

  const dateCell = findDateCell(row, cell, resultCells, columns);
  const mention = dateCell && mentions.get(dateCell);
  if (isPreviousResult(row, cell, columns)) {
    const previousMention = dateCell === undefined ? findPreviousReportDate(mentions) : mention;
    return previousMention && createDrawDate(previousMention, true);
  }
  if (dateCell === undefined || mention === undefined) return findNearestColumnDate(cell, table);
  const isFirstResult =
    cell === resultCells.find((other) => !isPreviousResult(row, other, columns));
  if (!isFirstResult) return createDrawDate(mention, true);

  const dateRole = columns.get(dateCell)?.role;
  const label = findLabel(row.cells, dateCell);
  const isInComment = label !== undefined && mention.kind === 'unlabelled';
  const isOtherDate =
    isInComment ||
    dateRole === 'previous' ||
    dateRole === 'other' ||
    mention.kind === 'previous' ||
    mention.kind === 'unrelated';
  if (isOtherDate || (mention.kind !== 'collection' && isAnalysisDate(mention, row.line.drawDate)))
    return undefined;
  return createDrawDate(mention, !isSubstituteKind(mention.kind));
}
