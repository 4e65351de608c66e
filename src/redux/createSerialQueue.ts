export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs each task after all earlier ones have settled. */
export function createSerialQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
