import { QUESTION_RULES } from '@inkfield/core';
import AppText from '../components/AppText';
import type { AnswerViewProps } from './types';

/** Shows an answer as the text that its question's rules give. */
export default function TextAnswer({
  question,
  answers,
  displayLocale,
}: AnswerViewProps) {
  const lines = answers.flatMap(answer =>
    QUESTION_RULES[question.type].formatValue(answer, question, displayLocale),
  );
  return (
    <AppText selectable>
      {lines.map(line => (lines.length > 1 ? `•  ${line}` : line)).join('\n')}
    </AppText>
  );
}
