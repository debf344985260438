import type { Size } from '@inkfield/core';
import { PRINT_COLORS } from '../theme/colors';
import type { Pen } from './strokes';

export const SIGNATURE_SIZE: Size = { width: 1280, height: 720 };
export const SIGNATURE_PEN: Pen = { color: PRINT_COLORS.foreground, width: 8 };

/** The baseline's position, in image pixels. */
export const BASELINE = { x: 80, y: 540, width: 1120 };

export const TYPED_NAME_FONT_FAMILIES = ['Georgia', 'serif'];
const MAX_FONT_SIZE = 160;

/** Returns the largest font size at which a typed name fits on the baseline. */
export function fitFontSize(
  measureWidth: (fontSize: number) => number,
): number {
  const scale = Math.min(1, BASELINE.width / measureWidth(MAX_FONT_SIZE));
  return Math.floor(MAX_FONT_SIZE * scale);
}
