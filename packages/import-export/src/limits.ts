import { ImportFileError } from './ImportFileError.ts';

export const IMPORT_FILE_LIMITS = { maxFileBytes: 20 * 1024 * 1024, maxRowCount: 50_000 } as const;

/** The number of non-empty rows in which the header of a sheet is searched. */
export const MAX_HEADER_ROW_COUNT = 50;

function createRowLimitError(): ImportFileError {
  const message = `The file has more than ${IMPORT_FILE_LIMITS.maxRowCount} rows`;
  return new ImportFileError('too_many_rows', message);
}

export function assertResultCount(resultCount: number): void {
  if (resultCount > IMPORT_FILE_LIMITS.maxRowCount) throw createRowLimitError();
}

/** Refuses a sheet before its cells are read. Title and header rows do not count as results. */
export function assertSheetRowCount(rowCount: number): void {
  assertResultCount(rowCount - MAX_HEADER_ROW_COUNT);
}
