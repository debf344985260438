import {
  foldSearchText,
  type Answer,
  type SubmitResponseBody,
  type SubmitResponseResult,
} from '@inkfield/core';
import { addChoiceMasks } from '../analytics/choiceMasks';
import { listHiddenQuestionIndexes } from '../analytics/hiddenQuestions';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { UserRow } from '../models/User';
import {
  assertAcceptsSubmission,
  createSubmissionFinder,
  findSubmission,
  type Submission,
} from '../policies/submissions';
import { prepareStatement } from '../preparedStatements';
import { hashText } from '../utils/tokens';
import {
  assertMediaIsUploaded,
  validateSubmittedAnswers,
  type UploadedMedia,
} from './submittedAnswers';
import { getTemplateVersion } from './templateVersions';

const findSubmissionWithMedia = createSubmissionFinder<{
  uploadedMedia: UploadedMedia | null;
}>(
  `(SELECT json_agg(json_build_array(m.id, m."questionId")) FROM media m
    WHERE m."ownerResponseId" = r.id AND m."uploadState" = 'uploaded') AS "uploadedMedia"`,
);

/** One statement is atomic and takes one round trip; of concurrent submits, only the first matches the row. */
const SUBMIT_STATEMENT = prepareStatement(`
  WITH submitted AS (
    UPDATE responses SET
      status = 'submitted', "submittedAt" = $submittedAt, "clientSubmittedAt" = $clientSubmittedAt,
      "respondentUserId" = $respondentUserId, "respondentName" = $respondentName,
      "answersHash" = $answersHash, "searchText" = $searchText,
      "hiddenQuestionIndexes" = $hiddenQuestionIndexes,
      "isNotificationPending" = $isNotificationPending
    WHERE id = $id AND status <> 'submitted'
    RETURNING id, "submittedAt", "templateVersion"
  ), inserted AS (
    INSERT INTO answers ("responseId", "order", "questionId", "textValue", "numberValue",
                         "choiceValues", "dateValue", "mediaId", "choiceMask",
                         "submittedAt", "templateVersion")
    SELECT submitted.id, a.ordinality - 1, a."questionId", a."textValue", a."numberValue",
           a."choiceValues", a."dateValue", a."mediaId", a."choiceMask",
           submitted."submittedAt", submitted."templateVersion"
    FROM submitted, json_populate_recordset(NULL::answers, $answers) WITH ORDINALITY a
  )
  SELECT id FROM submitted`);

interface SubmitRequest extends SubmitResponseBody {
  responseId: string;
  tokenHash: string;
  user: UserRow | null;
}

export function createSearchText(
  respondentName: string | null,
  answers: readonly Answer[],
): string {
  return foldSearchText(
    [respondentName, ...answers.map(answer => answer.textValue)]
      .filter(Boolean)
      .join(' '),
  );
}

function getRepeatResult(
  { id, submittedAt, answersHash }: Submission,
  repeatedAnswersHash: string,
): SubmitResponseResult {
  if (!submittedAt || answersHash !== repeatedAnswersHash) {
    throw new ApiError(
      'response_conflict',
      'This response was already submitted with different answers.',
    );
  }
  return { id, status: 'submitted', submittedAt: submittedAt.toISOString() };
}

/** Stores the answers of a response once. An identical repeat gets the same result. */
export async function submitResponse(
  context: AppContext,
  request: SubmitRequest,
): Promise<SubmitResponseResult> {
  const { responseId, tokenHash, user, isAnonymous, clientSubmittedAt } =
    request;
  const submission = await findSubmissionWithMedia(
    context,
    responseId,
    tokenHash,
  );
  const { id } = submission;
  if (submission.status !== 'submitted') {
    assertAcceptsSubmission(submission);
  }
  const { questions } = await getTemplateVersion(
    context,
    submission.templateId,
    submission.templateVersion,
  );
  const answers = validateSubmittedAnswers(questions, request.answers);
  const answersHash = hashText(JSON.stringify(answers));
  if (submission.status === 'submitted') {
    return getRepeatResult(submission, answersHash);
  }
  assertMediaIsUploaded(answers, submission.uploadedMedia);

  const submittedAt = context.clock.now().toISOString();
  const respondentName =
    (!isAnonymous && (request.respondentName || user?.displayName)) || null;
  const [submittedRow] = await context.database.queryPrepared(
    SUBMIT_STATEMENT,
    {
      id,
      submittedAt,
      clientSubmittedAt: clientSubmittedAt
        ? new Date(clientSubmittedAt).toISOString()
        : null,
      respondentUserId: (!isAnonymous && user?.id) || null,
      respondentName,
      answers: JSON.stringify(addChoiceMasks(questions, answers)),
      answersHash,
      searchText: createSearchText(respondentName, answers),
      hiddenQuestionIndexes: listHiddenQuestionIndexes(questions, answers),
      isNotificationPending: submission.notifyOnResponse,
    },
  );
  return submittedRow
    ? { id, status: 'submitted', submittedAt }
    : getRepeatResult(
        await findSubmission(context, id, tokenHash),
        answersHash,
      );
}
