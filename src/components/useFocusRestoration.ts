import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * On unmount, returns the browser's focus to the control that had it before the first render.
 * The modal of react-native-web records that control too late if it contains an `autoFocus` input.
 */
export function useFocusRestoration(): void {
  const [opener] = useState(
    () => Platform.OS === 'web' && document.activeElement,
  );
  useEffect(
    () => () => {
      if (opener && opener instanceof HTMLElement) {
        opener.focus();
      }
    },
    [opener],
  );
}
