/// <reference lib="esnext.disposable" />
import { createBackgroundTasks } from './backgroundTasks.ts';
import { buildServer, buildWorkerServer } from './buildServer.ts';
import { DEFAULT_SETTINGS, type ServerConfiguration } from './configuration.ts';
import { openDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import type { ServerDependencies } from './dependencies.ts';
import { startImportQueue } from './imports/importQueue.ts';
import type { Logger } from './logger.ts';
import { startCleanup } from './startCleanup.ts';
import { startWorker } from './worker/startWorker.ts';

export interface ServerAdapters extends Pick<
  ServerDependencies,
  'mailer' | 'summaryGenerator' | 'registerPlugins'
> {
  logger: Logger;
  /** Replaces the entry point of the extraction child processes. */
  extractionModulePath?: string;
}

export interface RunningServer {
  url: string;
  /** Stops accepting work, finishes the work in progress and closes every connection. */
  close(): Promise<void>;
}

/** Migrates the database, then starts the API, the worker or both, as `role` says. */
export async function startServer(
  configuration: ServerConfiguration,
  adapters: ServerAdapters,
): Promise<RunningServer> {
  const settings = { ...DEFAULT_SETTINGS, ...configuration };
  const { databaseUrl, role, host, port } = settings;
  const { logger } = adapters;
  // Disposes in reverse order, on `close` or as soon as a later step throws.
  await using resources = new AsyncDisposableStack();

  const database = openDatabase(databaseUrl, settings.databasePoolSize, logger);
  resources.defer(() => database.destroy());
  await migrateDatabase(database);

  const importQueue = await startImportQueue(databaseUrl, logger);
  resources.defer(() => importQueue.stop());

  const backgroundTasks = createBackgroundTasks(logger);
  resources.defer(() => backgroundTasks.waitForTasks());

  const dependencies = { ...settings, ...adapters, database, importQueue, backgroundTasks };
  resources.defer(startCleanup(dependencies, settings.cleanupIntervalMs));

  if (role !== 'api') {
    const concurrency = settings.extractionConcurrency;
    resources.defer(await startWorker({ ...dependencies, concurrency }));
  }

  const server = await (role === 'worker' ? buildWorkerServer : buildServer)(dependencies);
  resources.defer(() => server.close());
  const url = await server.listen({ host, port });

  const runningResources = resources.move();
  return { url, close: () => runningResources.disposeAsync() };
}
