/** Returns `enqueue(task)`, which runs async tasks one at a time, in order, and resolves to each task's result. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
