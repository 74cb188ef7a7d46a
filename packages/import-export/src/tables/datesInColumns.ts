import type { IsoDate } from '@venula/domain';
import { findSpecimen } from '../records/findSpecimen.ts';
import { createUnreadableRecord, joinCells, type SourceRecord } from '../records/sourceRecord.ts';
import { isResultNumber, looksLikeUnit } from '../records/valueCells.ts';
import type { ColumnRole } from './columnRoles.ts';
import { findDateHeader, type DateHeader } from './dateHeader.ts';
import { findSectionHeading } from './sectionHeading.ts';
import { getCell, getText, hasShiftedCells, type Row, type Sheet } from './sheet.ts';
import { splitNameAndUnit } from './splitNameAndUnit.ts';

const SAMPLE_ROW_COUNT = 20;

/** Completes the roles from the cells below, because the name and unit columns often have no title. */
function inferRoles(header: DateHeader, sampleRows: Row[]): DateHeader {
  const roles = [...header.roles];
  const labelIndexes = [...roles.keys()].slice(0, header.dateIndexes[0]);
  const getTexts = (index: number): string[] =>
    sampleRows.map((row) => getText(row, index)).filter((text) => text !== '');

  if (!roles.includes('unit')) {
    const unitIndex = labelIndexes.find((index) => {
      const texts = getTexts(index);
      return roles[index] === null && texts.filter(looksLikeUnit).length > texts.length / 2;
    });
    if (unitIndex !== undefined) roles[unitIndex] = 'unit';
  }
  if (!roles.includes('name')) {
    const nameIndex = labelIndexes.find(
      (index) =>
        [null, 'value', 'date'].includes(roles[index] ?? null) &&
        getTexts(index).some((text) => !isResultNumber(text)),
    );
    if (nameIndex !== undefined) roles[nameIndex] = 'name';
  }
  return { ...header, roles };
}

/** Finds the column of `role` for one date. Each date can have its own, on either side. */
function findRelatedColumn(header: DateHeader, role: ColumnRole, columnIndex: number): number {
  const { roles, dateIndexes } = header;
  const followsDate = roles.indexOf(role) > (dateIndexes[0] ?? 0);
  return followsDate ? roles.indexOf(role, columnIndex) : roles.lastIndexOf(role, columnIndex);
}

function* readResultRow(row: Row, header: DateHeader, heading: string): Generator<SourceRecord> {
  const { roles } = header;
  const label = getText(row, roles.indexOf('name'));
  const hints = { specimen: findSpecimen(getText(row, roles.indexOf('specimen')) || heading) };

  for (const [index, value] of row.entries()) {
    if (value === '') continue;
    // A number under a title such as "March 2021" has no date, and is listed as unreadable.
    const isUndatedResult = !roles[index] && isResultNumber(value);
    if (!isUndatedResult && !header.dateIndexes.includes(index)) continue;

    const columnUnit = getText(row, findRelatedColumn(header, 'unit', index));
    const { name, unit } =
      columnUnit === '' ? splitNameAndUnit(label) : { name: label, unit: columnUnit };
    const date = getCell(header.row, index);
    const range = {
      text: getText(row, findRelatedColumn(header, 'range', index)),
      low: getCell(row, findRelatedColumn(header, 'low', index)),
      high: getCell(row, findRelatedColumn(header, 'high', index)),
    };
    yield { date, name, value, unit, rawText: joinCells([date, name, value, unit]), range, hints };
  }
}

/** Reads one lab value per row. The first row is the header, and a later row of dates replaces it. */
export function* readDatesInColumns(sheet: Sheet, today: IsoDate): Generator<SourceRecord> {
  let header: DateHeader | null = null;
  let heading = sheet.name;

  for (const [rowIndex, row] of sheet.rows.entries()) {
    const nextHeader = findDateHeader(row, today);
    if (nextHeader !== null) {
      const sampleRows = sheet.rows.slice(rowIndex + 1, rowIndex + 1 + SAMPLE_ROW_COUNT);
      header = inferRoles(nextHeader, sampleRows);
      heading = header.hasColumnTitles
        ? heading
        : getText(row, header.roles.indexOf('name')) || heading;
    } else if (header !== null && hasShiftedCells(row, header.row, sheet)) {
      yield createUnreadableRecord(joinCells(row));
    } else if (header !== null) {
      heading = findSectionHeading(row) ?? heading;
      yield* readResultRow(row, header, heading);
    }
  }
}
