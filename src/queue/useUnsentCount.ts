import { useQueueSelector } from './hooks';
import { selectUnsentResponses } from './selectors';

/** Returns the number of drafts and pending responses that the Queue screen lists. */
export function useUnsentCount(): number {
  return useQueueSelector(state => selectUnsentResponses(state).length);
}
