import { isLabValueName } from '@venula/catalogue';
import { areUnitsEquivalent } from '@venula/domain';
import { isMeasurementCell, joinCellTexts, splitSegments } from '../cells/cell.ts';
import { isRangeLabel } from '../cells/vocabulary.ts';
import type { DateMentions } from '../dates/findDateMentions.ts';
import { inferColumns, type Columns } from '../tables/inferColumns.ts';
import type { Table } from '../tables/splitTables.ts';
import { findRanges } from './findRanges.ts';
import { inheritName } from './inheritName.ts';
import { mergeRangeCells } from './mergeRangeCells.ts';
import { findRowUnit, readRowResults, type PrintedResult } from './readRowResults.ts';
import { resolveName } from './resolveName.ts';
import { splitRows, type Row } from './splitRows.ts';

/** A row with its complete name. Without results it is a title, a comment or a text result. */
export interface ReportRecord {
  row: Row;
  name: string;
  rawText: string;
  results: PrintedResult[];
}

/** How many lines below a result its unit or range can be. */
const MAX_DETAIL_LINE_COUNT = 3;

/** Comments would blur the columns, so only lines that look like rows define them. */
function isTableRow({ name, cells }: Row): boolean {
  if (!cells.some(isMeasurementCell)) return false;
  return isLabValueName(name) || cells.some((cell) => cell.startsSegment && cell.kind !== 'text');
}

function hasTextResult(row: Row, columns: Columns): boolean {
  const hasRange = row.cells.some((cell) => cell.kind === 'range' || isRangeLabel(cell.text));
  return row.cells.some((cell) => {
    const isStatus = /^norm/i.test(cell.text) && (hasRange || row.name === '');
    return cell.kind === 'textResult' && !isStatus && columns.get(cell)?.role !== 'range';
  });
}

function isCommentWithRange({ name, cells }: Row): boolean {
  return (
    !isLabValueName(name) && cells.some((cell) => cell.startsSegment && isRangeLabel(cell.text))
  );
}

/** Lists the nameless lines after `row`, where cards and paragraphs print unit and range. */
function listDetailRows(rows: Row[], row: Row, freeRows: Set<Row>): Row[] {
  const start = rows.indexOf(row) + 1;
  const rowsBelow = rows.slice(start, start + MAX_DETAIL_LINE_COUNT);
  const end = rowsBelow.findIndex(
    (other) => !freeRows.has(other) || (other.name !== '' && !isCommentWithRange(other)),
  );
  return end === -1 ? rowsBelow : rowsBelow.slice(0, end);
}

function completeResult(result: PrintedResult, detailRows: Row[], columns: Columns): PrintedResult {
  // The numbers in the running text of a comment describe nothing.
  const details = detailRows.map(({ name, cells }) =>
    name === '' || isLabValueName(name)
      ? cells
      : splitSegments(cells)
          .filter(([first]) => first?.startsSegment)
          .flat(),
  );
  const [detailRange = null] = details.flatMap((cells) => findRanges(cells, [], columns));
  const units = details.map((cells) => findRowUnit(cells, columns));
  const unit = result.unit || (units.find((other) => other !== '') ?? '');
  return { ...result, unit, range: result.range ?? detailRange };
}

/** A result for another date shares unit and range with the record that it continues. */
function completeFromRecord(
  result: PrintedResult,
  { results: [first] }: ReportRecord,
): PrintedResult {
  if (first === undefined || (result.unit !== '' && !areUnitsEquivalent(result.unit, first.unit)))
    return result;
  return {
    ...result,
    unit: first.unit,
    range: result.range ?? first.range,
    isInResultPosition: true,
  };
}

/** If several rows have rival numbers, a row with a single number may have it in either column. */
function markRivalColumns(records: ReportRecord[], columns: Columns): void {
  const results = records
    .filter(({ name }) => isLabValueName(name))
    .flatMap((record) => record.results);
  const rivalCount = results.filter((result) => result.hasRivalNumber).length;
  if (rivalCount < Math.max(2, results.length / 3)) return;
  for (const result of results)
    result.hasRivalNumber ||= columns.get(result.valueCell)?.drawDate === undefined;
}

/** Reads the rows of a table, and joins the lines that belong to one result. */
export function readRecords({ headings, lines }: Table, mentions: DateMentions): ReportRecord[] {
  const rows = mergeRangeCells(splitRows(lines), headings);
  const columns = inferColumns(
    rows.filter(isTableRow).map((row) => row.cells),
    headings,
  );
  const records = rows.map((row) => ({
    row,
    name: row.name,
    rawText: joinCellTexts(row.line.cells),
    results: readRowResults(row, { headings, columns, mentions }),
  }));
  markRivalColumns(records, columns);
  const resultRecords = records.filter(
    ({ row, results }) => results.length > 0 || hasTextResult(row, columns),
  );
  const freeRows = new Set(rows);
  for (const { row } of resultRecords) freeRows.delete(row);

  const namePieces = new Set<Row>();
  for (const record of resultRecords) {
    const { row } = record;
    const { name, pieces } = resolveName({ rows, freeRows }, row);
    const firstIndex = Math.min(...[row, ...pieces].map((other) => rows.indexOf(other)));
    const rowsAbove = row.name === '' ? rows.slice(firstIndex, rows.indexOf(row)) : [];
    const detailRows = [...rowsAbove, ...listDetailRows(rows, row, freeRows)];
    record.results = record.results.map((result) => completeResult(result, detailRows, columns));
    record.name = name;

    const inheritance = inheritName(record, records.slice(0, rows.indexOf(row)));
    if (inheritance !== null) {
      record.name = inheritance.name;
      if (name === '')
        record.results = record.results.map((result) =>
          completeFromRecord(result, inheritance.source),
        );
    }
    if (row.name === '') record.rawText = `${record.name} ${record.rawText}`.trim();
    for (const piece of pieces) {
      freeRows.delete(piece);
      // A title above a name also heads the rows that follow.
      if (row.name === '' || rows.indexOf(piece) > rows.indexOf(row)) namePieces.add(piece);
    }
  }
  return records.filter(({ row }) => !namePieces.has(row));
}
