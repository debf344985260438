import { isCalendarDate } from './calendarDate';
import { formatCalendarDate, formatNumber } from './format';
import { QUESTION_RULES } from './questions/registry';
import type {
  ConditionOperator,
  QuestionInput,
  VisibilityCondition,
} from './types/template';

export type ConditionValueKind = 'option' | 'number' | 'date' | 'text';

/** Returns what a condition on the answer of `source` compares with. */
export function getConditionValueKind(
  source: Pick<QuestionInput, 'type'>,
): ConditionValueKind {
  switch (QUESTION_RULES[source.type].valueFields[0]) {
    case 'choiceValues':
      return 'option';
    case 'numberValue':
      return 'number';
    case 'dateValue':
      return 'date';
    default:
      return 'text';
  }
}

/** Returns the message for an invalid `condition`, or null. `source` is undefined unless it is earlier. */
export function validateCondition(
  { operator, value }: VisibilityCondition,
  source: QuestionInput | undefined,
): string | null {
  if (!source) {
    return 'A condition must refer to an earlier question.';
  }
  if (!QUESTION_RULES[source.type].conditionOperators.includes(operator)) {
    return 'This comparison does not apply to that kind of question.';
  }
  if (operator === 'isAnswered') {
    return null;
  }
  switch (getConditionValueKind(source)) {
    case 'option':
      return source.options?.some(option => option === value)
        ? null
        : 'Choose one of that question’s options.';
    case 'number':
      return typeof value === 'number'
        ? null
        : 'Enter a number to compare with.';
    case 'date':
      return typeof value === 'string' && isCalendarDate(value)
        ? null
        : 'Enter a date to compare with.';
    case 'text':
      return typeof value === 'string' && value !== ''
        ? null
        : 'Enter the text to compare with.';
  }
}

export function describeOperator(
  operator: ConditionOperator,
  source: Pick<QuestionInput, 'type'>,
): string {
  const valueKind = getConditionValueKind(source);
  const isList =
    valueKind === 'option' &&
    QUESTION_RULES[source.type].conditionOperators.includes('includes');
  switch (operator) {
    case 'equals':
      return isList ? 'is only' : 'is';
    case 'notEquals':
      return isList ? 'does not include' : 'is not';
    case 'includes':
      return isList ? 'includes' : 'contains';
    case 'greaterThan':
      return valueKind === 'date' ? 'is after' : 'is more than';
    case 'lessThan':
      return valueKind === 'date' ? 'is before' : 'is less than';
    case 'isAnswered':
      return 'is answered';
  }
}

/** Returns a sentence such as: Shown when “Walls” is “Damaged”. */
export function describeCondition(
  condition: VisibilityCondition,
  source: QuestionInput,
): string {
  const { operator, value = '' } = condition;
  const clause = `Shown when “${source.label}” ${describeOperator(operator, source)}`;
  if (operator === 'isAnswered') {
    return `${clause}.`;
  }
  if (typeof value === 'number') {
    return `${clause} ${Number.isNaN(value) ? '…' : `${formatNumber(value)}.`}`;
  }
  const isDate =
    getConditionValueKind(source) === 'date' && isCalendarDate(value);
  return `${clause} ${isDate ? formatCalendarDate(value) : `“${value}”`}.`;
}

/** Returns `questions` with each ID in `newIdByOldId` replaced, in conditions too. */
export function replaceQuestionIds<Item extends QuestionInput & { id: string }>(
  questions: readonly Item[],
  newIdByOldId: ReadonlyMap<string, string>,
): Item[] {
  const mapId = (id: string): string => newIdByOldId.get(id) ?? id;
  return questions.map(question => ({
    ...question,
    id: mapId(question.id),
    visibilityCondition: question.visibilityCondition && {
      ...question.visibilityCondition,
      questionId: mapId(question.visibilityCondition.questionId),
    },
  }));
}
