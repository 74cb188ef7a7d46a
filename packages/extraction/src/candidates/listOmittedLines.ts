import { isLabValueName } from '@venula/catalogue';
import { MAX_RAW_TEXT_LENGTH, type OmittedLine } from '@venula/domain';
import { isPlainNumber, type Cell } from '../cells/cell.ts';
import type { ReportRecord } from '../rows/readRecords.ts';
import { readWordHeadings } from '../tables/readHeadings.ts';
import { findUnreadNames, listUnreadRecords, type UnreadName } from './findUnreadNames.ts';
import { isNonAnalyteName } from './nonAnalyteNames.ts';
import type { Reading } from './reading.ts';

/** In font sizes: the space between a name and a number beneath it. */
const MAX_LINE_GAP = 3;
/** "1/2" in a footer is spelled like a titre. */
const PAGE_NUMBER = /^\d ?\/ ?\d$/;

/** A word such as "negative" within a sentence is not a result. */
function hasKnownTextResult(cells: Cell[]): boolean {
  return cells
    .filter((cell) => cell.kind === 'textResult' && !PAGE_NUMBER.test(cell.text))
    .some((cell) => cell.startsSegment || cell === cells.at(-1));
}

/** Whether a word or an interval, as in "2-4", stands where the number would. */
function startsWithTextResult([firstCell, ...otherCells]: Cell[]): boolean {
  if (firstCell?.kind === 'range') return otherCells.some(({ kind }) => kind === 'range');
  return firstCell?.kind === 'flag' || (firstCell?.kind === 'text' && !/\d/.test(firstCell.text));
}

function findRowReason(record: ReportRecord): OmittedLine['reason'] | null {
  const { name, row, results } = record;
  if (readWordHeadings(row.line).length > 1) return null;
  if (name !== '' && hasKnownTextResult(row.cells)) return 'text_result';
  if (hasResultShape(record)) return 'unreadable';
  const isRow = results.length > 0 || row.cells.some((cell) => cell.startsSegment);
  if (!isRow || !isLabValueName(name)) return null;
  return startsWithTextResult(row.cells) ? 'text_result' : 'unreadable';
}

/** Whether a number follows the name on its line, or stands beneath it in a record without a name. */
function standsBesideNumber(
  { cell, record }: UnreadName,
  nextRecord: ReportRecord | undefined,
): boolean {
  const { cells, bottom, fontSize } = record.row.line;
  if (cells.slice(cells.indexOf(cell)).some(({ kind }) => kind === 'number')) return true;
  if (nextRecord?.row.name !== '') return false;
  const { line } = nextRecord.row;
  const isBeneath = line.top > cell.top && line.top - bottom <= MAX_LINE_GAP * fontSize;
  return isBeneath && line.cells.some(({ kind }) => kind === 'number');
}

/** Whether the line has the number, unit and range of a result, whatever its name. */
function hasResultShape({ name, row }: ReportRecord): boolean {
  const segmentKinds = row.cells.filter((cell) => cell.startsSegment).map((cell) => cell.kind);
  return (
    !isNonAnalyteName(name) &&
    row.cells.some((cell) => isPlainNumber(cell) && cell.startsSegment) &&
    segmentKinds.includes('range') &&
    row.cells.some(({ kind }) => kind === 'unit')
  );
}

/** Describes the records that may hold a result which is not among `readings`. */
export function listOmittedLines(records: ReportRecord[], readings: Reading[]): OmittedLine[] {
  const unreadRecords = new Set(listUnreadRecords(records, readings));
  const namesByRecord = Map.groupBy(findUnreadNames(records, readings), (name) => name.record);
  return records.flatMap((record, index) => {
    const names = namesByRecord.get(record) ?? [];
    const nextRecord = records[index + 1];
    const unreadNextRecord = nextRecord && unreadRecords.has(nextRecord) ? nextRecord : undefined;
    const hasUnreadNumber = names.some((name) => standsBesideNumber(name, unreadNextRecord));
    const rowReason = unreadRecords.has(record) ? findRowReason(record) : null;
    const reason = rowReason ?? (hasUnreadNumber ? 'unreadable' : null);
    return reason === null ? [] : { rawText: record.rawText.slice(0, MAX_RAW_TEXT_LENGTH), reason };
  });
}
