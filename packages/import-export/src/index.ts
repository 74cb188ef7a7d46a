export { createAccountExport } from './export/accountExport.ts';
export type {
  AccountBackup,
  BackupCustomValue,
  BackupDraw,
  ResultOrigin,
} from './export/backupSchema.ts';
export type { ExportFile } from './export/exportFile.ts';
export { createResultsCsv } from './export/resultsCsv.ts';
export { ImportFileError, type Ambiguity, type ImportFileErrorCode } from './ImportFileError.ts';
export { IMPORT_FILE_LIMITS } from './limits.ts';
export type { ImportFormat, ImportOptions, ImportRow, ParsedImport } from './parsedImport.ts';
export { parseImportFile } from './parseImportFile.ts';
export {
  createImportReview,
  type ImportReview,
  type ReviewCandidate,
} from './review/createImportReview.ts';
