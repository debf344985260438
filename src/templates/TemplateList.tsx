import {
  foldSearchText,
  type TemplateKind,
  type TemplateSummary,
} from '@inkfield/core';
import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import SearchField from '../components/SearchField';
import { SIZES, SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';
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
  const [isRefreshing, setIsRefreshing] = useState(false);
  const searchTerms = foldSearchText(useDeferredValue(search)).split(' ');

  if (templates.length === 0) {
    return (
      <EmptyState
        icon={kind}
        title={`No ${kind}s yet. Create one.`}
        message={EMPTY_MESSAGES[kind]}
      />
    );
  }
  const matches = templates.filter(({ title }) =>
    searchTerms.every(term => foldSearchText(title).includes(term)),
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={`Search ${kind}s`}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlatList
        data={matches}
        renderItem={({ item }) => (
          <TemplateListItem template={item} isWide={isWide} />
        )}
        ListHeaderComponent={
          isWide && matches.length > 0 ? TemplateTableHeader : undefined
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={`No ${kind}s match`}
            message="Try other words."
          />
        }
        initialNumToRender={16}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  list: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SIZES.control + SPACING.xl,
  },
});
