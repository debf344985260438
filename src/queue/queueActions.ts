import { validateAnswers } from '@inkfield/core';
import {
  createServerIdentity,
  createSubmission,
  type LocalResponse,
} from './localResponse';
import { eraseResponse, runWithLock, updateResponse } from './persistence';
import { responseRemoved, runRequested } from './queueSlice';
import type { QueueThunk } from './types';

/** Media IDs change too, because the server ties each to its first response. */
function renewIdentifiers(
  response: LocalResponse,
  generateUuid: () => string,
): Partial<LocalResponse> {
  const values = Object.fromEntries(
    Object.entries(response.values).map(([questionId, questionValues]) => [
      questionId,
      questionValues?.map(value =>
        value.mediaId ? { ...value, mediaId: generateUuid() } : value,
      ),
    ]),
  );
  const { answers } = validateAnswers(response.form.questions, values);
  return {
    ...createServerIdentity(generateUuid),
    values,
    submission: createSubmission(values, answers),
  };
}

/** Queues a failed response again; after `response_conflict`, as a new response. */
export function retryResponse(id: string): QueueThunk {
  return async (dispatch, _getState, { generateUuid }) => {
    await dispatch(
      runWithLock(id, async response => {
        if (response.status === 'failed') {
          await dispatch(
            updateResponse(id, {
              ...(response.failure?.code === 'response_conflict' &&
                renewIdentifiers(response, generateUuid)),
              status: 'submitting',
              failure: undefined,
            }),
          );
        }
      }),
    );
    dispatch(runRequested());
  };
}

function removeResponse(response: LocalResponse): QueueThunk {
  return async (dispatch, _getState, services) => {
    const { id, userId } = response;
    await eraseResponse(services, response);
    dispatch(responseRemoved(id));
    services.browserTab?.publishMessage({
      type: 'responseChanged',
      address: { id, userId },
    });
  };
}

/** Resolves to false if the response is open or being sent. */
export function deleteResponse(id: string): QueueThunk<boolean> {
  return dispatch =>
    dispatch(runWithLock(id, response => dispatch(removeResponse(response))));
}

/** Removes the unsent work of the deleted account `userId` from this device. */
export function deleteAccountResponses(userId: string): QueueThunk {
  return async (dispatch, getState) => {
    await Promise.all(
      Object.values(getState().queue.responses)
        .filter(response => response.userId === userId)
        .map(response => dispatch(removeResponse(response))),
    );
  };
}
