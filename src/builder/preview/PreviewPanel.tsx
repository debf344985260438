import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { defineStyles, RADII, SIZES, SPACING } from '../../theme';
import Preview from './Preview';

function PreviewContent({ onClose }: { onClose?: () => void }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <AppIcon name="preview" size={20} />
        <AppText
          variant="hint"
          color="onSurfaceVariant"
          style={styles.expanded}
        >
          Preview. Answers here are not kept.
        </AppText>
        {onClose && (
          <IconButton icon="close" label="Close preview" onPress={onClose} />
        )}
      </View>
      <Preview />
    </>
  );
}

/** The preview beside the questions on a wide screen. */
export function PreviewPanel() {
  const styles = useStyles();
  return (
    <View role="region" aria-label="Preview" style={styles.panel}>
      <PreviewContent />
    </View>
  );
}

/** The full-screen preview on a phone. Open while it is mounted. */
export function PreviewModal({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  return (
    <Modal
      aria-label="Preview"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.modal}>
          <SafeAreaView style={styles.expanded}>
            <PreviewContent onClose={onClose} />
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = defineStyles(palette => ({
  expanded: { flex: 1 },
  modal: { flex: 1, backgroundColor: palette.background },
  panel: {
    width: '42%',
    marginRight: SPACING.md,
    marginBottom: SPACING.sm,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: RADII.panel,
    overflow: 'hidden',
  },
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    backgroundColor: palette.surfaceVariant,
  },
}));
