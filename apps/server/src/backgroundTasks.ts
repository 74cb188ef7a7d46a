import type { Logger } from './logger.ts';

/** Work that a response does not wait for, but that a shutdown does. */
export interface BackgroundTasks {
  /** Logs a failure of `task` under `taskName`. */
  startTask(taskName: string, task: () => Promise<void>): void;
  waitForTasks(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();
  return {
    startTask(taskName, task) {
      const runningTask = task()
        .catch((error: unknown) => logger.error({ err: error, taskName }, 'Background task failed'))
        .finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
    },
    async waitForTasks() {
      await Promise.all(runningTasks);
    },
  };
}
