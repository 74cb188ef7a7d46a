import { isLabValueName } from '@venula/catalogue';
import { isMeasurementCell, isNormalWord, joinCellTexts } from '../cells/cell.ts';
import { isRangeLabel } from '../cells/vocabulary.ts';
import type { DateMentions } from '../dates/findDateMentions.ts';
import { inferColumns, type Columns } from '../tables/inferColumns.ts';
import type { Table } from '../tables/splitTables.ts';
import {
  completeFromDetails,
  completeFromResult,
  completeUnitFromTiers,
  listDetailRows,
} from './completeResult.ts';
import type { TableContext } from './findResultDate.ts';
import { completeQualifier, findContinuedRecord } from './inheritName.ts';
import { mergeRangeCells } from './mergeRangeCells.ts';
import { readRowResults, type PrintedResult } from './readRowResults.ts';
import { resolveName, type NameContext } from './resolveName.ts';
import { selectResultCells } from './selectResultCells.ts';
import { splitRows, type Row } from './splitRows.ts';

/** A row with its complete name. Without results it is a title, a comment or a text result. */
export interface ReportRecord {
  row: Row;
  table: TableContext;
  name: string;
  rawText: string;
  results: PrintedResult[];
}

const MIN_RIVAL_ROW_COUNT = 2;
const MIN_RIVAL_SHARE = 1 / 3;

/** Comments would blur the columns, so only lines that look like rows define them. */
function isTableRow({ name, cells }: Row): boolean {
  if (!cells.some(isMeasurementCell)) return false;
  return isLabValueName(name) || cells.some((cell) => cell.startsSegment && cell.kind !== 'text');
}

/** "Normal" beside a range is a verdict, and "negativ" after a range or in their column a reference. */
function hasTextResult(row: Row, columns: Columns): boolean {
  const hasRange = row.cells.some((cell) => cell.kind === 'range' || isRangeLabel(cell.text));
  return row.cells.some((cell, index) => {
    const isVerdict = isNormalWord(cell) && (hasRange || row.name === '');
    const isTier = !cell.startsSegment && row.cells[index - 1]?.kind === 'range';
    return (
      cell.kind === 'textResult' && !isVerdict && !isTier && columns.get(cell)?.role !== 'range'
    );
  });
}

/** If several rows have rival numbers, a row with a single number may have it in either column. */
function markRivalColumns(records: ReportRecord[], columns: Columns): void {
  const results = records
    .filter(({ name }) => isLabValueName(name))
    .flatMap((record) => record.results);
  const rivalCount = results.filter((result) => result.hasRivalNumber).length;
  if (rivalCount < Math.max(MIN_RIVAL_ROW_COUNT, MIN_RIVAL_SHARE * results.length)) return;
  for (const result of results) {
    result.hasRivalNumber ||= columns.get(result.valueCell)?.drawDate === undefined;
  }
}

/** Completes `record` from the lines around it, and returns those that spell a part of its name. */
function completeRecord(
  record: ReportRecord,
  recordsAbove: ReportRecord[],
  context: NameContext,
): Row[] {
  const { columns } = record.table;
  const { name, pieces } = resolveName(context, record.row);
  const detailRows = listDetailRows(context, record.row, pieces);
  record.results = record.results
    .map((result) => completeFromDetails(result, detailRows, columns))
    .map((result) => completeUnitFromTiers(result, record.row, context));

  // A method can stand between a result and the previous one beneath it.
  const isOnlyPrevious =
    record.row.name === '' && record.results.every((result) => result.isPrevious);
  const source =
    name === '' || isOnlyPrevious ? findContinuedRecord(record, recordsAbove) : undefined;
  record.results = record.results.map((result) => completeFromResult(result, source?.results[0]));
  record.name = source?.name ?? completeQualifier(name, recordsAbove);
  if (record.row.name === '') record.rawText = `${record.name} ${record.rawText}`.trim();
  return pieces;
}

/** Reads the rows of a table, and joins the lines that belong to one result. */
export function readRecords({ headings, lines }: Table, mentions: DateMentions): ReportRecord[] {
  const rows = mergeRangeCells(splitRows(lines), headings);
  const columns = inferColumns(
    rows.filter(isTableRow).map((row) => row.cells),
    headings,
  );
  const table = { headings, columns, mentions };
  const records = rows.map((row) => ({
    row,
    table,
    name: row.name,
    rawText: joinCellTexts(row.line.cells),
    results: readRowResults(row, selectResultCells(row, columns), table),
  }));
  markRivalColumns(records, columns);

  const freeRecords = records.filter(
    ({ row, results }) => results.length === 0 && !hasTextResult(row, columns),
  );
  const freeRows = new Set(freeRecords.map(({ row }) => row));
  const absorbedRows = new Set<Row>();
  for (const [index, record] of records.entries()) {
    if (freeRecords.includes(record)) continue;
    const pieces = completeRecord(record, records.slice(0, index), { rows, freeRows });
    for (const piece of pieces) {
      freeRows.delete(piece);
      // A title that completes the name beneath it also heads the rows that follow.
      if (record.row.name === '' || rows.indexOf(piece) > index) absorbedRows.add(piece);
    }
  }
  return records.filter(({ row }) => !absorbedRows.has(row));
}
