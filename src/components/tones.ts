import { defineStyles, type ColorRole } from '../theme';

export const TONE_CONTENT_COLORS = {
  neutral: 'onSurfaceVariant',
  info: 'onPrimaryContainer',
  success: 'success',
  error: 'error',
} satisfies Record<string, ColorRole>;

export type Tone = keyof typeof TONE_CONTENT_COLORS;

export const useToneStyles = defineStyles(palette => ({
  neutral: { backgroundColor: palette.surfaceVariant },
  info: { backgroundColor: palette.primaryContainer },
  success: { backgroundColor: palette.successContainer },
  error: { backgroundColor: palette.errorContainer },
}));
