import { fromKysely } from 'pg-boss';
import type { Database } from '../database/database.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { restartImportTimeout } from './importQueries.ts';
import type { QueueName } from './importQueue.ts';

/**
 * Enqueues the import, which may then wait `importTimeoutMs` for a worker. Returns false if it is
 * finished, overdue or deleted. `transaction` locks it, so that a deletion also finds the job.
 */
export async function enqueueImport(
  { importQueue, importTimeoutMs }: Pick<ServerDependencies, 'importQueue' | 'importTimeoutMs'>,
  transaction: Database,
  importId: string,
  queueName: QueueName,
): Promise<boolean> {
  const userId = await restartImportTimeout(transaction, importId, importTimeoutMs);
  if (userId === null) return false;

  const jobOptions = { id: importId, group: { id: userId }, db: fromKysely(transaction) };
  await importQueue.send(queueName, null, jobOptions);
  return true;
}
