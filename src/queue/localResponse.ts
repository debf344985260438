import type {
  Answer,
  FormDefinition,
  ResponseStatus,
  ResponseTarget,
  UploadState,
} from '@inkfield/core';
import type { RequestError } from '../api/requestError';
import type { LocalMedia } from '../platform/mediaFiles';
import type { DraftValue } from '../questions/types';

/** Locates a response in device storage. */
export interface ResponseAddress {
  id: string;
  /** Null for a guest. */
  userId: string | null;
}

export interface Upload {
  mediaId: string;
  questionId: string;
  localMedia: LocalMedia;
  uploadState: UploadState;
}

/** What the queue sends. Submit fixes it, so that every attempt is identical. */
export interface Submission {
  answers: Answer[];
  uploads: Upload[];
  clientSubmittedAt: string;
}

export interface Respondent {
  respondentName: string;
  isAnonymous: boolean;
}

export interface ServerIdentity {
  serverId: string;
  responseToken: string;
}

/** A response on this device, from its first change until the server has it. */
export interface LocalResponse
  extends ResponseAddress, ServerIdentity, Respondent {
  target: ResponseTarget;
  /** The version that the response was started with. */
  form: FormDefinition;
  status: ResponseStatus;
  startedAt: string;
  updatedAt: string;
  values: Record<string, DraftValue[] | undefined>;
  /** Files that `values` no longer references; they are deleted after the next save. */
  discardedMedia: LocalMedia[];
  submission?: Submission;
  /** Why the last attempt failed. A draft keeps it while the answers are corrected. */
  failure?: RequestError;
}

const CORRECTABLE_CODES: readonly RequestError['code'][] = [
  'invalid_answers',
  'invalid_media',
  'invalid_request',
  'payload_too_large',
];

const PERMANENT_CODES: readonly RequestError['code'][] = [
  ...CORRECTABLE_CODES,
  'not_found',
  'response_conflict',
];

export function createServerIdentity(
  generateUuid: () => string,
): ServerIdentity {
  return {
    serverId: generateUuid(),
    responseToken: generateUuid().replaceAll('-', ''),
  };
}

/** Returns true if the server refused the answers themselves. */
export function isCorrectable({ status, failure }: LocalResponse): boolean {
  return (
    status === 'failed' && !!failure && CORRECTABLE_CODES.includes(failure.code)
  );
}

/** Returns true if the queue sends `response` without any user action. */
export function isSendable({ status, failure }: LocalResponse): boolean {
  return (
    status === 'submitting' ||
    (status === 'failed' &&
      !(failure && PERMANENT_CODES.includes(failure.code)))
  );
}

export function hasTarget(
  response: LocalResponse,
  target: ResponseTarget,
): boolean {
  return getTargetKey(response.target) === getTargetKey(target);
}

function getTargetKey(target: ResponseTarget): string {
  return 'shareSlug' in target ? target.shareSlug : target.templateId;
}

export function listLocalMedia(
  values: readonly DraftValue[] = [],
): LocalMedia[] {
  return values.flatMap(value => value.localMedia ?? []);
}

export function listResponseMedia({
  values,
  discardedMedia,
}: LocalResponse): LocalMedia[] {
  return [...Object.values(values).flatMap(listLocalMedia), ...discardedMedia];
}

export function sumUploadBytes(uploads: readonly Upload[] = []): number {
  return uploads.reduce((sum, upload) => sum + upload.localMedia.bytes, 0);
}

/** `answers` are the validated answers of `values`, so files of hidden questions are not uploaded. */
export function createSubmission(
  values: LocalResponse['values'],
  answers: Answer[],
): Submission {
  const uploads = answers.flatMap(({ questionId, mediaId }): Upload[] => {
    const localMedia = values[questionId]?.find(
      value => value.mediaId?.toLowerCase() === mediaId,
    )?.localMedia;
    return mediaId && localMedia
      ? [{ mediaId, questionId, localMedia, uploadState: 'pending' }]
      : [];
  });
  return { answers, uploads, clientSubmittedAt: new Date().toISOString() };
}
