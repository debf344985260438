import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { useBuilderSelector, type BuilderState } from '../state/builderStore';
import { ListMetrics } from './ListMetrics';

/** Rows near the target are measured only after the first jump, which moves the target. */
const LAYOUT_TIMEOUT_MS = 400;

interface SelectionScrolling {
  listProps: {
    ref: RefObject<FlatList<number> | null>;
    getItemLayout: ListMetrics['getItemLayout'];
    onLayout: (event: LayoutChangeEvent) => void;
  };
  /** To be called for each row, and with a null `key` for the header. */
  measureRow: (key: number | null, event: LayoutChangeEvent) => void;
}

/** Scrolls a list of question `keys` by the least distance that shows each new selection. */
export function useSelectionScrolling(
  keys: readonly number[],
  estimatedRowHeight: number,
  getScrollOffset: () => number,
): SelectionScrolling {
  const selection = useBuilderSelector(state => state.selection);
  const [metrics] = useState(() => new ListMetrics(estimatedRowHeight));
  const listRef = useRef<FlatList<number>>(null);
  const keysRef = useRef(keys);
  const viewportHeightRef = useRef(0);
  const targetRef = useRef<BuilderState['selection'] & { deadline: number }>(
    null,
  );

  const { scrollToTarget, ...scrolling } = useMemo(() => {
    function scrollToTarget(): void {
      const target = targetRef.current;
      if (!target || Date.now() > target.deadline) {
        return;
      }
      const index = keysRef.current.findIndex(key => key === target.key);
      if (index < 0 && target.key !== null) {
        return;
      }
      const { offset, length } = metrics.getItemLayout(keysRef.current, index);
      const minOffset = offset + length - viewportHeightRef.current;
      const maxOffset = target.showsEnd ? Math.max(offset, minOffset) : offset;
      listRef.current?.scrollToOffset({
        offset: Math.min(maxOffset, Math.max(getScrollOffset(), minOffset)),
        animated: false,
      });
    }
    return {
      scrollToTarget,
      listProps: {
        ref: listRef,
        getItemLayout: metrics.getItemLayout,
        onLayout({ nativeEvent }: LayoutChangeEvent): void {
          viewportHeightRef.current = nativeEvent.layout.height;
        },
      },
      measureRow(key: number | null, { nativeEvent }: LayoutChangeEvent): void {
        metrics.recordHeight(key, nativeEvent.layout.height);
        scrollToTarget();
      },
    };
  }, [getScrollOffset, metrics]);

  useEffect(() => {
    keysRef.current = keys;
  }, [keys]);

  useEffect(() => {
    targetRef.current = selection && {
      ...selection,
      deadline: Date.now() + LAYOUT_TIMEOUT_MS,
    };
    scrollToTarget();
  }, [scrollToTarget, selection]);

  return scrolling;
}
