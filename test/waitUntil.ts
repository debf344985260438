import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `isMet` until it returns true, and rejects with `description` after `timeoutMs`. */
export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  timeoutMs = 50_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await isMet())) {
    if (performance.now() > deadline) {
      throw new Error(
        `Condition not met within timeoutMs=${timeoutMs}: ${description}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
