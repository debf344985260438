import { useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import AppText from '../components/AppText';
import ConfirmDialog from '../components/ConfirmDialog';
import IconButton from '../components/IconButton';
import Row from '../components/Row';
import {
  DARK_PALETTE,
  defineStyles,
  RADII,
  SIZES,
  SPACING,
  usePalette,
} from '../theme';
import { useIsWide } from '../theme/useIsWide';
import EditorModal from './EditorModal';

/** Below this height a landscape phone has room for only one bar. */
const SINGLE_BAR_MAX_HEIGHT = 500;
/** Dismissing an iOS modal that still presents another dismisses only the other, and leaves the app covered. */
const NESTED_DISMISSAL_MS = Platform.OS === 'ios' ? 200 : 0;

interface EditorDialogProps {
  title: string;
  /** A dialog in the device's theme, as high as its content; otherwise dark, and full screen on a phone. */
  isCompact?: boolean;
  /** What closing would lose, such as "drawing"; the user is then asked first. */
  unsavedWorkName?: string;
  primaryAction?: ReactNode;
  tools: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

function EditorPanel({
  title,
  isCompact,
  primaryAction,
  tools,
  onClose,
  children,
}: EditorDialogProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isDialog = useIsWide() || isCompact;
  const hasSingleBar = height < SINGLE_BAR_MAX_HEIGHT && width > SIZES.column;
  return (
    <View style={[styles.backdrop, isDialog && styles.dialogBackdrop]}>
      <View
        style={[
          isCompact ? styles.compactPanel : styles.panel,
          isDialog && styles.dialog,
        ]}
      >
        <View style={styles.header}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <AppText
            variant="section"
            headingLevel={2}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {hasSingleBar && tools}
          {primaryAction}
        </View>
        {children}
        {!hasSingleBar && <Row style={styles.toolbar}>{tools}</Row>}
      </View>
    </View>
  );
}

/** The frame of the Drawing Editor, the Signature Pad and the browser's camera. Open while it is mounted. */
export default function EditorDialog(props: EditorDialogProps) {
  const { title, isCompact, unsavedWorkName, onClose } = props;
  const palette = usePalette();
  const isWide = useIsWide();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = unsavedWorkName ? () => setIsConfirming(true) : onClose;

  function discardWork(): void {
    setIsConfirming(false);
    setTimeout(onClose, NESTED_DISMISSAL_MS);
  }

  return (
    <EditorModal
      title={title}
      isDark={!isCompact}
      hasUnsavedWork={!!unsavedWorkName}
      backdropColor={
        isCompact || isWide ? palette.scrim : DARK_PALETTE.background
      }
      onClose={requestClose}
    >
      <EditorPanel {...props} onClose={requestClose} />
      {isConfirming && (
        <ConfirmDialog
          title={`Discard this ${unsavedWorkName}?`}
          message="It has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={discardWork}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </EditorModal>
  );
}

const useStyles = defineStyles(palette => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialogBackdrop: { padding: '2%' },
  panel: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.wideColumn,
    backgroundColor: palette.background,
  },
  compactPanel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.column,
    paddingBottom: SPACING.sm,
    backgroundColor: palette.surface,
  },
  dialog: {
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: RADII.dialog,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: 12,
  },
  title: { flex: 1 },
  toolbar: { justifyContent: 'center', gap: 0, padding: SPACING.sm },
}));
