import { z } from 'zod';
import { findSpecimen } from '../records/findSpecimen.ts';
import { joinCells, type RecordSource, type SourceRecord } from '../records/sourceRecord.ts';
import { cellField, describeInvalidItem, textField } from './jsonFields.ts';

/** HealthLog stores a date without a time as noon or midnight UTC. */
const DATE_ONLY = /^\d{4}-\d\d-\d\d(?:T(?:00|12):00(?::00(?:\.0+)?)?(?:Z|\+00:00))?$/;
const DIMENSIONLESS_UNIT = '1';

const labResultSchema = z.object({
  analyte: textField,
  panel: textField,
  value: cellField,
  valueText: textField,
  unit: textField,
  sourceValue: cellField,
  sourceUnit: textField,
  sourceReferenceLow: cellField,
  sourceReferenceHigh: cellField,
  sourceReferenceText: textField,
  takenAt: textField,
  deletedAt: textField,
});
type LabResult = z.infer<typeof labResultSchema>;

type DateReader = (takenAt: string) => { date: string; isDateUncertain: boolean };

/** Returns null for an absent or unknown time zone. */
function createDateFormat(timeZone: string | null): Intl.DateTimeFormat | null {
  if (timeZone === null) return null;
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  } catch {
    return null;
  }
}

function createDateReader(timeZone: string | null): DateReader {
  const dateFormat = createDateFormat(timeZone);
  return (takenAt) => {
    const utcDate = takenAt.slice(0, 10);
    if (DATE_ONLY.test(takenAt)) return { date: utcDate, isDateUncertain: false };
    const epochMs = /^\d{4}-.*T.*(?:Z|[-+]\d\d:\d\d)$/.test(takenAt) ? Date.parse(takenAt) : NaN;
    if (dateFormat === null || Number.isNaN(epochMs))
      return { date: utcDate, isDateUncertain: true };
    const date = dateFormat.format(epochMs).replace(/(\d\d)\/(\d\d)\/(\d{4})/, '$3-$1-$2');
    return { date, isDateUncertain: false };
  };
}

function readLabResult(result: LabResult, readDate: DateReader): SourceRecord {
  // The printed figure is preferred to the one that HealthLog converted it to.
  const isConverted = result.sourceValue !== '' && result.sourceUnit !== '';
  const storedValue = result.value === '' ? result.valueText : result.value;
  const value = isConverted ? result.sourceValue : storedValue;
  const spelledUnit = isConverted ? result.sourceUnit : result.unit;
  const unit = spelledUnit === DIMENSIONLESS_UNIT ? '' : spelledUnit;
  const { date, isDateUncertain } = readDate(result.takenAt);
  // The export does not say which unit the bounds of a converted result are in.
  const bounds = isConverted
    ? {}
    : { low: result.sourceReferenceLow, high: result.sourceReferenceHigh };
  return {
    date,
    name: result.analyte,
    value,
    unit,
    rawText: joinCells([date, result.analyte, value, unit]),
    range: { text: result.sourceReferenceText, ...bounds },
    hints: { specimen: findSpecimen(result.panel) },
    isDateUncertain,
  };
}

function* readLabResults(items: unknown[], readDate: DateReader): Generator<SourceRecord> {
  for (const item of items) {
    const { data: result } = labResultSchema.safeParse(item);
    if (result === undefined) yield describeInvalidItem(item);
    else if (result.deletedAt === '') yield readLabResult(result, readDate);
  }
}

export function readHealthLog(labResults: unknown[], timeZone: string | null): RecordSource {
  return { format: 'healthlog', records: readLabResults(labResults, createDateReader(timeZone)) };
}
