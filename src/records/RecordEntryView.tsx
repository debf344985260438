import { QUESTION_RULES, type RecordEntry } from '@inkfield/core';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import { QUESTION_VIEWS } from '../questions/registry';
import type { AnswerViewProps } from '../questions/types';
import { defineStyles, SPACING } from '../theme';

interface RecordEntryViewProps extends Pick<
  AnswerViewProps,
  'displayLocale' | 'onOpenImage'
> {
  entry: RecordEntry;
}

/** A question with its answer, or a section's heading. */
export default memo(function RecordEntryView({
  entry: { question, answers, placeholder },
  ...answerProps
}: RecordEntryViewProps) {
  const styles = useStyles();
  const { AnswerView } = QUESTION_VIEWS[question.type];
  const content = placeholder ? (
    <AppText color="onSurfaceVariant" style={styles.placeholder}>
      {placeholder}
    </AppText>
  ) : (
    <AnswerView question={question} answers={answers} {...answerProps} />
  );
  if (QUESTION_RULES[question.type].valueFields.length === 0) {
    return <View style={styles.section}>{content}</View>;
  }
  return (
    <View style={styles.entry}>
      <View>
        <AppText
          variant="strong"
          color={placeholder ? 'onSurfaceVariant' : 'onSurface'}
        >
          {question.label}
        </AppText>
        {!!question.helpText && (
          <AppText variant="hint" color="onSurfaceVariant">
            {question.helpText}
          </AppText>
        )}
      </View>
      {content}
    </View>
  );
});

const useStyles = defineStyles(palette => ({
  section: { paddingTop: SPACING.sm },
  entry: {
    gap: SPACING.xs,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: palette.outlineVariant,
  },
  placeholder: { fontStyle: 'italic' },
}));
