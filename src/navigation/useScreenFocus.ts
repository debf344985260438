import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useRef } from 'react';
import { Platform } from 'react-native';

function focusHeading(screen: HTMLElement): void {
  const heading = screen.querySelector('h1');
  if (heading) {
    heading.tabIndex = -1;
    heading.style.outline = 'none';
    heading.focus({ preventScroll: true });
  }
}

/**
 * Returns the ID for a screen's root element. In a browser, an opened screen focuses its heading,
 * an uncovered one its last focused control, and a covered one is inert. A phone's stack does this itself.
 */
export function useScreenFocus(): string {
  const screenId = useId();
  const lastTargetRef = useRef<EventTarget>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    const screen = Platform.OS === 'web' && document.getElementById(screenId);
    if (!screen || !isFocused) {
      return;
    }
    const lastTarget = lastTargetRef.current;
    const recordTarget = ({ target }: FocusEvent): void => {
      lastTargetRef.current = target;
    };
    screen.inert = false;
    if (lastTarget instanceof HTMLElement && lastTarget.isConnected) {
      lastTarget.focus({ preventScroll: true });
    } else if (!screen.contains(document.activeElement)) {
      focusHeading(screen);
    }
    screen.addEventListener('focusin', recordTarget);
    return () => {
      screen.removeEventListener('focusin', recordTarget);
      screen.inert = true;
    };
  }, [isFocused, screenId]);
  return screenId;
}
