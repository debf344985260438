import { listKeyFigures, type Analytics } from '@inkfield/core';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import { SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';

/** Three cards side by side when wide, and three rows of one card on a phone. */
export default function KeyFigures({ analytics }: { analytics: Analytics }) {
  const isWide = useIsWide();
  const [Group, Figure] = isWide ? [View, Card] : [Card, View];
  return (
    <Group aria-live="polite" style={isWide && styles.columns}>
      {listKeyFigures(analytics).map(({ label, value, detail }) => (
        <Figure
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value} ${detail}`}
          style={[styles.figure, isWide && styles.column]}
        >
          <View style={styles.labels}>
            <AppText variant="strong">{label}</AppText>
            <AppText variant="hint" color="onSurfaceVariant">
              {detail}
            </AppText>
          </View>
          <AppText variant="pageTitle" color="primary">
            {value}
          </AppText>
        </Figure>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
