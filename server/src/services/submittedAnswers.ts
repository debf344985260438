import {
  groupAnswers,
  QUESTION_RULES,
  validateAnswers,
  type Answer,
  type AnswerError,
  type Question,
} from '@inkfield/core';
import { ApiError } from '../errors';

export type UploadedMedia = [mediaId: string, questionId: string][];

function createAnswersError(details: AnswerError[]): ApiError {
  return new ApiError('invalid_answers', 'Some answers need to be corrected.', {
    details,
  });
}

/** Returns the answers to store for `questions`, or throws `invalid_answers`. */
export function validateSubmittedAnswers(
  questions: readonly Question[],
  submittedAnswers: readonly Answer[],
): Answer[] {
  const valueFieldsByQuestionId = new Map<string, readonly string[]>(
    questions.map(({ id, type }) => [id, QUESTION_RULES[type].valueFields]),
  );
  const unknownAnswer = submittedAnswers.find(
    answer => !valueFieldsByQuestionId.has(answer.questionId),
  );
  if (unknownAnswer) {
    throw createAnswersError([
      {
        questionId: unknownAnswer.questionId,
        message: 'This question is not in this version of the form.',
      },
    ]);
  }

  const { answers, errors } = validateAnswers(
    questions,
    groupAnswers(submittedAnswers),
  );
  for (const { questionId, ...value } of answers) {
    const field = Object.keys(value).find(
      name => !valueFieldsByQuestionId.get(questionId)?.includes(name),
    );
    if (field) {
      errors.push({ questionId, message: `This question takes no ${field}.` });
    }
  }
  if (errors.length > 0) {
    throw createAnswersError(errors);
  }
  return answers;
}

/** Throws unless each media answer has its own file among `uploadedMedia`, uploaded for that question. */
export function assertMediaIsUploaded(
  answers: readonly Answer[],
  uploadedMedia: UploadedMedia | null,
): void {
  const mediaAnswers = answers.filter(answer => answer.mediaId);
  const questionIdByMediaId = new Map<string | undefined, string>(
    uploadedMedia,
  );
  const incompleteAnswers = mediaAnswers.filter(
    answer => !questionIdByMediaId.has(answer.mediaId),
  );
  if (incompleteAnswers.length > 0) {
    const message = 'A photo, video or signature has not finished uploading.';
    throw new ApiError('media_incomplete', message, {
      details: incompleteAnswers.map(({ questionId }) => ({
        questionId,
        message,
      })),
    });
  }
  for (const { questionId, mediaId } of mediaAnswers) {
    if (questionIdByMediaId.get(mediaId) !== questionId) {
      throw createAnswersError([
        { questionId, message: 'This file belongs to another answer.' },
      ]);
    }
    questionIdByMediaId.delete(mediaId);
  }
}
