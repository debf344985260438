import { memo, useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import AppText from '../../components/AppText';
import { SPACING } from '../../theme';
import { useBuilderSelector } from '../state/builderStore';
import { haveSameItems, selectQuestionKeys } from '../state/selectors';
import { useEditCommands } from '../state/useEditCommands';
import DetailsCard from './DetailsCard';
import QuestionListItem from './QuestionListItem';
import { useSelectionScrolling } from './useSelectionScrolling';

const COLLAPSED_ROW_HEIGHT = 82;

/**
 * A drag needs the offset of each row, but react-native-web calls `onLayout` only when a size changes.
 * Whenever rows may have moved, `isInset` flips, which changes their width by a fraction of a pixel.
 */
function useRowRemeasurement(keys: readonly number[]): {
  isInset: boolean;
  onContentSizeChange: (width: number, height: number) => void;
} {
  const [layout, setLayout] = useState({ keys, height: 0, isInset: false });
  const invalidateLayout = (height: number): void => {
    if (
      Platform.OS === 'web' &&
      (height !== layout.height || keys !== layout.keys)
    ) {
      setLayout({ keys, height, isInset: !layout.isInset });
    }
  };
  invalidateLayout(layout.height);
  return {
    isInset: layout.isInset,
    onContentSizeChange: (_width, height) => invalidateLayout(height),
  };
}

export default memo(function QuestionList() {
  const keys = useBuilderSelector(selectQuestionKeys, haveSameItems);
  const { performEdit } = useEditCommands();
  const scrollOffset = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const { listProps, measureRow } = useSelectionScrolling(
    keys,
    COLLAPSED_ROW_HEIGHT,
    useCallback(() => scrollOffset.get(), [scrollOffset]),
  );
  const { isInset, onContentSizeChange } = useRowRemeasurement(keys);
  const renderItem = useCallback(
    ({ item }: { item: number }) => (
      <QuestionListItem questionKey={item} onMeasure={measureRow} />
    ),
    [measureRow],
  );

  return (
    <ReorderableList
      {...listProps}
      // web/global.css enables touch scrolling by this ID.
      id="question-list"
      data={keys}
      keyExtractor={String}
      renderItem={renderItem}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScroll={scrollHandler}
      onContentSizeChange={onContentSizeChange}
      onReorder={({ from, to }) =>
        performEdit({
          type: 'move',
          keys: keys.slice(from, from + 1),
          position: { index: to },
        })
      }
      ListHeaderComponent={
        <View style={styles.header} onLayout={event => measureRow(null, event)}>
          <DetailsCard />
        </View>
      }
      ListEmptyComponent={
        <AppText color="onSurfaceVariant" isCentered style={styles.emptyText}>
          No questions yet. Add the first one below.
        </AppText>
      }
      contentContainerStyle={[styles.content, isInset && styles.insetContent]}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
    // In a browser, a card dragged past the end would otherwise extend the scroll range without limit.
    overflow: 'hidden',
  },
  insetContent: { paddingRight: SPACING.md + 0.1 },
  header: { paddingBottom: 12 },
  emptyText: { padding: SPACING.xl },
});
