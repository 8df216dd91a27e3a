type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks in order, at most `concurrency` at a time. */
export function createTaskQueue(concurrency: number): EnqueueTask {
  const waitingTasks: (() => void)[] = [];
  let runningCount = 0;
  return async (task) => {
    if (runningCount < concurrency) runningCount += 1;
    else await new Promise<void>((resolve) => waitingTasks.push(resolve));
    try {
      return await task();
    } finally {
      const startNextTask = waitingTasks.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}
