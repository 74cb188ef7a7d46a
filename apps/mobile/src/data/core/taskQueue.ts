export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A failed task stops no other. */
export function createTaskQueue(): RunTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function runTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
