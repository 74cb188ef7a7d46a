import { MAX_RAW_TEXT_LENGTH, type ImportCandidate } from '@venula/domain';
import type { Reading } from './reading.ts';

export function createCandidate(reading: Reading): ImportCandidate {
  const { record, result, match, value, comparator, unit, printedRange, warnings } = reading;
  return {
    drawDate: result.drawDate?.date ?? null,
    alternativeDrawDate: result.drawDate?.alternativeDate ?? null,
    rawName: record.name.slice(0, MAX_RAW_TEXT_LENGTH),
    rawText: record.rawText.slice(0, MAX_RAW_TEXT_LENGTH),
    value,
    comparator,
    unit,
    printedRange,
    proposedLabValueId: match?.labValue.id ?? null,
    decision: match === null ? 'skip' : 'accept',
    pageNumber: record.row.line.pageNumber,
    warnings: warnings.map((code) => ({ code })),
  };
}
