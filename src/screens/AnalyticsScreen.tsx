import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AnalyticsReport from '../analytics/AnalyticsReport';
import FilterBar from '../analytics/FilterBar';
import NoResponses from '../analytics/NoResponses';
import { useAnalytics } from '../analytics/useAnalytics';
import {
  getAnalyticsUrl,
  type AnalyticsQuery,
  type ChangeFilter,
} from '../api/analytics';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import type { ScreenProps } from '../navigation/types';
import { useFileExport } from '../records/useFileExport';
import { SPACING } from '../theme';
import { parseDateRange } from '../utils/dateRanges';

export default function AnalyticsScreen({
  route: { params },
  navigation,
}: ScreenProps<'Analytics'>) {
  const query = useMemo<AnalyticsQuery>(
    () => ({
      templateId: params.templateId,
      ...parseDateRange(params),
      ...(params.filterQuestionId && {
        filterQuestionId: params.filterQuestionId,
        filterValue: params.filterValue || undefined,
      }),
    }),
    [params],
  );
  const result = useAnalytics(query);
  const { data, error, isStale, refetch } = result;
  const changeFilter = useCallback<ChangeFilter>(
    changes => navigation.setParams(changes),
    [navigation],
  );
  const reportExport = useFileExport();
  const exportReport = (): void =>
    void reportExport.exportFile(
      `${getAnalyticsUrl(query.templateId)}/pdf-link`,
      query,
    );

  return (
    <Screen
      title="Analytics"
      subject={data?.analytics.title}
      width="wideColumn"
      isScrollable={false}
      actions={
        <Button
          variant="text"
          icon="download"
          label="PDF"
          aria-label="Export PDF"
          disabled={!data?.analytics.totalResponses}
          isLoading={reportExport.isExporting}
          onPress={exportReport}
        />
      }
    >
      <View style={styles.toolbar}>
        <FilterBar
          query={query}
          questions={data?.analytics.questions}
          isLoading={isStale}
          onChange={changeFilter}
        />
        <ErrorBanner error={reportExport.error} onRetry={exportReport} />
        <ErrorBanner error={data && error} onRetry={refetch} />
      </View>
      <QueryBoundary query={result}>
        {report =>
          report.analytics.responsesPerDay.length === 0 ? (
            <NoResponses query={report.query} onChangeFilter={changeFilter} />
          ) : (
            <AnalyticsReport
              {...report}
              isStale={isStale}
              onChangeFilter={changeFilter}
              onRefresh={refetch}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
