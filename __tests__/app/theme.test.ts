import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/colors';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceVariant', 'primaryContainer'].flatMap(
    surface =>
      ['onSurface', 'onSurfaceVariant', 'primary', 'error'].map(text => [
        text,
        surface,
      ]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onError', 'error'],
  ['error', 'errorContainer'],
  ['success', 'successContainer'],
];

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s text has a contrast of at least 4.5', (_name, palette) => {
  const lowContrastPairs = TEXT_PAIRS.filter(roles => {
    const luminances = roles.map(role => getLuminance(palette[role]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(lowContrastPairs).toEqual([]);
});
