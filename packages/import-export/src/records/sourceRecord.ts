import type { ImportFormat, ImportOptions, MatchHints } from '../parsedImport.ts';

/** A number is typed as such in the file. A string may still spell one. Blank is `''`. */
export type Cell = string | number;

/** A reference range as one text, as two bounds, or both. */
export interface SourceRange {
  text?: string;
  low?: Cell;
  high?: Cell;
  /** The default is the unit of the result. */
  unit?: string;
}

/** One result as the file spells it. Dates and numbers are resolved later, for the file as a whole. */
export interface SourceRecord {
  date: Cell;
  name: string;
  /** From a field of its own. Otherwise a comparator is part of `value`. */
  comparator?: string;
  value: Cell;
  unit: string;
  rawText: string;
  range?: SourceRange;
  hints?: MatchHints;
  isDateUncertain?: boolean;
}

export interface RecordSource {
  format: ImportFormat;
  /** Lazy, so that a file beyond the row limit is refused early. */
  records: Iterable<SourceRecord>;
  /** What the format prescribes. It applies where the file's own dates and numbers do not decide. */
  conventions?: Pick<ImportOptions, 'dateOrder' | 'decimalSeparator'>;
}

export function joinCells(cells: Cell[]): string {
  return cells.filter((cell) => cell !== '').join(' · ');
}

/** Creates a record that is listed as unreadable. */
export function createUnreadableRecord(rawText: string): SourceRecord {
  return { date: '', name: '', value: rawText, unit: '', rawText };
}
