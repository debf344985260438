import type { DateRange } from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetTemplateQuery } from '../api/templates';
import AppText from '../components/AppText';
import Button from '../components/Button';
import DateRangeFilter from '../components/DateRangeFilter';
import EmptyState from '../components/EmptyState';
import QueryBoundary from '../components/QueryBoundary';
import Row from '../components/Row';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import type { ScreenProps } from '../navigation/types';
import ExportSheet from '../records/ExportSheet';
import ResponseList from '../records/ResponseList';
import ResponseView from '../records/ResponseView';
import { useDebouncedValue } from '../records/useDebouncedValue';
import { SIZES, SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';

const SEARCH_DELAY_MS = 200;

export default function ResponsesScreen({
  route,
  navigation,
}: ScreenProps<'Responses'>) {
  const { templateId, responseId } = route.params;
  const isWide = useIsWide();
  const templateQuery = useGetTemplateQuery(templateId);
  const [searchText, setSearchText] = useState('');
  const [dateRange, setDateRange] = useState<DateRange>({});
  const [isExportOpen, setIsExportOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const filter = { ...dateRange, search: search || undefined };

  const detailPane = (
    <View role="region" aria-label="Selected response" style={styles.expanded}>
      {responseId ? (
        <ResponseView
          responseId={responseId}
          onDeleted={() => navigation.setParams({ responseId: undefined })}
        />
      ) : (
        <EmptyState
          icon="form"
          title="Nothing selected"
          message="Choose a response to read it here."
        />
      )}
    </View>
  );

  return (
    <Screen
      title="Responses"
      subject={templateQuery.data?.title}
      width={isWide ? 'wideColumn' : 'column'}
      isScrollable={false}
    >
      <QueryBoundary query={templateQuery}>
        {template => (
          <View style={styles.panes}>
            <View style={isWide ? styles.listPane : styles.expanded}>
              <View style={styles.filters}>
                <AppText
                  variant="strong"
                  color="onSurfaceVariant"
                  numberOfLines={1}
                >
                  {template.title}
                </AppText>
                <SearchField
                  label="Search responses"
                  value={searchText}
                  onChangeText={setSearchText}
                />
                <Row style={styles.toolbar}>
                  <DateRangeFilter value={dateRange} onChange={setDateRange} />
                  <Button
                    variant="text"
                    icon="download"
                    label="Export"
                    onPress={() => setIsExportOpen(true)}
                  />
                </Row>
              </View>
              <ResponseList
                template={template}
                filter={filter}
                selectedId={isWide ? responseId : undefined}
              />
            </View>
            {isWide && detailPane}
          </View>
        )}
      </QueryBoundary>
      {isExportOpen && (
        <ExportSheet
          templateId={templateId}
          filter={filter}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: SIZES.narrowColumn },
  expanded: { flex: 1 },
  filters: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  toolbar: { justifyContent: 'space-between' },
});
