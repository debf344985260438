import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refreshes a query when the user returns to its screen, which stays mounted in the stack. */
export function useRefetchOnFocus({
  refetch,
}: {
  refetch: () => unknown;
}): void {
  const wasFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasFocusedRef.current) {
        refetch();
      }
      wasFocusedRef.current = true;
    }, [refetch]),
  );
}
