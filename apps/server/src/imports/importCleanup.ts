import { fromKysely } from 'pg-boss';
import { getDatabaseTime, type Database } from '../database/database.ts';
import type { ServerDependencies } from '../dependencies.ts';
import type { AccountScope } from '../revisions/accountTransaction.ts';
import { finishImport } from './importQueries.ts';
import { QUEUE_NAMES, type ImportQueue } from './importQueue.ts';

const IMPORT_RETENTION_MS = 3_600_000;

async function deleteJobs(
  database: Database,
  queue: ImportQueue,
  imports: { id: string }[],
): Promise<void> {
  if (imports.length === 0) return;
  const jobIds = imports.map(({ id }) => id);
  for (const queueName of Object.values(QUEUE_NAMES)) {
    await queue.deleteJob(queueName, jobIds, { db: fromKysely(database) });
  }
}

/**
 * Deletes the user's imports, or only `importId`, with their files and jobs, and returns their
 * count. A worker that is extracting one of them notices and kills the extraction.
 */
export async function deleteImports(
  { database, userId }: AccountScope,
  queue: ImportQueue,
  importId?: string,
): Promise<number> {
  let query = database.deleteFrom('imports').where('userId', '=', userId).returning('id');
  if (importId) query = query.where('id', '=', importId);
  const deletedImports = await query.execute();
  await deleteJobs(database, queue, deletedImports);
  return deletedImports.length;
}

/** Fails the imports that no worker has finished in time, as after a crash or with none running. */
export async function failOverdueImports({
  database,
  importQueue,
  logger,
}: ServerDependencies): Promise<void> {
  const overdueImports = await database
    .selectFrom('imports')
    .select('id')
    .where('state', '=', 'extracting')
    .where('timesOutAt', '<=', getDatabaseTime())
    .execute();
  // The active job of a crashed worker would block the user's next import.
  await deleteJobs(database, importQueue, overdueImports);
  for (const { id } of overdueImports) {
    await finishImport(database, id, { state: 'failed', failureCode: 'extraction_timeout' });
    logger.warn('Import timed out in the queue or with its worker');
  }
}

export async function deleteExpiredImports(database: Database, queue: ImportQueue): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const deletedImports = await transaction
      .deleteFrom('imports')
      .where('createdAt', '<=', getDatabaseTime(-IMPORT_RETENTION_MS))
      .returning('id')
      .execute();
    await deleteJobs(transaction, queue, deletedImports);
  });
}
