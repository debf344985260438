import { isAnswered } from '@inkfield/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DraftValue } from '../questions/types';
import {
  listLocalMedia,
  type LocalResponse,
  type ResponseAddress,
} from './localResponse';

export interface SendProgress {
  sentBytes: number;
  totalBytes: number;
}

export interface QueueState {
  /** False until device storage has been read. */
  isLoaded: boolean;
  /** True if the stored responses could not be listed. */
  hasLoadFailed: boolean;
  /** The responses of every account on this device, by `id`; selectors filter them. */
  responses: Record<string, LocalResponse>;
  /** Has an entry while a response differs from its stored copy. */
  saveStates: Record<string, 'saving' | 'failed'>;
  /** Has an entry while this tab sends a response. */
  progress: Record<string, SendProgress>;
  /** Stored entries that could not be parsed. They are never deleted. */
  unreadableAddresses: ResponseAddress[];
  /** Increments when there is new work for the runner. */
  runRequestCount: number;
  /** Increments when the server confirms a response. */
  submittedCount: number;
}

const initialState: QueueState = {
  isLoaded: false,
  hasLoadFailed: false,
  responses: {},
  saveStates: {},
  progress: {},
  unreadableAddresses: [],
  runRequestCount: 0,
  submittedCount: 0,
};

type ResponseAction<Fields> = PayloadAction<{ id: string } & Fields>;

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded(
      state,
      {
        payload,
      }: PayloadAction<
        Pick<QueueState, 'responses' | 'unreadableAddresses' | 'hasLoadFailed'>
      >,
    ) {
      state.isLoaded = true;
      state.hasLoadFailed = payload.hasLoadFailed;
      state.responses = { ...payload.responses, ...state.responses };
      state.unreadableAddresses = payload.unreadableAddresses;
      state.runRequestCount += 1;
    },
    responseLoaded(state, { payload }: PayloadAction<LocalResponse>) {
      if (state.responses[payload.id]?.status !== payload.status) {
        state.runRequestCount += 1;
      }
      state.responses[payload.id] = payload;
    },
    responseRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.responses[id];
      delete state.saveStates[id];
    },
    draftStarted(state, { payload }: PayloadAction<LocalResponse>) {
      state.responses[payload.id] = payload;
    },
    answerChanged(
      state,
      {
        payload: { id, questionId, values, updatedAt },
      }: ResponseAction<{
        questionId: string;
        values: DraftValue[];
        updatedAt: string;
      }>,
    ) {
      const response = state.responses[id];
      if (response?.status !== 'draft') {
        return;
      }
      const previousValues = response.values[questionId];
      if (!isAnswered(previousValues) && isAnswered(values)) {
        state.runRequestCount += 1;
      }
      const retainedIds = listLocalMedia(values).map(media => media.id);
      response.discardedMedia = [
        ...response.discardedMedia,
        ...listLocalMedia(previousValues),
      ].filter(media => !retainedIds.includes(media.id));
      response.values[questionId] = values;
      response.updatedAt = updatedAt;
      if (response.failure) {
        response.failure.details = response.failure.details?.filter(
          detail => detail.questionId !== questionId,
        );
      }
      state.saveStates[id] ??= 'saving';
    },
    responseUpdated(
      state,
      { payload }: ResponseAction<Partial<LocalResponse>>,
    ) {
      const response = state.responses[payload.id];
      if (response) {
        Object.assign(response, payload);
        state.saveStates[payload.id] ??= 'saving';
      }
    },
    saveSucceeded(state, { payload: id }: PayloadAction<string>) {
      state.responses[id]?.discardedMedia.splice(0);
      delete state.saveStates[id];
    },
    saveFailed(state, { payload: id }: PayloadAction<string>) {
      state.saveStates[id] = 'failed';
    },
    runRequested(state) {
      state.runRequestCount += 1;
    },
    sendProgressed(
      state,
      { payload: { id, ...progress } }: ResponseAction<SendProgress>,
    ) {
      state.progress[id] = progress;
    },
    sendEnded(state, { payload: id }: PayloadAction<string>) {
      delete state.progress[id];
    },
    responseSubmitted(state, { payload }: PayloadAction<LocalResponse>) {
      state.responses[payload.id] = payload;
      delete state.saveStates[payload.id];
      state.submittedCount += 1;
    },
  },
});

export const {
  queueLoaded,
  responseLoaded,
  responseRemoved,
  draftStarted,
  answerChanged,
  responseUpdated,
  saveSucceeded,
  saveFailed,
  runRequested,
  sendProgressed,
  sendEnded,
  responseSubmitted,
} = queueSlice.actions;
