import { fileURLToPath } from 'node:url';
import type { Job } from 'pg-boss';
import type { Database } from '../database/database.ts';
import { QUEUE_NAMES, type ImportQueue, type QueueName } from '../imports/importQueue.ts';
import type { Logger } from '../logger.ts';
import { createExtractionPool } from './extractionPool.ts';
import { processImport } from './processImport.ts';

const EXTRACTION_MODULE_PATH = fileURLToPath(new URL('./extractionMain.ts', import.meta.url));
/** Notifications start a job at once. Polling finds the jobs whose notification was lost. */
const POLLING_INTERVAL_SECONDS = 2;
/** How long a shutdown lets running extractions finish before it fails them. */
const SHUTDOWN_GRACE_MS = 20_000;

interface WorkerOptions {
  database: Database;
  importQueue: ImportQueue;
  importTimeoutMs: number;
  logger: Logger;
  /** The number of simultaneous extractions for each queue. */
  concurrency: number;
  extractionModulePath?: string;
}

/** Starts extracting queued imports, and returns the function that stops it. */
export async function startWorker(options: WorkerOptions): Promise<() => Promise<void>> {
  const { importQueue, logger, concurrency } = options;
  const modulePath = options.extractionModulePath ?? EXTRACTION_MODULE_PATH;
  const pool = createExtractionPool({ modulePath, warmProcessCount: concurrency, logger });
  const shutdown = new AbortController();

  async function handleJobs(queueName: QueueName, jobs: Job<unknown>[]): Promise<void> {
    const processor = { ...options, pool, isOcrAllowed: queueName === QUEUE_NAMES.ocr };
    for (const { id } of jobs) {
      try {
        await processImport(processor, id, shutdown.signal);
      } catch (error) {
        // Not rethrown: pg-boss would store the error, which may quote the report, in its table.
        logger.error({ err: error }, 'Import job failed');
      }
    }
  }

  const queueNames = Object.values(QUEUE_NAMES);
  const workOptions = {
    localConcurrency: concurrency,
    // A job's group is its user, so one user occupies at most one slot of a queue.
    groupConcurrency: 1,
    pollingIntervalSeconds: POLLING_INTERVAL_SECONDS,
    notifyPollingIntervalSeconds: POLLING_INTERVAL_SECONDS,
  };
  for (const queueName of queueNames) {
    await importQueue.work(queueName, workOptions, (jobs) => handleJobs(queueName, jobs));
  }

  return async function stopWorker() {
    const graceTimer = setTimeout(() => shutdown.abort(), SHUTDOWN_GRACE_MS);
    await Promise.all(queueNames.map((name) => importQueue.offWork(name, { wait: true })));
    clearTimeout(graceTimer);
    pool.close();
  };
}
