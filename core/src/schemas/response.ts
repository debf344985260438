import { object } from 'yup';
import { LIMITS } from '../limits';
import type { Answer } from '../types/response';
import {
  booleanField,
  createTextField,
  listField,
  timestampField,
  uuidField,
  versionField,
} from './fields';
import {
  numberType,
  parseItems,
  stringListType,
  stringType,
  uuidType,
  type ItemShape,
} from './parseItems';

export const createResponseSchema = object({
  id: uuidField.required(),
  shareSlug: createTextField(LIMITS.shortTextLength),
  templateId: uuidField,
  templateVersion: versionField,
  startedAt: timestampField.required(),
}).test(
  'target',
  ({ shareSlug, templateId }, { createError }) =>
    !shareSlug !== !templateId ||
    createError({
      path: 'shareSlug',
      message: 'Send exactly one of shareSlug and templateId.',
    }),
);

export const submitResponseSchema = object({
  answers: listField,
  respondentName: createTextField(LIMITS.nameLength),
  isAnonymous: booleanField,
  clientSubmittedAt: timestampField,
});

const ANSWER_SHAPE: ItemShape<Answer> = {
  requiredFields: ['questionId'],
  fieldTypes: {
    questionId: uuidType,
    textValue: stringType,
    numberValue: numberType,
    choiceValues: stringListType,
    dateValue: stringType,
    mediaId: uuidType,
  },
};

/** Checks the field types of a request body's `answers`, or throws a `ValidationError`. */
export function parseAnswers(items: readonly unknown[]): Answer[] {
  return parseItems('answers', items, ANSWER_SHAPE).map(answer => ({
    ...answer,
    questionId: answer.questionId.toLowerCase(),
  }));
}
