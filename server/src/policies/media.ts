import {
  formatBytes,
  getEffectivePlan,
  isUuid,
  LIMITS,
  QUESTION_RULES,
  type Plan,
} from '@inkfield/core';
import type { AppContext } from '../context';
import { ApiError, createFieldError, createNotFoundError } from '../errors';
import type { ResponseScope } from '../media/storageKeys';
import {
  createInitialState,
  type MediaState,
  type UploadDeclaration,
} from '../media/uploadState';
import type { MediaRow } from '../models/Media';
import { getTemplateVersion } from '../services/templateVersions';
import {
  assertAcceptsSubmission,
  createSubmissionFinder,
  type Submission,
} from './submissions';

/** Returns the media item `mediaId`. With `ownerId`, another owner's is not found; nor is a deleted template's. */
export async function findReadableMedia(
  { database }: AppContext,
  mediaId: string,
  ownerId: string | null,
): Promise<MediaRow> {
  const [media] = isUuid(mediaId)
    ? await database.sequelize.query(
        `SELECT m.* FROM media m
         JOIN responses r ON r.id = m."ownerResponseId" JOIN templates t ON t.id = r."templateId"
         WHERE m.id = $mediaId AND t."deletedAt" IS NULL`,
        { bind: { mediaId }, model: database.Media },
      )
    : [];
  if (!media || (ownerId !== null && media.ownerId !== ownerId)) {
    throw createNotFoundError('file');
  }
  return media;
}

/** Bounds the rows that tiny or refused files create. Ten times a question's photos leaves room for retakes. */
const MAX_UPLOADS_PER_QUESTION = 10 * LIMITS.maxPhotoCount;

export interface UploadRequest extends UploadDeclaration {
  responseId: string;
  tokenHash: string;
}

export interface Upload {
  scope: ResponseScope;
  state: MediaState;
  usedBytes: number;
  quotaBytes: number;
}

interface UploadColumns {
  account: { plan: Plan; planRenewsAt: string | null; usedBytes: number };
  storedState: MediaState | null;
  uploadCount: number;
}

const findSubmissionWithUpload = createSubmissionFinder<UploadColumns>(
  `(SELECT json_build_object('plan', plan, 'planRenewsAt', "planRenewsAt", 'usedBytes', bytes)
    FROM users u JOIN media_usage mu ON mu."ownerId" = u.id WHERE u.id = t."ownerId") AS account`,
  '(SELECT to_json(m) FROM media m WHERE m.id = $mediaId) AS "storedState"',
  `(SELECT count(*) FILTER (WHERE "questionId" = $questionId)::integer
    FROM media WHERE "ownerResponseId" = r.id) AS "uploadCount"`,
);

function assertSameUpload(state: MediaState, request: UploadRequest): void {
  if (state.ownerResponseId !== request.responseId) {
    throw new ApiError(
      'response_conflict',
      'A file of another response already has this ID.',
    );
  }
  for (const field of ['questionId', 'kind', 'totalBytes'] as const) {
    if (state[field] !== request[field]) {
      throw createFieldError(
        field,
        `${field} must be ${state[field]}, as in the first chunk.`,
      );
    }
  }
}

async function assertQuestionTakesKind(
  context: AppContext,
  { templateId, templateVersion }: Submission,
  { questionId, kind }: UploadDeclaration,
): Promise<void> {
  const { questions } = await getTemplateVersion(
    context,
    templateId,
    templateVersion,
  );
  const question = questions.find(({ id }) => id === questionId);
  if (!question) {
    throw createFieldError(
      'questionId',
      'This question is not in this version of the form.',
    );
  }
  if (!QUESTION_RULES[question.type].mediaKinds?.includes(kind)) {
    throw createFieldError('kind', `This question takes no ${kind}.`);
  }
}

/** Returns the upload that `request` starts or continues. Throws unless it is complete or may go on. */
export async function findUpload(
  context: AppContext,
  request: UploadRequest,
): Promise<Upload> {
  const { config, clock } = context;
  const submission = await findSubmissionWithUpload(
    context,
    request.responseId,
    request.tokenHash,
    { mediaId: request.id, questionId: request.questionId },
  );
  const {
    id: responseId,
    templateId,
    ownerId,
    account,
    storedState,
  } = submission;
  const scope = { ownerId, templateId, responseId };
  const state = storedState ?? createInitialState(scope, request);
  assertSameUpload(state, request);
  if (state.uploadState !== 'uploaded') {
    if (submission.status === 'submitted') {
      throw new ApiError(
        'response_conflict',
        'This response was already submitted without this file.',
      );
    }
    assertAcceptsSubmission(submission);
    await assertQuestionTakesKind(context, submission, request);
  }
  if (!storedState && submission.uploadCount >= MAX_UPLOADS_PER_QUESTION) {
    throw createFieldError(
      'questionId',
      `A response can upload at most ${MAX_UPLOADS_PER_QUESTION} files for one question.`,
    );
  }
  const quotaBytes =
    getEffectivePlan(account, clock.now()) === 'premium'
      ? config.premiumMediaQuotaBytes
      : config.freeMediaQuotaBytes;
  return { scope, state, usedBytes: account.usedBytes, quotaBytes };
}

/** Throws unless the account can hold `storedBytes` for this upload. A declared size reserves nothing. */
export function assertWithinQuota(
  { state, usedBytes, quotaBytes }: Upload,
  storedBytes: number,
): void {
  if (usedBytes - state.bytes + storedBytes > quotaBytes) {
    throw new ApiError(
      'quota_exceeded',
      `The owner of this form has no storage left for this file. Their limit is ${formatBytes(quotaBytes)}.`,
    );
  }
}
