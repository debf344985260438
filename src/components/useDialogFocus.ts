import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

interface CoveredElements {
  opener: Element | null;
  modals: HTMLElement[];
}

function findCoveredElements(): CoveredElements | null {
  return Platform.OS === 'web'
    ? {
        opener: document.activeElement,
        modals: [...document.querySelectorAll<HTMLElement>('[aria-modal]')],
      }
    : null;
}

/**
 * In a browser, makes the modals behind a dialog inert, and returns the focus to its opener on unmount.
 * The modal of react-native-web records its opener too late if it contains an `autoFocus` input.
 */
export function useDialogFocus(): void {
  const [coveredElements] = useState(findCoveredElements);
  useEffect(() => {
    if (!coveredElements) {
      return;
    }
    const { opener, modals } = coveredElements;
    modals.forEach(modal => modal.toggleAttribute('inert', true));
    return () => {
      modals.forEach(modal => modal.removeAttribute('inert'));
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    };
  }, [coveredElements]);
}
