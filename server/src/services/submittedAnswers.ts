import {
  groupAnswers,
  QUESTION_RULES,
  validateAnswers,
  type Answer,
  type AnswerError,
  type Question,
} from '@inkfield/core';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { prepareStatement } from '../preparedStatements';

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

const LIST_UPLOADED_MEDIA_STATEMENT = prepareStatement(`
  SELECT id, "questionId" FROM media WHERE "ownerResponseId" = $responseId AND "uploadState" = 'uploaded'`);

/** Throws unless each media answer has its own file, uploaded for that question of `responseId`. */
export async function assertMediaIsUploaded(
  { database }: AppContext,
  responseId: string,
  answers: readonly Answer[],
): Promise<void> {
  const mediaAnswers = answers.filter(answer => answer.mediaId);
  if (mediaAnswers.length === 0) {
    return;
  }
  const uploadedMedia = await database.queryPrepared<{
    id: string;
    questionId: string;
  }>(LIST_UPLOADED_MEDIA_STATEMENT, { responseId });
  const questionIdByMediaId = new Map<string | undefined, string>(
    uploadedMedia.map(media => [media.id, media.questionId]),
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
