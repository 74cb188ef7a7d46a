import type { ImportCandidate, OmittedLine } from '@venula/domain';
import { isLabValueName } from '@venula/catalogue';
import type { ReportRecord } from '../rows/readRecords.ts';
import type { Reading } from './reading.ts';

const MAX_RAW_TEXT_LENGTH = 500;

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

/** Describes a row that yielded no candidate, or returns null if it is not a row of results. */
export function createOmittedLine({ name, row, rawText }: ReportRecord): OmittedLine | null {
  const kinds = new Set(row.cells.map((cell) => cell.kind));
  const hasTextResult = row.cells.some(
    (cell, index) =>
      cell.kind === 'textResult' && (cell.startsSegment || index === row.cells.length - 1),
  );
  const isKnown = isLabValueName(name);
  const text = rawText.slice(0, MAX_RAW_TEXT_LENGTH);
  if (name !== '' && hasTextResult && !kinds.has('date'))
    return { rawText: text, reason: 'text_result' };
  if (!isKnown || !row.cells.some((cell) => cell.startsSegment)) return null;
  const hasWordResult = row.cells[0]?.kind === 'text' && !/\d/.test(row.cells[0].text);
  return { rawText: text, reason: hasWordResult ? 'text_result' : 'unreadable' };
}
