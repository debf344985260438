import type { Question } from '@inkfield/core';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import { SPACING } from '../theme';
import type { QuestionView } from './types';

function SectionHeading({ question }: { question: Question }) {
  return (
    <View style={styles.heading}>
      <AppText variant="emptyTitle" color="primary" headingLevel={2}>
        {question.label}
      </AppText>
      {!!question.helpText && (
        <AppText color="onSurfaceVariant">{question.helpText}</AppText>
      )}
    </View>
  );
}

export const sectionView: QuestionView = {
  title: 'Section',
  icon: 'section',
  Input: SectionHeading,
  AnswerView: SectionHeading,
};

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: SPACING.md },
});
