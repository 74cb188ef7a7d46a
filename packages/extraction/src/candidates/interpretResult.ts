import { isPlausibleValue } from '@venula/catalogue';
import {
  areUnitsEquivalent,
  getNumberReadings,
  type DecimalSeparator,
  type Range,
} from '@venula/domain';
import type { ReportRecord } from '../rows/readRecords.ts';
import type { PrintedResult } from '../rows/readRowResults.ts';
import type { Section } from '../sections/sectionVocabulary.ts';
import { matchResult } from './matchResult.ts';
import {
  getExcessFactor,
  parsePrintedRange,
  parsePrintedValue,
  splitPrintedNumber,
} from './parsePrintedNumber.ts';
import type { Reading } from './reading.ts';

export interface ReadingContext {
  section: Section;
  separator: DecimalSeparator | null;
}

/** Whether the printed range holds the reading of "2.460" that was not chosen, and not `value`. */
function fitsOtherReading(numberText: string, value: number, range: Range | null): boolean {
  if (range === null || range.low === null || getExcessFactor(value, range) === 1) return false;
  return getNumberReadings(numberText).some((reading) => getExcessFactor(reading, range) === 1);
}

/** Matches the name and parses the number and the range. Returns null for a malformed number. */
export function interpretResult(
  record: ReportRecord,
  result: PrintedResult,
  { section, separator }: ReadingContext,
): Reading | null {
  const { unit, range } = result;
  const match = matchResult(record.name, unit, section);
  const { comparator, numberText } = splitPrintedNumber(result.valueCell.text);
  // Cells per microlitre are whole, so "4.969 /mm3" has a thousands separator in any format.
  const isCellCount = areUnitsEquivalent(unit, '/µL');
  const isPlausible = (value: number) =>
    (!isCellCount || Number.isInteger(value)) &&
    (match === null || isPlausibleValue(match.labValue, value, unit));
  const parsedValue = parsePrintedValue(numberText, separator, isPlausible);
  if (parsedValue === null) return null;

  const { value, isAmbiguous } = parsedValue;
  const bounds =
    range && !range.isConditional ? parsePrintedRange(range.text, value, separator) : null;
  const printedRange = bounds && { ...bounds, unit: range?.unit || unit };
  const warnings: Reading['warnings'] =
    isAmbiguous || fitsOtherReading(numberText, value, bounds) ? ['ambiguous_number'] : [];
  return { record, result, section, match, value, comparator, unit, printedRange, warnings };
}
