import { setTimeout as delay } from 'node:timers/promises';
import { getLatestToday, type ImportProgress } from '@venula/domain';
import type { Database } from '../database/database.ts';
import { enqueueImport } from '../imports/enqueueImport.ts';
import {
  finishImport,
  isImportExtracting,
  readImportFiles,
  restartImportTimeout,
  storeImportProgress,
} from '../imports/importQueries.ts';
import { QUEUE_NAMES, type ImportQueue } from '../imports/importQueue.ts';
import type { Logger } from '../logger.ts';
import type { ExtractionOutcome } from './extractionMessages.ts';
import type { ExtractionPool } from './extractionPool.ts';

/** How long a cancelled extraction can keep running. */
const CANCELLATION_POLL_INTERVAL_MS = 250;

export interface ImportProcessor {
  database: Database;
  importQueue: ImportQueue;
  importTimeoutMs: number;
  pool: ExtractionPool;
  isOcrAllowed: boolean;
  logger: Logger;
}

/** Aborts `controller` once the import is deleted. Returns once `controller` is aborted. */
async function watchCancellation(
  { database, logger }: ImportProcessor,
  importId: string,
  controller: AbortController,
): Promise<void> {
  for (;;) {
    await delay(CANCELLATION_POLL_INTERVAL_MS);
    if (controller.signal.aborted) return;
    try {
      if (!(await isImportExtracting(database, importId))) controller.abort();
    } catch (error) {
      logger.warn({ err: error }, 'Cancellation check failed');
    }
  }
}

async function extractImport(
  { database, pool, isOcrAllowed, logger }: ImportProcessor,
  importId: string,
  signal: AbortSignal,
): Promise<ExtractionOutcome> {
  // The writes are chained, so that an earlier page count cannot overwrite a later one.
  let progressWrites = Promise.resolve();
  const onProgress = (progress: ImportProgress) => {
    progressWrites = progressWrites
      .then(() => storeImportProgress(database, importId, progress))
      .catch((error: unknown) => logger.warn({ err: error }, 'Progress write failed'));
  };
  const request = {
    files: await readImportFiles(database, importId),
    today: getLatestToday(new Date()),
    isOcrAllowed,
  };
  const outcome = await pool.runExtraction(request, { signal, onProgress });
  await progressWrites;
  return outcome;
}

/** Extracts an import until it finishes, times out, is deleted or `shutdownSignal` aborts. */
export async function processImport(
  processor: ImportProcessor,
  importId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { database, importTimeoutMs, logger } = processor;
  // The wait behind other users' imports does not shorten the time for this one.
  if ((await restartImportTimeout(database, importId, importTimeoutMs)) === null) return;

  const timeoutSignal = AbortSignal.timeout(importTimeoutMs);
  const cancellation = new AbortController();
  const signal = AbortSignal.any([timeoutSignal, cancellation.signal, shutdownSignal]);
  void watchCancellation(processor, importId, cancellation);

  const outcome = await extractImport(processor, importId, signal).catch(
    (error: unknown): ExtractionOutcome => {
      if (!signal.aborted) logger.error({ err: error }, 'Extraction failed');
      const failureCode = timeoutSignal.aborted ? 'extraction_timeout' : 'extraction_failed';
      return { state: 'failed', failureCode };
    },
  );
  cancellation.abort();
  if (outcome.state === 'needs_ocr') {
    await database
      .transaction()
      .execute((transaction) => enqueueImport(processor, transaction, importId, QUEUE_NAMES.ocr));
    return;
  }
  await finishImport(database, importId, outcome);
  const failureCode = outcome.state === 'failed' ? outcome.failureCode : undefined;
  logger.info({ state: outcome.state, failureCode }, 'Import finished');
}
