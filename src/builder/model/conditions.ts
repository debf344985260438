import {
  describeCondition,
  getConditionValueKind,
  QUESTION_RULES,
} from '@inkfield/core';
import { convertForDisplay } from './conversion';
import type { EditableCondition, EditableQuestion } from './editableTemplate';

export function canBeConditionSource({ type }: EditableQuestion): boolean {
  return QUESTION_RULES[type].conditionOperators.length > 0;
}

export function describeQuestionCondition(
  question: EditableQuestion,
  source: EditableQuestion,
): string | undefined {
  const condition = convertForDisplay(question, source).visibilityCondition;
  return condition && describeCondition(condition, convertForDisplay(source));
}

/** Preselects the last option, which is where "No" and "Damaged" usually are. */
export function createCondition(source: EditableQuestion): EditableCondition {
  return {
    sourceKey: source.key,
    sourceType: source.type,
    operator: QUESTION_RULES[source.type].conditionOperators[0] ?? 'isAnswered',
    optionKey: source.options.at(-1)?.key ?? 0,
    valueText: '',
  };
}

/** Returns `condition` adapted to the type and options that `source` has now, or null if it cannot be. */
export function adaptCondition(
  condition: EditableCondition,
  source: EditableQuestion,
): EditableCondition | null {
  const { sourceType, operator, optionKey } = condition;
  const defaults = createCondition(source);
  const valueKind = getConditionValueKind(source);
  const hasValue =
    valueKind === getConditionValueKind({ type: sourceType }) &&
    (valueKind !== 'option' ||
      source.options.some(({ key }) => key === optionKey));
  if (
    !canBeConditionSource(source) ||
    (!hasValue && operator !== 'isAnswered')
  ) {
    return null;
  }
  if (hasValue && sourceType === source.type) {
    return condition;
  }
  // The default operator of each choice type means "this option was chosen".
  const adaptedOperator =
    valueKind === 'option' &&
    hasValue &&
    operator === QUESTION_RULES[sourceType].conditionOperators[0]
      ? defaults.operator
      : operator;
  return QUESTION_RULES[source.type].conditionOperators.includes(
    adaptedOperator,
  )
    ? {
        ...(hasValue ? condition : defaults),
        sourceType: source.type,
        operator: adaptedOperator,
      }
    : null;
}

/** Adapts each condition to its source, and removes those that no longer have an earlier, comparable one. */
export function reconcileConditions(questions: readonly EditableQuestion[]): {
  questions: EditableQuestion[];
  /** By the key of the question that had the condition. */
  removedConditions: Record<number, EditableCondition>;
} {
  const earlierQuestions = new Map<number, EditableQuestion>();
  const removedConditions: Record<number, EditableCondition> = {};
  const reconciledQuestions = questions.map(question => {
    const { key, condition: previousCondition } = question;
    const source =
      previousCondition && earlierQuestions.get(previousCondition.sourceKey);
    const condition = source ? adaptCondition(previousCondition, source) : null;
    earlierQuestions.set(key, question);
    if (previousCondition && !condition) {
      removedConditions[key] = previousCondition;
    }
    return condition === previousCondition
      ? question
      : { ...question, condition };
  });
  return { questions: reconciledQuestions, removedConditions };
}
