import {
  isAnswered,
  listVisibleQuestions,
  validateAnswer,
  type Question,
  type ValuesByQuestionId,
} from '@inkfield/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo, useCallback, useRef } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import AppText from '../../components/AppText';
import QuestionCard from '../../questions/QuestionCard';
import type { DraftValue } from '../../questions/types';
import { SPACING } from '../../theme';
import { useSelectionScrolling } from '../list/useSelectionScrolling';
import { convertForDisplay } from '../model/conversion';
import { useBuilderSelector, type BuilderState } from '../state/builderStore';
import {
  haveSameItems,
  selectQuestion,
  selectQuestionKeys,
} from '../state/selectors';
import { usePreviewValues, type SetValues } from './usePreviewValues';

const getDisplayQuestion = weakMapMemoize(convertForDisplay);

function selectDisplayQuestion(
  state: BuilderState,
  key: number,
): Question | undefined {
  const question = selectQuestion(state, key);
  const source = selectQuestion(state, question?.condition?.sourceKey);
  return question && getDisplayQuestion(question, source);
}

function selectVisibleKeys(
  state: BuilderState,
  valuesById: ValuesByQuestionId,
): number[] {
  const keys = selectQuestionKeys(state);
  const questions = keys.flatMap(
    key => selectDisplayQuestion(state, key) ?? [],
  );
  const visibleQuestions = new Set<Question | undefined>(
    listVisibleQuestions(questions, valuesById),
  );
  return keys.filter((_key, index) => visibleQuestions.has(questions[index]));
}

function PreviewHeading() {
  const title = useBuilderSelector(
    ({ template }) => template.title.trim() || `Untitled ${template.kind}`,
  );
  const description = useBuilderSelector(({ template }) =>
    template.description.trim(),
  );
  return (
    <>
      <AppText variant="header" headingLevel={2}>
        {title}
      </AppText>
      {!!description && (
        <AppText color="onSurfaceVariant">{description}</AppText>
      )}
    </>
  );
}

interface PreviewItemProps {
  questionKey: number;
  valuesById: ValuesByQuestionId<DraftValue>;
  onChange: SetValues;
  onMeasure: (key: number, event: LayoutChangeEvent) => void;
}

const PreviewItem = memo(function PreviewItem({
  questionKey: key,
  valuesById,
  onChange,
  onMeasure,
}: PreviewItemProps) {
  const question = useBuilderSelector(state =>
    selectDisplayQuestion(state, key),
  );
  if (!question) {
    return null;
  }
  const values = valuesById[question.id] ?? [];
  return (
    <View style={styles.row} onLayout={event => onMeasure(key, event)}>
      <QuestionCard
        question={question}
        values={values}
        onChange={newValues => onChange(question.id, newValues)}
        // An answer can name an option that has been renamed since, which is no error of the owner.
        error={
          isAnswered(values) && !question.options
            ? validateAnswer(question, values)
            : null
        }
      />
    </View>
  );
});

/** The form as a responder sees it. Answers drive its conditions, and are never stored. */
export default memo(function Preview() {
  const [valuesById, setValues] = usePreviewValues();
  const keys = useBuilderSelector(
    state => selectVisibleKeys(state, valuesById),
    haveSameItems,
  );
  const scrollOffsetRef = useRef(0);
  const { listProps, measureRow } = useSelectionScrolling(
    keys,
    ESTIMATED_ROW_HEIGHT,
    useCallback(() => scrollOffsetRef.current, []),
  );
  return (
    <FlatList
      {...listProps}
      data={keys}
      keyExtractor={String}
      renderItem={({ item }) => (
        <PreviewItem
          questionKey={item}
          valuesById={valuesById}
          onChange={setValues}
          onMeasure={measureRow}
        />
      )}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      ListHeaderComponent={
        <View
          style={styles.heading}
          onLayout={event => measureRow(null, event)}
        >
          <PreviewHeading />
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
});

const ESTIMATED_ROW_HEIGHT = 180;

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  heading: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  row: { paddingVertical: SPACING.sm },
});
