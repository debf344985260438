import type { InputValue, ValuesByQuestionId } from './types/response';
import type {
  ConditionValue,
  Question,
  VisibilityCondition,
} from './types/template';
import { normalizeValues } from './values';

function foldCase(text: ConditionValue): string {
  return String(text).normalize().toLowerCase();
}

/** Compares the answer of a choice question. The text of "Other" matches no option. */
function matchChoices(
  { choiceValues = [], textValue }: InputValue,
  { operator, value }: VisibilityCondition,
): boolean {
  const isChosen = choiceValues.some(choice => choice === value);
  if (operator === 'equals') {
    return isChosen && choiceValues.length === 1 && !textValue;
  }
  return operator === 'notEquals' ? !isChosen : isChosen;
}

function matchScalar(
  answer: ConditionValue,
  { operator, value = '' }: VisibilityCondition,
): boolean {
  switch (operator) {
    case 'equals':
      return foldCase(answer) === foldCase(value);
    case 'notEquals':
      return foldCase(answer) !== foldCase(value);
    case 'includes':
      return foldCase(answer).includes(foldCase(value));
    case 'greaterThan':
      return answer > value;
    case 'lessThan':
      return answer < value;
    case 'isAnswered':
      return true;
  }
}

/** An unanswered `source` meets no condition, not even `notEquals`. */
function isConditionMet(
  condition: VisibilityCondition,
  source: Question,
  sourceValues: readonly InputValue[] | undefined,
): boolean {
  const [value] = normalizeValues(sourceValues);
  if (!value || value.inputText) {
    return false;
  }
  if (source.options && condition.operator !== 'isAnswered') {
    return matchChoices(value, condition);
  }
  return matchScalar(
    value.numberValue ?? value.dateValue ?? value.textValue ?? '',
    condition,
  );
}

/**
 * Returns the questions and sections that apply to `valuesByQuestionId`. A hidden section hides
 * its questions, and a hidden question counts as unanswered, so hiding cascades.
 */
export function listVisibleQuestions(
  questions: readonly Question[],
  valuesByQuestionId: ValuesByQuestionId,
): Question[] {
  const visibleQuestions = new Map<string, Question>();
  let isSectionVisible = true;
  for (const question of questions) {
    const condition = question.visibilityCondition;
    const source = condition && visibleQuestions.get(condition.questionId);
    const isVisible =
      !condition ||
      (!!source &&
        isConditionMet(condition, source, valuesByQuestionId[source.id]));
    if (question.type === 'section') {
      isSectionVisible = isVisible;
    }
    if (isVisible && isSectionVisible) {
      visibleQuestions.set(question.id, question);
    }
  }
  return [...visibleQuestions.values()];
}
