import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, RADII, SPACING } from '../../theme';

interface FieldGroupProps {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

export default function FieldGroup({ label, children }: FieldGroupProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  group: {
    gap: 12,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: palette.background,
  },
}));
