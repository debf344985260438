import { listStatistics, type QuestionAnalytics } from '@inkfield/core';
import { View } from 'react-native';
import AppText from '../components/AppText';
import Row from '../components/Row';
import { defineStyles, RADII, SPACING } from '../theme';

export default function Statistics({
  question,
}: {
  question: QuestionAnalytics;
}) {
  const styles = useStyles();
  const statistics = listStatistics(question);
  return statistics.length === 0 ? null : (
    <Row style={styles.panel}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible style={styles.statistic}>
          <AppText variant="label" color="onSurfaceVariant">
            {label}
          </AppText>
          <AppText variant="emptyTitle">{value}</AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = defineStyles(palette => ({
  panel: {
    columnGap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: palette.background,
  },
  statistic: { flexGrow: 1, flexShrink: 1 },
}));
