import { defineStyles, RADII, SIZES, SPACING, TYPOGRAPHY } from '../theme';

export const useInputStyles = defineStyles(palette => ({
  frame: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.input,
    backgroundColor: palette.surface,
  },
  text: { fontSize: TYPOGRAPHY.body.fontSize, color: palette.onSurface },
  multiline: {
    minHeight: 2 * SIZES.control,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: palette.error },
}));
