import type { ResponseFilter, Template } from '@inkfield/core';
import { useLinkProps } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import {
  isFilterActive,
  useListResponsesInfiniteQuery,
} from '../api/responses';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorBanner from '../components/ErrorBanner';
import LoadingState from '../components/LoadingState';
import QueryBoundary from '../components/QueryBoundary';
import { usePullToRefresh } from '../components/usePullToRefresh';
import { useRefetchOnFocus } from '../navigation/useRefetchOnFocus';
import PendingResponseList from '../queue/PendingResponseList';
import { SPACING } from '../theme';
import ResponseRow from './ResponseRow';

interface ResponseListProps {
  template: Template;
  filter: ResponseFilter;
  selectedId?: string;
}

function EmptyList({ template, filter }: ResponseListProps) {
  const shareLink = useLinkProps({
    screen: 'Share',
    params: { templateId: template.id },
  });
  return isFilterActive(filter) ? (
    <EmptyState
      icon="search"
      title="No responses match"
      message="Try other words or dates."
    />
  ) : (
    <EmptyState
      icon="responses"
      title="No responses yet"
      message={`They appear here as soon as someone submits this ${template.kind}.`}
    >
      <Button
        variant="tonal"
        icon="share"
        label={`Share this ${template.kind}`}
        {...shareLink}
      />
    </EmptyState>
  );
}

export default function ResponseList({
  template,
  filter,
  selectedId,
}: ResponseListProps) {
  const query = useListResponsesInfiniteQuery({
    templateId: template.id,
    ...filter,
  });
  const { error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const refreshProps = usePullToRefresh(refetch);
  useRefetchOnFocus(query);
  // The previous filter's rows stay while the next load, but never stand in for a failed search.
  const data = error ? query.currentData : query.data;
  const responses = data?.pages.flatMap(page => page.items) ?? [];

  const footer = query.isFetchingNextPage ? (
    <LoadingState />
  ) : (
    <ErrorBanner error={error} onRetry={fetchNextPage} />
  );

  return (
    <FlatList
      // In a browser, a list that mounted empty renders more rows only when idle, never during a scroll.
      key={JSON.stringify([filter, responses.length > 0])}
      data={responses}
      renderItem={({ item }) => (
        <ResponseRow response={item} isSelected={item.id === selectedId} />
      )}
      ListHeaderComponent={
        <PendingResponseList
          templateId={template.id}
          shareSlug={template.shareSlug}
        />
      }
      ListEmptyComponent={
        <QueryBoundary query={{ ...query, data }}>
          {() => <EmptyList template={template} filter={filter} />}
        </QueryBoundary>
      }
      ListFooterComponent={hasNextPage ? footer : undefined}
      // Without a handler the list does not record the event as sent, and sends it after the fetch.
      onEndReached={
        hasNextPage && !isFetching && !error
          ? () => void fetchNextPage()
          : undefined
      }
      onEndReachedThreshold={2}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      {...refreshProps}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: SPACING.md, paddingTop: 0 },
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
