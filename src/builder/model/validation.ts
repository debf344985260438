import { validateQuestions, type QuestionInput } from '@inkfield/core';
import { templateSchema } from '@inkfield/core/schemas';
import { ValidationError } from 'yup';
import { convertToQuestion, indexQuestions } from './conversion';
import type { EditableQuestion } from './editableTemplate';

export type QuestionErrors = Partial<Record<keyof QuestionInput, string>>;

/** Returns the message for an invalid title or description, or null. */
export function validateDetail(
  field: 'title' | 'description',
  text: string,
): string | null {
  try {
    templateSchema.validateSyncAt(field, { [field]: text });
    return null;
  } catch (error) {
    if (ValidationError.isError(error)) {
      return error.message;
    }
    throw error;
  }
}

export function validateEditableQuestion(
  question: EditableQuestion,
  source: EditableQuestion | undefined,
): QuestionErrors {
  const earlierQuestions = source ? [convertToQuestion(source)] : [];
  return Object.fromEntries(
    validateQuestions([
      ...earlierQuestions,
      convertToQuestion(question, source),
    ])
      .filter(({ index }) => index === earlierQuestions.length)
      .map(({ field, message }) => [field, message]),
  );
}

export function listInvalidKeys(
  questions: readonly EditableQuestion[],
): number[] {
  const questionsByKey = indexQuestions(questions);
  return questions
    .filter(question => {
      const source = questionsByKey.get(question.condition?.sourceKey);
      return Object.keys(validateEditableQuestion(question, source)).length > 0;
    })
    .map(({ key }) => key);
}
