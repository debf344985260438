import { useCallback, useSyncExternalStore } from 'react';
import { useFillServices } from './ServicesContext';

export function useIsOnline(): boolean {
  const { connectivity } = useFillServices();
  const subscribe = useCallback(
    (listener: () => void) => connectivity.subscribe(listener),
    [connectivity],
  );
  return useSyncExternalStore(
    subscribe,
    () => connectivity.isOnline(),
    () => true,
  );
}
