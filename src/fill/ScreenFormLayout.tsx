import { useMemo, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import LoadingState from '../components/LoadingState';
import { SPACING } from '../theme';
import FillQuestion from './FillQuestion';
import { groupQuestions } from './formStructure';
import { ScrollViewContext, useEditor, useFillSelector } from './hooks';
import type { FormLayoutProps } from './types';
import { HEADER_KEY, useGroupWindow } from './useGroupWindow';

const GROUP_SIZE = 10;

function ScrollingForm({
  header,
  questions,
  footer,
  toolbar,
}: FormLayoutProps) {
  const { editorId } = useEditor();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const groups = useMemo(
    () => groupQuestions(questions, GROUP_SIZE),
    [questions],
  );
  const { spacerHeights, reportHeight, reportScrollOffset } =
    useGroupWindow(groups);

  // The target of the last jump stays mounted, so that it can scroll itself into view and keep the focus.
  const requestedId = useFillSelector(
    state => state.editors[editorId]?.scrollRequest?.questionId,
  );
  const [targetId, setTargetId] = useState(requestedId);
  if (requestedId && requestedId !== targetId) {
    setTargetId(requestedId);
  }
  const targetIndex = groups.findIndex(group =>
    group.questions.some(({ id }) => id === targetId),
  );
  // So does the group that was used last, since an open drawing or signature is its question's state.
  const [activeKey, setActiveKey] = useState<string>();

  return (
    <ScrollViewContext value={scrollViewRef}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          reportScrollOffset(nativeEvent.contentOffset.y)
        }
        contentContainerStyle={styles.content}
      >
        <View
          onLayout={({ nativeEvent }) =>
            reportHeight(HEADER_KEY, nativeEvent.layout.height)
          }
          style={styles.header}
        >
          {header}
        </View>
        {groups.map(({ key, questions: groupedQuestions }, index) =>
          spacerHeights[key] === undefined ||
          index === targetIndex ||
          key === activeKey ? (
            <View
              key={key}
              onTouchStart={() => setActiveKey(key)}
              onFocus={() => setActiveKey(key)}
              onLayout={({ nativeEvent }) =>
                reportHeight(key, nativeEvent.layout.height)
              }
            >
              {groupedQuestions.map(question => (
                <FillQuestion key={question.id} question={question} />
              ))}
            </View>
          ) : (
            <View
              key={`${key}:spacer`}
              style={{ height: spacerHeights[key] }}
            />
          ),
        )}
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
      {toolbar}
    </ScrollViewContext>
  );
}

/** Lays out a form inside a screen of the app. */
export default function ScreenFormLayout(props: FormLayoutProps) {
  const { form } = useEditor();
  return props.isReady ? (
    <ScrollingForm key={form.version} {...props} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  header: { gap: SPACING.md, paddingTop: SPACING.sm },
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
});
