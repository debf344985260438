import { formatCount } from '@inkfield/core';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import Banner from '../components/Banner';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import Screen from '../components/Screen';
import {
  selectIsReady,
  selectUnreadableCount,
  selectUnsentResponses,
} from '../queue/selectors';
import UnsentResponseCard from '../queue/UnsentResponseCard';
import { useOpenResponse } from '../queue/useOpenResponse';
import { useAppSelector } from '../store/hooks';
import { SPACING } from '../theme';

export default function QueueScreen() {
  const openResponse = useOpenResponse();
  const isReady = useAppSelector(selectIsReady);
  const responses = useAppSelector(selectUnsentResponses, shallowEqual);
  const unreadableCount = useAppSelector(selectUnreadableCount);
  const emptyState = isReady ? (
    <EmptyState
      icon="success"
      title="Everything is sent"
      message="Drafts, and responses that wait for a connection, appear here."
    />
  ) : (
    <LoadingState />
  );
  return (
    <Screen title="Unsent" isScrollable={false}>
      <FlatList
        data={responses}
        renderItem={({ item }) => (
          <UnsentResponseCard response={item} onOpen={openResponse} />
        )}
        ListHeaderComponent={
          unreadableCount > 0 ? (
            <Banner
              tone="error"
              message={`${formatCount(unreadableCount, 'saved response')} could not be read. Nothing was deleted. Update Inkfield, or contact support.`}
            />
          ) : undefined
        }
        ListEmptyComponent={unreadableCount > 0 ? undefined : emptyState}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: SPACING.sm,
  },
});
