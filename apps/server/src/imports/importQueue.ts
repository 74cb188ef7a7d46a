import { PgBoss } from 'pg-boss';
import { addDefaultRole } from '../database/databaseUrl.ts';
import type { Logger } from '../logger.ts';

export type ImportQueue = PgBoss;

/** A job has the id of its import and no payload. It is deleted with the import. */
export const QUEUE_NAMES = {
  /** PDFs have their own queue, so that they do not wait for the OCR of photos. */
  pdf: 'extract-pdf',
  image: 'extract-image',
} as const;

export async function startImportQueue(databaseUrl: string, logger: Logger): Promise<ImportQueue> {
  const queue = new PgBoss({
    connectionString: addDefaultRole(databaseUrl),
    max: 2,
    useListenNotify: true,
    schedule: false,
    openTelemetry: { enabled: false },
  });
  queue.on('error', (error) => logger.warn({ err: error }, 'Import queue operation failed'));
  await queue.start();
  for (const queueName of Object.values(QUEUE_NAMES)) {
    // No retry: a file that crashes one worker would crash the next.
    await queue.createQueue(queueName, { notify: true, retryLimit: 0 });
  }
  return queue;
}
