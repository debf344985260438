import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import { SIZES, TYPOGRAPHY } from '../../theme';

const { lineHeight } = TYPOGRAPHY.body;
const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.control,
    lineHeight,
    paddingVertical: (SIZES.control - lineHeight) / 2 - BORDER_WIDTH,
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
});

/** Props of a text input that starts as one line and grows with its text. */
export const AUTO_HEIGHT_PROPS = {
  multiline: true,
  scrollEnabled: false,
  autoComplete: 'off',
  style: styles.input,
} satisfies TextInputProps;
