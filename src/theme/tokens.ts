import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const RADII = {
  tag: 8,
  chip: 12,
  input: 16,
  card: 20,
  panel: 24,
  dialog: 28,
} as const;

export const SIZES = {
  touchTarget: 48,
  control: 56,
  cardPadding: 20,
  tabBar: 80,
  narrowColumn: 420,
  column: 680,
  wideColumn: 1200,
  wideBreakpoint: 900,
} as const;

/** Text that is already large follows a phone's text size only this far. */
export const HEADING_MAX_FONT_SCALE = 1.4;

export const TYPOGRAPHY = {
  wordmark: {
    fontSize: 48,
    lineHeight: 56,
    fontWeight: '600',
    letterSpacing: -2,
  },
  pageTitle: { fontSize: 30, lineHeight: 38, fontWeight: '600' },
  header: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  emptyTitle: { fontSize: 22, lineHeight: 30, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  hint: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
