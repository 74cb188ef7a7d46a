import { isPlausibleValue } from '@venula/catalogue';
import type { DecimalSeparator } from '@venula/domain';
import type { ReportRecord } from '../rows/readRecords.ts';
import type { PrintedResult } from '../rows/readRowResults.ts';
import type { Section } from '../rows/sections.ts';
import { matchResult } from './matchResult.ts';
import { parsePrintedRange, parsePrintedValue, splitPrintedNumber } from './parsePrintedNumber.ts';
import type { Reading } from './reading.ts';

export interface ReadingContext {
  section: Section;
  separator: DecimalSeparator | null;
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
  const parsedValue = parsePrintedValue(
    numberText,
    separator,
    (value) => match === null || isPlausibleValue(match.labValue, value, unit),
  );
  if (parsedValue === null) return null;

  const { value, isAmbiguous } = parsedValue;
  const bounds =
    range && !range.isConditional ? parsePrintedRange(range.text, value, separator) : null;
  const printedRange = bounds && { ...bounds, unit: range?.unit || unit };
  const warnings: Reading['warnings'] = isAmbiguous ? ['ambiguous_number'] : [];
  return { record, result, section, match, value, comparator, unit, printedRange, warnings };
}
