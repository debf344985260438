const lastTasks = new Map<string, Promise<unknown>>();

/** Runs `task` after every earlier task with the same `key` has settled. */
export async function runSerially<Result>(
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
  lastTasks.set(key, result);
  try {
    return await result;
  } finally {
    if (lastTasks.get(key) === result) {
      lastTasks.delete(key);
    }
  }
}
