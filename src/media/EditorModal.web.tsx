import { useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';
import { DARK_PALETTE } from '../theme';
import type { EditorModalProps } from './EditorModal';

const DARK_VARIABLES = Object.fromEntries(
  Object.entries(DARK_PALETTE).map(([role, color]) => [`--${role}`, color]),
);

export default function EditorModal({
  title,
  isDark,
  hasUnsavedWork,
  backdropColor,
  onClose,
  children,
}: EditorModalProps) {
  const confirmUnload = useEffectEvent((event: BeforeUnloadEvent) => {
    if (hasUnsavedWork) {
      event.preventDefault();
    }
  });
  // A stroke that starts at the edge of a phone's screen is also its Back gesture.
  const interceptBack = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType === 'traverse' && event.cancelable) {
      event.preventDefault();
      onClose();
    }
  });
  useEffect(() => {
    window.addEventListener('beforeunload', confirmUnload);
    window.navigation?.addEventListener('navigate', interceptBack);
    return () => {
      window.removeEventListener('beforeunload', confirmUnload);
      window.navigation?.removeEventListener('navigate', interceptBack);
    };
  }, []);

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <div
        style={{
          display: 'flex',
          flex: 1,
          minHeight: 0,
          background: backdropColor,
          ...(isDark && DARK_VARIABLES),
        }}
      >
        {children}
      </div>
    </Modal>
  );
}
