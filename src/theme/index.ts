import { createContext, use } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';

export * from './colors';
export * from './tokens';

/** On the web, colours are CSS variables, so the server renders one page for both themes. */
const CSS_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  ...Object.fromEntries(
    Object.keys(LIGHT_PALETTE).map(role => [role, `var(--${role})`]),
  ),
};

/** Overrides the device's theme for a subtree on a phone. */
export const ForcedPaletteContext = createContext<Palette | null>(null);

function useDevicePalette(): Palette {
  const isDark = useColorScheme() === 'dark';
  return use(ForcedPaletteContext) ?? (isDark ? DARK_PALETTE : LIGHT_PALETTE);
}

function getCssPalette(): Palette {
  return CSS_PALETTE;
}

export const usePalette: () => Palette =
  Platform.OS === 'web' ? getCssPalette : useDevicePalette;

type NamedStyles = Parameters<typeof StyleSheet.create>[0];

/** Returns a hook for the styles of `buildStyles`, which runs once per palette. */
export function defineStyles<const Styles extends NamedStyles>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    let styles = stylesByPalette.get(palette);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(palette));
      stylesByPalette.set(palette, styles);
    }
    return styles;
  };
}
