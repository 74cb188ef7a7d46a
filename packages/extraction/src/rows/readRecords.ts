import { isLabValueName } from '@venula/catalogue';
import { areUnitsEquivalent } from '@venula/domain';
import { isMeasurementCell, joinCellTexts } from '../cells/cell.ts';
import { isRangeLabel } from '../cells/vocabulary.ts';
import type { DateMentions } from '../dates/findDateMentions.ts';
import { inferColumns, type Columns } from '../tables/inferColumns.ts';
import type { Table } from '../tables/splitTables.ts';
import { findRanges } from './findRanges.ts';
import { readRowResults, type PrintedResult } from './readRowResults.ts';
import { completeUnknownName, findNameRowAbove, findWrappedName } from './resolveName.ts';
import { splitRow, type Row } from './splitRow.ts';

/** A row with its complete name. Without results it is a title, a comment or a text result. */
export interface ReportRecord {
  row: Row;
  name: string;
  rawText: string;
  results: PrintedResult[];
}

/** Comments would blur the columns, so only lines that look like rows define them. */
function isTableRow({ name, cells }: Row): boolean {
  if (!cells.some(isMeasurementCell)) return false;
  const hasUnitOrRange = cells.some(({ kind }) => kind === 'unit' || kind === 'range');
  return isLabValueName(name) || hasUnitOrRange || cells.some((cell) => cell.startsSegment);
}

/** A nameless row repeats the record above in another unit, or for another date. */
function continuesRecord(results: PrintedResult[], previous: ReportRecord): boolean {
  return results.every((result) =>
    previous.results.every(
      (other) =>
        other.drawDate?.date !== result.drawDate?.date ||
        (result.unit !== '' && !areUnitsEquivalent(other.unit, result.unit)),
    ),
  );
}

/** Takes the range and the unit from the line below, where cards and paragraphs print them. */
function completeFromRowBelow(
  result: PrintedResult,
  rowBelow: Row | undefined,
  columns: Columns,
): PrintedResult {
  if (result.range !== null || rowBelow === undefined) return result;
  const hasRangeLabel = rowBelow.cells.some((cell) => isRangeLabel(cell.text));
  if (rowBelow.name !== '' || (!hasRangeLabel && rowBelow.cells[0]?.kind === 'text')) return result;
  const [range = null] = findRanges(rowBelow.cells, [], columns);
  return { ...result, range, unit: result.unit || (range?.unit ?? '') };
}

/** Reads the rows of a table, and joins the lines that belong to one result. */
export function readRecords({ headings, lines }: Table, mentions: DateMentions): ReportRecord[] {
  const rows = lines.map(splitRow);
  const columns = inferColumns(
    rows.filter(isTableRow).map((row) => row.cells),
    headings,
  );
  const resultsByRow = new Map(rows.map((row) => [row, readRowResults(row, columns, mentions)]));
  const isFree = (row: Row) => resultsByRow.get(row)?.length === 0;
  const isNamePiece = (row: Row) =>
    isFree(row) &&
    !row.cells.some((cell) => cell.kind === 'textResult' && columns.get(cell)?.role !== 'range');

  const records: ReportRecord[] = [];
  for (const [index, row] of rows.entries()) {
    const rawText = joinCellTexts(row.line.cells);
    const rowBelow = rows[index + 1];
    const freeRowBelow = rowBelow !== undefined && isFree(rowBelow) ? rowBelow : undefined;
    const results = (resultsByRow.get(row) ?? []).map((result) =>
      completeFromRowBelow(result, freeRowBelow, columns),
    );
    const record = { row, name: row.name, rawText, results };
    if (
      !row.cells.some(isMeasurementCell) ||
      (results.length === 0 &&
        row.name === '' &&
        !row.cells.some(({ kind }) => kind === 'textResult'))
    ) {
      records.push(record);
      continue;
    }

    const wrappedName = findWrappedName(rows, index, isNamePiece);
    const nameIndex = row.name === '' ? findNameRowAbove(rows, index, isFree) : index;
    const previousRecord = records.at(-1);
    if (wrappedName !== null) {
      record.name = wrappedName;
    } else if (nameIndex !== null) {
      record.name =
        findWrappedName(rows, nameIndex, isNamePiece) ??
        completeUnknownName(rows, nameIndex, isNamePiece);
    } else if (previousRecord?.results.length && continuesRecord(results, previousRecord)) {
      record.name = previousRecord.name;
    }
    if (row.name === '') record.rawText = `${record.name} ${rawText}`.trim();
    records.push(record);
  }
  return records;
}
