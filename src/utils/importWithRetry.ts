const RETRY_DELAY_MS = 3000;

/**
 * Repeats `importModule` until it resolves. With `lazy`, a component whose chunk cannot be
 * fetched then stays suspended, where a rejection would unmount the form around it.
 */
export async function importWithRetry<Module>(
  importModule: () => Promise<Module>,
): Promise<Module> {
  for (;;) {
    try {
      return await importModule();
    } catch {
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
