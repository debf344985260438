import { isAnswered, LIMITS } from '@inkfield/core';
import type { RequestError } from '../api/requestError';
import type { QueueServices } from '../platform/types';
import {
  isSendable,
  sumUploadBytes,
  type LocalResponse,
} from './localResponse';
import { createResponseClient, SendError } from './responseClient';
import {
  selectIsReady,
  selectResponse,
  selectUnsentResponses,
} from './selectors';
import { sendResponse } from './sendResponse';
import type { QueueStore, RequestSender } from './types';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const OUTAGE_CODES: readonly RequestError['code'][] = [
  'network_error',
  'timeout',
  'rate_limited',
  'unavailable',
];

/** Each channel sends one response at a time, oldest first, so a video delays no small response. */
type Channel = 'drafts' | 'small' | 'large';

interface Backoff {
  /** The backoff ends early when the response leaves this status, as on Submit or Retry. */
  status: LocalResponse['status'];
  delayMs: number;
  retryTime: number;
}

export interface QueueRunner {
  /** Starts the attempts that are due, and sets a timer for the rest. */
  runQueue: () => void;
  /** Ends every backoff and runs the queue. */
  resetBackoff: () => void;
  stopQueue: () => void;
}

function getChannel({ status, submission }: LocalResponse): Channel {
  if (status === 'draft') {
    return 'drafts';
  }
  return sumUploadBytes(submission?.uploads) > LIMITS.uploadChunkBytes
    ? 'large'
    : 'small';
}

export function createQueueRunner(
  { dispatch, getState }: QueueStore,
  services: QueueServices,
  sendRequest: RequestSender,
): QueueRunner {
  const activeChannels = new Set<Channel>();
  const backoffs = new Map<string, Backoff>();
  const createdServerIds = new Set<string>();
  /** During an outage, one failed response at a time probes the server. */
  let nextProbeTime = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** A survey's completion rate counts a draft from its first answer through the link. */
  function needsCreation(response: LocalResponse): boolean {
    return (
      response.status === 'draft' &&
      'shareSlug' in response.target &&
      !createdServerIds.has(response.serverId) &&
      Object.values(response.values).some(isAnswered)
    );
  }

  function getRetryTime({ id, status }: LocalResponse): number {
    const backoff = backoffs.get(id);
    return backoff?.status === status ? backoff.retryTime : 0;
  }

  async function attemptResponse(response: LocalResponse): Promise<void> {
    const { id, serverId } = response;
    if (response.status === 'draft') {
      await createResponseClient(
        services,
        sendRequest,
        response,
      ).createResponse();
      createdServerIds.add(serverId);
    } else {
      const isCreated = createdServerIds.delete(serverId);
      await dispatch(sendResponse(id, { sendRequest, isCreated }));
    }
  }

  function extendBackoff({ id, status: attemptedStatus }: LocalResponse): void {
    const { status, failure } = selectResponse(getState(), id) ?? {};
    if (!status || (attemptedStatus === 'draft' && status !== 'draft')) {
      return;
    }
    const backoff = backoffs.get(id);
    const delayMs =
      backoff?.status === status
        ? Math.min(backoff.delayMs * 2, MAX_RETRY_DELAY_MS)
        : MIN_RETRY_DELAY_MS;
    // Jitter keeps the devices of a venue from retrying in step.
    const retryTime = performance.now() + delayMs * (1 + Math.random() / 4);
    backoffs.set(id, { status, delayMs, retryTime });
    if (status !== 'draft') {
      nextProbeTime =
        failure && OUTAGE_CODES.includes(failure.code) ? retryTime : 0;
    }
  }

  function startAttempt(response: LocalResponse, channel: Channel): void {
    activeChannels.add(channel);
    void attemptResponse(response)
      .catch((error: unknown) => {
        if (!(error instanceof SendError)) {
          console.warn(`Attempt failed for id=${response.id}`, error);
        }
      })
      .then(() => {
        activeChannels.delete(channel);
        extendBackoff(response);
        runQueue();
      });
  }

  function runQueue(): void {
    clearTimeout(timer);
    if (isStopped || !selectIsReady(getState())) {
      return;
    }
    const responses = selectUnsentResponses(getState())
      .filter(response => isSendable(response) || needsCreation(response))
      .reverse()
      .sort((left, right) => getRetryTime(left) - getRetryTime(right));
    let timerDelayMs = Infinity;
    for (const response of responses) {
      const channel = getChannel(response);
      const probeTime = response.status === 'failed' ? nextProbeTime : 0;
      const delayMs =
        Math.max(getRetryTime(response), probeTime) - performance.now();
      if (delayMs > 0) {
        timerDelayMs = Math.min(timerDelayMs, delayMs);
      } else if (!activeChannels.has(channel)) {
        startAttempt(response, channel);
      }
    }
    if (timerDelayMs < Infinity) {
      timer = setTimeout(runQueue, timerDelayMs);
    }
  }

  return {
    runQueue,
    resetBackoff() {
      backoffs.clear();
      nextProbeTime = 0;
      runQueue();
    },
    stopQueue() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
