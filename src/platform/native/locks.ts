import type { Locks } from '../locks';

const POLL_INTERVAL_MS = 25;

const heldNames = new Set<string>();

/** A phone runs one instance of the app, so locks in memory suffice. */
export const locks: Locks = {
  async acquireLock(name, timeoutMs) {
    const deadline = Date.now() + timeoutMs;
    while (heldNames.has(name)) {
      if (Date.now() >= deadline) {
        return null;
      }
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    heldNames.add(name);
    return () => heldNames.delete(name);
  },
};
