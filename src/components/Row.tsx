import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme';

/** A horizontal group of buttons or chips that wraps on narrow screens. */
export default function Row({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
