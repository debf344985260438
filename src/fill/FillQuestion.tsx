import type { Question } from '@inkfield/core';
import { memo, use, useEffect, useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import QuestionCard from '../questions/QuestionCard';
import { SPACING } from '../theme';
import { changeAnswer } from './draftActions';
import { editorUpdated } from './editorSlice';
import { focusQuestion } from './focusQuestion';
import {
  ScrollViewContext,
  useEditor,
  useFillDispatch,
  useFillSelector,
} from './hooks';
import { selectQuestionState } from './selectors';

/** Subscribes to its own answer only, so a keystroke renders one question. */
export default memo(function FillQuestion({
  question,
}: {
  question: Question;
}) {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const scrollViewRef = use(ScrollViewContext);
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const questionState = useFillSelector(state =>
    selectQuestionState(state, editor, question),
  );
  const { editorId } = editor;
  const scrollRequest = questionState?.scrollRequest;

  useEffect(() => {
    if (scrollRequest) {
      // By the next frame, errors are laid out and a closed dialog has restored its focus.
      const frameId = requestAnimationFrame(() => {
        if (containerRef.current) {
          focusQuestion({
            container: containerRef.current,
            input: inputRef.current,
            scrollView: scrollViewRef?.current,
          });
        }
        dispatch(editorUpdated({ editorId, scrollRequest: undefined }));
      });
      return () => cancelAnimationFrame(frameId);
    }
  }, [dispatch, editorId, scrollRequest, scrollViewRef]);

  return (
    questionState && (
      <View ref={containerRef} collapsable={false} style={styles.container}>
        <QuestionCard
          question={question}
          values={questionState.values}
          error={questionState.error}
          inputRef={inputRef}
          onChange={values =>
            void dispatch(changeAnswer(editor, question.id, values))
          }
        />
      </View>
    )
  );
});

const styles = StyleSheet.create({ container: { paddingTop: SPACING.md } });
