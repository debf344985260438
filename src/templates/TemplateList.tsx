import { type TemplateKind, type TemplateSummary } from '@inkfield/core';
import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import WorkingCopyBanners from '../builder/WorkingCopyBanners';
import EmptyState from '../components/EmptyState';
import SearchField from '../components/SearchField';
import { usePullToRefresh } from '../components/usePullToRefresh';
import { SIZES, SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';
import { filterBySearch } from '../utils/filterBySearch';
import TemplateListItem, { TemplateTableHeader } from './TemplateListItem';

const EMPTY_MESSAGES: Record<TemplateKind, string> = {
  form: 'Inspections, sign-offs and reports, with photos and signatures.',
  survey: 'Share a link, and see the results as charts.',
};

interface TemplateListProps {
  kind: TemplateKind;
  templates: TemplateSummary[];
  onRefresh: () => Promise<unknown>;
}

export default function TemplateList({
  kind,
  templates,
  onRefresh,
}: TemplateListProps) {
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const refreshProps = usePullToRefresh(onRefresh);

  const hasTemplates = templates.length > 0;
  const emptyState = hasTemplates ? (
    <EmptyState
      icon="search"
      title={`No ${kind}s match`}
      message="Try other words."
    />
  ) : (
    <EmptyState
      icon={kind}
      title={`No ${kind}s yet. Create one.`}
      message={EMPTY_MESSAGES[kind]}
    />
  );
  const matches = filterBySearch(
    templates,
    deferredSearch,
    ({ title }) => title,
  );
  return (
    <>
      {hasTemplates && (
        <View style={styles.search}>
          <SearchField
            label={`Search ${kind}s`}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={({ item }) => (
          <TemplateListItem template={item} isWide={isWide} />
        )}
        ListHeaderComponent={
          <>
            <WorkingCopyBanners maxCount={2} style={styles.banner} />
            {isWide && matches.length > 0 && <TemplateTableHeader />}
          </>
        }
        ListEmptyComponent={emptyState}
        initialNumToRender={16}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        {...refreshProps}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  banner: { marginTop: SPACING.sm },
  list: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SIZES.control + SPACING.xl,
  },
});
