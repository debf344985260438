import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type {
  AnalyticsQuery,
  AnalyticsResult,
  ChangeFilter,
} from '../api/analytics';
import AppText from '../components/AppText';
import { usePullToRefresh } from '../components/usePullToRefresh';
import { SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';
import DailyChartCard from './DailyChartCard';
import KeyFigures from './KeyFigures';
import QuestionSummaryCard from './QuestionSummaryCard';
import { listReportRows, type ReportRow } from './reportRows';

/** A survey of up to this many questions is rendered whole, so that Find in page covers it. */
const INITIAL_CARD_COUNT = 30;

interface CardRowProps {
  row: ReportRow;
  columnCount: number;
  query: AnalyticsQuery;
  onChangeFilter: ChangeFilter;
}

const CardRow = memo(function CardRow({
  row: { title, conditionText, entries },
  columnCount,
  ...cardProps
}: CardRowProps) {
  return (
    <View style={styles.row}>
      {!!title && (
        <View style={styles.sectionHeading}>
          <AppText variant="emptyTitle" headingLevel={2}>
            {title}
          </AppText>
          {!!conditionText && (
            <AppText variant="hint" color="onSurfaceVariant">
              {conditionText}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.columns}>
        {entries.map(entry => (
          <View key={entry.question.questionId} style={styles.column}>
            <QuestionSummaryCard {...entry} {...cardProps} />
          </View>
        ))}
        {entries.length < columnCount && <View style={styles.column} />}
      </View>
    </View>
  );
});

interface AnalyticsReportProps extends AnalyticsResult {
  isStale: boolean;
  onChangeFilter: ChangeFilter;
  onRefresh: () => Promise<unknown>;
}

export default function AnalyticsReport({
  analytics,
  query,
  isStale,
  onChangeFilter,
  onRefresh,
}: AnalyticsReportProps) {
  const columnCount = useIsWide() ? 2 : 1;
  const rows = useMemo(
    () => listReportRows(analytics, columnCount),
    [analytics, columnCount],
  );
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlatList
      aria-busy={isStale}
      data={rows}
      renderItem={({ item }) => (
        <CardRow
          row={item}
          columnCount={columnCount}
          query={query}
          onChangeFilter={onChangeFilter}
        />
      )}
      ListHeaderComponent={
        <View style={styles.row}>
          <AppText variant="emptyTitle" headingLevel={2}>
            {analytics.title}
          </AppText>
          <KeyFigures analytics={analytics} />
          <DailyChartCard days={analytics.responsesPerDay} />
        </View>
      }
      initialNumToRender={INITIAL_CARD_COUNT / columnCount}
      maxToRenderPerBatch={4}
      windowSize={9}
      {...refreshProps}
      style={isStale && styles.stale}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, paddingTop: SPACING.sm },
  stale: { opacity: 0.6 },
  row: { gap: SPACING.md, paddingBottom: SPACING.md },
  sectionHeading: { paddingTop: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
