const pendingTasks = new Set<Promise<boolean>>();

/** `task` resolves once its media is emitted as an answer, or with false if that failed. */
export async function trackPendingMedia(task: Promise<boolean>): Promise<void> {
  pendingTasks.add(task);
  await task.finally(() => pendingTasks.delete(task));
}

/** Lets Submit wait for files that are still being stored. Resolves with false if one of them failed. */
export async function waitForPendingMedia(): Promise<boolean> {
  return (await Promise.all(pendingTasks)).every(Boolean);
}
