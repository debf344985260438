import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import { useDialogFocus } from './useDialogFocus';

export interface DialogProps {
  title: string;
  /** Called for the Close button, Escape, Android's Back and a tap above a sheet. */
  onClose: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

export function DialogHeader({
  title,
  onClose,
}: Pick<DialogProps, 'title' | 'onClose'>) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText variant="emptyTitle" headingLevel={2} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return children ? <Row style={styles.actions}>{children}</Row> : null;
}

/** Open while it is mounted. */
export default function Dialog({
  title,
  onClose,
  actions,
  isDocked,
  children,
}: DialogProps & { isDocked?: boolean }) {
  const styles = useStyles();
  useDialogFocus();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isDocked && styles.dockedScrim]}
      >
        {isDocked && <View onClick={onClose} style={StyleSheet.absoluteFill} />}
        <View style={[styles.dialog, isDocked && styles.dockedDialog]}>
          <DialogHeader title={title} onClose={onClose} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <DialogActions>{actions}</DialogActions>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = defineStyles(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: SIZES.narrowColumn + 2 * SPACING.lg,
    maxHeight: '86%',
    paddingBottom: SPACING.md,
    borderRadius: RADII.dialog,
    backgroundColor: palette.surface,
  },
  dockedScrim: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  dockedDialog: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  actions: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
}));
