import {
  MAX_RAW_TEXT_LENGTH,
  MAX_UNIT_LENGTH,
  splitComparator,
  type DecimalSeparator,
  type IsoDate,
  type OmittedLine,
} from '@venula/domain';
import { assertResultCount } from '../limits.ts';
import type { ImportOptions, ParsedImport } from '../parsedImport.ts';
import { resolveDateCells } from './dateCells.ts';
import { assertUnambiguousNumber, findSeparatorEvidence, readNumberCell } from './numberCells.ts';
import { resolveRange, splitRange, type RangeParts } from './rangeCells.ts';
import type { RecordSource, SourceRecord } from './sourceRecord.ts';
import { isNotMeasured, splitValueCell, type ValueParts } from './valueCells.ts';

/** A number in place of the unit shows that the cells have shifted. "1" is UCUM for no unit. */
const MISPLACED_NUMBER = /^(?!1$)[\d.,]+$/;

interface SplitRecord {
  record: SourceRecord;
  value: ValueParts | null;
  range: RangeParts | null;
}

function splitResult({ name, comparator = '', value, unit }: SourceRecord): ValueParts | null {
  if (name === '' || MISPLACED_NUMBER.test(unit)) return null;
  const parts = splitValueCell(value, unit);
  if (parts === null || comparator === '') return parts;
  const { comparator: knownComparator, numberText: remainder } = splitComparator(comparator);
  return remainder === '' ? { ...parts, comparator: knownComparator } : null;
}

function splitRecords(records: Iterable<SourceRecord>): SplitRecord[] {
  const measuredRecords: SourceRecord[] = [];
  for (const record of records) {
    if (!isNotMeasured(record.value)) measuredRecords.push(record);
    assertResultCount(measuredRecords.length);
  }
  return measuredRecords.map((record) => {
    const value = splitResult(record);
    const range = value && splitRange(record.range ?? {}, record.unit || value.unit);
    return { record, value, range };
  });
}

/**
 * Results and ranges are decided apart, because a spreadsheet program rewrites the separator of
 * number cells but not of a text such as "0.4-4.0".
 */
function decideSeparators(
  records: SplitRecord[],
  chosen: DecimalSeparator | undefined,
  conventional: DecimalSeparator | undefined,
): Record<'value' | 'range', DecimalSeparator | null> {
  const valueEvidence = findSeparatorEvidence(records.map(({ value }) => value?.number ?? ''));
  const rangeEvidence = findSeparatorEvidence(
    records.flatMap(({ range }) => (range === null ? [] : [range.low, range.high])),
  );
  const value = chosen ?? valueEvidence ?? conventional ?? rangeEvidence;
  const range = rangeEvidence ?? value;
  return { value: value === 'mixed' ? null : value, range: range === 'mixed' ? null : range };
}

function getOmissionReason({ name, value }: SourceRecord): OmittedLine['reason'] {
  const isWord = typeof value === 'string' && !/\d/.test(value);
  return name !== '' && isWord ? 'text_result' : 'unreadable';
}

/** Turns records into rows, with one date order and one decimal separator for the whole file. */
export function resolveRecords(
  { format, records: sourceRecords, conventions = {} }: RecordSource,
  options: ImportOptions,
  today: IsoDate,
): ParsedImport {
  const records = splitRecords(sourceRecords);
  const dates = resolveDateCells(
    records.map(({ record }) => record.date),
    { chosen: options.dateOrder, conventional: conventions.dateOrder },
    today,
  );
  const separators = decideSeparators(
    records,
    options.decimalSeparator,
    conventions.decimalSeparator,
  );

  const parsed: ParsedImport = { format, rows: [], details: [], omittedLines: [], backup: null };
  for (const { record, value: parts, range } of records) {
    const rawText = record.rawText.slice(0, MAX_RAW_TEXT_LENGTH);
    const drawDate = dates.get(record.date);
    if (parts !== null && separators.value === null) assertUnambiguousNumber(parts.number);
    const value = parts && readNumberCell(parts.number, separators.value);
    if (!parts || value === null || !drawDate || parts.unit.length > MAX_UNIT_LENGTH) {
      parsed.omittedLines.push({ rawText, reason: getOmissionReason(record) });
      continue;
    }
    const { comparator, unit } = parts;
    parsed.rows.push({ drawDate, rawName: record.name, comparator, value, unit });
    parsed.details.push({
      rawText,
      printedRange: range && resolveRange(range, separators.range),
      hints: record.hints ?? {},
      isDateUncertain: record.isDateUncertain ?? false,
      origin: null,
    });
  }
  return parsed;
}
