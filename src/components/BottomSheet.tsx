import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { defineStyles, RADII, SPACING } from '../theme';
import { DialogActions, DialogHeader, type DialogProps } from './Dialog';

export default function BottomSheet({
  title,
  onClose,
  actions,
  children,
}: DialogProps) {
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  useEffect(() => sheetRef.current?.show(), []);
  return (
    <ActionSheet ref={sheetRef} onClose={onClose} containerStyle={styles.sheet}>
      <DialogHeader title={title} onClose={onClose} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.content}>{children}</View>
        <DialogActions>{actions}</DialogActions>
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = defineStyles(palette => ({
  sheet: {
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: palette.surface,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
}));
