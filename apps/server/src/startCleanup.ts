import { getDatabaseTime } from './database/database.ts';
import type { ServerDependencies } from './dependencies.ts';
import { deleteExpiredImports, failOverdueImports } from './imports/importCleanup.ts';

const EXPIRING_TABLES = ['sessions', 'mailCodes', 'attemptCounters'] as const;

async function cleanUpDatabase(dependencies: ServerDependencies): Promise<void> {
  const { database, importQueue } = dependencies;
  await failOverdueImports(dependencies);
  await deleteExpiredImports(database, importQueue);
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', getDatabaseTime()).execute();
  }
}

/**
 * Cleans up every `intervalMs`, and returns the function that stops it. Every process runs it, so
 * that uploads are deleted even when no worker is alive.
 */
export function startCleanup(dependencies: ServerDependencies, intervalMs: number): () => void {
  let isRunning = false;
  const timer = setInterval(() => {
    if (isRunning) return;
    isRunning = true;
    dependencies.backgroundTasks.startTask('cleanup', () =>
      cleanUpDatabase(dependencies).finally(() => (isRunning = false)),
    );
  }, intervalMs);
  return () => clearInterval(timer);
}
