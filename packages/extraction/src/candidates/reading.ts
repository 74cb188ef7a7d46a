import type { LabValueMatch } from '@venula/catalogue';
import type { Comparator, ImportWarningCode, PrintedRange } from '@venula/domain';
import type { ReportRecord } from '../rows/readRecords.ts';
import type { PrintedResult } from '../rows/readRowResults.ts';
import type { Section } from '../sections/sectionVocabulary.ts';

/** A printed result with its number parsed and its name matched. */
export interface Reading {
  record: ReportRecord;
  result: PrintedResult;
  section: Section;
  match: LabValueMatch | null;
  value: number;
  comparator: Comparator | null;
  unit: string;
  printedRange: PrintedRange | null;
  /** The doubts that arose while reading. `checkReading` adds those that follow from the fields. */
  warnings: ImportWarningCode[];
}

/** Whether a column, a label or a range marks the row of `reading` as one of results. */
export function isTableResult({ record }: Reading): boolean {
  return record.results.some((result) => result.isInResultPosition || result.range !== null);
}
