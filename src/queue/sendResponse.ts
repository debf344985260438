import type { UploadState } from '@inkfield/core';
import type { RequestError } from '../api/requestError';
import { endSession } from '../store/sessionSlice';
import {
  isSendable,
  sumUploadBytes,
  type LocalResponse,
  type Submission,
  type Upload,
} from './localResponse';
import { eraseResponse, runWithLock, updateResponse } from './persistence';
import { responseSubmitted, sendEnded, sendProgressed } from './queueSlice';
import { createResponseClient, SendError } from './responseClient';
import type { QueueThunk, RequestSender } from './types';
import { uploadMedia } from './uploadMedia';

interface SendOptions {
  sendRequest: RequestSender;
  /** True if the server is known to have the response's row, which saves a request. */
  isCreated?: boolean;
}

function convertToFailure(error: unknown): RequestError {
  if (error instanceof SendError) {
    return error.failure;
  }
  console.warn('Sending a response failed on the device', error);
  return {
    code: 'internal_error',
    message: 'Something went wrong on this device.',
  };
}

/** Deletes the device's copy. What stays in memory for the confirmation has no answers. */
function completeResponse(response: LocalResponse): QueueThunk {
  return async (dispatch, _getState, services) => {
    const submittedResponse: LocalResponse = {
      ...response,
      status: 'submitted',
      respondentName: '',
      values: {},
      submission: undefined,
      failure: undefined,
    };
    services.browserTab?.publishMessage({
      type: 'responseSubmitted',
      response: submittedResponse,
    });
    await eraseResponse(services, response);
    dispatch(responseSubmitted(submittedResponse));
  };
}

function attemptSubmission(
  response: LocalResponse,
  submission: Submission,
  { sendRequest, isCreated }: SendOptions,
): QueueThunk {
  return async (dispatch, getState, services) => {
    const { id, userId } = response;
    const session = userId ? getState().session.current : null;
    if (userId && session?.userId !== userId) {
      return;
    }
    const token = session?.token;
    const client = createResponseClient(services, sendRequest, response, token);
    const totalBytes = sumUploadBytes(submission.uploads);
    const uploadStates = new Map<Upload, UploadState>();
    try {
      if (!isCreated) {
        await client.createResponse();
      }
      if (submission.uploads.length > 0) {
        await uploadMedia(
          {
            client,
            mediaFiles: services.mediaFiles,
            onProgress: sentBytes =>
              dispatch(sendProgressed({ id, sentBytes, totalBytes })),
            onStateChange: (upload, state) => uploadStates.set(upload, state),
          },
          submission.uploads,
        );
      }
      await client.submitResponse(submission);
    } catch (error) {
      const failure = convertToFailure(error);
      const uploads = submission.uploads.map(upload => ({
        ...upload,
        uploadState: uploadStates.get(upload) ?? upload.uploadState,
      }));
      await dispatch(
        updateResponse(id, {
          status: 'failed',
          failure,
          submission: { ...submission, uploads },
        }),
      );
      if (
        failure.code === 'unauthenticated' &&
        session &&
        getState().session.current?.token === token
      ) {
        await dispatch(endSession({ isExpired: true }));
      }
      return;
    }
    await dispatch(completeResponse(response));
  };
}

/** Makes one attempt to send the response `id`, unless another tab is at it. */
export function sendResponse(id: string, options: SendOptions): QueueThunk {
  return async dispatch => {
    await dispatch(
      runWithLock(id, async response => {
        if (isSendable(response) && response.submission) {
          await dispatch(
            attemptSubmission(response, response.submission, options),
          ).finally(() => dispatch(sendEnded(id)));
        }
      }),
    );
  };
}
