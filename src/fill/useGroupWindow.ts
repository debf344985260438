import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { ESTIMATED_QUESTION_HEIGHT, type QuestionGroup } from './formStructure';

const OVERSCAN_HEIGHT = 3000;
/** A form with no more groups is mounted whole, so that a browser can search and print it. */
const MAX_UNWINDOWED_GROUP_COUNT = 12;

/** The key under which the content above the first group reports its height. */
export const HEADER_KEY = 'header';

interface GroupWindow {
  /** The height of the spacer that replaces each group far from the viewport, by group key. */
  spacerHeights: Record<string, number | undefined>;
  reportHeight: (key: string, height: number) => void;
  reportScrollOffset: (scrollOffset: number) => void;
}

interface Measurements {
  heights: Map<string, number>;
  scrollOffset: number;
}

function computeSpacerHeights(
  groups: readonly QuestionGroup[],
  { heights, scrollOffset }: Measurements,
): GroupWindow['spacerHeights'] {
  const spacerHeights: GroupWindow['spacerHeights'] = {};
  if (groups.length > MAX_UNWINDOWED_GROUP_COUNT) {
    let top = (heights.get(HEADER_KEY) ?? 0) - scrollOffset;
    for (const { key, questions } of groups) {
      const height =
        heights.get(key) ?? questions.length * ESTIMATED_QUESTION_HEIGHT;
      if (top > OVERSCAN_HEIGHT || top + height < -OVERSCAN_HEIGHT) {
        spacerHeights[key] = height;
      }
      top += height;
    }
  }
  return spacerHeights;
}

function createMeasurements(): Measurements {
  return { heights: new Map(), scrollOffset: 0 };
}

/** Mounts only the groups near the viewport. FlatList does too, but cannot jump to an unmeasured row. */
export function useGroupWindow(groups: readonly QuestionGroup[]): GroupWindow {
  const measurementsRef = useRef(createMeasurements());
  const [spacerHeights, setSpacerHeights] = useState(() =>
    computeSpacerHeights(groups, createMeasurements()),
  );

  function updateWindow(): void {
    const heights = computeSpacerHeights(groups, measurementsRef.current);
    setSpacerHeights(previousHeights =>
      shallowEqual(previousHeights, heights) ? previousHeights : heights,
    );
  }

  return {
    spacerHeights,
    reportHeight(key, height) {
      measurementsRef.current.heights.set(key, height);
      updateWindow();
    },
    reportScrollOffset(scrollOffset) {
      measurementsRef.current.scrollOffset = scrollOffset;
      updateWindow();
    },
  };
}
