import { PgBoss } from 'pg-boss';
import { addDefaultRole } from '../database/databaseUrl.ts';
import type { Logger } from '../logger.ts';

export type ImportQueue = PgBoss;

/** A job has the id of its import and no payload. It is deleted with the import. */
export const QUEUE_NAMES = {
  /** Text PDFs take under a second, and must not wait for OCR. A scanned PDF moves on to `ocr`. */
  text: 'extract-text',
  ocr: 'extract-ocr',
} as const;
export type QueueName = (typeof QUEUE_NAMES)[keyof typeof QUEUE_NAMES];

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
