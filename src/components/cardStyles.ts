import { defineStyles, RADII, SIZES, SPACING } from '../theme';

/** Shared by `Card` and the cards that are links. */
export const useCardStyles = defineStyles(palette => ({
  card: {
    gap: SPACING.md,
    padding: SIZES.cardPadding,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
}));
