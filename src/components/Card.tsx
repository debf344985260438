import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';

export default function Card({
  style,
  ...viewProps
}: ComponentProps<typeof View>) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = defineStyles(palette => ({
  card: {
    gap: SPACING.md,
    padding: SIZES.cardPadding,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
}));
