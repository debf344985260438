import type { ComponentRef } from 'react';
import {
  AccessibilityInfo,
  type ScrollView,
  type TextInput,
  type View,
} from 'react-native';

export interface QuestionElements {
  container: ComponentRef<typeof View>;
  /** Null unless the question is answered with the keyboard. */
  input: ComponentRef<typeof TextInput> | null;
  scrollView?: ComponentRef<typeof ScrollView> | null;
}

/** Scrolls a question to the top, and moves the keyboard's or the screen reader's focus to it. */
export function focusQuestion({
  container,
  input,
  scrollView,
}: QuestionElements): void {
  const content = scrollView?.getInnerViewRef();
  if (content) {
    container.measureLayout(content, (_x, y) =>
      scrollView?.scrollTo({ y, animated: false }),
    );
  }
  if (input) {
    input.focus();
  } else {
    AccessibilityInfo.sendAccessibilityEvent(container, 'focus');
  }
}
