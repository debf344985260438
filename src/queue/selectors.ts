import { lruMemoize } from '@reduxjs/toolkit';
import type { LocalResponse, ResponseAddress } from './localResponse';
import type { QueueRootState } from './types';

export function selectIsReady({ queue, session }: QueueRootState): boolean {
  return queue.isLoaded && session.isRestored;
}

/** Another account's work is neither shown nor sent; a guest's is, whoever is signed in. */
function isAccessible(
  { session }: Pick<QueueRootState, 'session'>,
  { userId }: ResponseAddress,
): boolean {
  return userId === null || userId === session.current?.userId;
}

export function selectResponse(
  state: QueueRootState,
  id: string | undefined,
): LocalResponse | undefined {
  const response = id ? state.queue.responses[id] : undefined;
  return response && isAccessible(state, response) ? response : undefined;
}

// Several subscribers read this after every action.
const listUnsentResponses = lruMemoize(
  (
    responses: Record<string, LocalResponse>,
    session: QueueRootState['session'],
  ) =>
    Object.values(responses)
      .filter(
        response =>
          response.status !== 'submitted' &&
          isAccessible({ session }, response),
      )
      .sort((left, right) => (left.updatedAt < right.updatedAt ? 1 : -1)),
);

/** Returns the drafts and pending responses, the latest change first. */
export function selectUnsentResponses({
  queue,
  session,
}: QueueRootState): readonly LocalResponse[] {
  return listUnsentResponses(queue.responses, session);
}

export function selectUnreadableCount(state: QueueRootState): number {
  return state.queue.unreadableAddresses.filter(address =>
    isAccessible(state, address),
  ).length;
}
