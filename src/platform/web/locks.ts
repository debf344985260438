import type { Locks } from '../locks';

export const locks: Locks = {
  acquireLock: (name, timeoutMs) =>
    new Promise(resolve => {
      const signal = timeoutMs > 0 ? AbortSignal.timeout(timeoutMs) : undefined;
      navigator.locks
        .request(name, { signal, ifAvailable: !signal }, lock =>
          lock ? new Promise<void>(resolve) : resolve(null),
        )
        // A browser that blocks site data refuses every lock; its tabs then share no storage to guard.
        .catch(() => resolve(signal?.aborted ? null : () => undefined));
    }),
};
