import type {
  ExtractedReport,
  ImportFailureCode,
  ImportProgress,
  ImportStatus,
} from '@venula/domain';
import { getDatabaseTime, type Database } from '../database/database.ts';
import type { AccountScope } from '../revisions/accountTransaction.ts';

export type ImportOutcome =
  | { state: 'review'; report: ExtractedReport }
  | { state: 'failed'; failureCode: ImportFailureCode };

const EMPTY_REPORT: ExtractedReport = { candidates: [], omittedLines: [], unreadPageNumbers: [] };

export async function findImportStatus(
  { database, userId }: AccountScope,
  importId: string,
): Promise<ImportStatus | undefined> {
  const row = await database
    .selectFrom('imports')
    .select(['id', 'state', 'progress', 'failureCode', 'report'])
    .where('userId', '=', userId)
    .where('id', '=', importId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { report, ...status } = row;
  return { ...status, ...(report ?? EMPTY_REPORT) };
}

/** Returns the id of the import's user, or null if the import is finished, overdue or deleted. */
export async function restartImportTimeout(
  database: Database,
  importId: string,
  timeoutMs: number,
): Promise<string | null> {
  const row = await database
    .updateTable('imports')
    .set({ timesOutAt: getDatabaseTime(timeoutMs) })
    .where('id', '=', importId)
    .where('state', '=', 'extracting')
    .where('timesOutAt', '>', getDatabaseTime())
    .returning('userId')
    .executeTakeFirst();
  return row?.userId ?? null;
}

export async function isImportExtracting(database: Database, importId: string): Promise<boolean> {
  const row = await database
    .selectFrom('imports')
    .select('state')
    .where('id', '=', importId)
    .executeTakeFirst();
  return row?.state === 'extracting';
}

export async function readImportFiles(database: Database, importId: string): Promise<Buffer[]> {
  const rows = await database
    .selectFrom('importFiles')
    .select('content')
    .where('importId', '=', importId)
    .orderBy('sortIndex')
    .execute();
  return rows.map(({ content }) => content);
}

export async function storeImportProgress(
  database: Database,
  importId: string,
  progress: ImportProgress,
): Promise<void> {
  await database
    .updateTable('imports')
    .set({ progress: JSON.stringify(progress) })
    .where('id', '=', importId)
    .execute();
}

/** Stores `outcome`, unless the import already has one, and deletes the files. */
export async function finishImport(
  database: Database,
  importId: string,
  outcome: ImportOutcome,
): Promise<void> {
  const fields =
    outcome.state === 'review' ? { ...outcome, report: JSON.stringify(outcome.report) } : outcome;
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('imports')
      .set(fields)
      .where('id', '=', importId)
      .where('state', '=', 'extracting')
      .execute();
    await transaction.deleteFrom('importFiles').where('importId', '=', importId).execute();
  });
}
