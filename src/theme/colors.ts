/** Material 3 roles with Nord colours. Every text pair has a contrast of at least 4.5. */
export const LIGHT_PALETTE = {
  background: '#ECEFF4',
  surface: '#FFFFFF',
  surfaceVariant: '#E5E9F0',
  onSurface: '#2E3440',
  onSurfaceVariant: '#4C566A',
  outline: '#7D8999',
  outlineVariant: '#D8DEE9',
  primary: '#356579',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D2E8EF',
  onPrimaryContainer: '#234C5C',
  error: '#A33242',
  onError: '#FFFFFF',
  errorContainer: '#F8E1E4',
  success: '#466635',
  successContainer: '#E1ECD8',
  // Tinted, since a grey layer gives a hovered card the colour of `background`.
  stateLayer: '#1E88A81F',
  scrim: '#0D11178F',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0D1117',
  surface: '#171D26',
  surfaceVariant: '#222B38',
  onSurface: '#ECEFF4',
  onSurfaceVariant: '#ADB8C8',
  outline: '#7D8999',
  outlineVariant: '#3E4B5D',
  primary: '#88C0D0',
  onPrimary: '#102D38',
  primaryContainer: '#253F4B',
  onPrimaryContainer: '#BCE7F2',
  error: '#F0A0A8',
  onError: '#40171D',
  errorContainer: '#40171D',
  success: '#A3BE8C',
  successContainer: '#26351F',
  stateLayer: '#ECEFF414',
  scrim: '#000000B8',
};

/** For what must look the same in both themes and in print: signatures, logos and QR codes. */
export const PRINT_COLORS = { background: '#FFFFFF', foreground: '#0D1117' };
