import {
  LIMITS,
  type CreateResponseBody,
  type CreateResponseResult,
  type RetryResponseResult,
  type SubmitResponseBody,
  type SubmitResponseResult,
  type UploadStatus,
} from '@inkfield/core';
import {
  interpretReply,
  NETWORK_ERROR,
  type RequestError,
  type RequestResult,
} from '../api/requestError';
import type { QueueServices } from '../platform/types';
import type { LocalResponse, Submission, Upload } from './localResponse';
import type { RequestSender } from './types';

export const UNCONFIRMED_ERROR: RequestError = {
  code: 'unexpected_reply',
  message: 'The server did not confirm that it has this response.',
};

export class SendError extends Error {
  override name = 'SendError';
  readonly failure: RequestError;

  constructor(failure: RequestError) {
    super(`Sending failed with code=${failure.code}`);
    this.failure = failure;
  }
}

/** The calls for one response. Each is idempotent, and rejects with a `SendError`. */
export interface ResponseClient {
  createResponse(): Promise<CreateResponseResult>;
  /** Returns where each upload stopped. */
  resumeResponse(): Promise<RetryResponseResult>;
  uploadChunk(
    upload: Upload,
    byteOffset: number,
    onProgress: (sentBytes: number) => void,
  ): Promise<UploadStatus>;
  submitResponse(submission: Submission): Promise<void>;
}

/** JSON that does not name `expectedId` came from something other than the server. */
function unwrapResult<Data extends { id: string }>(
  { data, error }: RequestResult<Data | null>,
  expectedId: string,
): Data {
  if (data?.id !== expectedId.toLowerCase()) {
    throw new SendError(error ?? UNCONFIRMED_ERROR);
  }
  return data;
}

export function createResponseClient(
  { serverUrl, mediaFiles }: QueueServices,
  sendRequest: RequestSender,
  response: LocalResponse,
  token?: string,
): ResponseClient {
  const { serverId } = response;
  const headers = { 'X-Response-Token': response.responseToken };

  async function postJson<Data extends { id: string }>(
    url: string,
    data: object,
  ): Promise<Data> {
    return unwrapResult(
      await sendRequest<Data | null>(
        { serverUrl, token },
        { url, method: 'POST', headers, data },
      ),
      serverId,
    );
  }

  return {
    createResponse: () =>
      postJson('/responses', {
        ...response.target,
        id: serverId,
        templateVersion: response.form.version,
        startedAt: response.startedAt,
      } satisfies CreateResponseBody),

    resumeResponse: () => postJson(`/responses/${serverId}/retry`, {}),

    async uploadChunk(upload, byteOffset, onProgress) {
      const { mediaId, questionId, localMedia: media } = upload;
      const remainingBytes = media.bytes - byteOffset;
      const byteLength = Math.min(remainingBytes, LIMITS.uploadChunkBytes);
      const result = await mediaFiles
        .uploadChunk({
          url: `${serverUrl}/media`,
          headers: token
            ? { ...headers, Authorization: `Bearer ${token}` }
            : headers,
          fields: {
            id: mediaId,
            responseId: serverId,
            questionId,
            kind: media.kind,
            byteOffset: String(byteOffset),
            totalBytes: String(media.bytes),
          },
          media,
          byteOffset,
          byteLength,
          includePoster: !!media.hasPoster && byteLength === remainingBytes,
          onProgress,
        })
        .then(interpretReply<UploadStatus | null>, () => ({
          error: NETWORK_ERROR,
        }));
      return unwrapResult<UploadStatus>(result, mediaId);
    },

    async submitResponse({ answers, clientSubmittedAt }) {
      const { status } = await postJson<SubmitResponseResult>(
        `/responses/${serverId}/submit`,
        {
          answers,
          clientSubmittedAt,
          respondentName: response.respondentName || undefined,
          isAnonymous: response.isAnonymous,
        } satisfies SubmitResponseBody,
      );
      if (status !== 'submitted') {
        throw new SendError(UNCONFIRMED_ERROR);
      }
    },
  };
}
