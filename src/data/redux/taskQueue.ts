export interface TaskQueue {
  /** Runs `task` once every task enqueued before it has settled. */
  enqueueTask<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result>;
  /** Aborts the signal of the task that is running, if any. */
  abortRunningTask(): void;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let controller = new AbortController();
  return {
    enqueueTask(task) {
      const result = lastTask.then(() => {
        controller = new AbortController();
        return task(controller.signal);
      });
      // The caller handles a rejection through `result`.
      lastTask = result.catch(() => {});
      return result;
    },
    abortRunningTask: () => controller.abort(),
  };
}
