import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, usePalette } from '../theme';

export default function LoadingState() {
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});
