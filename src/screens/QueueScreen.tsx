import { formatCount } from '@inkfield/core';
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
  selectUnreadableCount,
  selectUnsentResponses,
} from '../queue/selectors';
import UnsentResponseCard from '../queue/UnsentResponseCard';
import { useOpenResponse } from '../queue/useOpenResponse';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { SPACING } from '../theme';

export default function QueueScreen() {
  const dispatch = useAppDispatch();
  const openResponse = useOpenResponse();
  const isReady = useAppSelector(selectIsReady);
  const responses = useAppSelector(selectUnsentResponses, shallowEqual);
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
