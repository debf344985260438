import type { Connectivity } from '../connectivity';

export const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', listener, { signal: controller.signal });
    addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};
