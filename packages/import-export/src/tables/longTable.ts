import { findSpecimen } from '../records/findSpecimen.ts';
import { createUnreadableRecord, joinCells, type SourceRecord } from '../records/sourceRecord.ts';
import { isResultNumber } from '../records/valueCells.ts';
import { findLongColumns, type LongColumns } from './longColumns.ts';
import { findSectionHeading } from './sectionHeading.ts';
import { getCell, getText, hasShiftedCells, type Row, type Sheet } from './sheet.ts';
import { splitNameAndUnit } from './splitNameAndUnit.ts';

function readLongRow(row: Row, columns: LongColumns, heading: string): SourceRecord {
  const { roles } = columns;
  const label = getText(row, columns.name);
  const labelParts = roles.includes('unit')
    ? { name: label, unit: getText(row, roles.indexOf('unit')) }
    : splitNameAndUnit(label);
  const { name } = labelParts;
  const unit = labelParts.unit || columns.titleUnit;
  const date = getCell(row, columns.date);
  const comparator = getText(row, roles.indexOf('comparator')).replace(/^=$/, '');
  const value = getCell(row, columns.value);
  return {
    date,
    name,
    comparator,
    value,
    unit,
    rawText: joinCells([date, name, `${comparator}${value}`, unit]),
    range: {
      text: getText(row, roles.indexOf('range')),
      low: getCell(row, roles.indexOf('low')),
      high: getCell(row, roles.indexOf('high')),
      unit: getText(row, roles.indexOf('rangeUnit')),
    },
    hints: {
      labValueId: getText(row, roles.indexOf('labValueId')),
      loinc: getText(row, roles.indexOf('loinc')),
      specimen: findSpecimen(getText(row, roles.indexOf('specimen')) || heading),
    },
    isDateUncertain: roles[columns.date] === 'reportDate',
  };
}

/** A row that has digits but ends before the result column must not vanish as not measured. */
function isTruncated(row: Row, columns: LongColumns): boolean {
  return row.length <= columns.value && row.some((cell) => /\d/.test(String(cell)));
}

/** Reads one result per row. The first row is the header, and a later header replaces it. */
export function* readLongTable(sheet: Sheet): Generator<SourceRecord> {
  let columns: LongColumns | null = null;
  let heading = sheet.name;
  for (const row of sheet.rows) {
    if (columns === null || !isResultNumber(getCell(row, columns.value))) {
      const nextColumns = findLongColumns(row);
      const nextHeading = findSectionHeading(row);
      columns = nextColumns ?? columns;
      heading = nextHeading ?? heading;
      if (columns === null || nextColumns !== null) continue;
    }
    const isMisaligned = hasShiftedCells(row, columns.header, sheet) || isTruncated(row, columns);
    yield isMisaligned
      ? createUnreadableRecord(joinCells(row))
      : readLongRow(row, columns, heading);
  }
}
