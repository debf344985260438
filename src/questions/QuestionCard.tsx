import { getTextDirection } from '@inkfield/core';
import { useId } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import FieldError from '../components/FieldError';
import { defineStyles, SIZES, SPACING } from '../theme';
import { QUESTION_VIEWS } from './registry';
import type { QuestionInputProps } from './types';

interface QuestionCardProps extends Omit<QuestionInputProps, 'accessibility'> {
  error?: string | null;
}

/** A question's label, help text, input and error; or a section's heading. */
export default function QuestionCard({
  question,
  error,
  ...inputProps
}: QuestionCardProps) {
  const styles = useStyles();
  const id = useId();
  const { Input } = QUESTION_VIEWS[question.type];
  const helpId = question.helpText && `${id}help`;
  const errorId = error ? `${id}error` : undefined;
  const input = (
    <Input
      question={question}
      {...inputProps}
      accessibility={{
        label: question.label,
        describedBy: [helpId, errorId].filter(Boolean).join(' ') || undefined,
        isInvalid: !!error,
        isRequired: question.required,
      }}
    />
  );
  if (question.type === 'section') {
    return input;
  }
  return (
    <Card style={[styles.card, !!error && styles.invalidCard]}>
      <View style={styles.heading}>
        <View
          style={[
            styles.labelRow,
            getTextDirection(question.label) === 'rtl' && styles.reversedRow,
          ]}
        >
          <AppText variant="strong" style={styles.label}>
            {question.label}
          </AppText>
          {question.required && (
            <AppText variant="caption" color="onSurfaceVariant">
              Required
            </AppText>
          )}
        </View>
        {!!helpId && (
          <AppText id={helpId} variant="hint" color="onSurfaceVariant">
            {question.helpText}
          </AppText>
        )}
      </View>
      {input}
      <FieldError id={errorId} message={error} />
    </Card>
  );
}

const BORDER_WIDTH = 2;

const useStyles = defineStyles(palette => ({
  card: {
    gap: 12,
    padding: SIZES.cardPadding - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.surface,
  },
  invalidCard: { borderColor: palette.error },
  heading: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  reversedRow: { flexDirection: 'row-reverse' },
  label: { flex: 1 },
}));
