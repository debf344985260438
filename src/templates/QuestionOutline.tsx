import {
  describeCondition,
  formatCount,
  type Question,
  type Template,
} from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import { QUESTION_VIEWS } from '../questions/registry';
import { SPACING } from '../theme';

const PAGE_SIZE = 100;

function OutlineRow({
  question,
  source,
}: {
  question: Question;
  source?: Question;
}) {
  const { type, label, required, visibilityCondition } = question;
  const { icon, title } = QUESTION_VIEWS[type];
  return (
    <View style={styles.row}>
      <AppIcon name={icon} color="primary" />
      <View style={styles.text}>
        <AppText variant={type === 'section' ? 'strong' : 'body'}>
          {label}
        </AppText>
        <AppText variant="hint" color="onSurfaceVariant">
          {[
            title,
            required && 'Required',
            visibilityCondition &&
              source &&
              describeCondition(visibilityCondition, source),
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

export default function QuestionOutline({
  template: { questions, questionCount },
}: {
  template: Template;
}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleQuestions = questions.slice(0, visibleCount);
  const questionsById = new Map<string | undefined, Question>(
    visibleQuestions.map(question => [question.id, question]),
  );
  return (
    <Card>
      <AppText variant="section" headingLevel={2}>
        {formatCount(questionCount, 'question')}
      </AppText>
      {visibleQuestions.map(question => (
        <OutlineRow
          key={question.id}
          question={question}
          source={questionsById.get(question.visibilityCondition?.questionId)}
        />
      ))}
      {visibleCount < questions.length && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
