import { object, ValidationError } from 'yup';
import { isUuid } from '../identifiers';
import { LIMITS } from '../limits';
import { normalizeQuestion, validateQuestions } from '../questionDefinitions';
import { isQuestionType, QUESTION_TYPES } from '../questions/registry';
import {
  CONDITION_OPERATORS,
  TEMPLATE_KINDS,
  type QuestionInput,
  type VisibilityCondition,
} from '../types/template';
import {
  createTextField,
  listField,
  stringField,
  versionField,
} from './fields';
import {
  booleanType,
  isRecord,
  numberType,
  parseItems,
  stringListType,
  stringType,
  uuidType,
  type ItemShape,
} from './parseItems';

export const templateKindField = stringField.oneOf(TEMPLATE_KINDS);

export const templateSchema = object({
  kind: templateKindField.required(),
  title: createTextField(LIMITS.titleLength).required('Enter a title.'),
  description: createTextField(LIMITS.descriptionLength),
  questions: listField,
});

export const templateUpdateSchema = templateSchema.shape({
  version: versionField,
});

function isCondition(condition: unknown): condition is VisibilityCondition {
  if (!isRecord(condition)) {
    return false;
  }
  const value = condition.value ?? '';
  return (
    isUuid(condition.questionId) &&
    CONDITION_OPERATORS.some(operator => operator === condition.operator) &&
    (stringType.matches(value) || numberType.matches(value))
  );
}

const QUESTION_SHAPE: ItemShape<
  Omit<QuestionInput, 'required'> & { required?: boolean }
> = {
  requiredFields: ['type', 'label'],
  fieldTypes: {
    id: uuidType,
    type: {
      description: `one of ${QUESTION_TYPES.join(', ')}`,
      matches: isQuestionType,
    },
    label: stringType,
    required: booleanType,
    helpText: stringType,
    options: stringListType,
    allowOther: booleanType,
    ratingMax: numberType,
    minValue: numberType,
    maxValue: numberType,
    maxPhotoCount: numberType,
    visibilityCondition: {
      description: 'an object with questionId, operator and value',
      matches: isCondition,
    },
  },
};

/** Returns the normalized `questions` of a request body, or throws a `ValidationError`. */
export function parseQuestions(items: readonly unknown[]): QuestionInput[] {
  const questions = parseItems('questions', items, QUESTION_SHAPE).map(
    question => normalizeQuestion({ required: false, ...question }),
  );
  const [error] = validateQuestions(questions);
  if (error) {
    throw new ValidationError(
      `Question ${error.index + 1}: ${error.message}`,
      undefined,
      `questions[${error.index}].${error.field}`,
    );
  }
  return questions;
}
