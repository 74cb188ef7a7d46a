import { getDatabaseTime, type Database } from '../database/database.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { REQUEST_TIMEOUT_MS } from '../http/httpServer.ts';
import { assertAiConsent } from '../profile/profileQueries.ts';
import { runAccountTransaction, type LockedAccount } from '../revisions/accountTransaction.ts';
import { enqueueImport } from './enqueueImport.ts';
import { deleteImports } from './importCleanup.ts';
import { QUEUE_NAMES, type QueueName } from './importQueue.ts';
import type { UploadedFile } from './uploadedFiles.ts';

/** Bounds the storage that one user occupies. The app runs one import at a time. */
const MAX_UNFINISHED_IMPORT_COUNT = 3;

async function insertImport({ database, userId, profile }: LockedAccount): Promise<string> {
  assertAiConsent(profile);
  const unfinishedImports = await database
    .selectFrom('imports')
    .select('id')
    .where('userId', '=', userId)
    .where('state', '=', 'extracting')
    .execute();
  if (unfinishedImports.length >= MAX_UNFINISHED_IMPORT_COUNT) {
    const message = `At most ${MAX_UNFINISHED_IMPORT_COUNT} imports can be unfinished at a time`;
    throw new ApiError('rate_limited', message);
  }

  const { id } = await database
    .insertInto('imports')
    .values({ userId, timesOutAt: getDatabaseTime(REQUEST_TIMEOUT_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Stores each file as it arrives, so that only one is in memory. Returns the queue to use. */
async function storeFiles(
  database: Database,
  importId: string,
  files: AsyncIterable<UploadedFile>,
): Promise<QueueName> {
  const fileTypes: UploadedFile['fileType'][] = [];
  for await (const { content, fileType } of files) {
    const sortIndex = fileTypes.length;
    await database.insertInto('importFiles').values({ importId, sortIndex, content }).execute();
    fileTypes.push(fileType);
  }
  if (fileTypes.length === 0) throw new ApiError('invalid_input', 'files: must not be empty');
  return fileTypes.includes('image') ? QUEUE_NAMES.ocr : QUEUE_NAMES.text;
}

/** Stores and enqueues an upload, and returns the import's id. */
export async function createImport(
  dependencies: ServerDependencies,
  userId: string,
  files: AsyncIterable<UploadedFile>,
): Promise<string> {
  const { database, importQueue } = dependencies;
  const importId = await runAccountTransaction(database, userId, insertImport);
  try {
    const queueName = await storeFiles(database, importId, files);
    await runAccountTransaction(database, userId, async (account) => {
      // An upload can take minutes, in which another device can withdraw consent.
      assertAiConsent(account.profile);
      const isEnqueued = await enqueueImport(dependencies, account.database, importId, queueName);
      if (!isEnqueued) throw new ApiError('extraction_timeout', 'files: the upload took too long');
    });
    return importId;
  } catch (error) {
    await deleteImports({ database, userId }, importQueue, importId);
    throw error;
  }
}
