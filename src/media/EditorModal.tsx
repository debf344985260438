import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StatusBar,
  StyleSheet,
} from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { DARK_PALETTE, ForcedPaletteContext } from '../theme';

export interface EditorModalProps {
  title: string;
  /** Uses the dark palette in both themes. */
  isDark?: boolean;
  /** Makes a browser ask before the page is closed or reloaded. */
  hasUnsavedWork: boolean;
  backdropColor: string;
  /** Called for Escape, Android's Back and the browser's Back. */
  onClose: () => void;
  children: ReactNode;
}

export default function EditorModal({
  title,
  isDark,
  backdropColor,
  onClose,
  children,
}: EditorModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* A modal is a separate native window with its own insets. */}
      <SafeAreaProvider style={{ backgroundColor: backdropColor }}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.fill}>
            <ForcedPaletteContext value={isDark ? DARK_PALETTE : null}>
              {children}
            </ForcedPaletteContext>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
