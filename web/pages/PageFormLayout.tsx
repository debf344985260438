import type { Question } from '@inkfield/core';
import { memo, Suspense, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OfflineBanner from '../../src/components/OfflineBanner';
import FillQuestion from '../../src/fill/FillQuestion';
import { groupQuestions } from '../../src/fill/formStructure';
import type { FormLayoutProps } from '../../src/fill/types';
import { SPACING } from '../../src/theme';
import PageLayout from './PageLayout';

const GROUP_SIZE = 4;

/**
 * React hydrates each Suspense boundary when idle, or at once when the user reaches it, so a long
 * form is usable as soon as a short one. A render of this list would hydrate them all.
 */
const QuestionList = memo(function QuestionList({
  questions,
}: {
  questions: readonly Question[];
}) {
  return groupQuestions(questions, GROUP_SIZE).map(group => (
    <div key={group.key} className="question-group">
      <Suspense>
        {group.questions.map(question => (
          <FillQuestion key={question.id} question={question} />
        ))}
      </Suspense>
    </div>
  ));
});

/** Lays out a form on the fill page, which scrolls with the document. */
export default function PageFormLayout({
  header,
  questions,
  footer,
  toolbar,
  isReady,
}: FormLayoutProps) {
  // Only the server-rendered layout mounts before it is ready; each later one starts at the top.
  const [isReplacement] = useState(isReady);
  useLayoutEffect(() => {
    if (isReplacement) {
      scrollTo(0, 0);
    }
  }, [isReplacement]);

  return (
    <PageLayout>
      <OfflineBanner />
      <div inert={!isReady}>
        <View style={styles.header}>{header}</View>
        <QuestionList questions={questions} />
        <View style={styles.footer}>{footer}</View>
        <div className="form-toolbar">{toolbar}</div>
      </div>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
});
