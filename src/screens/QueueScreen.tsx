import { formatCount } from '@inkfield/core';
import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import Screen from '../components/Screen';
import { loadQueue } from '../queue/persistence';
import {
  selectIsReady,
  selectResponse,
  selectUnreadableCount,
  selectUnsentResponses,
} from '../queue/selectors';
import UnsentResponseCard from '../queue/UnsentResponseCard';
import { useOpenResponse } from '../queue/useOpenResponse';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { SPACING } from '../theme';

/** Subscribes to its own response, so the list renders only when one is added or removed. */
const QueueItem = memo(function QueueItem({ id }: { id: string }) {
  const openResponse = useOpenResponse();
  const response = useAppSelector(state => selectResponse(state, id));
  return (
    response && <UnsentResponseCard response={response} onOpen={openResponse} />
  );
});

export default function QueueScreen() {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(selectIsReady);
  const responseIds = useAppSelector(
    state => selectUnsentResponses(state).map(({ id }) => id),
    shallowEqual,
  );
  const unreadableCount = useAppSelector(selectUnreadableCount);
  const hasLoadFailed = useAppSelector(state => state.queue.hasLoadFailed);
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
      {hasLoadFailed && (
        <Banner
          tone="error"
          message="This device’s storage could not be read, so earlier drafts and responses are not shown. Nothing was deleted."
          style={styles.banner}
        >
          <Button
            variant="destructiveText"
            label="Retry"
            onPress={() => void dispatch(loadQueue())}
          />
        </Banner>
      )}
      <FlatList
        data={responseIds}
        keyExtractor={id => id}
        renderItem={({ item }) => <QueueItem id={item} />}
        windowSize={5}
        ListHeaderComponent={
          unreadableCount > 0 ? (
            <Banner
              tone="error"
              message={`${formatCount(unreadableCount, 'saved response')} could not be read. Nothing was deleted. Update Inkfield, or contact support.`}
            />
          ) : undefined
        }
        ListEmptyComponent={
          hasLoadFailed || unreadableCount > 0 ? undefined : emptyState
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginTop: SPACING.sm },
  list: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: SPACING.sm,
  },
});
