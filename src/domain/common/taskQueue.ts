type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time. A rejection reaches that task's caller and does not stop later tasks. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
