import type { ImportProgress, IsoDate } from '@venula/domain';
import type { ImportOutcome } from '../imports/importQueries.ts';
import type { ErrorDescription } from '../logger.ts';

export interface ExtractionRequest {
  files: Uint8Array[];
  today: IsoDate;
  /** If false, files with a scanned page give `needs_ocr` before any progress. */
  isOcrAllowed: boolean;
}

export type ExtractionOutcome = ImportOutcome | { state: 'needs_ocr' };

/** What the child process sends: any number of `progress` messages, then one of the others. */
export type ExtractionMessage =
  | { type: 'progress'; progress: ImportProgress }
  | { type: 'outcome'; outcome: ExtractionOutcome }
  | { type: 'error'; error: ErrorDescription };
